import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SIZE, SPACE } from '@/theme';

import { IconButton } from './IconButton';
import { ThemedText } from './ThemedText';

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
  const hasBack = !tab && !hideBack;
  return (
    <View style={[styles.header, !hasBack && styles.indented]}>
      {hasBack && (
        <IconButton label="Back" shape={ChevronLeft} tone="text" onPress={navigation.goBack} />
      )}
      <ThemedText
        level={1}
        variant={tab ? 'title' : title.length > 18 ? 'strong' : 'heading'}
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
    marginHorizontal: SPACE.xs - SPACE.md,
  },
  indented: { marginLeft: 0 },
  title: { flex: 1, paddingVertical: SPACE.xs },
});
