import { useRef, useState } from 'react';
import { View } from 'react-native';

import { useAnnouncement } from '@/components/shared';
import {
  type Caret,
  caretAfterEdit,
  deleteBackwards,
  type Draft,
  typeKey,
} from '@/services/maths/keypad';
import type { Outcome } from '@/services/maths/outcome';
import { SPACE, themedStyles } from '@/theme';

import { NoAnswer } from './Answer';
import { AnswerText } from './AnswerText';
import { Keypad } from './Keypad';
import { MathsField } from './MathsField';

interface Props {
  expression: string;
  calculation: Outcome<string> | null;
  onEdit: (expression: string) => void;
  onCalculate: () => void;
}

/** The expression, its answer and the keypad. Keys and the device's keyboard share one caret. */
export function CalculatorPad({ expression, calculation, onEdit, onCalculate }: Props) {
  const styles = useStyles();
  const caret = useRef<Caret>({ start: expression.length, end: expression.length });
  // Set only by a key: a selection that is always controlled fights Android's keyboard.
  const [movedCaret, setMovedCaret] = useState<Caret>();
  const apply = (change: (draft: Draft) => Draft) => {
    const draft = change({ text: expression, caret: caret.current });
    caret.current = draft.caret;
    setMovedCaret(draft.caret);
    onEdit(draft.text);
  };
  useAnnouncement(calculation?.ok ? calculation.value : null);
  return (
    <View style={styles.pad}>
      <MathsField
        label="Expression"
        hideLabel
        placeholder="Type or use the keys"
        multiline
        blurOnSubmit
        value={expression}
        selection={movedCaret}
        onFocus={() => setMovedCaret(undefined)}
        onChangeText={(text) => {
          caret.current = caretAfterEdit(expression, text);
          setMovedCaret(undefined);
          onEdit(text);
        }}
        onSelectionChange={({ nativeEvent }) => {
          caret.current = nativeEvent.selection;
          setMovedCaret(undefined);
        }}
        onSubmitEditing={onCalculate}
        style={styles.expression}
      />
      <View aria-live="polite" style={styles.answer}>
        {calculation?.ok === false && <NoAnswer message={calculation.message} />}
        {calculation?.ok && (
          <AnswerText testID="result" variant="figure" tone="accent" style={styles.value}>
            {calculation.value}
          </AnswerText>
        )}
      </View>
      <Keypad
        onType={(key) => apply((draft) => typeKey(draft, key, calculation?.ok === true))}
        onDelete={() => apply(deleteBackwards)}
        onClear={() => apply(() => ({ text: '', caret: { start: 0, end: 0 } }))}
        onCalculate={onCalculate}
      />
    </View>
  );
}

const useStyles = themedStyles(({ text }) => ({
  pad: { gap: SPACE.sm },
  expression: {
    minHeight: 2 * text.heading.lineHeight + 28,
    fontSize: text.heading.fontSize,
    lineHeight: text.heading.lineHeight,
  },
  answer: { minHeight: 48, justifyContent: 'center' },
  value: { textAlign: 'right' },
}));
