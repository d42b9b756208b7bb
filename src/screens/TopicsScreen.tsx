import { useNavigation } from '@react-navigation/native';
import BookOpen from 'lucide-react-native/icons/book-open';
import Sigma from 'lucide-react-native/icons/sigma';
import { useState } from 'react';
import { SectionList, View } from 'react-native';

import {
  Button,
  IconButton,
  RowGap,
  Screen,
  Segmented,
  ThemedText,
  useColumnStyle,
} from '@/components/shared';
import { TopicRow, TopicShortcut } from '@/components/topic';
import { findListing, TOPICS_BY_CATEGORY } from '@/services/content';
import { useStore } from '@/store';
import { SPACE, themedStyles } from '@/theme';
import { CATEGORIES, CATEGORY_SLUGS, type Category } from '@/types/topic';

const CHOICES = [
  { value: null, label: 'All' },
  ...CATEGORIES.map((category) => ({ value: category, label: category })),
];

function ContinueReading() {
  const styles = useStyles();
  const topic = useStore((state) => findListing(state.visits[0]?.topicId ?? ''));
  if (!topic) return null;
  return (
    <View style={styles.resume}>
      <TopicShortcut topic={topic} reason="Continue reading" icon={BookOpen} />
    </View>
  );
}

export function TopicsScreen() {
  const styles = useStyles();
  const column = useColumnStyle();
  const navigation = useNavigation();
  const [chosen, setChosen] = useState<Category | null>(null);
  const sections = (chosen ? [chosen] : CATEGORIES).map((category) => ({
    key: category,
    data: TOPICS_BY_CATEGORY[category],
  }));
  const openSheet = (category: Category | null) =>
    navigation.navigate('Sheet', category ? { of: CATEGORY_SLUGS[category] } : undefined);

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
      <SectionList
        key={chosen}
        sections={sections}
        stickySectionHeadersEnabled
        initialNumToRender={12}
        style={styles.list}
        contentContainerStyle={[column, styles.content]}
        ListHeaderComponent={chosen ? null : ContinueReading}
        ItemSeparatorComponent={RowGap}
        renderItem={({ item }) => <TopicRow topic={item} />}
        renderSectionHeader={({ section }) => (
          <View style={styles.heading}>
            <ThemedText variant="heading" level={2} maxScale={1.5} style={styles.name}>
              {section.key}
            </ThemedText>
            <IconButton
              label={`Formula sheet: ${section.key}`}
              shape={Sigma}
              size={20}
              onPress={() => openSheet(section.key)}
            />
          </View>
        )}
      />
    </Screen>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  list: { marginTop: SPACE.sm },
  content: { paddingBottom: SPACE.lg },
  resume: { paddingTop: SPACE.xs },
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingTop: SPACE.xs,
    backgroundColor: colors.page,
  },
  name: { flex: 1 },
}));
