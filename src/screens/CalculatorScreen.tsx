import Clock from 'lucide-react-native/icons/clock';
import { useEffect, useRef, useState } from 'react';
import { type ScrollView, StyleSheet, View } from 'react-native';

import {
  ListCard,
  Screen,
  ScrollingColumn,
  SectionHeading,
  Segmented,
  ThemedText,
} from '@/components/shared';
import { CalculatorPad } from '@/components/tools';
import { useStore } from '@/store';
import { SPACE } from '@/theme';

const UNITS = [
  { value: 'deg', label: 'Degrees' },
  { value: 'rad', label: 'Radians' },
] as const;

function PastCalculations({ onReuse }: { onReuse: (expression: string) => void }) {
  const past = useStore((state) => state.pastCalculations);
  const load = useStore((state) => state.loadCalculations);
  useEffect(() => void load(), [load]);
  return (
    <View style={styles.history}>
      <SectionHeading icon={Clock} title="History" />
      <ThemedText variant="small" tone="muted">
        {past.length > 0
          ? 'Tap a calculation to use it again.'
          : 'Your last 20 results will appear here.'}
      </ThemedText>
      {past.map(({ id, expression, result }) => (
        <ListCard key={id} title={result} detail={expression} onPress={() => onReuse(expression)} />
      ))}
    </View>
  );
}

export function CalculatorScreen() {
  const expression = useStore((state) => state.expression);
  const angleUnit = useStore((state) => state.angleUnit);
  const calculation = useStore((state) => state.calculation);
  const edit = useStore((state) => state.editExpression);
  const chooseUnit = useStore((state) => state.chooseAngleUnit);
  const calculate = useStore((state) => state.runCalculation);
  const scroller = useRef<ScrollView>(null);
  // Reusing a calculation remounts the pad, which puts its caret at the end.
  const [reuses, setReuses] = useState(0);
  const reuse = (past: string) => {
    edit(past);
    setReuses(reuses + 1);
    scroller.current?.scrollTo({ y: 0 });
  };
  return (
    <Screen title="Advanced calculator" scroll={false}>
      <ScrollingColumn ref={scroller}>
        <Segmented label="Angle unit" options={UNITS} value={angleUnit} onChange={chooseUnit} />
        <CalculatorPad
          key={reuses}
          expression={expression}
          calculation={calculation}
          onEdit={edit}
          onCalculate={() => void calculate()}
        />
        <PastCalculations onReuse={reuse} />
      </ScrollingColumn>
    </Screen>
  );
}

const styles = StyleSheet.create({ history: { gap: SPACE.sm } });
