import { FlatList, StyleSheet, View, type FlatListProps } from 'react-native';

import { SPACE } from '@/theme';

import { useColumnStyle } from './Screen';

/** A long list in the screen's column. */
export function ColumnList<Item>(props: FlatListProps<Item>) {
  return (
    <FlatList
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[useColumnStyle(), styles.content]}
      ItemSeparatorComponent={RowGap}
      style={styles.list}
      {...props}
    />
  );
}

export function RowGap() {
  return <View style={styles.gap} />;
}

const styles = StyleSheet.create({
  list: { marginTop: SPACE.sm },
  content: { paddingBottom: SPACE.lg },
  gap: { height: SPACE.sm },
});
