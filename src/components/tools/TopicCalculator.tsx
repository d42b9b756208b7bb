import { Keyboard, StyleSheet, View } from 'react-native';

import { DisplayFormula } from '@/components/formula';
import { Button, Card, ThemedText } from '@/components/shared';
import { useToolForm } from '@/hooks/useToolForm';
import { runTopicCalculator } from '@/services/maths/topicCalculator';
import { SPACE } from '@/theme';
import type { Calculator } from '@/types/calculator';

import { AnswerCard, AnswerLine, CHECK_FIELDS, NoAnswer } from './Answer';
import { MathsField } from './MathsField';

const BLANK: Record<string, string> = {};

interface Props {
  calculator: Calculator;
  /** The answer comes last, so whatever scrolls this form can then bring its end into view. */
  onAnswerShown?: () => void;
}

export function TopicCalculator({ calculator, onAnswerShown }: Props) {
  const { input, answer, edit, submit } = useToolForm(BLANK, (typed) =>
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
      {answer && (
        <View onLayout={onAnswerShown}>
          {answer.status === 'answered' ? (
            <AnswerCard title={calculator.resultLabel} spoken={answer.text}>
              <AnswerLine text={answer.text} />
            </AnswerCard>
          ) : (
            <NoAnswer message={answer.status === 'invalid' ? CHECK_FIELDS : answer.text} />
          )}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ form: { gap: SPACE.md } });
