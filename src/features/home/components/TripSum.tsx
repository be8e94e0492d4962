import { StyleSheet, View } from 'react-native';
import { Glyph, Words } from '../../../components/ui';
import { driveMinutes, leaveShiftMinutes } from '../../../core/leaveTime';
import { minutesText } from '../../../core/time/wording';
import { gap, type GlyphName, hue } from '../../../theme';
import { useMomentText } from '../../shared/useMomentText';
import type { TrafficProps } from './StaleNote';
import { TrafficLine } from './TrafficLine';

function SumRow({
  glyph,
  label,
  value,
}: {
  glyph: GlyphName;
  label: string;
  value: string;
}) {
  return (
    <View accessible aria-label={`${label}, ${value}`} style={styles.row}>
      <View style={styles.name}>
        <Glyph name={glyph} />
        <Words color={hue.softInk}>{label}</Words>
      </View>
      <Words as="value">{value}</Words>
    </View>
  );
}

/** The sum behind the leave time, in the order that the day goes. */
export function TripSum({ trip, failure, regional }: TrafficProps) {
  const moment = useMomentText(regional);
  const isBeforeLeaving = trip.etaAt === null;
  const shift = isBeforeLeaving ? leaveShiftMinutes(trip) : 0;
  return (
    <>
      {shift !== 0 && (
        <Words as="strong" color={hue.action}>
          {minutesText(Math.abs(shift))} {shift < 0 ? 'earlier' : 'later'} than
          at {moment(trip.savedAt)}
        </Words>
      )}
      {isBeforeLeaving && (
        <SumRow glyph="bell" label="Get ready" value={moment(trip.readyAt)} />
      )}
      {isBeforeLeaving && (
        <SumRow glyph="runner" label="Leave" value={moment(trip.leaveAt)} />
      )}
      <SumRow
        glyph="car"
        label="Drive"
        value={minutesText(driveMinutes(trip.driveSec))}
      />
      <SumRow
        glyph="parking"
        label="Buffer"
        value={minutesText(trip.bufferMin)}
      />
      <SumRow glyph="flag" label="Arrive by" value={moment(trip.deadline)} />
      <View style={styles.footnotes}>
        <TrafficLine trip={trip} failure={failure} regional={regional} />
        {!!trip.destinationAddress && (
          <Words color={hue.softInk}>{trip.destinationAddress}</Words>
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
    columnGap: gap.usual,
  },
  name: { flexDirection: 'row', alignItems: 'center', gap: gap.list },
  footnotes: {
    gap: gap.hair,
    marginTop: gap.hair,
    paddingTop: gap.list,
    borderTopWidth: 1,
    borderTopColor: hue.line,
  },
});
