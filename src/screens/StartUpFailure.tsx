import { reloadAppAsync } from 'expo';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { Platform, View } from 'react-native';

import { Button, EmptyState, ScrollingColumn, ThemedText } from '@/components/shared';
import { SPACE, useCurrentTheme } from '@/theme';

const IN_BROWSER = Platform.OS === 'web';
const ADVICE = IN_BROWSER
  ? 'If the app is open in another tab, close that tab and try again.'
  : 'Check that your device has some free space, then try again.';

export function StartUpFailure({ cause, onRetry }: { cause: string; onRetry: () => void }) {
  const { colors } = useCurrentTheme();
  return (
    <View role="main" style={{ flex: 1, paddingVertical: SPACE.xxl, backgroundColor: colors.page }}>
      <ScrollingColumn>
        <ThemedText variant="title" level={1} centred>
          Maths Tutor
        </ThemedText>
        <EmptyState
          icon={CircleAlert}
          title="Your saved data could not be opened"
          message={`Nothing has been deleted. ${ADVICE}`}
        >
          {/* A browser's SQLite, once it has failed to open, works again only after a reload. */}
          <Button label="Try again" onPress={IN_BROWSER ? reloadAppAsync : onRetry} />
          <ThemedText variant="caption" tone="muted" centred selectable>
            {cause}
          </ThemedText>
        </EmptyState>
      </ScrollingColumn>
    </View>
  );
}
