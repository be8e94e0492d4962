import { StyleSheet, View } from 'react-native';
import { useClockSelector } from '../../../components/clock';
import { AppIcon, AppText } from '../../../components/ui';
import { isWaitingThere } from '../../../core/alerts/times';
import { currentEta } from '../../../core/eta';
import type {
  RunningTrip,
  TripInPhase,
  TripOnTheWay,
} from '../../../core/model';
import {
  shownDriveMinutes,
  shownShiftMinutes,
  shownTimes,
} from '../../../core/shownTimes';
import { minutesText } from '../../../core/time/wording';
import { appColors, type IconName, space } from '../../../theme';
import { useMomentText } from '../../shared/useMomentText';
import { type TrafficProps, TrafficStatus } from './TrafficStatus';

function DetailRow({
  icon,
  label,
  value,
}: {
  icon: IconName;
  label: string;
  value: string;
}) {
  return (
    <View accessible aria-label={`${label}, ${value}`} style={styles.row}>
      <View style={styles.name}>
        <AppIcon name={icon} />
        <AppText color={appColors.textSecondary}>{label}</AppText>
      </View>
      <AppText variant="bodyLargeBold" style={styles.value}>
        {value}
      </AppText>
    </View>
  );
}

function driveText(trip: RunningTrip) {
  const text = minutesText(shownDriveMinutes(trip));
  return trip.driveSource === 'estimate' ? `about ${text}` : text;
}

function RowsBeforeLeaving({
  trip,
  moment,
}: {
  trip: TripInPhase;
  moment(instant: number): string;
}) {
  const { readyAt, leaveAt } = shownTimes(trip);
  const shift = shownShiftMinutes(trip);
  return (
    <>
      {shift !== 0 && (
        <AppText variant="bodyBold" color={appColors.primary}>
          Leave time moved {minutesText(Math.abs(shift))}{' '}
          {shift < 0 ? 'earlier' : 'later'}
        </AppText>
      )}
      <DetailRow icon="bell" label="Get ready" value={moment(readyAt)} />
      <DetailRow icon="runner" label="Leave" value={moment(leaveAt)} />
      <DetailRow icon="car" label="Drive" value={driveText(trip)} />
    </>
  );
}

function DriveLeftRow({ trip }: { trip: TripOnTheWay }) {
  const isKnown = useClockSelector(now => currentEta(trip, now) !== null);
  return (
    <DetailRow
      icon="car"
      label="Drive left"
      value={isKnown ? driveText(trip) : 'Unknown'}
    />
  );
}

/** The sum behind the leave time, in the order that the day goes. */
export function TripDetails({
  trip,
  failure,
  regional,
  isAlarmSet,
}: TrafficProps & { isAlarmSet: boolean }) {
  const moment = useMomentText(regional);
  const driveRows =
    trip.state === 'onMyWay' ? (
      <DriveLeftRow trip={trip} />
    ) : (
      <RowsBeforeLeaving trip={trip} moment={moment} />
    );
  return (
    <>
      {isAlarmSet && <DetailRow icon="clock" label="Alarm" value="Set" />}
      {isWaitingThere(trip) ? (
        <AppText color={appColors.textSecondary}>
          The trip keeps running in case you drive off again, and ends by itself
          if you stay.
        </AppText>
      ) : (
        driveRows
      )}
      <DetailRow
        icon="parking"
        label="Buffer"
        value={minutesText(trip.bufferMin)}
      />
      <DetailRow icon="flag" label="Arrive by" value={moment(trip.deadline)} />
      <View style={styles.footnotes}>
        <TrafficStatus trip={trip} failure={failure} regional={regional} />
        {!!trip.destinationAddress && (
          <AppText color={appColors.textSecondary}>
            {trip.destinationAddress}
          </AppText>
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: space.md,
  },
  name: { flexDirection: 'row', alignItems: 'center', gap: space.list },
  value: { flexGrow: 1, flexShrink: 1, textAlign: 'right' },
  footnotes: {
    gap: space.xs,
    marginTop: space.xs,
    paddingTop: space.list,
    borderTopWidth: 1,
    borderTopColor: appColors.border,
  },
});
