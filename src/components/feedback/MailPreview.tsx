import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useState } from 'react';
import { View } from 'react-native';

import { Icon, Tappable, ThemedText } from '@/components/shared';
import { SIZE, SPACE, themedStyles } from '@/theme';
import type { Mail } from '@/types/feedback';

import { MailText } from './MailText';

export function MailPreview({ mail }: { mail: Mail }) {
  const styles = useStyles();
  const [open, setOpen] = useState(false);
  return (
    <View style={styles.preview}>
      <Tappable aria-expanded={open} onPress={() => setOpen(!open)} style={styles.toggle}>
        <View style={styles.words}>
          <ThemedText variant="label">Preview the email</ThemedText>
          {!open && (
            <ThemedText variant="small" tone="muted">
              To {mail.recipient}
            </ThemedText>
          )}
        </View>
        <Icon shape={open ? ChevronUp : ChevronDown} />
      </Tappable>
      {open && <MailText mail={mail} />}
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  preview: { paddingTop: SPACE.sm, borderTopWidth: 1, borderTopColor: colors.border },
  toggle: { minHeight: SIZE.touch, flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
  words: { flex: 1 },
}));
