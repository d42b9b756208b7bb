import { Linking, Platform, StyleSheet, View } from 'react-native';

import { Tappable, ThemedText } from '@/components/shared';
import { appConfig } from '@/services/config';
import { SIZE, SPACE } from '@/theme';

const STORE = Platform.select({ ios: 'App Store', android: 'Google Play', default: 'store' });
const LINKS = [
  { label: 'Terms of use', url: appConfig.termsUrl },
  { label: 'Privacy policy', url: appConfig.privacyUrl },
];

/** The small print that both stores require beside a subscription. */
export function SubscriptionTerms() {
  return (
    <View>
      <ThemedText variant="caption" tone="muted" centred>
        Pro is charged to your {STORE} account and renews automatically until you cancel. To avoid
        the next charge, cancel in your {STORE} subscription settings at least 24 hours before a
        trial or paid period ends.
      </ThemedText>
      <View style={styles.links}>
        {LINKS.map(({ label, url }) => (
          <Tappable
            key={label}
            role="link"
            onPress={() => Linking.openURL(url)}
            style={styles.link}
          >
            <ThemedText variant="label" tone="accent" style={styles.underlined}>
              {label}
            </ThemedText>
          </Tappable>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  links: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', columnGap: SPACE.lg },
  link: { minHeight: SIZE.touch, justifyContent: 'center' },
  underlined: { textDecorationLine: 'underline' },
});
