import Lock from 'lucide-react-native/icons/lock';
import { ScrollView, View } from 'react-native';

import { Icon, Tappable, ThemedText, useRevealSelected } from '@/components/shared';
import { SIZE, SPACE, themedStyles } from '@/theme';
import type { TopicSection } from '@/types/routes';

const SECTION_NAMES: Record<TopicSection, string> = {
  explanation: 'Explanation',
  summary: 'Summary',
  calculator: 'Calculator',
  examples: 'Examples',
  tips: 'Tips',
  quiz: 'Quiz',
};

interface Props {
  sections: { section: TopicSection; locked: boolean }[];
  current: TopicSection;
  onChange: (section: TopicSection) => void;
}

export function SectionBar({ sections, current, onChange }: Props) {
  const styles = useStyles();
  const { scrollerRef, trackOption } = useRevealSelected(current);
  return (
    <ScrollView
      ref={scrollerRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.bar}
    >
      <View role="tablist" aria-label="Sections" style={styles.tabs}>
        {sections.map(({ section, locked }) => (
          <Tappable
            key={section}
            role="tab"
            aria-selected={section === current}
            aria-label={locked ? `${SECTION_NAMES[section]}, locked` : undefined}
            onPress={() => onChange(section)}
            onLayout={trackOption(section)}
            style={[styles.tab, section === current && styles.current]}
          >
            <ThemedText
              variant="label"
              tone={section === current ? 'accent' : 'secondary'}
              maxScale={1.5}
            >
              {SECTION_NAMES[section]}
            </ThemedText>
            {locked && <Icon shape={Lock} tone="muted" size={14} />}
          </Tappable>
        ))}
      </View>
    </ScrollView>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  bar: {
    flexGrow: 0,
    marginHorizontal: -SPACE.md,
    borderBottomWidth: SIZE.border,
    borderColor: colors.border,
  },
  tabs: { flexDirection: 'row', paddingHorizontal: SPACE.xs },
  tab: {
    minHeight: SIZE.touch,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.xs,
    paddingHorizontal: 12,
    outlineOffset: -2,
  },
  current: { borderBottomWidth: 3, borderColor: colors.accent, paddingTop: 3 },
}));
