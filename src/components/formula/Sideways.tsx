import MoveHorizontal from 'lucide-react-native/icons/move-horizontal';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Icon, ThemedText } from '@/components/shared';
import { SPACE } from '@/theme';

/** Holds what is too wide for the column, and says so, since phones hide their scroll bars. */
export function Sideways({ children }: { children: ReactNode }) {
  return (
    <View style={styles.frame}>
      <ScrollView
        horizontal
        persistentScrollbar
        tabIndex={0}
        contentContainerStyle={styles.content}
      >
        {children}
      </ScrollView>
      <View aria-hidden style={styles.hint}>
        <Icon shape={MoveHorizontal} tone="muted" size={18} />
        <ThemedText variant="caption" tone="muted" maxScale={1.25}>
          Scroll sideways
        </ThemedText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { width: '100%' },
  content: { paddingVertical: SPACE.xs },
  hint: { flexDirection: 'row', alignItems: 'center', justifyContent: 'flex-end', gap: SPACE.xs },
});
