import { useNavigation } from '@react-navigation/native';
import Search from 'lucide-react-native/icons/search';
import { useState } from 'react';
import { useShallow } from 'zustand/react/shallow';

import {
  Awaited,
  Button,
  ColumnList,
  EmptyState,
  Screen,
  ScrollingColumn,
  SearchField,
  ThemedText,
} from '@/components/shared';
import { TopicRow } from '@/components/topic';
import { useCanOpen } from '@/hooks/useCanOpen';
import { useLoaded } from '@/hooks/useLoaded';
import { findListings, readSearchIndex } from '@/services/content';
import { MIN_QUERY_LENGTH, searchTopics } from '@/services/search';
import { useStore } from '@/store';
import { SPACE } from '@/theme';
import type { TopicListing } from '@/types/topic';

const RECENT_COUNT = 10;

interface ListProps {
  topics: TopicListing[];
  query?: string;
}

function TopicList({ heading, topics, query }: ListProps & { heading: string }) {
  return (
    <ColumnList
      data={topics}
      query={query}
      windowSize={5}
      renderItem={({ item }) => <TopicRow topic={item} showCategory />}
      ListHeaderComponent={
        <ThemedText
          variant="label"
          tone="muted"
          level={2}
          aria-live="polite"
          style={{ paddingVertical: SPACE.sm }}
        >
          {heading}
        </ThemedText>
      }
    />
  );
}

function RecentTopics() {
  const ids = useStore(
    useShallow((state) => state.visits.slice(0, RECENT_COUNT).map((visit) => visit.topicId))
  );
  const topics = findListings(ids);
  if (topics.length > 0) return <TopicList heading="Recent topics" topics={topics} />;
  return (
    <ScrollingColumn>
      <EmptyState
        icon={Search}
        title="Find a topic"
        message="Type a name, a formula or a question in your own words. Topics you open will be listed here."
      />
    </ScrollingColumn>
  );
}

function Results({ topics, query }: ListProps) {
  const navigation = useNavigation();
  const canOpen = useCanOpen();
  if (topics.length > 0) {
    return (
      <TopicList
        heading={topics.length === 1 ? '1 topic' : `${topics.length} topics`}
        topics={topics}
        query={query}
      />
    );
  }
  return (
    <ScrollingColumn>
      <EmptyState
        icon={Search}
        title="No topics found"
        message="Try fewer words, or look the term up."
      >
        <Button
          kind="secondary"
          label="Open the Glossary"
          onPress={() => navigation.navigate(canOpen('pro') ? 'Glossary' : 'Paywall')}
        />
      </EmptyState>
    </ScrollingColumn>
  );
}

export function SearchScreen() {
  const [query, setQuery] = useState('');
  const index = useLoaded(readSearchIndex);
  return (
    <Screen
      tab
      title="Search"
      scroll={false}
      bar={
        <SearchField
          label="Search topics"
          placeholder="Search topics"
          value={query}
          onChangeText={setQuery}
        />
      }
    >
      {query.trim().length < MIN_QUERY_LENGTH ? (
        <RecentTopics />
      ) : (
        <Awaited loading={index}>
          {(loaded) => <Results query={query} topics={findListings(searchTopics(loaded, query))} />}
        </Awaited>
      )}
    </Screen>
  );
}
