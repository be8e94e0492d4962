import { Fragment } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../../../components/ui';
import type { TextSpan } from '../../../core/paste';
import { appColors } from '../../../theme';

/** A whole e-mail would be slow to draw, and would bury its matches. */
const CONTEXT_LENGTH = 100;

const shortened = (text: string) =>
  text.length > 3 * CONTEXT_LENGTH
    ? `${text.slice(0, CONTEXT_LENGTH)} … ${text.slice(-CONTEXT_LENGTH)}`
    : text;

export function HighlightedText({
  text,
  highlights,
}: {
  text: string;
  highlights: TextSpan[];
}) {
  const plainFrom = (index: number) =>
    shortened(
      text.slice(highlights[index - 1]?.end ?? 0, highlights[index]?.start),
    ).replace(/\s*[\r\n]\s*/g, '\n');
  return (
    <AppText color={appColors.textSecondary}>
      {highlights.map(({ start, end }, index) => (
        <Fragment key={start}>
          {plainFrom(index)}
          <AppText
            variant="bodyBold"
            testID="paste-match"
            style={styles.highlight}
          >
            {text.slice(start, end)}
          </AppText>
        </Fragment>
      ))}
      {plainFrom(highlights.length)}
    </AppText>
  );
}

const styles = StyleSheet.create({
  highlight: { backgroundColor: appColors.highlight },
});
