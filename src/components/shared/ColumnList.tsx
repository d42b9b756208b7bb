import { memo, useEffect, useRef } from 'react';
import { FlatList, Platform, StyleSheet, View, type FlatListProps } from 'react-native';

import { SPACE } from '@/theme';

import { useColumnStyle } from './Screen';

/** A view, since the list would not count a `gap` when it estimates where unseen rows lie. */
const RowGap = memo(function RowGap() {
  return <View style={styles.gap} />;
});

interface Props<Item> extends FlatListProps<Item> {
  /** The search that the list answers. A new one returns it to the top, where the best match is. */
  query?: string;
}

/** A long list in the screen's column. */
export function ColumnList<Item>({ query, ...props }: Props<Item>) {
  const list = useRef<FlatList<Item>>(null);
  useEffect(() => list.current?.scrollToOffset({ offset: 0, animated: false }), [query]);
  return (
    <FlatList
      ref={list}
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
