import { useNavigation } from '@react-navigation/native';
import ListChecks from 'lucide-react-native/icons/list-checks';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Sigma from 'lucide-react-native/icons/sigma';
import Star from 'lucide-react-native/icons/star';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';

import { READINESS_WORDS } from '@/components/quiz';
import { Button, Card, ListCard, SectionHeading, ThemedText } from '@/components/shared';
import { TopicRow } from '@/components/topic';
import { findListing, findListings } from '@/services/content';
import { formatDay } from '@/services/text/formatDay';
import { useStore } from '@/store';
import type { SavedList } from '@/store/slices/savedRowsSlice';
import { SPACE } from '@/theme';
import type { AttemptPreview, NotePreview } from '@/types/saved';

interface RowsProps<Item> {
  list: SavedList;
  items: Item[];
  noun: string;
  whenEmpty: string;
  children: (item: Item) => ReactNode;
}

function Rows<Item>({ list, items, noun, whenEmpty, children }: RowsProps<Item>) {
  const limit = useStore((state) => state.rowLimits[list]);
  const showMore = useStore((state) => state.showMoreRows);
  if (items.length === 0) {
    return (
      <Card>
        <ThemedText variant="small" tone="secondary">
          No {noun} yet. {whenEmpty}
        </ThemedText>
      </Card>
    );
  }
  return (
    <View style={{ gap: SPACE.sm }}>
      {items.slice(0, limit).map(children)}
      {items.length > limit && (
        <Button kind="quiet" label={`More ${noun}`} onPress={() => showMore(list)} />
      )}
    </View>
  );
}

export const FavouritesSection = memo(function FavouritesSection() {
  const navigation = useNavigation();
  const topics = findListings(useStore((state) => state.favouriteIds));
  return (
    <>
      <SectionHeading icon={Star} title="Favourites" />
      <Rows
        list="favourites"
        items={topics}
        noun="favourites"
        whenEmpty="Tap the star on any topic to keep it here."
      >
        {(topic) => <TopicRow key={topic.id} topic={topic} showCategory />}
      </Rows>
      {topics.length > 0 && (
        <Button
          kind="secondary"
          icon={Sigma}
          label="My formula sheet"
          onPress={() => navigation.navigate('Sheet', { of: 'favourites' })}
        />
      )}
    </>
  );
});

export function NotesSection({ notes }: { notes: NotePreview[] }) {
  const navigation = useNavigation();
  return (
    <>
      <SectionHeading icon={NotebookPen} title="Notes" />
      <Rows
        list="notes"
        items={notes}
        noun="notes"
        whenEmpty="Tap the notebook on any topic to write one."
      >
        {({ topicId, topicTitle, firstLine }) => (
          <ListCard
            key={topicId}
            title={findListing(topicId)?.title ?? topicTitle}
            detail={firstLine}
            onPress={() => navigation.navigate('Notes', { id: topicId })}
          />
        )}
      </Rows>
    </>
  );
}

export function HistorySection({ attempts }: { attempts: AttemptPreview[] }) {
  return (
    <>
      <SectionHeading icon={ListChecks} title="Quiz history" />
      <Rows
        list="attempts"
        items={attempts}
        noun="quiz results"
        whenEmpty="Finish a topic's quiz to see it here."
      >
        {({ id, topicId, topicTitle, percent, level, correct, total, finishedAt }) => (
          <Card key={id} accessible style={{ gap: 0 }}>
            <ThemedText variant="strong">{findListing(topicId)?.title ?? topicTitle}</ThemedText>
            <ThemedText variant="small" tone="secondary">
              {percent}% · {READINESS_WORDS[level].name} · {correct} of {total} ·{' '}
              {formatDay(finishedAt)}
            </ThemedText>
          </Card>
        )}
      </Rows>
    </>
  );
}
