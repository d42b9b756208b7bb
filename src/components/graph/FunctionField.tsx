import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { ThemedText } from '@/components/shared';
import { MathsField } from '@/components/tools';
import { RADIUS, SIZE, SPACE } from '@/theme';

import { useCurveColours } from './useCurveColours';

/** Half-typed text is nearly always wrong, so an error waits for a pause. */
const PAUSE = 700;
const EXAMPLES = ['x^2 − 3', '2sin(x)', '1/x'];

interface Props {
  index: number;
  text: string;
  error: string | null;
  onChange: (text: string) => void;
}

export function FunctionField({ index, text, error, onChange }: Props) {
  const colour = useCurveColours()[index];
  const [settled, setSettled] = useState(text);
  useEffect(() => {
    const timer = setTimeout(() => setSettled(text), PAUSE);
    return () => clearTimeout(timer);
  }, [text]);
  return (
    <View style={styles.row}>
      <View aria-hidden style={styles.key}>
        <View style={[styles.swatch, { backgroundColor: colour }]} />
        <ThemedText variant="strong">{`y${'₁₂₃'[index]} =`}</ThemedText>
      </View>
      <View style={styles.field}>
        <MathsField
          label={`Function ${index + 1}`}
          hideLabel
          placeholder={`such as ${EXAMPLES[index]}`}
          value={text}
          error={settled === text ? error : null}
          onChangeText={onChange}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACE.sm },
  key: {
    minWidth: 54,
    minHeight: SIZE.touch,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
  },
  swatch: { width: SIZE.stripe, height: SPACE.lg, borderRadius: RADIUS.pill },
  field: { flex: 1 },
});
