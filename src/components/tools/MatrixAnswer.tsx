import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { Card, ThemedText, useAnnouncement } from '@/components/shared';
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
import { SPACE, themedStyles, useCurrentTheme } from '@/theme';

import { AnswerLine } from './Answer';

/** Lexend's widest digit, as a share of the font size. */
const DIGIT_WIDTH = 0.66;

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
  const { fontSize } = useCurrentTheme().text.strong;
  const rows = mapGrid(matrix, entryText);
  const widthOf = (column: number) =>
    SPACE.md + DIGIT_WIDTH * fontSize * Math.max(3, ...rows.map((row) => row[column]?.length ?? 0));
  return (
    <Part title={title}>
      <ScrollView horizontal tabIndex={0} contentContainerStyle={styles.bracketed}>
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
                  style={{ width: widthOf(column) }}
                >
                  {text}
                </ThemedText>
              ))}
            </View>
          ))}
        </View>
        <View style={[styles.bracket, styles.closing]} />
      </ScrollView>
    </Part>
  );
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
  bracketed: { flexGrow: 1, justifyContent: 'center' },
  bracket: { width: SPACE.sm, borderWidth: 2, borderColor: colors.accent },
  opening: { borderRightWidth: 0 },
  closing: { borderLeftWidth: 0 },
  row: { flexDirection: 'row', paddingVertical: SPACE.xs },
}));
