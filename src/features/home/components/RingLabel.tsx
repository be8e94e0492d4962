import { StyleSheet, View } from 'react-native';
import { useClockSelector } from '../../../components/clock';
import { AppText } from '../../../components/ui';
import { countdownText } from '../../../core/time/wording';

interface RingLabelProps {
  value: string;
  spoken?: string;
  caption: string;
  color: string;
}

/** Large digits with small units, and a note under them. */
export function RingLabel({
  value,
  spoken = value,
  caption,
  color,
}: RingLabelProps) {
  const digitsAndUnits = value.split(/([^\d:]+)/);
  return (
    <View accessible role="timer" aria-label={`${spoken} ${caption}`}>
      <AppText
        variant="countdown"
        color={color}
        isCentred
        numberOfLines={1}
        style={styles.tabular}
      >
        {digitsAndUnits.map((part, index) =>
          index % 2 === 0 ? (
            part
          ) : (
            <AppText key={index} variant="countdownUnit" color={color}>
              {part}
            </AppText>
          ),
        )}
      </AppText>
      <AppText variant="countdownNote" color={color} isCentred>
        {caption}
      </AppText>
    </View>
  );
}

export function CountdownLabel({
  to,
  caption,
  color,
}: {
  to: number;
  caption: string;
  color: string;
}) {
  const shown = useClockSelector(now => countdownText(to - now).shown);
  const spoken = useClockSelector(now => countdownText(to - now).spoken);
  return (
    <RingLabel value={shown} spoken={spoken} caption={caption} color={color} />
  );
}

const styles = StyleSheet.create({
  tabular: { fontVariant: ['tabular-nums'] },
});
