import Search from 'lucide-react-native/icons/search';
import { memo, useMemo, useState } from 'react';

import { FormulaScope, RichText } from '@/components/formula';
import {
  Awaited,
  Card,
  ColumnList,
  EmptyState,
  Screen,
  SearchField,
  ThemedText,
} from '@/components/shared';
import { useLoaded } from '@/hooks/useLoaded';
import { findListing, readGlossary } from '@/services/content';
import { prepareTermFinder } from '@/services/search/terms';
import type { GlossaryTerm } from '@/types/practice';

const TermCard = memo(function TermCard({ entry }: { entry: GlossaryTerm }) {
  const topic = findListing(entry.topicId ?? '');
  return (
    <Card>
      <ThemedText variant="strong" level={2}>
        {entry.term}
      </ThemedText>
      <RichText text={entry.definition} variant="small" tone="secondary" />
      {topic && (
        <RichText text={`Topic: [${topic.title}](${topic.id})`} variant="label" tone="muted" />
      )}
    </Card>
  );
});

function TermList({ terms, query }: { terms: GlossaryTerm[]; query: string }) {
  const findTerms = useMemo(() => prepareTermFinder(terms), [terms]);
  return (
    <ColumnList
      data={findTerms(query)}
      query={query}
      initialNumToRender={6}
      maxToRenderPerBatch={4}
      windowSize={5}
      renderItem={({ item }) => <TermCard entry={item} />}
      ListEmptyComponent={
        <EmptyState
          icon={Search}
          title="No terms found"
          message="Try the first few letters of the word."
        />
      }
    />
  );
}

export function GlossaryScreen() {
  const [query, setQuery] = useState('');
  const loading = useLoaded(readGlossary);
  return (
    <Screen
      title="Glossary"
      scroll={false}
      bar={
        <SearchField
          label="Search the glossary"
          placeholder="Search terms"
          value={query}
          onChangeText={setQuery}
        />
      }
    >
      <Awaited loading={loading}>
        {(glossary) => (
          <FormulaScope value={glossary}>
            <TermList terms={glossary.terms} query={query} />
          </FormulaScope>
        )}
      </Awaited>
    </Screen>
  );
}
