import { useId, type Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';

import { RADIUS, SIZE, SPACE, themedStyles, useCurrentTheme } from '@/theme';

import { ThemedText } from './ThemedText';
import { useAnnouncement } from './useAnnouncement';

interface Props extends TextInputProps {
  label: string;
  /** Keeps the label for screen readers only, where the layout already says what the field is. */
  hideLabel?: boolean;
  error?: string | null;
  /** Shown under the field, such as a counter. */
  hint?: string;
  /** Takes the height that its parent has to spare. */
  fill?: boolean;
  ref?: Ref<TextInput>;
}

export function Field({ label, hideLabel, error, hint, fill, style, ...input }: Props) {
  const styles = useStyles();
  const { colors, scheme } = useCurrentTheme();
  const errorId = useId();
  useAnnouncement(error);
  return (
    <View style={[styles.field, fill && styles.fill]}>
      {!hideLabel && (
        <ThemedText variant="label" tone="secondary" aria-hidden>
          {label}
        </ThemedText>
      )}
      <TextInput
        aria-label={label}
        {...(!!error && { 'aria-invalid': true, 'aria-describedby': errorId })}
        allowFontScaling={false}
        keyboardAppearance={scheme}
        placeholderTextColor={colors.muted}
        {...input}
        style={[
          styles.input,
          input.multiline && styles.multiline,
          fill && styles.fill,
          !!error && styles.invalid,
          style,
        ]}
      />
      {!!error && (
        <ThemedText id={errorId} role="alert" aria-live="polite" variant="small" tone="wrong">
          {error}
        </ThemedText>
      )}
      {!!hint && (
        <ThemedText variant="small" tone="muted">
          {hint}
        </ThemedText>
      )}
    </View>
  );
}

const useStyles = themedStyles(({ colors, text }) => ({
  field: { gap: SPACE.xs },
  fill: { flex: 1 },
  input: {
    minHeight: SIZE.touch,
    padding: 12,
    fontFamily: text.body.fontFamily,
    fontSize: text.body.fontSize,
    color: colors.text,
    borderWidth: SIZE.border,
    borderColor: colors.muted,
    borderRadius: RADIUS.md,
    backgroundColor: colors.card,
  },
  multiline: { textAlignVertical: 'top', lineHeight: text.body.lineHeight },
  invalid: { borderColor: colors.wrong },
}));
