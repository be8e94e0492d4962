import { type SimulationProps, useSimulation } from '../useSimulation';
import { ClipboardSection } from './ClipboardSection';
import { ClockSection } from './ClockSection';
import { OutputSections } from './OutputSections';
import './panel.css';
import { PermissionSection } from './PermissionSection';
import { PhoneSection } from './PhoneSection';
import { RoadSection } from './RoadSection';
import { SiriSection } from './SiriSection';

export function SimulationPanel({ simulation }: SimulationProps) {
  const { isSkipping } = useSimulation(simulation);
  return (
    <div aria-busy={isSkipping}>
      <div>
        <ClockSection simulation={simulation} />
        <RoadSection simulation={simulation} />
        <PhoneSection simulation={simulation} />
        <PermissionSection simulation={simulation} />
        <ClipboardSection simulation={simulation} />
      </div>
      <div>
        <SiriSection simulation={simulation} />
        <OutputSections simulation={simulation} />
      </div>
    </div>
  );
}
