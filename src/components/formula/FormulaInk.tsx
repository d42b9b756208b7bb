import type { StyleProp, ViewStyle } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import type { FormulaLine } from '@/types/formula';

/** Whole pixels, rounded up, since `Svg` drops any fraction of its size. */
export function boxOf(line: FormulaLine, scale: number) {
  return {
    width: Math.ceil(line.width * scale),
    ascent: Math.ceil(line.ascent * scale),
    depth: Math.ceil(line.depth * scale),
  };
}

interface Props {
  line: FormulaLine;
  scale: number;
  color: string;
  style?: StyleProp<ViewStyle>;
}

/** One line of a formula, as a single path. */
export function FormulaInk({ line, scale, color, style }: Props) {
  const { width, ascent, depth } = boxOf(line, scale);
  const height = ascent + depth;
  const viewBox = `0 ${-ascent / scale} ${width / scale} ${height / scale}`;
  return (
    <Svg width={width} height={height} viewBox={viewBox} style={style}>
      <Path d={line.path} fill={color} />
    </Svg>
  );
}
