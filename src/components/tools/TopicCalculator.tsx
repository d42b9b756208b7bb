import { Keyboard, StyleSheet, View } from 'react-native';

import { DisplayFormula } from '@/components/formula';
import { Button, Card, ThemedText } from '@/components/shared';
import { useToolForm } from '@/hooks/useToolForm';
import { runTopicCalculator } from '@/services/maths/topicCalculator';
import { SPACE } from '@/theme';
import type { Calculator } from '@/types/calculator';

import { AnswerCard, AnswerLine, NoAnswer } from './Answer';
import { MathsField } from './MathsField';

export function TopicCalculator({ calculator }: { calculator: Calculator }) {
  const { input, answer, edit, submit } = useToolForm({}, (typed: Record<string, string>) =>
    runTopicCalculator(calculator, typed)
  );
  return (
    <View style={styles.form}>
      <Card>
        <ThemedText variant="label" tone="muted">
          Formula used
        </ThemedText>
        <DisplayFormula latex={calculator.latex} />
      </Card>
      {calculator.fields.map(({ key, label }) => (
        <MathsField
          key={key}
          label={label}
          value={input[key] ?? ''}
          error={answer?.status === 'invalid' ? answer.errors[key] : null}
          onChangeText={(text) => edit({ [key]: text })}
          onSubmitEditing={submit}
        />
      ))}
      <Button
        label="Calculate"
        onPress={() => {
          Keyboard.dismiss();
          submit();
        }}
      />
      {answer?.status === 'invalid' && <NoAnswer message="Check the marked fields" />}
      {answer?.status === 'unanswerable' && <NoAnswer message={answer.text} />}
      {answer?.status === 'answered' && (
        <AnswerCard title={calculator.resultLabel} spoken={answer.text}>
          <AnswerLine text={answer.text} />
        </AnswerCard>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ form: { gap: SPACE.md } });
