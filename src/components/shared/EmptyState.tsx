import type { ReactNode } from 'react';
import { View } from 'react-native';

import { RADIUS, SPACE, themedStyles } from '@/theme';

import { Icon, type IconShape } from './Icon';
import { ThemedText } from './ThemedText';

interface Props {
  icon: IconShape;
  title: string;
  /** Says what to do next. */
  message: string;
  children?: ReactNode;
}

export function EmptyState({ icon, title, message, children }: Props) {
  const styles = useStyles();
  return (
    <View style={styles.empty}>
      <View style={styles.badge}>
        <Icon shape={icon} size={28} />
      </View>
      <ThemedText variant="heading" level={2} centred>
        {title}
      </ThemedText>
      <ThemedText tone="secondary" centred style={styles.message}>
        {message}
      </ThemedText>
      {children}
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  empty: {
    gap: SPACE.sm,
    width: '100%',
    maxWidth: 400,
    alignSelf: 'center',
    paddingVertical: SPACE.xl,
  },
  badge: {
    alignSelf: 'center',
    padding: SPACE.md,
    marginBottom: SPACE.sm,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.tint,
  },
  message: { marginBottom: SPACE.sm },
}));
