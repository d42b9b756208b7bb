import { memo } from 'react';
import { FlatList, Platform, StyleSheet, View, type FlatListProps } from 'react-native';

import { SPACE } from '@/theme';

import { useColumnStyle } from './Screen';

/** A view, since the list would not count a `gap` when it estimates where unseen rows lie. */
const RowGap = memo(function RowGap() {
  return <View style={styles.gap} />;
});

/** A long list in the screen's column. */
export function ColumnList<Item>(props: FlatListProps<Item>) {
  return (
    <FlatList
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode={Platform.select({ native: 'on-drag' })}
      contentContainerStyle={[useColumnStyle(), styles.content]}
      ItemSeparatorComponent={RowGap}
      style={styles.list}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  list: { marginTop: SPACE.sm },
  content: { paddingBottom: SPACE.lg },
  gap: { height: SPACE.sm },
});
