import { Pressable, StyleSheet, Switch, View } from 'react-native';

import { ThemedText } from '@/components/shared';
import { SIZE, SPACE, useCurrentTheme } from '@/theme';

const LABEL = 'Include app version and platform';

interface Props {
  value: boolean;
  onChange: (value: boolean) => void;
}

export function AppDetailsSwitch({ value, onChange }: Props) {
  const { colors } = useCurrentTheme();
  // `activeThumbColor` exists on the web only, where the thumb would otherwise turn teal.
  const thumb = { thumbColor: colors.onFill, activeThumbColor: colors.onFill };
  return (
    <View style={styles.row}>
      {/* Widens the target for a thumb. Keyboards and screen readers use the switch itself. */}
      <Pressable
        accessible={false}
        tabIndex={-1}
        onPress={() => onChange(!value)}
        style={styles.words}
      >
        <ThemedText variant="label">{LABEL}</ThemedText>
      </Pressable>
      <Switch
        aria-label={LABEL}
        value={value}
        onValueChange={onChange}
        trackColor={{ false: colors.muted, true: colors.fill }}
        {...thumb}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
  words: { flex: 1, minHeight: SIZE.touch, justifyContent: 'center' },
});
