import { View } from 'react-native';

import { RADIUS, SPACE, themedStyles } from '@/theme';

/** Decoration: the words beside it give the same count. */
export function ProgressTrack({ share }: { share: number }) {
  const styles = useStyles();
  return (
    <View style={styles.track}>
      <View style={[styles.done, { width: `${100 * share}%` }]} />
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  track: {
    height: SPACE.sm,
    overflow: 'hidden',
    borderRadius: RADIUS.pill,
    backgroundColor: colors.tint,
  },
  done: { height: '100%', borderRadius: RADIUS.pill, backgroundColor: colors.accent },
}));
