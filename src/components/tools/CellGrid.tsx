import { Fragment, useRef } from 'react';
import { type TextInput, View } from 'react-native';

import { ThemedText } from '@/components/shared';
import { type Grid, mapGrid } from '@/services/maths/matrix';
import { SPACE, themedStyles } from '@/theme';

import { MathsField } from './MathsField';

export type CellErrors = Grid<string | null>;

function cellLabel(row: number, column: number, name?: string): string {
  return `${name ? `${name}, row` : 'Row'} ${row + 1}, column ${column + 1}`;
}

/** Cells are too narrow for a message, so the first is given with its cell's name. */
export function describeCellErrors(errors: CellErrors, name?: string): string {
  const [first = '', ...others] = mapGrid(
    errors,
    (error, row, column) => error && `${cellLabel(row, column, name)}: ${error}`
  )
    .flat()
    .filter((message) => message !== null);
  if (others.length === 0) return first;
  return `${first}. Check the other marked ${others.length === 1 ? 'cell' : 'cells'} too.`;
}

interface Props {
  name?: string;
  /** Makes each row an equation: these head its coefficients, and its last cell follows an "=". */
  unknowns?: readonly string[];
  cells: Grid<string>;
  errors?: CellErrors;
  onChange: (cells: Grid<string>) => void;
  /** The return key moves from cell to cell, and calls this from the last. */
  onSubmit: () => void;
}

export function CellGrid({ name, unknowns, cells, errors, onChange, onSubmit }: Props) {
  const styles = useStyles();
  const inputs = useRef<(TextInput | null)[]>([]);
  const count = cells.flat().length;
  const change = (row: number, column: number, text: string) =>
    onChange(mapGrid(cells, (old, r, c) => (r === row && c === column ? text : old)));
  return (
    <View style={styles.grid}>
      {unknowns && (
        <View aria-hidden style={styles.row}>
          {unknowns.map((unknown) => (
            <ThemedText key={unknown} variant="strong" tone="accent" centred style={styles.cell}>
              {unknown}
            </ThemedText>
          ))}
          <View style={styles.equals} />
          <View style={styles.cell} />
        </View>
      )}
      {cells.map((texts, row) => (
        <View key={row} style={styles.row}>
          {texts.map((text, column) => {
            const index = row * texts.length + column;
            const isLast = index === count - 1;
            const isInvalid = !!errors?.[row]?.[column];
            return (
              <Fragment key={column}>
                {column === unknowns?.length && (
                  <ThemedText
                    aria-hidden
                    variant="strong"
                    maxScale={1.25}
                    centred
                    style={styles.equals}
                  >
                    =
                  </ThemedText>
                )}
                <View style={styles.cell}>
                  <MathsField
                    ref={(input) => void (inputs.current[index] = input)}
                    label={cellLabel(row, column, name)}
                    hideLabel
                    aria-invalid={isInvalid}
                    value={text}
                    onChangeText={(typed) => change(row, column, typed)}
                    returnKeyType={isLast ? 'done' : 'next'}
                    blurOnSubmit={isLast}
                    onSubmitEditing={isLast ? onSubmit : () => inputs.current[index + 1]?.focus()}
                    style={[styles.input, isInvalid && styles.invalid]}
                  />
                </View>
              </Fragment>
            );
          })}
        </View>
      ))}
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  grid: { gap: SPACE.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
  cell: { flex: 1 },
  equals: { width: 14 },
  input: { paddingHorizontal: SPACE.xs, textAlign: 'center' },
  invalid: { borderColor: colors.wrong, borderStyle: 'dashed', backgroundColor: colors.wrongTint },
}));
