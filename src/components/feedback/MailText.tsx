import { StyleSheet, View } from 'react-native';

import { ThemedText } from '@/components/shared';
import { SPACE } from '@/theme';
import type { Mail } from '@/types/feedback';

/** The whole mail as text that can be selected by hand. */
export function MailText({ mail }: { mail: Mail }) {
  const parts = { To: mail.recipient, Subject: mail.subject, Body: mail.body };
  return (
    <View style={styles.parts}>
      {Object.entries(parts).map(([label, text]) => (
        <View key={label}>
          <ThemedText variant="caption" tone="muted">
            {label}
          </ThemedText>
          <ThemedText variant="small" selectable>
            {text}
          </ThemedText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ parts: { gap: SPACE.sm } });
