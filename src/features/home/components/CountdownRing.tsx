import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { useClockSelector } from '../../../components/clock';
import { textVariants, useFontScale } from '../../../theme';

const SIZE = 214;
const STROKE = 10;
const RING_RADIUS = (SIZE - STROKE) / 2;
const ROUND = 2 * Math.PI * RING_RADIUS;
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
  const size =
    SIZE * Math.min(useFontScale(), textVariants.countdown.maxScale ?? 1);
  const length = useClockSelector(now => {
    if (!span || now >= span.to) return 0;
    const shareLeft = (span.to - now) / Math.max(1, span.to - span.from);
    return Math.ceil(ROUND * Math.min(1, shareLeft));
  });
  return (
    <View style={[styles.ring, { width: size, height: size }]}>
      <View aria-hidden style={styles.fromTheTop}>
        <Svg width={size} height={size} viewBox={`0 0 ${SIZE} ${SIZE}`}>
          <Circle {...CIRCLE} stroke={color} strokeOpacity={0.22} />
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
  ring: { alignItems: 'center', justifyContent: 'center' },
  fromTheTop: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
