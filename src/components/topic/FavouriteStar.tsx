import Star from 'lucide-react-native/icons/star';

import { IconButton } from '@/components/shared';
import { useStore } from '@/store';
import type { TopicListing } from '@/types/topic';

export function FavouriteStar({ topic }: { topic: TopicListing }) {
  const favourite = useStore((state) => state.favouriteIds.includes(topic.id));
  const toggleFavourite = useStore((state) => state.toggleFavourite);
  return (
    <IconButton
      label={`${favourite ? 'Remove from' : 'Add to'} favourites: ${topic.title}`}
      shape={Star}
      tone={favourite ? 'star' : 'muted'}
      filled={favourite}
      size={22}
      onPress={() => toggleFavourite(topic.id)}
    />
  );
}
