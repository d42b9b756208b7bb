import type { ComponentProps } from 'react';
import { Platform } from 'react-native';

import { Field } from '@/components/shared';

/**
 * Number pads lack a minus or a slash on one platform or the other. These layouts have both, lead
 * with digits and offer no corrections.
 */
const KEYBOARD = Platform.select({
  ios: 'numbers-and-punctuation',
  android: 'visible-password',
} as const);

/** A field for a number or an expression. */
export function MathsField(props: ComponentProps<typeof Field>) {
  return (
    <Field
      keyboardType={KEYBOARD}
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      spellCheck={false}
      returnKeyType="done"
      {...props}
    />
  );
}
