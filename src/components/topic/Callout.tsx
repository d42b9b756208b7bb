import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card, Icon, ThemedText, type IconShape } from '@/components/shared';
import { SPACE, useCurrentTheme } from '@/theme';

interface Props {
  icon: IconShape;
  title: string;
  tone: 'accent' | 'right' | 'wrong';
  children: ReactNode;
}

/** A card that stands out from the text round it. */
export function Callout({ icon, title, tone, children }: Props) {
  const { colors } = useCurrentTheme();
  return (
    <Card style={[styles.callout, { borderColor: colors[tone] }]}>
      <View style={styles.label}>
        <Icon shape={icon} tone={tone} />
        <ThemedText variant="strong" tone={tone} level={2} style={styles.title}>
          {title}
        </ThemedText>
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  callout: { gap: 12 },
  label: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
  title: { flex: 1 },
});
