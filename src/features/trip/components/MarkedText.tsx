import { Fragment } from 'react';
import { StyleSheet } from 'react-native';
import { Words } from '../../../components/ui';
import type { TextSpan } from '../../../core/paste';
import { hue } from '../../../theme';

/** A whole e-mail would be slow to draw, and would bury its matches. */
const CONTEXT_LENGTH = 100;

const shortened = (text: string) =>
  text.length > 3 * CONTEXT_LENGTH
    ? `${text.slice(0, CONTEXT_LENGTH)} … ${text.slice(-CONTEXT_LENGTH)}`
    : text;

export function MarkedText({
  text,
  marks,
}: {
  text: string;
  marks: TextSpan[];
}) {
  const plainFrom = (index: number) =>
    shortened(
      text.slice(marks[index - 1]?.end ?? 0, marks[index]?.start),
    ).replace(/\s*[\r\n]\s*/g, '\n');
  return (
    <Words color={hue.softInk}>
      {marks.map(({ start, end }, index) => (
        <Fragment key={start}>
          {plainFrom(index)}
          <Words as="strong" testID="paste-match" style={styles.marked}>
            {text.slice(start, end)}
          </Words>
        </Fragment>
      ))}
      {plainFrom(marks.length)}
    </Words>
  );
}

const styles = StyleSheet.create({ marked: { backgroundColor: hue.marker } });
