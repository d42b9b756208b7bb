import { useRef } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import Svg, { Path } from 'react-native-svg';

import type { useGraphView } from '@/hooks/useGraphView';
import type { Curve } from '@/services/maths/graph/curve';
import type { CurvePoint } from '@/services/maths/graph/readPoint';
import {
  canvasX,
  canvasY,
  coordinateText,
  curvePath,
  type Point,
} from '@/services/maths/graph/viewport';
import { RADIUS, SIZE, themedStyles } from '@/theme';

import { GraphPaper } from './GraphPaper';
import { PointMarker } from './PointMarker';
import { useCurveColours } from './useCurveColours';
import { useZoomInput } from './useZoomInput';

const TAP_SLOP = 8;

interface Props {
  view: ReturnType<typeof useGraphView>;
  curves: readonly (Curve | null)[];
  point: CurvePoint | null;
  onTap: (at: Point) => void;
}

export function GraphCanvas({ view: { frame, moves }, curves, point, onTap }: Props) {
  const styles = useStyles();
  const colours = useCurveColours();
  const surface = useRef<View>(null);
  const pinch = useZoomInput(surface, moves.zoom);

  // Every move samples the curves afresh, so the gestures run on the JavaScript thread.
  const gesture = Gesture.Race(
    Gesture.Simultaneous(
      Gesture.Pan()
        .runOnJS(true)
        .minDistance(TAP_SLOP)
        .averageTouches(true)
        .onChange(({ changeX, changeY }) => moves.pan(changeX, changeY)),
      Gesture.Pinch()
        .runOnJS(true)
        .onChange(({ scaleChange, focalX, focalY }) => pinch(scaleChange, { x: focalX, y: focalY }))
    ),
    Gesture.Tap()
      .runOnJS(true)
      .maxDistance(TAP_SLOP)
      .onStart(({ x, y }) => onTap({ x, y }))
  );
  const [left, right] = [-1, 1].map((side) =>
    coordinateText(Number((frame.x + (side * frame.span) / 2).toPrecision(6)))
  );
  return (
    <GestureHandlerRootView style={styles.border}>
      <GestureDetector gesture={gesture}>
        <View
          ref={surface}
          accessible
          role="img"
          aria-label={`Graph, x from ${left} to ${right}`}
          collapsable={false}
          onLayout={({ nativeEvent: { layout } }) => moves.resize(layout.width, layout.height)}
          style={styles.surface}
        >
          {frame.width > 0 && (
            <Svg
              width={Math.ceil(frame.width)}
              height={Math.ceil(frame.height)}
              style={styles.picture}
            >
              <GraphPaper frame={frame} />
              {curves.map(
                (curve, index) =>
                  curve && (
                    <Path
                      key={index}
                      testID="curve"
                      d={curvePath(curve, frame)}
                      fill="none"
                      stroke={colours[index]}
                      strokeWidth={2}
                      strokeLinecap="round"
                      strokeLinejoin="round"
                    />
                  )
              )}
            </Svg>
          )}
          {point && (
            <PointMarker
              key={point.text}
              x={canvasX(frame, point.x)}
              y={canvasY(frame, point.y)}
              colour={colours[point.index]}
            />
          )}
        </View>
      </GestureDetector>
    </GestureHandlerRootView>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  border: {
    flex: 1,
    overflow: 'hidden',
    borderWidth: SIZE.border,
    borderColor: colors.border,
    borderRadius: RADIUS.lg,
    backgroundColor: colors.figure.paper,
  },
  surface: { flex: 1, overflow: 'hidden' },
  picture: { position: 'absolute', pointerEvents: 'none' },
}));
