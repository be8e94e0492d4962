import { StyleSheet, View } from 'react-native';
import { AppText, Tag } from '../../components/ui';
import type { EndedTrip } from '../../core/model';
import { minutesText } from '../../core/time/wording';
import { appColors, space, type StatusVariant } from '../../theme';

export function outcomeOf({ state, outcomeMinutesEarly: early }: EndedTrip): {
  text: string;
  variant: StatusVariant;
} {
  if (state === 'cancelled') return { text: 'Cancelled', variant: 'neutral' };
  if (state === 'expired') return { text: 'Expired', variant: 'warning' };
  if (early === null) return { text: 'Arrived', variant: 'info' };
  if (early === 0) return { text: 'Arrived on time', variant: 'success' };
  return early > 0
    ? { text: `Arrived ${minutesText(early)} early`, variant: 'success' }
    : { text: `Arrived ${minutesText(-early)} late`, variant: 'error' };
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
      <AppText variant="bodyLargeBold">{trip.destinationName}</AppText>
      <View style={styles.facts}>
        <AppText color={appColors.textSecondary}>Due {deadlineText}</AppText>
        <Tag {...outcomeOf(trip)} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { flexGrow: 1, flexShrink: 1, gap: space.xs },
  facts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: space.sm,
    rowGap: space.xs,
  },
});
