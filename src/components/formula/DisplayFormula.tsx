import { memo } from 'react';
import { View } from 'react-native';

import { useColumnWidth } from '@/components/shared';
import { SPACE, useCurrentTheme } from '@/theme';

import { boxOf, FormulaInk } from './FormulaInk';
import { drawFormula, MATHS_SCALE, useFormulaSource, type Drawing } from './FormulaScope';
import { Sideways } from './Sideways';

/** A formula that just misses the column shrinks this far before it is made to scroll. */
const TIGHTEST_FIT = 0.82;
/** And this far before it is broken into lines. */
export const SNUG_FIT = 0.9;

/** The scale at which every line fits the room, or null if that would be too small. */
export function scaleToFit({ lines, scale }: Drawing, room: number): number | null {
  const fitting = (room - 1) / Math.max(...lines.map((line) => line.width));
  return fitting < scale * TIGHTEST_FIT ? null : Math.min(scale, fitting);
}

/** A formula's lines, one under another, with those after the first indented. */
export function FormulaBlock({ drawing, room }: { drawing: Drawing; room: number }) {
  const { colors } = useCurrentTheme();
  const { lines, speech } = drawing;
  const fittingScale = scaleToFit(drawing, room);
  const scale = fittingScale ?? drawing.scale;
  const em = scale * 1000;
  const block = (
    <View
      testID="formula"
      role="img"
      accessible
      aria-label={speech}
      style={{ alignSelf: 'center', gap: 0.45 * em, paddingVertical: SPACE.xs }}
    >
      {lines.map((line, index) => {
        const spare = Math.max(0, room - boxOf(line, scale).width);
        const style = { marginLeft: index === 0 ? 0 : Math.min(em, spare) };
        return (
          <FormulaInk key={index} line={line} scale={scale} color={colors.text} style={style} />
        );
      })}
    </View>
  );
  return fittingScale ? block : <Sideways>{block}</Sideways>;
}

export const DisplayFormula = memo(function DisplayFormula({ latex }: { latex: string }) {
  const em = useCurrentTheme().text.body.fontSize * MATHS_SCALE;
  const room = useColumnWidth();
  const drawing = drawFormula(useFormulaSource(), {
    latex,
    display: true,
    em,
    maxWidth: (room - 1) / SNUG_FIT,
  });
  return <FormulaBlock drawing={drawing} room={room} />;
});
