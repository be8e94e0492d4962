import { StyleSheet, View } from 'react-native';
import { useClockSelector } from '../../../components/clock';
import { AppText } from '../../../components/ui';
import { isWaitingThere } from '../../../core/alerts/times';
import { minutesLate, minutesToSpare, shownArrival } from '../../../core/eta';
import type { Regional, RunningTrip } from '../../../core/model';
import { shownTimes } from '../../../core/shownTimes';
import { bufferSuffix, minutesText } from '../../../core/time/wording';
import { space } from '../../../theme';
import { useMomentText } from '../../shared/useMomentText';

interface Lines {
  headline: string;
  /** Reads on from the headline. */
  qualifier?: string;
  detail?: string;
}

function linesOf(
  trip: RunningTrip,
  arrival: number | null,
  lateMin: number | null,
  moment: (instant: number) => string,
): Lines {
  const due = `Due ${moment(trip.deadline)}`;
  if (isWaitingThere(trip)) return { headline: due };

  // The way back to a spot is often walked, which the drive time knows nothing of.
  const byCar = trip.createdVia === 'returnHere' ? 'by car' : '';
  if (arrival === null) {
    return trip.state === 'onMyWay'
      ? { headline: due }
      : {
          headline: `Leave at ${moment(shownTimes(trip).leaveAt)}`,
          qualifier: byCar && `to get back ${byCar}`,
        };
  }

  const qualifier = `${byCar}${bufferSuffix(trip.bufferMin)}`.trim();
  if (trip.state === 'leave') {
    const arrive = `Arrive at ${moment(arrival)}`;
    return lateMin
      ? {
          headline: `You are ${lateMin} min late`,
          qualifier,
          detail: `${arrive} if you leave now`,
        }
      : { headline: arrive, qualifier: `if you leave now ${byCar}`.trim() };
  }
  const spare = minutesToSpare(trip, arrival);
  return {
    headline: lateMin ? `${lateMin} min late` : 'On time',
    qualifier,
    detail: spare > 0 ? `${due} · ${minutesText(spare)} to spare` : due,
  };
}

interface PhaseStatusProps {
  trip: RunningTrip;
  regional: Regional;
  color: string;
}

/** The lines under the ring: when to leave, or how late that is. */
export function PhaseStatus({ trip, regional, color }: PhaseStatusProps) {
  const { headline, qualifier, detail } = linesOf(
    trip,
    useClockSelector(now => shownArrival(trip, now)),
    useClockSelector(now => minutesLate(trip, now)),
    useMomentText(regional),
  );
  return (
    <View style={styles.lines}>
      <AppText variant="display" color={color} isCentred>
        {headline}
      </AppText>
      {!!qualifier && (
        <AppText variant="bodyLarge" color={color} isCentred>
          {qualifier}
        </AppText>
      )}
      {!!detail && (
        <AppText
          variant="bodyLargeBold"
          color={color}
          isCentred
          style={styles.detail}
        >
          {detail}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  lines: { alignSelf: 'stretch' },
  detail: { marginTop: space.sm },
});
