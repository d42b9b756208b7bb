import { MathsField, NoAnswer, ToolPage, Unknowns, Verdict } from '@/components/tools';
import { useToolForm } from '@/hooks/useToolForm';
import { type EquationAnswer, solveEquation } from '@/services/maths/equation';
import type { Outcome } from '@/services/maths/outcome';

const REASONS: Record<Extract<EquationAnswer, string>, string> = {
  'no real roots': 'The roots of this equation are complex numbers.',
  'no solution': 'No value of x makes the two sides equal.',
  'infinitely many solutions': 'Every value of x makes the two sides equal.',
};

function Roots({ answer }: { answer: Outcome<EquationAnswer> }) {
  if (!answer.ok) return <NoAnswer message={answer.message} />;
  const roots = answer.value;
  if (typeof roots === 'string') return <Verdict text={roots} reason={REASONS[roots]} />;
  return (
    <Unknowns
      title={roots.length === 1 ? 'Real root' : 'Real roots'}
      values={roots.map((value) => ({ name: 'x', value }))}
    />
  );
}

export function EquationScreen() {
  const { input, answer, edit, submit } = useToolForm({ text: '' }, ({ text }) =>
    solveEquation(text)
  );
  return (
    <ToolPage
      title="Equation solver"
      instructions="Finds the real roots of a linear, quadratic or cubic equation in x. Use ^ for powers."
      action="Solve"
      onSubmit={submit}
      answer={answer && <Roots answer={answer} />}
    >
      <MathsField
        label="Equation"
        placeholder="such as x^2 − 5x + 6 = 0"
        value={input.text}
        onChangeText={(text) => edit({ text })}
        onSubmitEditing={submit}
      />
    </ToolPage>
  );
}
