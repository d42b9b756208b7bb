import { RADIUS, SIZE, SPACE, themedStyles } from '@/theme';

import { Icon, type IconShape } from './Icon';
import { Tappable } from './Tappable';
import { ThemedText } from './ThemedText';

const TONES = { primary: 'onFill', secondary: 'accent', quiet: 'accent', danger: 'wrong' } as const;

interface Props {
  label: string;
  onPress: () => void;
  kind?: keyof typeof TONES;
  icon?: IconShape;
  disabled?: boolean;
  /** Limits the label's growth, for a button in a bar. */
  maxScale?: number;
}

export function Button({ label, onPress, kind = 'primary', icon, disabled, maxScale }: Props) {
  const styles = useStyles();
  return (
    <Tappable
      onPress={() => onPress()}
      disabled={disabled}
      style={[styles.button, styles[kind], disabled && styles.disabled]}
    >
      {icon && <Icon shape={icon} tone={TONES[kind]} />}
      <ThemedText
        variant="strong"
        tone={TONES[kind]}
        centred
        maxScale={maxScale}
        style={styles.label}
      >
        {label}
      </ThemedText>
    </Tappable>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  button: {
    minHeight: SIZE.touch,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.sm,
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.sm,
    borderRadius: RADIUS.lg,
  },
  primary: { backgroundColor: colors.fill, minHeight: 52 },
  secondary: { borderWidth: SIZE.border, borderColor: colors.accent },
  danger: { borderWidth: SIZE.border, borderColor: colors.wrong },
  quiet: {},
  disabled: { opacity: 0.5 },
  label: { flexShrink: 1 },
}));
