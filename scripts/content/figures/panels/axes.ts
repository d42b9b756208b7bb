import { clamped, clipLine, corners, type Bounds } from '../geometry/boxes';
import { ORIGIN, magnitude, polar, steps, type Point } from '../geometry/points';
import { ellipsePoints } from '../geometry/tracing';
import type { PanelOptions } from '../layout/fit';
import { LAYERS, RANKS, type Sheet } from '../layout/sheet';
import { aroundPoint, clearOf, type Spots } from '../layout/spots';
import { measureText, SMALL_LABEL_SIZE, words, type Caption } from '../layout/text';
import { chooseTicks, type Tick, type TickChoice } from './ticks';

export interface AxesOptions extends PanelOptions, Bounds {
  equal?: boolean;
  xTicks?: TickChoice;
  yTicks?: TickChoice;
  grid?: boolean | 'polar' | 'level';
  xLabel?: Caption;
  yLabel?: Caption;
  xTitle?: string;
  yTitle?: string;
  yAxis?: boolean | 'left';
}

const AXIS_PAINT = { stroke: 'muted', strokeWidth: 1.5 } as const;
const OVERSHOOT = 10;
const TICK_GAP = 6;

function gridLines({ x, y, grid = true }: AxesOptions, xTicks: Tick[], yTicks: Tick[]): Point[][] {
  if (!grid) return [];
  if (grid === 'polar') {
    const reach = Math.max(...corners({ x, y }).map(magnitude));
    const rings = xTicks.filter(([r]) => r > 0).map(([r]) => ellipsePoints(ORIGIN, r, r));
    const spokes = steps(0, 330, 30).map((angle) => [ORIGIN, polar(reach, angle)]);
    return [...rings, ...spokes].flatMap((line) => clipLine(line, { x, y }));
  }
  return [
    ...(grid === 'level' ? [] : xTicks).map(([value]): Point[] => [
      [value, y[0]],
      [value, y[1]],
    ]),
    ...yTicks.map(([value]): Point[] => [
      [x[0], value],
      [x[1], value],
    ]),
  ];
}

/** A tick's label may slide along its axis to dodge a curve, or cross it if it must be shown. */
function tickSpots(at: Point, outward: number, mayCross: boolean): Spots {
  return (width, height) =>
    (mayCross ? [0, 180] : [0]).flatMap((turn) =>
      [0, -0.35, 0.35, -0.7, 0.7, -1, 1].map((slide) => {
        const reach = (outward === 180 ? height : Math.min(width, 26)) / 2 + 3;
        const anchor = polar(slide * reach, outward + 90, at);
        const centre = clearOf(anchor, outward + turn, TICK_GAP, width, height);
        return { centre, cost: Math.abs(slide) * 8 + turn / 10 };
      })
    );
}

export function paintAxes(sheet: Sheet, options: AxesOptions) {
  const { x, y, small, yAxis = true, xTitle, yTitle } = options;
  const [originX, originY] = [yAxis === 'left' ? x[0] : clamped(0, x), clamped(0, y)];
  const [left, bottom] = sheet.at([x[0], y[0]]);
  const [right, top] = sheet.at([x[1], y[1]]);
  const xTicks = chooseTicks(options.xTicks, x, small ? 5 : 10);
  const yTicks = yAxis ? chooseTicks(options.yTicks, y, Math.max(3, (top - bottom) / 19)) : [];

  for (const line of gridLines(options, xTicks, yTicks)) {
    sheet.add({ points: line.map(sheet.at) }, { stroke: 'grid', strokeWidth: 1 }, LAYERS.grid);
  }

  const paintAxis = (start: Point, end: Point, heading: number, name: Caption) => {
    const tip = polar(OVERSHOOT, heading, end);
    sheet.add({ points: [start, polar(-4, heading, tip)] }, AXIS_PAINT, LAYERS.axes);
    sheet.arrowhead(start, tip, 'muted', 7);
    sheet.label(name, aroundPoint(tip, heading, undefined, 4), RANKS.tick);
  };
  const paintTicks = (
    ticks: Tick[],
    place: (value: number) => Point,
    outward: number,
    choice?: TickChoice
  ) => {
    const isListed = typeof choice === 'object';
    for (const [value, label] of ticks) {
      const at = sheet.at(place(value));
      const isOnOtherAxis =
        outward === 180
          ? value === originY && originX > x[0]
          : yAxis && value === originX && originY > y[0];
      if (isOnOtherAxis) continue;
      sheet.add({ points: [at, polar(3.5, outward, at)] }, AXIS_PAINT, LAYERS.axes);
      const rank = isListed ? RANKS.tick : RANKS.spare;
      sheet.label(label, tickSpots(at, outward, isListed), rank, 'muted', SMALL_LABEL_SIZE);
    }
  };

  const [axisX, axisY] = sheet.at([originX, originY]);
  paintAxis([left, axisY], [right, axisY], 0, options.xLabel ?? (xTitle ? '' : 'x'));
  paintTicks(xTicks, (value) => [value, originY], 270, options.xTicks);
  if (yAxis) paintAxis([axisX, bottom], [axisX, top], 90, options.yLabel ?? (yTitle ? '' : 'y'));
  paintTicks(yTicks, (value) => [originX, value], 180, options.yTicks);

  const paintTitle = (
    title: string | undefined,
    centre: (width: number, height: number) => Point
  ) => {
    const spots: Spots = (width, height) => [{ centre: centre(width, height), cost: 0 }];
    sheet.label(title && words(title), spots, RANKS.fixed, 'ink', SMALL_LABEL_SIZE);
  };
  const tickHeight = Math.max(
    0,
    ...xTicks.map(([, label]) => (label === '' ? 0 : measureText(label, SMALL_LABEL_SIZE).height))
  );
  const floor = Math.min(bottom, axisY - TICK_GAP - tickHeight);
  paintTitle(xTitle, (_, height) => [(left + right) / 2, floor - 6 - height / 2]);
  paintTitle(yTitle, (width, height) => [
    axisX + Math.max(0, width / 2 - 16),
    top + OVERSHOOT + 4 + height / 2,
  ]);
}
