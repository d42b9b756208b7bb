import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Lock from 'lucide-react-native/icons/lock';
import { useState } from 'react';
import { Pressable, ScrollView, View } from 'react-native';

import { Icon, Tappable, ThemedText, useColumnWidth, useRevealSelected } from '@/components/shared';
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
  const barWidth = useColumnWidth() + 2 * SPACE.md;
  const [tabsWidth, setTabsWidth] = useState(0);
  const [offset, setOffset] = useState(0);
  return (
    <View style={styles.bar}>
      <ScrollView
        ref={scrollerRef}
        horizontal
        showsHorizontalScrollIndicator={false}
        onContentSizeChange={setTabsWidth}
        onScroll={({ nativeEvent: { contentOffset, contentSize } }) => {
          // A browser reports a hidden screen as empty and unscrolled.
          if (contentSize.width > 0) setOffset(contentOffset.x);
        }}
        scrollEventThrottle={1}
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
      {/* The bar can end between two tabs, and would look complete. Keyboards need no such hint. */}
      {tabsWidth - offset - barWidth > SPACE.md && (
        <Pressable
          testID="more-sections"
          aria-hidden
          tabIndex={-1}
          hitSlop={{ left: SPACE.md }}
          onPress={() => scrollerRef.current?.scrollToEnd()}
          style={styles.more}
        >
          <Icon shape={ChevronRight} tone="muted" />
        </Pressable>
      )}
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  bar: {
    marginHorizontal: -SPACE.md,
    borderBottomWidth: SIZE.border,
    borderColor: colors.border,
  },
  more: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: 0,
    justifyContent: 'center',
    paddingHorizontal: SPACE.xs,
    backgroundColor: colors.page,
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
