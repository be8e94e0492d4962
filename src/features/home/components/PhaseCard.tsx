import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  withTiming,
} from 'react-native-reanimated';
import { Glyph, Words } from '../../../components/ui';
import { shownEta } from '../../../core/leaveTime';
import { phaseSpan } from '../../../core/phases';
import { clockText } from '../../../core/time/wording';
import { FADE_MS, gap, phaseLooks } from '../../../theme';
import { CountdownRing } from './CountdownRing';
import { PhaseVerdict } from './PhaseVerdict';
import { RingFigure, TickingFigure } from './RingFigure';
import { StaleNote, type TrafficProps } from './StaleNote';

/** How far the details card rides up over this one. */
export const OVERLAP = 20;

export function PhaseCard({ trip, failure, regional }: TrafficProps) {
  const { fill, ink, word, glyph } = phaseLooks[trip.state];
  const fading = useAnimatedStyle(() => ({
    backgroundColor: withTiming(fill, { duration: FADE_MS }),
  }));
  const span = phaseSpan(trip);

  return (
    <Animated.View testID="phase-card" style={[styles.card, fading]}>
      <View style={styles.group}>
        <View style={styles.phase}>
          <Glyph name={glyph} color={ink} size={22} />
          <Words as="title" role="heading" color={ink}>
            {word}
          </Words>
        </View>
        <Words as="value" color={ink} isCentred>
          {trip.destinationName}
        </Words>
      </View>

      <CountdownRing span={span} color={ink}>
        {trip.state === 'relax' && (
          <TickingFigure to={span.to} note="until you get ready" color={ink} />
        )}
        {trip.state === 'getReady' && (
          <TickingFigure to={span.to} note="until you leave" color={ink} />
        )}
        {trip.state === 'leave' && (
          <Words as="countdown" color={ink} isCentred>
            {'Leave\nnow'}
          </Words>
        )}
        {trip.etaAt !== null && (
          <RingFigure
            figure={clockText(shownEta(trip.etaAt), regional)}
            note="expected arrival"
            color={ink}
          />
        )}
      </CountdownRing>

      <View style={styles.group}>
        <PhaseVerdict trip={trip} regional={regional} color={ink} />
        <StaleNote trip={trip} failure={failure} regional={regional} />
      </View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  card: {
    alignItems: 'center',
    gap: gap.list,
    padding: gap.usual,
    paddingBottom: gap.usual + OVERLAP,
  },
  group: { alignSelf: 'stretch', alignItems: 'center', gap: gap.hair },
  phase: { flexDirection: 'row', alignItems: 'center', gap: gap.tight },
});
