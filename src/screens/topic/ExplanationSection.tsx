import { useNavigation } from '@react-navigation/native';
import Sigma from 'lucide-react-native/icons/sigma';
import { View } from 'react-native';

import { RichText } from '@/components/formula';
import { Button, ScrollingColumn, ThemedText } from '@/components/shared';
import { ExplanationBlock, LEVEL_NAMES } from '@/components/topic';
import { useGrowingCount } from '@/hooks/useGrowingCount';
import { useRememberedPlace } from '@/hooks/useRememberedPlace';
import { findListings } from '@/services/content';
import { SPACE } from '@/theme';
import type { RouteProps } from '@/types/routes';
import type { Topic } from '@/types/topic';

import { TopicEnding } from './TopicEnding';

const FIRST_SCREENFUL = 6;

export function ExplanationSection({ topic }: { topic: Topic }) {
  const navigation = useNavigation<RouteProps<'Topic'>['navigation']>();
  const { explanation, figures } = topic;
  const { resumes, scrollProps } = useRememberedPlace(topic.id, 'explanation');
  const shown = useGrowingCount(resumes ? explanation.length : FIRST_SCREENFUL, explanation.length);
  const prerequisites = findListings(topic.prerequisites).map(
    ({ id, title }) => `[${title}](${id})`
  );
  return (
    <ScrollingColumn {...scrollProps}>
      <View style={{ gap: SPACE.xs, paddingTop: SPACE.sm }}>
        <ThemedText variant="label" tone="muted">
          {topic.category} · {LEVEL_NAMES[topic.level]}
        </ThemedText>
        {prerequisites.length > 0 && (
          <RichText text={`Builds on: ${prerequisites.join(' · ')}`} variant="small" tone="muted" />
        )}
      </View>
      {explanation.slice(0, shown).map((block, index) => (
        <ExplanationBlock key={index} block={block} figures={figures} />
      ))}
      {shown >= explanation.length && (
        <>
          <Button
            label="Revise the key facts"
            icon={Sigma}
            onPress={() => navigation.setParams({ section: 'summary' })}
          />
          <TopicEnding topic={topic} />
        </>
      )}
    </ScrollingColumn>
  );
}
