import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { useClockSelector } from '../../../components/clock';
import { space, textVariants, useFontScale } from '../../../theme';

const SIZE = 214;
const STROKE = 10;
const TRACK_OPACITY = 0.22;
const RING_RADIUS = (SIZE - STROKE) / 2;
const ROUND = Math.ceil(2 * Math.PI * RING_RADIUS);
const CIRCLE = {
  cx: SIZE / 2,
  cy: SIZE / 2,
  r: RING_RADIUS,
  strokeWidth: STROKE,
  fill: 'none',
};

interface CountdownRingProps {
  /** Null leaves the ring empty. */
  span: { from: number; to: number } | null;
  color: string;
  children: ReactNode;
}

/** Drains through the span, a point of its length at a time. */
export function CountdownRing({ span, color, children }: CountdownRingProps) {
  const scale = useFontScale();
  const length = useClockSelector(now => {
    if (!span || now >= span.to) return 0;
    const shareLeft = (span.to - now) / Math.max(1, span.to - span.from);
    return Math.ceil(ROUND * Math.min(1, shareLeft));
  });

  // With the largest text a ring would push the leave time off a small phone, so it lies flat.
  if (scale > (textVariants.countdown.maxScale ?? 1)) {
    const fill = { backgroundColor: color };
    return (
      <View style={styles.flat}>
        {children}
        <View aria-hidden style={styles.bar}>
          <View style={[styles.stroke, styles.track, fill]} />
          <View
            style={[
              styles.stroke,
              fill,
              { width: `${(100 * length) / ROUND}%` },
            ]}
          />
        </View>
      </View>
    );
  }

  const size = SIZE * scale;
  return (
    <View style={[styles.ring, { width: size, height: size }]}>
      <View aria-hidden style={styles.fromTheTop}>
        <Svg width={size} height={size} viewBox={`0 0 ${SIZE} ${SIZE}`}>
          <Circle {...CIRCLE} stroke={color} strokeOpacity={TRACK_OPACITY} />
          {length > 0 && (
            <Circle
              {...CIRCLE}
              stroke={color}
              strokeLinecap="round"
              strokeDasharray={[length, ROUND]}
            />
          )}
        </Svg>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { alignItems: 'center', justifyContent: 'center', padding: STROKE },
  fromTheTop: {
    position: 'absolute',
    top: 0,
    left: 0,
    transform: [{ rotate: '-90deg' }],
  },
  flat: { alignSelf: 'stretch', alignItems: 'center', gap: space.list },
  bar: { alignSelf: 'stretch', height: STROKE },
  stroke: { position: 'absolute', height: STROKE, borderRadius: STROKE / 2 },
  track: { width: '100%', opacity: TRACK_OPACITY },
});
