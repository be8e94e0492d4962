import { useState, useSyncExternalStore } from 'react';
import { playSampleTrip } from '../sampleTrip';
import type { SectionProps } from './controls';
import { AppSection, ClipboardSection, PermissionSection } from './Device';
import { OutputSections } from './Outputs';
import { SiriSection } from './Siri';
import { ClockSection, RoadSection } from './World';

const SECTIONS = [
  ClockSection,
  RoadSection,
  AppSection,
  PermissionSection,
  SiriSection,
  ClipboardSection,
  OutputSections,
];

export function SimulationPanel({ simulation }: SectionProps) {
  useSyncExternalStore(simulation.subscribe, simulation.getVersion);
  const [narration, narrate] = useState('');
  return (
    <>
      <header>
        <h1>Simulation</h1>
        <p>
          The real app on a stand-in phone. Places, traffic, alerts and Siri are
          simulated.
        </p>
        <p>
          <button
            disabled={simulation.speed > 1}
            onClick={() => playSampleTrip(simulation, narrate)}
          >
            Play a sample trip
          </button>
          {narration}
        </p>
      </header>
      {SECTIONS.map((Section, index) => (
        <Section key={index} simulation={simulation} />
      ))}
    </>
  );
}
