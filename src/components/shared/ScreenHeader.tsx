import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { widthOfText } from '@/services/text/letterWidths';
import { SIZE, SPACE, useCurrentTheme } from '@/theme';

import { useColumnWidth } from './columnWidth';
import { IconButton } from './IconButton';
import { ThemedText } from './ThemedText';

/** Back and two actions. */
const MOST_BUTTONS = 3;
/** The buttons reach into the page's margin, so that their icons line up with the column. */
const OVERHANG = SPACE.md - SPACE.xs;

export interface HeaderProps {
  title: string;
  /** One of the four tabs: a large title, no Back, and the tab bar below it. */
  tab?: boolean;
  /** For a screen that has its own Close among its actions. */
  hideBack?: boolean;
  actions?: ReactNode;
}

export function ScreenHeader({ title, tab, hideBack, actions }: HeaderProps) {
  const navigation = useNavigation();
  const { fontFamily, fontSize } = useCurrentTheme().text.heading;
  const room = useColumnWidth() - SIZE.touch * (actions ? MOST_BUTTONS : 1) + 2 * OVERHANG;
  const isLong = widthOfText(title, fontFamily, fontSize) > room;
  const hasBack = !tab && !hideBack;
  return (
    <View style={[styles.header, !hasBack && styles.indented]}>
      {hasBack && (
        <IconButton label="Back" shape={ChevronLeft} tone="text" onPress={navigation.goBack} />
      )}
      <ThemedText
        level={1}
        variant={tab ? 'title' : isLong ? 'strong' : 'heading'}
        maxScale={1.25}
        numberOfLines={3}
        style={styles.title}
      >
        {title}
      </ThemedText>
      {actions}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: SIZE.header,
    flexDirection: 'row',
    alignItems: 'center',
    marginHorizontal: -OVERHANG,
  },
  indented: { marginLeft: 0 },
  title: { flex: 1, paddingVertical: SPACE.xs },
});
