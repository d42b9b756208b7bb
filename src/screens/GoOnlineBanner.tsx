import { View } from 'react-native';

import { Notice } from '@/components/shared';
import { useStore } from '@/store';
import { SPACE, themedStyles } from '@/theme';

export function GoOnlineBanner() {
  const mustGoOnline = useStore((state) => state.mustGoOnline);
  const styles = useStyles();
  if (!mustGoOnline) return null;
  return (
    <View style={styles.strip}>
      <Notice message="Please go online to confirm your subscription. Pro stays open." />
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  strip: { paddingHorizontal: SPACE.xs, backgroundColor: colors.tint },
}));
