import { StyleSheet, View } from 'react-native';

import { SPACE } from '@/theme';

import { Icon, type IconShape } from './Icon';
import { ThemedText } from './ThemedText';

export function SectionHeading({ icon, title }: { icon: IconShape; title: string }) {
  return (
    <View style={styles.row}>
      <Icon shape={icon} />
      <ThemedText variant="heading" level={2} style={styles.title}>
        {title}
      </ThemedText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm, marginTop: SPACE.sm },
  title: { flex: 1 },
});
