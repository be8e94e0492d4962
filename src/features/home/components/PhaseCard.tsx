import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  withTiming,
} from 'react-native-reanimated';
import { AppIcon, AppText } from '../../../components/ui';
import { FADE_MS, space } from '../../../theme';
import type { TrafficState } from '../../shared/trafficNotes';
import { cardStyleOf } from '../cardStyle';
import { PhaseRing } from './PhaseRing';
import { PhaseStatus } from './PhaseStatus';
import { StaleNote } from './StaleNote';

/** How far the details card rides up over this one. */
export const OVERLAP = 20;

export function PhaseCard(traffic: TrafficState) {
  const { trip, regional } = traffic;
  const { background, foreground, label, icon } = cardStyleOf(traffic);
  const animatedStyle = useAnimatedStyle(() => ({
    backgroundColor: withTiming(background, { duration: FADE_MS }),
  }));

  return (
    <Animated.View testID="phase-card" style={[styles.card, animatedStyle]}>
      <View style={styles.group}>
        <View style={styles.phase}>
          <AppIcon name={icon} color={foreground} size={22} />
          <AppText
            variant="title"
            role="heading"
            color={foreground}
            style={styles.label}
          >
            {label}
          </AppText>
        </View>
        <AppText variant="bodyLargeBold" color={foreground} isCentred>
          {trip.destinationName}
        </AppText>
      </View>

      <PhaseRing trip={trip} regional={regional} color={foreground} />

      <PhaseStatus trip={trip} regional={regional} color={foreground} />
      <StaleNote {...traffic} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  card: {
    alignItems: 'center',
    gap: space.list,
    padding: space.md,
    paddingBottom: space.md + OVERLAP,
  },
  group: { alignSelf: 'stretch', alignItems: 'center', gap: space.xs },
  phase: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
  },
  label: { flexShrink: 1 },
});
