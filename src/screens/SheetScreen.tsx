import Lock from 'lucide-react-native/icons/lock';
import Star from 'lucide-react-native/icons/star';
import { useState } from 'react';
import { View } from 'react-native';

import { FormulaScope } from '@/components/formula';
import {
  Awaited,
  ColumnList,
  EmptyState,
  ListCard,
  Screen,
  Segmented,
  ThemedText,
} from '@/components/shared';
import { CoverToggle, SummaryCard } from '@/components/topic';
import { useCanOpen } from '@/hooks/useCanOpen';
import { useLoaded } from '@/hooks/useLoaded';
import { findListings, readTopicDocument, TOPICS_BY_CATEGORY } from '@/services/content';
import { useStore } from '@/store';
import { SPACE } from '@/theme';
import type { RouteProps } from '@/types/routes';
import { CATEGORIES, CATEGORY_SLUGS } from '@/types/topic';

const FAVOURITES = 'favourites';
const CHOICES = [
  { value: FAVOURITES, label: 'Favourites' },
  ...CATEGORIES.map((category) => ({ value: CATEGORY_SLUGS[category], label: category })),
];

async function readCards(joinedIds: string) {
  const topics = await Promise.all(joinedIds.split(' ').filter(Boolean).map(readTopicDocument));
  return topics.flatMap((topic) =>
    topic.summary.map((item, index) => ({
      key: `${topic.id}/${item.id}`,
      topic,
      item,
      first: index === 0,
    }))
  );
}

export function SheetScreen({ route, navigation }: RouteProps<'Sheet'>) {
  const canOpen = useCanOpen();
  const favouriteIds = useStore((state) => state.favouriteIds);
  const [covered, setCovered] = useState(false);
  const choice =
    CHOICES.find(({ value }) => value === route.params?.of)?.value ?? CATEGORY_SLUGS.Algebra;
  const category = CATEGORIES.find((name) => CATEGORY_SLUGS[name] === choice);
  const wanted = category
    ? TOPICS_BY_CATEGORY[category]
    : findListings(favouriteIds).sort((a, b) => a.order - b.order);
  const openIds = wanted.filter(({ tier }) => canOpen(tier)).map(({ id }) => id);
  const lockedCount = wanted.length - openIds.length;
  const loading = useLoaded(readCards, openIds.join(' '));

  const ending =
    lockedCount > 0 ? (
      <ListCard
        icon={Lock}
        title="Unlock the rest"
        detail={`Pro adds ${lockedCount} ${lockedCount === 1 ? 'topic' : 'topics'} to this sheet.`}
        onPress={() => navigation.navigate('Paywall')}
      />
    ) : wanted.length === 0 ? (
      <EmptyState
        icon={Star}
        title="No favourites yet"
        message="Tap the star on any topic, and its formulas will be gathered here."
      />
    ) : null;
  return (
    <Screen
      title="Formula sheet"
      scroll={false}
      actions={<CoverToggle iconOnly covered={covered} onChange={setCovered} />}
      bar={
        <Segmented
          scrolls
          label="Sheet"
          options={CHOICES}
          value={choice}
          onChange={(of) => navigation.setParams({ of })}
        />
      }
    >
      <Awaited loading={loading}>
        {(cards) => (
          <ColumnList
            key={choice}
            data={cards}
            extraData={covered}
            initialNumToRender={4}
            maxToRenderPerBatch={6}
            ListFooterComponent={<View style={{ paddingTop: SPACE.md }}>{ending}</View>}
            renderItem={({ item: { topic, item, first } }) => (
              <FormulaScope value={topic}>
                {first && (
                  <ThemedText
                    variant="heading"
                    level={2}
                    style={{ paddingTop: SPACE.md, paddingBottom: SPACE.sm }}
                  >
                    {topic.title}
                  </ThemedText>
                )}
                <SummaryCard topic={topic} item={item} covered={covered} headingLevel={3} />
              </FormulaScope>
            )}
          />
        )}
      </Awaited>
    </Screen>
  );
}
