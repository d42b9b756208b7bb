import { StyleSheet, View } from 'react-native';

import { Notice, ThemedText } from '@/components/shared';
import { CellGrid, describeCellErrors, MatrixAnswer, NoAnswer, ToolPage } from '@/components/tools';
import { useToolForm } from '@/hooks/useToolForm';
import { blankGrid, type Grid, readGrid } from '@/services/maths/matrix';
import { SPACE } from '@/theme';

const BLANK = { A: blankGrid(3, 3), B: blankGrid(3, 3) };
const HEADINGS = { A: 'Matrix A', B: 'Matrix B (optional)' };

function readMatrices({ A, B }: Record<'A' | 'B', Grid<string>>) {
  return { A: readGrid(A), B: B.flat().some((cell) => cell.trim()) ? readGrid(B) : undefined };
}

function Results({ A, B }: ReturnType<typeof readMatrices>) {
  if (!A.matrix) return <NoAnswer message={describeCellErrors(A.errors, 'A')} />;
  const withoutB = B ? (
    <Notice kind="error" message={describeCellErrors(B.errors, 'B')} />
  ) : (
    <Notice message="Fill in B to see the sum and product too." />
  );
  return <MatrixAnswer a={A.matrix} b={B?.matrix ?? null} withoutB={withoutB} />;
}

export function MatrixScreen() {
  const { input, answer, edit, submit } = useToolForm(BLANK, readMatrices);
  return (
    <ToolPage
      title="3×3 matrix solver"
      instructions="Each cell takes a whole number, a decimal or a fraction such as 3/4."
      action="Calculate"
      onSubmit={submit}
      answer={answer && <Results {...answer} />}
    >
      {(['A', 'B'] as const).map((name) => (
        <View key={name} style={styles.matrix}>
          <ThemedText variant="strong" level={2}>
            {HEADINGS[name]}
          </ThemedText>
          <CellGrid
            name={name}
            cells={input[name]}
            errors={answer?.[name]?.errors}
            onChange={(cells) => edit({ [name]: cells })}
            onSubmit={submit}
          />
        </View>
      ))}
    </ToolPage>
  );
}

const styles = StyleSheet.create({ matrix: { gap: SPACE.sm } });
