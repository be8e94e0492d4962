import { type SimulationProps, useSimulation } from '../useSimulation';
import { ActivityCard } from './ActivityCard';
import { AlertBanners } from './AlertBanners';
import './phone.css';
import { PhoneStatusBar } from './PhoneStatusBar';

/** What iOS draws over the app: the alerts, and the Lock Screen whenever the app is not open. */
export function PhoneOverlay({ simulation }: SimulationProps) {
  const { phone } = useSimulation(simulation);
  if (phone.mode === 'open') return <AlertBanners simulation={simulation} />;
  return (
    <div className="lock-screen">
      <PhoneStatusBar simulation={simulation} />
      <ActivityCard simulation={simulation} />
      <AlertBanners simulation={simulation} />
      <footer>
        <p>
          The app is{' '}
          {phone.mode === 'killed' ? 'not running' : 'in the background'}.
        </p>
        <button onClick={() => simulation.update(() => phone.setMode('open'))}>
          Open Leave Time
        </button>
      </footer>
    </div>
  );
}
