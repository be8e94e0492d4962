import { AppIcon } from '../../src/components/ui';
import { phaseStyles } from '../../src/theme';
import type { SimulationProps } from '../useSimulation';
import { activityText } from './activityText';

/** Drawn from what the phone holds and never from the app, which may not be running. */
export function ActivityCard({ simulation: { phone } }: SimulationProps) {
  const state = phone.liveActivity.drawn;
  if (!state) return null;
  const { background, foreground, icon } = phaseStyles[state.phase];
  const text = activityText(state, phone.clock.now(), phone.regional);
  return (
    <article
      className="activity-card"
      aria-label="Live Activity"
      style={{ background, color: foreground }}
    >
      <header>
        <AppIcon name={icon} color={foreground} />
        <span>{text.title}</span>
        <span>{state.destinationName}</span>
      </header>
      <p className="value">
        <span>{text.label}</span>
        <strong>{text.isEstimate ? `~${text.value}` : text.value}</strong>
        {text.isEstimate && <small>Estimate</small>}
      </p>
      <p>{text.details}</p>
    </article>
  );
}
