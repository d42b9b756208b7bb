import type { ComponentProps } from 'react';
import { Modal, ScrollView, View } from 'react-native';

import { RADIUS, SIZE, SPACE, themedStyles } from '@/theme';

import { Button } from './Button';
import { ThemedText } from './ThemedText';

interface Props {
  visible: boolean;
  title: string;
  message: string;
  /** Put the safe action first: it takes the keyboard's focus. */
  actions: ComponentProps<typeof Button>[];
  /** Android's back button and the Escape key. */
  onDismiss: () => void;
}

export function Dialog({ visible, title, message, actions, onDismiss }: Props) {
  const styles = useStyles();
  if (!visible) return null;
  return (
    <Modal transparent statusBarTranslucent aria-label={title} onRequestClose={onDismiss}>
      <View style={styles.scrim}>
        <ScrollView style={styles.dialog} contentContainerStyle={styles.content}>
          <ThemedText variant="heading" level={2} centred>
            {title}
          </ThemedText>
          <ThemedText tone="secondary" centred style={styles.message}>
            {message}
          </ThemedText>
          {actions.map((action) => (
            <Button key={action.label} {...action} />
          ))}
        </ScrollView>
      </View>
    </Modal>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  scrim: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.xxl,
    backgroundColor: colors.scrim,
  },
  dialog: {
    flexGrow: 0,
    width: '100%',
    maxWidth: SIZE.dialog,
    borderRadius: RADIUS.xl,
    backgroundColor: colors.card,
  },
  content: { gap: SPACE.sm, padding: SPACE.lg },
  message: { marginBottom: SPACE.sm },
}));
