import { View, type ViewProps } from 'react-native';

import { RADIUS, SIZE, SPACE, themedStyles } from '@/theme';

import { Narrower } from './columnWidth';

export function Card({ children, style, ...rest }: ViewProps) {
  return (
    <View {...rest} style={[useStyles().card, style]}>
      <Narrower by={2 * SPACE.md}>{children}</Narrower>
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  card: {
    gap: SPACE.sm,
    padding: SPACE.md - SIZE.border,
    borderWidth: SIZE.border,
    borderColor: colors.border,
    borderRadius: RADIUS.lg,
    backgroundColor: colors.card,
  },
}));
