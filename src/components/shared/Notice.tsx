import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import { View } from 'react-native';

import { RADIUS, SPACE, themedStyles } from '@/theme';

import { Icon } from './Icon';
import { ThemedText } from './ThemedText';
import { useAnnouncement } from './useAnnouncement';

const MARKS = {
  info: { shape: Info, tone: 'accent' },
  success: { shape: CircleCheck, tone: 'right' },
  error: { shape: CircleAlert, tone: 'wrong' },
} as const;

/** An outcome or warning in the flow of a screen, announced when it appears. */
export function Notice({ kind = 'info', message }: { kind?: keyof typeof MARKS; message: string }) {
  const styles = useStyles();
  useAnnouncement(message);
  return (
    <View role="alert" aria-live="polite" accessible style={[styles.notice, styles[kind]]}>
      <Icon {...MARKS[kind]} />
      <ThemedText variant="label" style={styles.message}>
        {message}
      </ThemedText>
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    padding: 12,
    borderRadius: RADIUS.md,
  },
  info: { backgroundColor: colors.tint },
  success: { backgroundColor: colors.rightTint },
  error: { backgroundColor: colors.wrongTint },
  message: { flex: 1 },
}));
