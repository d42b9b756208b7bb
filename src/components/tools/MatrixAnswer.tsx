import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Sideways } from '@/components/formula';
import { Card, ThemedText, useAnnouncement, useColumnWidth } from '@/components/shared';
import { showNumber } from '@/services/maths/format';
import {
  determinantOf,
  type ExactMatrix,
  inverseOf,
  mapGrid,
  matrixProduct,
  matrixSum,
  transposeOf,
} from '@/services/maths/matrix';
import { widthOfText } from '@/services/text/letterWidths';
import { SPACE, themedStyles, useCurrentTheme } from '@/theme';

import { AnswerLine } from './Answer';

/** The card's padding and the two brackets. */
const AROUND_ENTRIES = 2 * (SPACE.md + SPACE.sm);

function entryText(entry: Parameters<typeof showNumber>[0]): string {
  const { text, isRounded } = showNumber(entry);
  return isRounded ? `≈${text}` : text;
}

function Part({ title, children }: { title: string; children: ReactNode }) {
  return (
    <Card>
      <ThemedText variant="label" tone="muted" level={2}>
        {title}
      </ThemedText>
      {children}
    </Card>
  );
}

/** Long entries scroll sideways, since a number broken over two lines reads as two numbers. */
function MatrixPart({ title, matrix }: { title: string; matrix: ExactMatrix }) {
  const styles = useStyles();
  const room = useColumnWidth();
  const { fontFamily, fontSize } = useCurrentTheme().text.strong;
  const rows = mapGrid(matrix, entryText);
  const widths = rows.map(
    (_, column) =>
      SPACE.lg +
      Math.max(...rows.map((row) => widthOfText(row[column] ?? '', fontFamily, fontSize)))
  );
  const grid = (
    <View style={styles.bracketed}>
      <View style={[styles.bracket, styles.opening]} />
      <View role="table" aria-label={title}>
        {rows.map((row, index) => (
          <View key={index} role="row" style={styles.row}>
            {row.map((text, column) => (
              <ThemedText
                key={column}
                role="cell"
                variant="strong"
                centred
                style={{ width: widths[column] }}
              >
                {text}
              </ThemedText>
            ))}
          </View>
        ))}
      </View>
      <View style={[styles.bracket, styles.closing]} />
    </View>
  );
  const fits = widths.reduce((sum, width) => sum + width, AROUND_ENTRIES) <= room;
  return <Part title={title}>{fits ? grid : <Sideways>{grid}</Sideways>}</Part>;
}

interface Props {
  a: ExactMatrix;
  b: ExactMatrix | null;
  /** Shown in place of A + B and A × B. */
  withoutB: ReactNode;
}

export function MatrixAnswer({ a, b, withoutB }: Props) {
  const styles = useStyles();
  const determinant = determinantOf(a);
  const inverse = inverseOf(a);
  useAnnouncement(`Determinant of A: ${entryText(determinant)}`);
  return (
    <View testID="result" aria-live="polite" style={styles.parts}>
      <Part title="Determinant of A">
        <AnswerLine text={entryText(determinant)} note={showNumber(determinant).decimal} />
      </Part>
      {inverse ? (
        <MatrixPart title="Inverse of A" matrix={inverse} />
      ) : (
        <Part title="Inverse of A">
          <AnswerLine text="Matrix is not invertible" />
        </Part>
      )}
      <MatrixPart title="Transpose of A" matrix={transposeOf(a)} />
      {b ? (
        <>
          <MatrixPart title="A + B" matrix={matrixSum(a, b)} />
          <MatrixPart title="A × B" matrix={matrixProduct(a, b)} />
        </>
      ) : (
        withoutB
      )}
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  parts: { gap: SPACE.sm },
  bracketed: { flexDirection: 'row', justifyContent: 'center' },
  bracket: { width: SPACE.sm, borderWidth: 2, borderColor: colors.accent },
  opening: { borderRightWidth: 0 },
  closing: { borderLeftWidth: 0 },
  row: { flexDirection: 'row', paddingVertical: SPACE.xs },
}));
