import { ListCard, type IconShape } from '@/components/shared';
import { useCanOpen } from '@/hooks/useCanOpen';
import { useOpenTopic } from '@/hooks/useOpenTopic';
import type { TopicListing } from '@/types/topic';

interface Props {
  topic: TopicListing;
  /** Why the student might go there, such as "Next topic". */
  reason: string;
  icon: IconShape;
}

export function TopicShortcut({ topic, reason, icon }: Props) {
  const canOpen = useCanOpen();
  const openTopic = useOpenTopic();
  return (
    <ListCard
      title={reason}
      detail={topic.title}
      icon={icon}
      locked={!canOpen(topic.tier)}
      onPress={() => openTopic(topic.id)}
    />
  );
}
