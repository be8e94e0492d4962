import { useClockSelector } from '../../../components/clock';
import { AppIcon, AppText } from '../../../components/ui';
import { isWaitingThere } from '../../../core/alerts/times';
import { shownArrival } from '../../../core/eta';
import type { Regional, RunningTrip } from '../../../core/model';
import { phaseSpan } from '../../../core/phases';
import { clockText } from '../../../core/time/wording';
import { CountdownRing } from './CountdownRing';
import { CountdownLabel, RingLabel } from './RingLabel';

const CAPTIONS = { relax: 'until you get ready', getReady: 'until you leave' };

interface PhaseRingProps {
  trip: RunningTrip;
  regional: Regional;
  color: string;
}

function WaitingRing({ trip, color }: PhaseRingProps) {
  const { savedAt, deadline } = trip;
  const isDue = useClockSelector(now => now >= deadline);
  return (
    <CountdownRing span={{ from: savedAt, to: deadline }} color={color}>
      {isDue ? (
        <AppIcon name="flag" color={color} size={64} />
      ) : (
        <CountdownLabel
          to={deadline}
          caption="until you're due"
          color={color}
        />
      )}
    </CountdownRing>
  );
}

function EtaRing({ trip, regional, color }: PhaseRingProps) {
  const arrival = useClockSelector(now => shownArrival(trip, now));
  const isEstimate = trip.driveSource === 'estimate';
  return arrival === null ? (
    <CountdownRing span={null} color={color}>
      <AppText variant="display" color={color} isCentred>
        Arrival unknown
      </AppText>
    </CountdownRing>
  ) : (
    <CountdownRing span={phaseSpan(trip)} color={color}>
      <RingLabel
        value={clockText(arrival, regional)}
        caption={isEstimate ? 'estimated arrival' : 'expected arrival'}
        color={color}
      />
    </CountdownRing>
  );
}

export function PhaseRing(props: PhaseRingProps) {
  const { trip, color } = props;
  if (isWaitingThere(trip)) return <WaitingRing {...props} />;
  if (trip.state === 'onMyWay') return <EtaRing {...props} />;

  const span = phaseSpan(trip);
  return (
    <CountdownRing span={span} color={color}>
      {trip.state === 'leave' ? (
        <AppText variant="countdown" color={color} isCentred>
          Leave now
        </AppText>
      ) : (
        <CountdownLabel
          to={span.to}
          caption={CAPTIONS[trip.state]}
          color={color}
        />
      )}
    </CountdownRing>
  );
}
