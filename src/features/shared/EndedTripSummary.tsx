import { StyleSheet, View } from 'react-native';
import { TintedTag, Words } from '../../components/ui';
import type { EndedTrip } from '../../core/model';
import { minutesText } from '../../core/time/wording';
import { gap, hue, type TintName } from '../../theme';

export function outcomeOf({ state, outcomeMinutesEarly: early }: EndedTrip): {
  text: string;
  tint: TintName;
} {
  if (state === 'cancelled') return { text: 'Cancelled', tint: 'plain' };
  if (state === 'expired') return { text: 'Expired', tint: 'caution' };
  if (!early) return { text: 'Arrived on time', tint: 'good' };
  return early > 0
    ? { text: `Arrived ${minutesText(early)} early`, tint: 'good' }
    : { text: `Arrived ${minutesText(-early)} late`, tint: 'alarm' };
}

export function EndedTripSummary({
  trip,
  deadlineText,
}: {
  trip: EndedTrip;
  deadlineText: string;
}) {
  return (
    <View style={styles.summary}>
      <Words as="value">{trip.destinationName}</Words>
      <View style={styles.facts}>
        <Words color={hue.softInk}>Due {deadlineText}</Words>
        <TintedTag {...outcomeOf(trip)} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { flexGrow: 1, flexShrink: 1, gap: gap.hair },
  facts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: gap.tight,
    rowGap: gap.hair,
  },
});
