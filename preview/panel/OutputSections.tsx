import type { Delivery } from '../../src/api/standin/alerts';
import { PLACES } from '../../src/api/standin/places';
import type { FixAccuracy, WantedAlert } from '../../src/core/model';
import { momentText } from '../../src/core/time/wording';
import type { SimulationProps } from '../useSimulation';
import { Fieldset } from './controls';

const DELIVERY_LABELS: Record<Delivery, string> = {
  sounded: 'made a sound',
  silent: 'silent',
  heldBack: 'held back by the Focus',
};
const ACCURACY_LABELS: Record<FixAccuracy, string> = {
  coarse: 'On, to a few kilometres',
  near: 'On, to 100 m',
  exact: 'On, to 10 m',
};

function ListSection({ title, lines }: { title: string; lines: string[] }) {
  return (
    <Fieldset title={title}>
      <ul aria-label={title}>
        {lines.map((line, index) => (
          <li key={index}>{line}</li>
        ))}
      </ul>
      {lines.length === 0 && 'None'}
    </Fieldset>
  );
}

export function OutputSections({ simulation: { phone } }: SimulationProps) {
  const { alerts, alarms, clock, regional } = phone;
  const alertText = ({ urgency, title, body }: WantedAlert, at: number) =>
    `${momentText(at, clock.now(), regional)} ${
      urgency === 'alarm' ? `Alarm: ${title}.` : `${title}: ${body}`
    }`;
  const delivered = [...alerts.delivered, ...alarms.delivered]
    .sort((a, b) => a.at - b.at)
    .map(
      alert =>
        `${alertText(alert, alert.at)} (${DELIVERY_LABELS[alert.delivery]})`,
    );
  const pending = [...alerts.pending.values(), ...alarms.pending.values()]
    .sort((a, b) => a.fireAt - b.fireAt)
    .map(alert => alertText(alert, alert.fireAt));
  const { accuracy } = phone.positioning;

  return (
    <>
      <ListSection title="Delivered alerts" lines={delivered} />
      <ListSection title="Pending alerts" lines={pending} />
      <ListSection
        title="Location watch"
        lines={accuracy ? [ACCURACY_LABELS[accuracy]] : []}
      />
      <ListSection title="Links opened" lines={phone.links.opened} />
      <Fieldset title="Places to search for">
        {PLACES.map(place => place.name).join(' · ')}
      </Fieldset>
    </>
  );
}
