import type { DeliveredAlert } from '../../src/api/standin/alerts';
import { AppIcon } from '../../src/components/ui';
import type { SimulationProps } from '../useSimulation';

interface BannerProps extends SimulationProps {
  alert: DeliveredAlert;
}

function AlarmBanner({ simulation, alert }: BannerProps) {
  const { showing } = simulation.phone.alarms;
  return (
    <li className="alarm">
      <p>
        <b>Alarm</b>
        <span>{alert.title}</span>
      </p>
      <button onClick={() => simulation.update(() => showing.delete(alert.id))}>
        Stop
      </button>
    </li>
  );
}

function NotificationBanner({ simulation, alert }: BannerProps) {
  const { phone } = simulation;
  const { showing } = phone.alerts;
  return (
    <li>
      <p>
        <b>{alert.title}</b>
        <span>{alert.body}</span>
      </p>
      {alert.hasOnMyWayButton && (
        <button
          onClick={() => simulation.update(() => phone.pressOnMyWay(alert))}
        >
          On my way
        </button>
      )}
      <button
        className="dismiss"
        aria-label={`Dismiss ${alert.title}`}
        onClick={() => simulation.update(() => showing.delete(alert.id))}
      >
        <AppIcon name="close" size={14} />
      </button>
    </li>
  );
}

export function AlertBanners({ simulation }: SimulationProps) {
  const { alerts, alarms, mode } = simulation.phone;
  const notifications = [...alerts.showing.values()]
    .filter(({ delivery }) => delivery !== 'heldBack')
    .sort((a, b) => b.at - a.at)
    // Over the app there is room for the newest only.
    .slice(0, mode === 'open' ? 1 : undefined);
  return (
    <ul className="banners" aria-label="Banners" aria-live="polite">
      {[...alarms.showing.values()].map(alert => (
        <AlarmBanner key={alert.id} simulation={simulation} alert={alert} />
      ))}
      {notifications.map(alert => (
        <NotificationBanner
          key={alert.id}
          simulation={simulation}
          alert={alert}
        />
      ))}
    </ul>
  );
}
