import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import { View } from 'react-native';

import { RichText, speakText, useFormulaSource } from '@/components/formula';
import { Icon, Narrower, Tappable } from '@/components/shared';
import { RADIUS, SIZE, SPACE, themedStyles } from '@/theme';

const MARKS = {
  right: { shape: Check, spoken: 'Right answer' },
  wrong: { shape: X, spoken: 'Your answer, wrong' },
};
const PADDING = 12;

interface Props {
  text: string;
  mark?: keyof typeof MARKS;
  answered: boolean;
  onPress: () => void;
}

export function Choice({ text, mark, answered, onPress }: Props) {
  const styles = useStyles();
  const spoken = speakText(text, useFormulaSource().formulas);
  return (
    <Tappable
      testID="choice"
      aria-label={mark ? `${MARKS[mark].spoken}: ${spoken}` : spoken}
      disabled={answered}
      onPress={onPress}
      style={[styles.choice, mark && styles[mark]]}
    >
      <View style={styles.text}>
        <Narrower by={2 * (PADDING + 2) + SPACE.xs + SIZE.largeIcon}>
          <RichText text={text} />
        </Narrower>
      </View>
      <View style={styles.mark}>
        {mark && <Icon shape={MARKS[mark].shape} tone={mark} size={SIZE.largeIcon} />}
      </View>
    </Tappable>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  choice: {
    minHeight: SIZE.header,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.xs,
    padding: PADDING,
    borderWidth: 2,
    borderColor: colors.border,
    borderRadius: RADIUS.lg,
    backgroundColor: colors.card,
  },
  right: { borderColor: colors.right, backgroundColor: colors.rightTint },
  wrong: { borderColor: colors.wrong, backgroundColor: colors.wrongTint },
  text: { flex: 1 },
  mark: { width: SIZE.largeIcon },
}));
