import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { RADIUS, SIZE, SPACE, themedStyles } from '@/theme';

import { useColumnWidth } from './columnWidth';
import { Icon, type IconShape } from './Icon';
import { Tappable } from './Tappable';
import { scaleThatFits, ThemedText } from './ThemedText';

const GAP = 12;

interface Props {
  title: string;
  detail?: string;
  onPress: () => void;
  icon?: IconShape;
  stripe?: string;
  locked?: boolean;
  /** A control of its own at the end of the row, such as a star. */
  action?: ReactNode;
  testID?: string;
}

export function ListCard({ title, detail, onPress, icon, stripe, locked, action, testID }: Props) {
  const styles = useStyles();
  const marks = [icon, locked].filter(Boolean).length * (SIZE.largeIcon + GAP);
  const edges = SIZE.stripe + GAP + (action ? SIZE.touch : SPACE.md) + 2 * SIZE.border;
  const titleScale = scaleThatFits(title, 'strong', useColumnWidth() - marks - edges);
  return (
    <View testID={testID} style={styles.card}>
      {stripe && <View style={[styles.stripe, { backgroundColor: stripe }]} />}
      <Tappable
        aria-label={[title, detail, locked && 'Pro, locked'].filter(Boolean).join(', ')}
        onPress={() => onPress()}
        style={[styles.main, !action && styles.alone]}
      >
        {icon && <Icon shape={icon} size={SIZE.largeIcon} />}
        <View style={styles.words}>
          <ThemedText variant="strong" maxScale={titleScale}>
            {title}
          </ThemedText>
          {!!detail && (
            <ThemedText variant="small" tone="muted" maxScale={titleScale} numberOfLines={3}>
              {detail}
            </ThemedText>
          )}
        </View>
        {locked && <Icon shape={Lock} tone="muted" size={18} />}
      </Tappable>
      {action}
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    overflow: 'hidden',
    borderWidth: SIZE.border,
    borderColor: colors.border,
    borderRadius: RADIUS.md,
    backgroundColor: colors.card,
  },
  stripe: { width: SIZE.stripe, alignSelf: 'stretch' },
  main: {
    flex: 1,
    minHeight: SIZE.header,
    flexDirection: 'row',
    alignItems: 'center',
    gap: GAP,
    paddingVertical: 10,
    paddingLeft: GAP,
    borderRadius: RADIUS.md,
    // The card clips, so the keyboard's focus ring is drawn inside it.
    outlineOffset: -2,
  },
  alone: { paddingRight: SPACE.md },
  words: { flex: 1 },
}));
