import { clamped } from '../geometry/boxes';
import {
  angleBetween,
  direction,
  distance,
  neighbours,
  along,
  plus,
  polar,
  steps,
} from '../geometry/points';
import type { Point } from '../geometry/points';

/** Where a label of a given size may be centred, in px, and how much each place is disliked. */
export type Spots = (width: number, height: number) => Spot[];

interface Spot {
  centre: Point;
  cost: number;
  /** Just beside the thing named. No other line should run between here and the label. */
  tether?: Point;
}

export const SIDE_ANGLES = {
  right: 0,
  'above-right': 45,
  above: 90,
  'above-left': 135,
  left: 180,
  'below-left': 225,
  below: 270,
  'below-right': 315,
};
export type Side = keyof typeof SIDE_ANGLES;

/** From 0, for the same direction, to 1 for the opposite one. */
const deviation = (a: number, b: number) => angleBetween(polar(1, a), polar(1, b)) / 180;

/** The centre of a box that clears, by `gap`, a line through `anchor` square to `angle`. */
export function clearOf(anchor: Point, angle: number, gap: number, width: number, height: number) {
  const [x, y] = polar(1, angle);
  return polar(gap + (Math.abs(x) * width + Math.abs(y) * height) / 2, angle, anchor);
}

export function centredOn(anchor: Point): Spots {
  return () => [
    { centre: anchor, cost: 0 },
    ...[3, 6].flatMap((shift) =>
      steps(0, 315, 45).map((angle) => ({ centre: polar(shift, angle, anchor), cost: shift * 2 }))
    ),
  ];
}

export function aroundPoint(anchor: Point, fallback: number, side?: Side, gap = 6): Spots {
  const wanted = side ? SIDE_ANGLES[side] : fallback;
  return (width, height) =>
    steps(0, 345, 15).flatMap((angle) => {
      const [x, y] = polar(1.5, angle);
      const corner: Point = [(clamped(x, [-1, 1]) * width) / 2, (clamped(y, [-1, 1]) * height) / 2];
      return [0, 4, 9].map((extra) => ({
        centre: plus(polar(gap + extra, angle, anchor), corner),
        cost: extra * 0.8 + deviation(angle, wanted) * (side ? 40 : 6),
      }));
    });
}

interface LinePreference {
  /** The place on the line that the label should be near. */
  near: Point;
  /** The cost of each px away from there. */
  pull: number;
  /** The direction to lean in when no side is hinted. */
  fallback: number;
  side?: Side;
}

export function besideLine(pieces: (readonly Point[])[], preference: LinePreference): Spots {
  const { near, pull, fallback, side } = preference;
  const wanted = side ? SIDE_ANGLES[side] : fallback;
  const stations: { anchor: Point; heading: number }[] = [];
  for (const [a, b] of pieces.flatMap((piece) => neighbours(piece))) {
    const count = 2 * Math.ceil(distance(a, b) / 12) || 1;
    for (const index of steps(0, count)) {
      const anchor = along(a, b, clamped(index / count, [0.01, 0.99]));
      const last = stations.at(-1);
      if (last && distance(last.anchor, anchor) < 3) continue;
      stations.push({ anchor, heading: direction(a, b) });
    }
  }
  return (width, height) =>
    stations.flatMap(({ anchor, heading }) =>
      [heading + 90, heading - 90].flatMap((angle) =>
        [0, 4].map((extra) => ({
          centre: clearOf(anchor, angle, 4 + extra, width, height),
          tether: polar(1.5, angle, anchor),
          cost: extra + distance(anchor, near) * pull + deviation(angle, wanted) * (side ? 40 : 5),
        }))
      )
    );
}

/** Along the bisector of an angle, as close to its arc as the arms allow. */
export function insideAngle(vertex: Point, bisector: number, radius: number): Spots {
  return (width, height) =>
    steps(0, 40, 2).flatMap((extra) =>
      [0, -6, 6, -14, 14, -24, 24].map((turn) => ({
        centre: clearOf(vertex, bisector + turn, radius + 2 + extra, width, height),
        cost: extra * 0.4 + Math.abs(turn) * 0.4,
      }))
    );
}
