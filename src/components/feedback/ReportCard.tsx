import X from 'lucide-react-native/icons/x';
import { View } from 'react-native';

import { IconButton, ThemedText } from '@/components/shared';
import { reportTitle } from '@/services/feedback';
import { RADIUS, SPACE, themedStyles } from '@/theme';
import type { ReportContext } from '@/types/feedback';

export function ReportCard({
  context,
  onRemove,
}: {
  context: ReportContext;
  onRemove: () => void;
}) {
  const styles = useStyles();
  return (
    <View style={styles.card}>
      <View style={styles.words}>
        <ThemedText variant="caption" tone="secondary">
          Reporting a mistake in
        </ThemedText>
        <ThemedText variant="label" numberOfLines={3}>
          {reportTitle(context)}
        </ThemedText>
      </View>
      <IconButton shape={X} size={20} label="Remove report details" onPress={onRemove} />
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: 12,
    borderRadius: RADIUS.md,
    backgroundColor: colors.tint,
  },
  words: { flex: 1, paddingVertical: SPACE.sm },
}));
