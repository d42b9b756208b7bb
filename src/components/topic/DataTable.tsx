import { View } from 'react-native';

import { RichText, Sideways, useFormulaSource, widthOfRuns } from '@/components/formula';
import { ColumnWidth, useColumnWidth } from '@/components/shared';
import { shareColumns, type WidthRange } from '@/services/text/columns';
import { parseRuns, type Run } from '@/services/text/runs';
import { splitIntoWords } from '@/services/text/words';
import { RADIUS, SPACE, themedStyles, useCurrentTheme, type TextMetrics } from '@/theme';

const PADDING = SPACE.sm;
/** A formula in a cell breaks into lines only if it is wider than this, in ems. */
const WIDEST_UNBROKEN = 9;

const variantOfRow = (index: number) => (index === 0 ? 'label' : 'small');

/** The first row is the header. Columns are sized by what they hold. */
export function DataTable({ rows }: { rows: string[][] }) {
  const styles = useStyles();
  const source = useFormulaSource();
  const { text } = useCurrentTheme();
  const room = useColumnWidth() - 2;

  const rangeOf = (cell: string, metrics: TextMetrics): WidthRange => {
    // Half an em leaves room for the space after a word.
    const widthOf = (runs: Run[], maxWidth?: number) =>
      widthOfRuns(runs, metrics, source, maxWidth) + metrics.fontSize / 2 + 2 * PADDING + 2;
    const runs = parseRuns(cell);
    const words = splitIntoWords(runs).map((word) =>
      widthOf(word.runs, WIDEST_UNBROKEN * metrics.fontSize)
    );
    return { least: Math.max(2 * PADDING, ...words), most: widthOf(runs) };
  };
  const { widths, fits } = shareColumns(
    rows.map((row, index) => row.map((cell) => rangeOf(cell, text[variantOfRow(index)]))),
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
                <RichText text={row[column] ?? ''} variant={variantOfRow(rowIndex)} />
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
