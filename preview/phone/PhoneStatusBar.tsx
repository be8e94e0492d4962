import { clockText } from '../../src/core/time/wording';
import type { SimulationProps } from '../useSimulation';

export function PhoneStatusBar({ simulation: { phone } }: SimulationProps) {
  const indicators = [
    phone.isMuted && 'Muted',
    phone.isFocusOn && 'Focus',
    phone.maps.mode === 'offline' && 'No signal',
  ];
  return (
    <div className="status-bar">
      <time>{clockText(phone.clock.now(), phone.regional)}</time>
      <span>{indicators.filter(Boolean).join(' · ')}</span>
    </div>
  );
}
