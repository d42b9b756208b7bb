import { useEffect } from 'react';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { RADIUS, themedStyles } from '@/theme';

const DIAMETER = 14;

/** Marks the point that was read. It shrinks into place, so that it shows from under a finger. */
export function PointMarker({ x, y, colour }: { x: number; y: number; colour?: string }) {
  const styles = useStyles();
  const scale = useSharedValue(3);
  useEffect(() => scale.set(withTiming(1)), [scale]);
  const landing = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));
  const place = { left: x - DIAMETER / 2, top: y - DIAMETER / 2, backgroundColor: colour };
  return <Animated.View style={[styles.marker, place, landing]} />;
}

const useStyles = themedStyles(({ colors }) => ({
  marker: {
    position: 'absolute',
    width: DIAMETER,
    height: DIAMETER,
    borderWidth: 2,
    borderColor: colors.figure.paper,
    borderRadius: RADIUS.pill,
    pointerEvents: 'none',
  },
}));
