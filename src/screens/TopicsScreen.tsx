import { useNavigation } from '@react-navigation/native';
import BookOpen from 'lucide-react-native/icons/book-open';
import Sigma from 'lucide-react-native/icons/sigma';
import { memo, useState } from 'react';
import { View, type ListRenderItemInfo } from 'react-native';

import { Button, ColumnList, IconButton, Screen, Segmented, ThemedText } from '@/components/shared';
import { TopicRow, TopicShortcut } from '@/components/topic';
import { findListing, TOPICS_BY_CATEGORY } from '@/services/content';
import { useStore } from '@/store';
import { themedStyles } from '@/theme';
import { CATEGORIES, CATEGORY_SLUGS, type Category, type TopicListing } from '@/types/topic';

const CHOICES = [
  { value: null, label: 'All' },
  ...CATEGORIES.map((category) => ({ value: category, label: category })),
];

type Row = Category | TopicListing;

const isHeading = (row: Row) => typeof row === 'string';
const keyOf = (row: Row) => (isHeading(row) ? row : row.id);

function useOpenSheet() {
  const navigation = useNavigation();
  return (category: Category | null) =>
    navigation.navigate('Sheet', category ? { of: CATEGORY_SLUGS[category] } : undefined);
}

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

function renderRow({ item }: ListRenderItemInfo<Row>) {
  return isHeading(item) ? <CategoryHeading category={item} /> : <TopicRow topic={item} />;
}

export function TopicsScreen() {
  const openSheet = useOpenSheet();
  const [chosen, setChosen] = useState<Category | null>(null);
  const rows = (chosen ? [chosen] : CATEGORIES).flatMap((category): Row[] => [
    category,
    ...TOPICS_BY_CATEGORY[category],
  ]);
  return (
    <Screen
      tab
      title="Topics"
      scroll={false}
      actions={
        <Button
          kind="quiet"
          icon={Sigma}
          label="Formulas"
          maxScale={1.25}
          onPress={() => openSheet(chosen)}
        />
      }
      bar={
        <Segmented scrolls label="Category" options={CHOICES} value={chosen} onChange={setChosen} />
      }
    >
      <ColumnList
        key={chosen}
        data={rows}
        keyExtractor={keyOf}
        renderItem={renderRow}
        initialNumToRender={12}
        maxToRenderPerBatch={16}
        ListHeaderComponent={<View>{!chosen && <ContinueReading />}</View>}
        // The list's header counts as row 0.
        stickyHeaderIndices={rows.flatMap((row, index) => (isHeading(row) ? index + 1 : []))}
      />
    </Screen>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  heading: { flexDirection: 'row', alignItems: 'center', backgroundColor: colors.page },
  name: { flex: 1 },
}));
