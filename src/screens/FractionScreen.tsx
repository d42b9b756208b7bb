import {
  AnswerCard,
  AnswerLine,
  AnswerText,
  CHECK_FIELDS,
  MathsField,
  NoAnswer,
  ToolPage,
} from '@/components/tools';
import { useToolForm } from '@/hooks/useToolForm';
import { approximateDecimal, type ApproximationOutcome } from '@/services/maths/approximate';

function FractionAnswer({ answer }: { answer: ApproximationOutcome }) {
  if (!answer.ok) return <NoAnswer message={CHECK_FIELDS} />;
  const { fraction, mixed, error, isExact } = answer.value;
  return (
    <AnswerCard title={isExact ? 'Exact fraction' : 'Closest fraction'} spoken={fraction}>
      <AnswerLine text={fraction} />
      <AnswerText tone="secondary">{`Mixed form: ${mixed}`}</AnswerText>
      <AnswerText tone="secondary">{`Error: ${error}`}</AnswerText>
    </AnswerCard>
  );
}

export function FractionScreen() {
  const { input, answer, edit, submit } = useToolForm(
    { decimal: '', limit: '1000' },
    ({ decimal, limit }) => approximateDecimal(decimal, limit)
  );
  const errors = answer?.ok === false ? answer.errors : {};
  return (
    <ToolPage
      title="Fraction approximator"
      instructions="Finds the closest fraction to a decimal. The error is the distance between the two."
      action="Calculate"
      onSubmit={submit}
      answer={answer && <FractionAnswer answer={answer} />}
    >
      <MathsField
        label="Decimal"
        placeholder="such as 3.14159"
        value={input.decimal}
        error={errors.decimal}
        onChangeText={(decimal) => edit({ decimal })}
        onSubmitEditing={submit}
      />
      <MathsField
        label="Maximum denominator"
        keyboardType="number-pad"
        value={input.limit}
        error={errors.maxDenominator}
        onChangeText={(limit) => edit({ limit })}
        onSubmitEditing={submit}
      />
    </ToolPage>
  );
}
