import { View } from 'react-native';

import {
  drawFormula,
  LETTER_WIDTH,
  MATHS_SCALE,
  RichText,
  Sideways,
  useFormulaSource,
} from '@/components/formula';
import { ColumnWidth, useColumnWidth } from '@/components/shared';
import { shareColumns, type WidthRange } from '@/services/text/columns';
import { parseRuns, type Run } from '@/services/text/runs';
import { splitIntoWords } from '@/services/text/words';
import { RADIUS, SPACE, themedStyles, useCurrentTheme } from '@/theme';

const PADDING = SPACE.sm;
/** A formula in a cell breaks into lines only if it is wider than this, in ems. */
const WIDEST_UNBROKEN = 9;

/** The first row is the header. Columns are sized by what they hold. */
export function DataTable({ rows }: { rows: string[][] }) {
  const styles = useStyles();
  const source = useFormulaSource();
  const { fontSize } = useCurrentTheme().text.small;
  const room = useColumnWidth() - 2;

  const runWidth = (run: Run, maxWidth: number) => {
    if (run.type !== 'maths') return run.text.length * LETTER_WIDTH * fontSize;
    const { lines, scale } = drawFormula(source, { ...run, em: fontSize * MATHS_SCALE, maxWidth });
    return Math.max(...lines.map((line) => line.width)) * scale + fontSize / 2;
  };
  const widthOf = (runs: Run[], maxWidth: number) =>
    runs.reduce((sum, run) => sum + runWidth(run, maxWidth), 2 * PADDING + 2);
  const rangeOf = (cell: string): WidthRange => {
    const runs = parseRuns(cell);
    const words = splitIntoWords(runs).map((word) =>
      widthOf(word.runs, WIDEST_UNBROKEN * fontSize)
    );
    return { least: Math.max(2 * PADDING, ...words), most: widthOf(runs, Infinity) };
  };
  const { widths, fits } = shareColumns(
    rows.map((row) => row.map(rangeOf)),
    room
  );

  const table = (
    <View role="table" style={styles.table}>
      {rows.map((row, rowIndex) => (
        <View
          key={rowIndex}
          role="row"
          style={[styles.row, rowIndex === 0 ? styles.header : styles.ruled]}
        >
          {widths.map((width, column) => (
            <View
              key={column}
              role={rowIndex === 0 && row[column] ? 'columnheader' : 'cell'}
              style={[styles.cell, { width }]}
            >
              <ColumnWidth value={width - 2 * PADDING}>
                <RichText text={row[column] ?? ''} variant={rowIndex === 0 ? 'label' : 'small'} />
              </ColumnWidth>
            </View>
          ))}
        </View>
      ))}
    </View>
  );
  return fits ? table : <Sideways>{table}</Sideways>;
}

const useStyles = themedStyles(({ colors }) => ({
  table: {
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: RADIUS.md,
    backgroundColor: colors.card,
  },
  row: { flexDirection: 'row' },
  header: { backgroundColor: colors.tint },
  ruled: { borderTopWidth: 1, borderColor: colors.border },
  cell: { justifyContent: 'center', padding: PADDING },
}));
