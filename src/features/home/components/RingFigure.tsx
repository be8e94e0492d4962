import { StyleSheet, View } from 'react-native';
import { useTicking } from '../../../components/ticking';
import { Words } from '../../../components/ui';
import { countdownText } from '../../../core/time/wording';

interface RingFigureProps {
  figure: string;
  spoken?: string;
  note: string;
  color: string;
}

/** Large digits with small units, and a note under them. */
export function RingFigure({
  figure,
  spoken = figure,
  note,
  color,
}: RingFigureProps) {
  const digitsAndUnits = figure.split(/([^\d:]+)/);
  return (
    <View accessible role="timer" aria-label={`${spoken} ${note}`}>
      <Words
        as="countdown"
        color={color}
        isCentred
        numberOfLines={1}
        style={styles.steady}
      >
        {digitsAndUnits.map((part, index) =>
          index % 2 === 0 ? (
            part
          ) : (
            <Words key={index} as="countdownUnit" color={color}>
              {part}
            </Words>
          ),
        )}
      </Words>
      <Words as="countdownNote" color={color} isCentred>
        {note}
      </Words>
    </View>
  );
}

export function TickingFigure({
  to,
  note,
  color,
}: {
  to: number;
  note: string;
  color: string;
}) {
  const shown = useTicking(now => countdownText(to - now).shown);
  const spoken = useTicking(now => countdownText(to - now).spoken);
  return (
    <RingFigure figure={shown} spoken={spoken} note={note} color={color} />
  );
}

const styles = StyleSheet.create({ steady: { fontVariant: ['tabular-nums'] } });
