import NotebookPen from 'lucide-react-native/icons/notebook-pen';

import { FormulaScope } from '@/components/formula';
import { Awaited, IconButton, Screen } from '@/components/shared';
import { FavouriteStar, SectionBar } from '@/components/topic';
import { useCanOpen } from '@/hooks/useCanOpen';
import { useLoaded } from '@/hooks/useLoaded';
import { findListing, readTopicDocument } from '@/services/content';
import { TOPIC_SECTIONS, type RouteProps } from '@/types/routes';
import type { TopicListing } from '@/types/topic';

import { LockedScreen } from './LockedScreen';
import { NotFoundScreen } from './NotFoundScreen';
import { SECTIONS } from './topic/sections';

function OpenTopic({
  listing,
  route,
  navigation,
}: RouteProps<'Topic'> & { listing: TopicListing }) {
  const canOpen = useCanOpen();
  const loading = useLoaded(readTopicDocument, listing.id);
  const available = TOPIC_SECTIONS.filter(
    (name) => name !== 'calculator' || loading.value?.calculator
  );
  const current = available.find((name) => name === route.params.section) ?? 'explanation';
  const { Body } = SECTIONS[current];
  const openNotes = () => navigation.navigate('Notes', { id: listing.id });
  return (
    <Screen
      title={listing.title}
      scroll={false}
      actions={
        <>
          <FavouriteStar topic={listing} />
          <IconButton
            label="Notes"
            shape={NotebookPen}
            tone="muted"
            size={22}
            onPress={openNotes}
          />
        </>
      }
      bar={
        loading.value && (
          <SectionBar
            sections={available.map((section) => ({
              section,
              locked: !canOpen(SECTIONS[section].tier),
            }))}
            current={current}
            onChange={(section) => navigation.setParams({ section })}
          />
        )
      }
    >
      <Awaited loading={loading}>
        {(topic) => (
          <FormulaScope value={topic}>
            <Body key={topic.id} topic={topic} />
          </FormulaScope>
        )}
      </Awaited>
    </Screen>
  );
}

export function TopicScreen(props: RouteProps<'Topic'>) {
  const canOpen = useCanOpen();
  const listing = findListing(props.route.params.id);
  if (!listing) return <NotFoundScreen />;
  if (!canOpen(listing.tier)) return <LockedScreen title={listing.title} />;
  return <OpenTopic listing={listing} {...props} />;
}
