import { memo } from 'react';

import { ListCard } from '@/components/shared';
import { useCanOpen } from '@/hooks/useCanOpen';
import { useOpenTopic } from '@/hooks/useOpenTopic';
import { useCurrentTheme } from '@/theme';
import type { TopicListing } from '@/types/topic';

import { FavouriteStar } from './FavouriteStar';

export const LEVEL_NAMES: Record<TopicListing['level'], string> = {
  basic: 'Basic',
  intermediate: 'Intermediate',
  advanced: 'Advanced',
};

interface Props {
  topic: TopicListing;
  /** For a list that mixes categories. */
  showCategory?: boolean;
}

export const TopicRow = memo(function TopicRow({ topic, showCategory }: Props) {
  const { colors } = useCurrentTheme();
  const canOpen = useCanOpen();
  const openTopic = useOpenTopic();
  const level = LEVEL_NAMES[topic.level];
  return (
    <ListCard
      testID={`topic-row-${topic.id}`}
      title={topic.title}
      detail={showCategory ? `${topic.category} · ${level}` : level}
      stripe={colors.category[topic.category]}
      locked={!canOpen(topic.tier)}
      onPress={() => openTopic(topic.id)}
      action={<FavouriteStar topic={topic} />}
    />
  );
});
