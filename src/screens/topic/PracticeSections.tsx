import { useNavigation } from '@react-navigation/native';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import ListChecks from 'lucide-react-native/icons/list-checks';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import Zap from 'lucide-react-native/icons/zap';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { FormulaScope, RichText } from '@/components/formula';
import {
  Awaited,
  Button,
  EmptyState,
  ListCard,
  LockedTeaser,
  ScrollingColumn,
} from '@/components/shared';
import { Callout, ReportButton } from '@/components/topic';
import { useCanOpen } from '@/hooks/useCanOpen';
import { useLoaded } from '@/hooks/useLoaded';
import { useRememberedPlace } from '@/hooks/useRememberedPlace';
import { readPractice } from '@/services/content';
import { QUIZ_LENGTH } from '@/services/quiz';
import { SPACE } from '@/theme';
import type { Practice } from '@/types/practice';
import type { TopicSection } from '@/types/routes';
import type { Topic } from '@/types/topic';

const TIP_LOOKS = {
  trick: { icon: Zap, title: 'Trick' },
  curiosity: { icon: Lightbulb, title: 'Curiosity' },
};
const QUIZ_PROMISE = `${QUIZ_LENGTH} questions, each marked and explained, and a rating of how ready you are.`;

interface SectionProps {
  topic: Topic;
  section: TopicSection;
  teaser: { title: string; message: string };
  children: (practice: Practice) => ReactNode;
}

function LoadedPractice({ topic, children }: Pick<SectionProps, 'topic' | 'children'>) {
  return (
    <Awaited loading={useLoaded(readPractice, topic.id)}>
      {(practice) => (
        <FormulaScope value={practice}>
          <View style={{ gap: 12, paddingTop: SPACE.sm }}>{children(practice)}</View>
        </FormulaScope>
      )}
    </Awaited>
  );
}

/** Pro material is not even read while it is locked. */
function PracticeSection({ topic, section, teaser, children }: SectionProps) {
  const canOpen = useCanOpen();
  const { scrollProps } = useRememberedPlace(topic.id, section);
  return (
    <ScrollingColumn {...scrollProps}>
      {canOpen('pro') ? (
        <LoadedPractice topic={topic}>{children}</LoadedPractice>
      ) : (
        <LockedTeaser {...teaser} />
      )}
    </ScrollingColumn>
  );
}

export function ExamplesSection({ topic }: { topic: Topic }) {
  const navigation = useNavigation();
  const teaser = {
    title: `${topic.exampleIds.length} solved examples`,
    message: 'From routine to exam standard, revealed one step at a time.',
  };
  return (
    <PracticeSection topic={topic} section="examples" teaser={teaser}>
      {({ examples }) =>
        examples.map(({ id, title, steps }, index) => (
          <ListCard
            key={id}
            icon={PencilLine}
            title={title}
            detail={`Example ${index + 1} · ${steps.length} steps`}
            onPress={() => navigation.navigate('Example', { id: topic.id, number: `${index + 1}` })}
          />
        ))
      }
    </PracticeSection>
  );
}

export function TipsSection({ topic }: { topic: Topic }) {
  const teaser = {
    title: `${topic.tipIds.length} tips`,
    message: 'Shortcuts that save time in the exam, and curiosities that make the topic stick.',
  };
  return (
    <PracticeSection topic={topic} section="tips" teaser={teaser}>
      {({ tips }) => (
        <>
          {tips.map(({ id, kind, text }) => (
            <Callout key={id} tone="accent" {...TIP_LOOKS[kind]}>
              <RichText text={text} />
            </Callout>
          ))}
          <ReportButton topic={topic} item="Tips" />
        </>
      )}
    </PracticeSection>
  );
}

export function QuizSection({ topic }: { topic: Topic }) {
  const navigation = useNavigation();
  const pitch = { title: 'Are you ready?', message: QUIZ_PROMISE };
  return (
    <PracticeSection topic={topic} section="quiz" teaser={pitch}>
      {() => (
        <EmptyState icon={ListChecks} {...pitch}>
          <Button
            label="Start quiz"
            onPress={() => navigation.navigate('Quiz', { id: topic.id })}
          />
        </EmptyState>
      )}
    </PracticeSection>
  );
}
