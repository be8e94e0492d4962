import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  withTiming,
} from 'react-native-reanimated';
import { AppIcon, AppText } from '../../../components/ui';
import { shownEta } from '../../../core/eta';
import { phaseSpan } from '../../../core/phases';
import { clockText } from '../../../core/time/wording';
import { FADE_MS, phaseStyles, space } from '../../../theme';
import { CountdownRing } from './CountdownRing';
import { PhaseStatus } from './PhaseStatus';
import { CountdownLabel, RingLabel } from './RingLabel';
import { StaleNote, type TrafficProps } from './StaleNote';

/** How far the details card rides up over this one. */
export const OVERLAP = 20;

export function PhaseCard({ trip, failure, regional }: TrafficProps) {
  const { background, foreground, label, icon } = phaseStyles[trip.state];
  const animatedStyle = useAnimatedStyle(() => ({
    backgroundColor: withTiming(background, { duration: FADE_MS }),
  }));
  const span = phaseSpan(trip);

  return (
    <Animated.View testID="phase-card" style={[styles.card, animatedStyle]}>
      <View style={styles.group}>
        <View style={styles.phase}>
          <AppIcon name={icon} color={foreground} size={22} />
          <AppText variant="title" role="heading" color={foreground}>
            {label}
          </AppText>
        </View>
        <AppText variant="bodyLargeBold" color={foreground} isCentred>
          {trip.destinationName}
        </AppText>
      </View>

      <CountdownRing span={span} color={foreground}>
        {trip.state === 'relax' && (
          <CountdownLabel
            to={span.to}
            caption="until you get ready"
            color={foreground}
          />
        )}
        {trip.state === 'getReady' && (
          <CountdownLabel
            to={span.to}
            caption="until you leave"
            color={foreground}
          />
        )}
        {trip.state === 'leave' && (
          <AppText variant="countdown" color={foreground} isCentred>
            {'Leave\nnow'}
          </AppText>
        )}
        {trip.state === 'onMyWay' && (
          <RingLabel
            value={clockText(shownEta(trip.etaAt), regional)}
            caption="expected arrival"
            color={foreground}
          />
        )}
      </CountdownRing>

      <View style={styles.group}>
        <PhaseStatus trip={trip} regional={regional} color={foreground} />
        <StaleNote trip={trip} failure={failure} regional={regional} />
      </View>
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
  phase: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
});
