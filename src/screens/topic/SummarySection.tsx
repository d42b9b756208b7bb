import { useState } from 'react';
import { View } from 'react-native';

import { ScrollingColumn } from '@/components/shared';
import { CoverToggle, SummaryCard } from '@/components/topic';
import { useGrowingCount } from '@/hooks/useGrowingCount';
import { useRememberedPlace } from '@/hooks/useRememberedPlace';
import { SPACE } from '@/theme';
import type { Topic } from '@/types/topic';

import { TopicEnding } from './TopicEnding';

const FIRST_SCREENFUL = 4;

export function SummarySection({ topic }: { topic: Topic }) {
  const { summary } = topic;
  const [covered, setCovered] = useState(false);
  const { resumes, scrollProps } = useRememberedPlace(topic.id, 'summary');
  const shown = useGrowingCount(resumes ? summary.length : FIRST_SCREENFUL, summary.length);
  return (
    <ScrollingColumn {...scrollProps}>
      <View style={{ gap: 12, paddingTop: SPACE.sm }}>
        {summary.some((item) => item.latex) && (
          <CoverToggle covered={covered} onChange={setCovered} />
        )}
        {summary.slice(0, shown).map((item) => (
          <SummaryCard key={item.id} topic={topic} item={item} covered={covered} headingLevel={2} />
        ))}
      </View>
      {shown >= summary.length && <TopicEnding topic={topic} />}
    </ScrollingColumn>
  );
}
