import { useScrollToTop } from '@react-navigation/native';
import BookOpen from 'lucide-react-native/icons/book-open';
import Sigma from 'lucide-react-native/icons/sigma';
import { memo, useRef } from 'react';
import { Platform, ScrollView, View } from 'react-native';

import { IconButton, ThemedText, useColumnStyle } from '@/components/shared';
import { TopicRow, TopicShortcut } from '@/components/topic';
import { useRowsInReach } from '@/hooks/useRowsInReach';
import { findListing, TOPICS_BY_CATEGORY } from '@/services/content';
import { useStore } from '@/store';
import { SPACE, themedStyles } from '@/theme';
import { CATEGORIES, type Category } from '@/types/topic';

import { useOpenSheet } from './useOpenSheet';

function ContinueReading() {
  const topic = useStore((state) => findListing(state.visits[0]?.topicId ?? ''));
  return topic && <TopicShortcut topic={topic} reason="Continue reading" icon={BookOpen} />;
}

const CategoryHeading = memo(function CategoryHeading({ category }: { category: Category }) {
  const styles = useStyles();
  const openSheet = useOpenSheet();
  return (
    <View style={styles.heading}>
      <ThemedText variant="heading" level={2} maxScale={1.5} style={styles.name}>
        {category}
      </ThemedText>
      <IconButton
        label={`Formula sheet: ${category}`}
        shape={Sigma}
        size={20}
        onPress={() => openSheet(category)}
      />
    </View>
  );
});

/** The topics of one category or of all, under sticky headings. */
export function CategoryList({ only }: { only: Category | null }) {
  const styles = useStyles();
  const column = useColumnStyle();
  const scroller = useRef<ScrollView>(null);
  useScrollToTop(scroller);
  const all = (only ? [only] : CATEGORIES).flatMap((name) => [name, ...TOPICS_BY_CATEGORY[name]]);
  const { count, scrollProps } = useRowsInReach(all.length);
  const rows = all.slice(0, count);
  return (
    <ScrollView
      ref={scroller}
      {...scrollProps}
      style={styles.list}
      contentContainerStyle={[column, styles.content, Platform.OS === 'web' && styles.paintedOnce]}
      // "Continue reading" is child 0.
      stickyHeaderIndices={rows.flatMap((row, index) => (typeof row === 'string' ? index + 1 : []))}
    >
      <View>{!only && <ContinueReading />}</View>
      {rows.map((row) =>
        typeof row === 'string' ? (
          <CategoryHeading key={row} category={row} />
        ) : (
          <TopicRow key={row.id} topic={row} />
        )
      )}
    </ScrollView>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  list: { marginTop: SPACE.sm },
  content: { gap: SPACE.sm, paddingBottom: SPACE.lg },
  // Chromium repaints a long list every 512 px of a scroll, unless it has a perspective.
  paintedOnce: { transform: [{ perspective: 1000 }] },
  heading: { flexDirection: 'row', alignItems: 'center', backgroundColor: colors.page },
  name: { flex: 1 },
}));
