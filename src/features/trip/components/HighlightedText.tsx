import { useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';
import { AppButton, AppText } from '../../../components/ui';
import type { TextSpan } from '../../../core/paste';
import { pasteExcerpt } from '../../../core/pasteExcerpt';
import { appColors } from '../../../theme';

/** A whole e-mail thread at once would be slow to draw. */
const PAGE_LENGTH = 4000;

function piecesOf(text: string, highlights: TextSpan[]) {
  const cuts = [0, ...highlights.flatMap(({ start, end }) => [start, end])];
  let length = 0;
  const pieces = cuts.map((cut, index) => {
    const isMatch = index % 2 === 1;
    const whole = text.slice(cut, cuts[index + 1]);
    const piece = {
      isMatch,
      offset: length,
      text: isMatch ? whole : pasteExcerpt(whole),
    };
    length += piece.text.length;
    return piece;
  });
  return { pieces, length };
}

export function HighlightedText({
  text,
  highlights,
}: {
  text: string;
  highlights: TextSpan[];
}) {
  const { pieces, length } = useMemo(
    () => piecesOf(text, highlights),
    [text, highlights],
  );
  const [limit, setLimit] = useState(PAGE_LENGTH);
  return (
    <>
      <AppText color={appColors.textSecondary}>
        {pieces
          .filter(piece => piece.offset < limit)
          .map(piece =>
            piece.isMatch ? (
              <AppText
                key={piece.offset}
                variant="bodyBold"
                testID="paste-match"
                style={styles.highlight}
              >
                {piece.text}
              </AppText>
            ) : (
              piece.text.slice(0, limit - piece.offset)
            ),
          )}
      </AppText>
      {length > limit && (
        <AppButton
          label="Show more"
          variant="tertiary"
          onPress={() => setLimit(limit + PAGE_LENGTH)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  highlight: { backgroundColor: appColors.highlight },
});
