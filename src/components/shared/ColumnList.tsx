import { FlatList, Platform, StyleSheet, type FlatListProps } from 'react-native';

import { SPACE } from '@/theme';

import { useColumnStyle } from './Screen';

/** A long list in the screen's column. */
export function ColumnList<Item>(props: FlatListProps<Item>) {
  return (
    <FlatList
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode={Platform.select({ native: 'on-drag' })}
      contentContainerStyle={[useColumnStyle(), styles.content]}
      style={styles.list}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  list: { marginTop: SPACE.sm },
  content: { gap: SPACE.sm, paddingBottom: SPACE.lg },
});
