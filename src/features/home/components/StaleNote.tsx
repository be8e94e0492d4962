import { useClockSelector } from '../../../components/clock';
import { Tag } from '../../../components/ui';
import { minutesText } from '../../../core/time/wording';
import { trafficNotes, type TrafficState } from '../../shared/trafficNotes';

export function StaleNote(traffic: TrafficState) {
  const text = useClockSelector(now =>
    trafficNotes(traffic, now, minutesText).join('\n'),
  );
  return text ? <Tag variant="warning" icon="warning" text={text} /> : null;
}
