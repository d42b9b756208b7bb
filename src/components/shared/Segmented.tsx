import { ScrollView, useWindowDimensions, View } from 'react-native';

import { RADIUS, SIZE, SPACE, themedStyles } from '@/theme';

import { useColumnWidth } from './columnWidth';
import { Tappable } from './Tappable';
import { ThemedText } from './ThemedText';
import { useRevealSelected } from './useRevealSelected';

interface Props<Value> {
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
  /** One row that scrolls from edge to edge, in place of rows that wrap. */
  scrolls?: boolean;
}

/** One choice among a few. */
export function Segmented<Value>({ label, options, value, onChange, scrolls }: Props<Value>) {
  const styles = useStyles();
  const { scrollerRef, trackOption } = useRevealSelected(value);
  const margin = (useWindowDimensions().width - useColumnWidth()) / 2;
  const group = (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.row, scrolls ? { paddingHorizontal: margin } : styles.wraps]}
    >
      {options.map((option) => {
        const chosen = option.value === value;
        return (
          <Tappable
            key={option.label}
            role="radio"
            aria-checked={chosen}
            onPress={() => onChange(option.value)}
            onLayout={scrolls ? trackOption(option.value) : undefined}
            style={[styles.option, !scrolls && styles.snug, chosen && styles.chosen]}
          >
            <ThemedText variant="label" tone={chosen ? 'onFill' : 'secondary'} centred>
              {option.label}
            </ThemedText>
          </Tappable>
        );
      })}
    </View>
  );
  if (!scrolls) return group;
  return (
    <ScrollView
      ref={scrollerRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      style={[styles.scroller, { marginHorizontal: -margin }]}
    >
      {group}
    </ScrollView>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  scroller: { flexGrow: 0, flexShrink: 0 },
  row: { flexDirection: 'row', gap: SPACE.sm },
  wraps: { flexWrap: 'wrap' },
  option: {
    flexGrow: 1,
    maxWidth: '100%',
    minHeight: SIZE.touch,
    justifyContent: 'center',
    paddingHorizontal: 14,
    borderWidth: SIZE.border,
    borderColor: colors.border,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.card,
    outlineOffset: -2,
  },
  // Wrapping options grow to fill their row, so three can share a 320-wide screen.
  snug: { paddingHorizontal: SPACE.sm },
  chosen: { borderColor: colors.fill, backgroundColor: colors.fill },
}));
