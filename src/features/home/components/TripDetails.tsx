import { StyleSheet, View } from 'react-native';
import { AppIcon, AppText } from '../../../components/ui';
import { driveMinutes } from '../../../core/leaveTime';
import { minutesText } from '../../../core/time/wording';
import { appColors, type IconName, space } from '../../../theme';
import { useMomentText } from '../../shared/useMomentText';
import type { TrafficProps } from './StaleNote';
import { TrafficStatus } from './TrafficStatus';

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
      <AppText variant="bodyLargeBold">{value}</AppText>
    </View>
  );
}

/** The sum behind the leave time, in the order that the day goes. */
export function TripDetails({ trip, failure, regional }: TrafficProps) {
  const moment = useMomentText(regional);
  const isBeforeLeaving = trip.state !== 'onMyWay';
  const shift = isBeforeLeaving ? trip.leaveShiftMin : 0;
  return (
    <>
      {shift !== 0 && (
        <AppText variant="bodyBold" color={appColors.primary}>
          Leave time moved {minutesText(Math.abs(shift))}{' '}
          {shift < 0 ? 'earlier' : 'later'}
        </AppText>
      )}
      {isBeforeLeaving && (
        <DetailRow icon="bell" label="Get ready" value={moment(trip.readyAt)} />
      )}
      {isBeforeLeaving && (
        <DetailRow icon="runner" label="Leave" value={moment(trip.leaveAt)} />
      )}
      <DetailRow
        icon="car"
        label="Drive"
        value={minutesText(driveMinutes(trip.driveSec))}
      />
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
  footnotes: {
    gap: space.xs,
    marginTop: space.xs,
    paddingTop: space.list,
    borderTopWidth: 1,
    borderTopColor: appColors.border,
  },
});
