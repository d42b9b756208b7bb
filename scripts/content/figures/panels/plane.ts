import { GraphPen } from '../drawing/GraphPen';
import { ShapePen } from '../drawing/ShapePen';
import { extent } from '../geometry/boxes';
import type { LaidPanel, PanelOptions } from '../layout/fit';
import { paintAxes, type AxesOptions } from './axes';

export type DrawGraph = (pen: GraphPen) => void;

export function shape(
  options: PanelOptions & { scale?: number },
  draw: (pen: ShapePen) => void
): LaidPanel {
  const pen = new ShapePen();
  draw(pen);
  return pen.layOut(options, options.small ? 112 : 200);
}

export function graph(options: AxesOptions, draw?: DrawGraph): LaidPanel {
  const { x, y, equal = false, small } = options;
  if (!(extent(x) > 0 && extent(y) > 0)) throw new Error('A range runs from low to high.');
  const pen = new GraphPen({ x, y }, equal);
  pen.record([], (sheet) => paintAxes(sheet, options));
  draw?.(pen);
  return pen.layOut(options, (small ? 88 : 164) * (equal ? 1.45 : 1));
}
