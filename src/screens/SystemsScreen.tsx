import { Segmented } from '@/components/shared';
import {
  CellGrid,
  describeCellErrors,
  NoAnswer,
  ToolPage,
  Unknowns,
  Verdict,
} from '@/components/tools';
import { useToolForm } from '@/hooks/useToolForm';
import { showNumber } from '@/services/maths/format';
import { blankGrid, type Grid, readGrid } from '@/services/maths/matrix';
import { solveLinearSystem } from '@/services/maths/system';

const UNKNOWNS = 'xyz';
const SIZES = [
  { value: 2, label: '2×2' },
  { value: 3, label: '3×3' },
] as const;

/** Each size keeps its own grid, so switching loses nothing. */
const BLANK: { size: 2 | 3; 2: Grid<string>; 3: Grid<string> } = {
  size: 2,
  2: blankGrid(2, 3),
  3: blankGrid(3, 4),
};

function Solution({ matrix, errors }: ReturnType<typeof readGrid>) {
  if (!matrix) return <NoAnswer message={describeCellErrors(errors)} />;
  const solution = solveLinearSystem(matrix);
  if (!solution) {
    return (
      <Verdict
        text="no unique solution"
        reason="The equations contradict or repeat one another, or very nearly do."
      />
    );
  }
  const values = solution.map((value, index) => ({
    name: UNKNOWNS.charAt(index),
    value: showNumber(value),
  }));
  return <Unknowns title="Solution" values={values} />;
}

export function SystemsScreen() {
  const { input, answer, edit, submit } = useToolForm(BLANK, (typed) =>
    readGrid(typed[typed.size])
  );
  return (
    <ToolPage
      title="Systems solver"
      instructions="Each row is one equation: its coefficients, then its right-hand side. Type 0 for a missing term."
      action="Solve"
      onSubmit={submit}
      answer={answer && <Solution {...answer} />}
    >
      <Segmented
        label="Size"
        options={SIZES}
        value={input.size}
        onChange={(size) => edit({ size })}
      />
      <CellGrid
        key={input.size}
        unknowns={[...UNKNOWNS.slice(0, input.size)]}
        cells={input[input.size]}
        errors={answer?.errors}
        onChange={(cells) => edit({ [input.size]: cells })}
        onSubmit={submit}
      />
    </ToolPage>
  );
}
