import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleX from 'lucide-react-native/icons/circle-x';
import { useCallback, useRef, useState } from 'react';
import { useWindowDimensions, View, type ScrollView } from 'react-native';

import { FormulaScope, RichText } from '@/components/formula';
import { Choice, ProgressTrack } from '@/components/quiz';
import {
  Awaited,
  Button,
  Screen,
  ScrollingColumn,
  ThemedText,
  useAnnouncement,
} from '@/components/shared';
import { Callout, ReportButton } from '@/components/topic';
import { useCanOpen } from '@/hooks/useCanOpen';
import { useLoaded } from '@/hooks/useLoaded';
import { findListing, readPractice } from '@/services/content';
import type { DrawnQuestion } from '@/services/quiz';
import { useStore } from '@/store';
import { SPACE } from '@/theme';
import type { RouteProps } from '@/types/routes';
import type { TopicListing } from '@/types/topic';

import { LockedScreen } from './LockedScreen';
import { NotFoundScreen } from './NotFoundScreen';

const VERDICTS = {
  right: { icon: CircleCheck, title: 'Correct', tone: 'right' },
  wrong: { icon: CircleX, title: 'Not quite', tone: 'wrong' },
} as const;

interface QuestionProps {
  topic: TopicListing;
  question: DrawnQuestion;
  pick: number | undefined;
}

function Question({ topic, question, pick }: QuestionProps) {
  const pickChoice = useStore((state) => state.pickChoice);
  const scroller = useRef<ScrollView>(null);
  const aboveVerdict = useWindowDimensions().height / 4;
  const { id, prompt, choices, correctIndex, explanation } = question;
  const verdict = pick === undefined ? null : VERDICTS[pick === correctIndex ? 'right' : 'wrong'];
  useAnnouncement(verdict?.title);
  const choose = (index: number) => {
    pickChoice(index);
    const { Success, Error: Failure } = NotificationFeedbackType;
    notificationAsync(index === correctIndex ? Success : Failure).catch(() => undefined);
  };
  const markOf = (index: number) => {
    if (verdict && index === correctIndex) return 'right';
    return index === pick ? 'wrong' : undefined;
  };
  return (
    <ScrollingColumn ref={scroller}>
      <RichText text={prompt} />
      <View style={{ gap: SPACE.sm }}>
        {choices.map((text, index) => (
          <Choice
            key={index}
            text={text}
            mark={markOf(index)}
            answered={!!verdict}
            onPress={() => choose(index)}
          />
        ))}
      </View>
      {verdict && (
        <View
          role="alert"
          aria-live="polite"
          onLayout={({ nativeEvent }) =>
            scroller.current?.scrollTo({ y: nativeEvent.layout.y - aboveVerdict })
          }
        >
          <Callout {...verdict}>
            <RichText text={explanation} />
          </Callout>
        </View>
      )}
      <ReportButton topic={topic} item={`Quiz, ${id}: ${prompt}`} />
    </ScrollingColumn>
  );
}

function RunningQuiz({
  topic,
  navigation,
}: Pick<RouteProps<'Quiz'>, 'navigation'> & { topic: TopicListing }) {
  const run = useStore((state) => state.quizRun);
  const goToNextQuestion = useStore((state) => state.goToNextQuestion);
  const start = useCallback(async () => {
    useStore.getState().startQuiz(topic, await readPractice(topic.id));
    return true;
  }, [topic]);
  const loading = useLoaded(start);
  const question = loading.value && run?.questions[run.position];
  if (!run || !question) {
    return (
      <Screen title="Quiz">
        <Awaited loading={loading}>{() => null}</Awaited>
      </Screen>
    );
  }
  const { position, picks, questions } = run;
  const onward =
    picks.length === questions.length
      ? { label: 'See result', onPress: () => navigation.replace('QuizResult', { id: topic.id }) }
      : { label: 'Next question', onPress: goToNextQuestion };
  return (
    <Screen
      title={topic.title}
      scroll={false}
      bar={
        <View style={{ gap: SPACE.xs, paddingBottom: SPACE.sm }}>
          <ThemedText variant="label" tone="muted" aria-live="polite">
            Question {position + 1} of {questions.length}
          </ThemedText>
          <ProgressTrack share={picks.length / questions.length} />
        </View>
      }
      footer={picks.length > position && <Button {...onward} />}
    >
      <FormulaScope value={run.practice}>
        <Question key={question.id} topic={topic} question={question} pick={picks[position]} />
      </FormulaScope>
    </Screen>
  );
}

export function QuizScreen({ route, navigation }: RouteProps<'Quiz'>) {
  const topic = findListing(route.params.id);
  const hasPro = useCanOpen()('pro');
  // A quiz that has begun may finish, even if Pro ends meanwhile.
  const [admitted, setAdmitted] = useState(hasPro);
  if (hasPro && !admitted) setAdmitted(true);
  if (!topic) return <NotFoundScreen />;
  return admitted ? (
    <RunningQuiz topic={topic} navigation={navigation} />
  ) : (
    <LockedScreen title="Quiz" />
  );
}
