import CircleX from 'lucide-react-native/icons/circle-x';
import ListChecks from 'lucide-react-native/icons/list-checks';

import { FormulaScope, RichText } from '@/components/formula';
import { READINESS_WORDS } from '@/components/quiz';
import {
  Button,
  Card,
  EmptyState,
  Notice,
  Screen,
  SectionHeading,
  ThemedText,
} from '@/components/shared';
import { markQuiz, type DrawnQuestion } from '@/services/quiz';
import { useStore } from '@/store';
import type { RouteProps } from '@/types/routes';

function MissedQuestion({ question, pick }: { question: DrawnQuestion; pick: number }) {
  return (
    <Card>
      <RichText text={question.prompt} />
      <RichText text={`**You chose:** ${question.choices[pick]}`} tone="wrong" />
      <RichText text={`**Answer:** ${question.choices[question.correctIndex]}`} tone="right" />
      <RichText text={question.explanation} variant="small" tone="secondary" />
    </Card>
  );
}

export function QuizResultScreen({ route: { params }, navigation }: RouteProps<'QuizResult'>) {
  const run = useStore((state) => state.quizRun);
  const saveQuizRun = useStore((state) => state.saveQuizRun);
  const backToTopic = (
    <Button
      kind="secondary"
      label="Back to topic"
      onPress={() => navigation.popTo('Topic', { id: params.id, section: 'quiz' })}
    />
  );
  if (run?.topic.id !== params.id || run.picks.length < run.questions.length) {
    return (
      <Screen title="Quiz result">
        <EmptyState
          icon={ListChecks}
          title="No quiz has just finished"
          message="Your earlier results are in the Me tab, under Quiz history."
        >
          {backToTopic}
        </EmptyState>
      </Screen>
    );
  }
  const { correct, total, percent, level } = markQuiz(run.questions, run.picks);
  const { name, advice } = READINESS_WORDS[level];
  return (
    <Screen title="Quiz result">
      <Card>
        <ThemedText variant="label" tone="muted" centred>
          {run.topic.title}
        </ThemedText>
        <ThemedText variant="display" tone="accent" centred>
          {percent}%
        </ThemedText>
        <ThemedText variant="title" level={2} centred>
          {name}
        </ThemedText>
        <ThemedText variant="strong" tone="secondary" centred>
          {correct} of {total} correct
        </ThemedText>
        <ThemedText variant="small" tone="secondary" centred>
          {advice}
        </ThemedText>
      </Card>
      {run.saveFailed && (
        <>
          <Notice
            kind="error"
            message="This result could not be saved. Free some space and try again."
          />
          <Button kind="secondary" label="Save again" onPress={saveQuizRun} />
        </>
      )}
      <Button label="Retry" onPress={() => navigation.replace('Quiz', params)} />
      {backToTopic}
      {correct < total && <SectionHeading icon={CircleX} title="Questions you missed" />}
      <FormulaScope value={run.practice}>
        {run.questions.map((question, index) => {
          const pick = run.picks[index] ?? question.correctIndex;
          return (
            pick !== question.correctIndex && (
              <MissedQuestion key={question.id} question={question} pick={pick} />
            )
          );
        })}
      </FormulaScope>
    </Screen>
  );
}
