import { PLACES } from '../../src/api/standin/places';
import type { WantedAlert } from '../../src/core/model';
import { momentText } from '../../src/core/time/wording';
import { Fieldset, type SectionProps } from './controls';

function Lines({ title, lines }: { title: string; lines: string[] }) {
  return (
    <Fieldset title={title}>
      <ul aria-label={title}>
        {lines.map((line, index) => (
          <li key={index}>{line}</li>
        ))}
      </ul>
      {lines.length === 0 && <p>None</p>}
    </Fieldset>
  );
}

export function OutputSections({ simulation: { phone } }: SectionProps) {
  const moment = (instant: number) =>
    momentText(instant, phone.clock.now(), phone.regional);
  const alertLines = (alerts: WantedAlert[]) =>
    alerts.map(
      ({ fireAt, title, body }) => `${moment(fireAt)} ${title}: ${body}`,
    );
  const activity = phone.liveActivity.running?.state;
  const activityLines = activity && [
    `${activity.phase}: ${activity.destinationName}`,
    activity.etaAt === null
      ? `Counts down to ${moment(activity.targetAt)}, leave at ${moment(activity.leaveAt)}`
      : `ETA ${moment(activity.etaAt)}, ${activity.lateMin} min late`,
  ];
  const { accuracy } = phone.positioning;

  return (
    <>
      <Lines
        title="Delivered alerts"
        lines={alertLines(phone.alerts.delivered)}
      />
      <Lines
        title="Pending alerts"
        lines={alertLines(
          [...phone.alerts.pending.values()].sort(
            (a, b) => a.fireAt - b.fireAt,
          ),
        )}
      />
      <Lines title="Live Activity" lines={activityLines ?? []} />
      <Lines
        title="Location watch"
        lines={accuracy ? [`On, ${accuracy}`] : []}
      />
      <Lines title="Links opened" lines={phone.links.opened} />
      <Fieldset title="Places to search for">
        <p>{PLACES.map(place => place.name).join(' · ')}</p>
      </Fieldset>
    </>
  );
}
