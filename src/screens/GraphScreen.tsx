import { useMemo, useState } from 'react';
import { Keyboard, ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { FunctionField, GraphCanvas, GraphControls } from '@/components/graph';
import { Screen, useColumnStyle } from '@/components/shared';
import { useGraphView } from '@/hooks/useGraphView';
import { readCurve } from '@/services/maths/graph/curve';
import { type CurvePoint, pointNear } from '@/services/maths/graph/readPoint';
import type { Point } from '@/services/maths/graph/viewport';
import { SPACE } from '@/theme';

/** Below this, three fields under the graph would leave it only a strip. */
const LEAST_HEIGHT_TO_STACK = 500;

export function GraphScreen() {
  const column = useColumnStyle();
  const { width, height } = useWindowDimensions();
  const sideways = height < width && height < LEAST_HEIGHT_TO_STACK;
  const view = useGraphView();
  const [texts, setTexts] = useState(['', '', '']);
  const [point, setPoint] = useState<CurvePoint | null>(null);
  const readings = useMemo(
    () => texts.map((text) => (text.trim() ? readCurve(text) : null)),
    [texts]
  );
  const curves = readings.map((reading) => (reading?.ok ? reading.value : null));

  const edit = (index: number, text: string) => {
    setTexts(texts.map((old, at) => (at === index ? text : old)));
    setPoint(null);
  };
  const readPoint = (tap: Point) => {
    Keyboard.dismiss();
    setPoint(pointNear(curves, view.frame, tap));
  };
  return (
    <Screen title="Graphing calculator" scroll={false}>
      <View style={[column, styles.page, sideways && styles.sideBySide]}>
        <View style={styles.graph}>
          <GraphCanvas view={view} curves={curves} point={point} onTap={readPoint} />
          <GraphControls
            point={point}
            hint={
              curves.some(Boolean)
                ? 'Tap a curve to read a point'
                : 'Type a function. Angles are in radians.'
            }
            onZoom={view.moves.zoom}
            onReset={view.moves.reset}
          />
        </View>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          style={[styles.scroller, sideways && styles.aside]}
          contentContainerStyle={styles.fields}
        >
          {readings.map((reading, index) => (
            <FunctionField
              key={index}
              index={index}
              text={texts[index] ?? ''}
              error={reading?.ok === false ? reading.message : null}
              onChange={(text) => edit(index, text)}
            />
          ))}
        </ScrollView>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1 },
  sideBySide: { flexDirection: 'row', gap: SPACE.md },
  aside: { width: '40%' },
  // With the keyboard open, the graph gives way first and then the fields scroll.
  graph: { flex: 1, minHeight: 160 },
  // The scroller clips, so it leaves room round the fields for a focus ring.
  scroller: { flexGrow: 0, flexShrink: 1, marginHorizontal: -SPACE.xs },
  fields: { gap: SPACE.sm, padding: SPACE.xs, paddingBottom: SPACE.md },
});
