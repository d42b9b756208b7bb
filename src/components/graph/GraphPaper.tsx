import { G, Path, Text } from 'react-native-svg';

import {
  canvasX,
  canvasY,
  coordinateText,
  type Frame,
  gridValues,
  unitsPerPoint,
} from '@/services/maths/graph/viewport';
import { FONT, useCurrentTheme } from '@/theme';

const LABEL_SIZE = 12;
const CHARACTER_WIDTH = 7.5;
const MARGIN = 5;

const widthOf = (values: number[]) =>
  CHARACTER_WIDTH * Math.max(0, ...values.map((value) => coordinateText(value).length));

/** The grid, the axes and their numbers, which keep to the edge when an axis is out of view. */
export function GraphPaper({ frame }: { frame: Frame }) {
  const { figure } = useCurrentTheme().colors;
  const { width, height } = frame;
  const { xs, ys, step } = gridValues(frame);
  const upright = (x: number) => `M${canvasX(frame, x)} 0V${height}`;
  const level = (y: number) => `M0 ${canvasY(frame, y)}H${width}`;

  const labelWidth = widthOf(xs);
  const every =
    [1, 2].find((count) => (count * step) / unitsPerPoint(frame) > labelWidth + MARGIN) ?? 5;
  const baseline = Math.min(Math.max(canvasY(frame, 0), 0) + LABEL_SIZE + MARGIN, height - MARGIN);
  const edge = Math.max(Math.min(canvasX(frame, 0), width) - MARGIN, widthOf(ys) + MARGIN);
  const fitsAcross = (x: number) =>
    Math.abs(canvasX(frame, x) - width / 2) < (width - labelWidth) / 2;
  const fitsDown = (y: number) =>
    Math.abs(canvasY(frame, y) - height / 2) < height / 2 - LABEL_SIZE &&
    Math.abs(canvasY(frame, y) - (baseline - LABEL_SIZE / 3)) > LABEL_SIZE;
  return (
    <>
      <Path d={xs.map(upright).join('') + ys.map(level).join('')} stroke={figure.grid} />
      <Path
        d={[xs.includes(0) && upright(0), ys.includes(0) && level(0)].filter(Boolean).join('')}
        stroke={figure.muted}
        strokeWidth={1.5}
      />
      <G fill={figure.muted} fontFamily={FONT.regular} fontSize={LABEL_SIZE}>
        {xs
          .filter((x) => x !== 0 && Math.round(x / step) % every === 0 && fitsAcross(x))
          .map((x) => (
            <Text key={`x${x}`} x={canvasX(frame, x)} y={baseline} textAnchor="middle">
              {coordinateText(x)}
            </Text>
          ))}
        {ys
          .filter((y) => y !== 0 && fitsDown(y))
          .map((y) => (
            <Text key={`y${y}`} x={edge} y={canvasY(frame, y) + LABEL_SIZE / 3} textAnchor="end">
              {coordinateText(y)}
            </Text>
          ))}
      </G>
    </>
  );
}
