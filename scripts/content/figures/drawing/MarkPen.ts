import {
  DEGREE,
  angleBetween,
  direction,
  distance,
  foot,
  midpoint,
  minus,
  plus,
  polar,
  steps,
  times,
  unit,
} from '../geometry/points';
import type { Point } from '../geometry/points';
import { RANKS, type Look, type Sheet } from '../layout/sheet';
import { aroundPoint, besideLine, insideAngle } from '../layout/spots';
import type { Caption } from '../layout/text';
import { CurvePen } from './CurvePen';

type Ends = readonly [Point, Point];

const RIGHT_ANGLE_SIZE = 8;
const ANGLE_TOLERANCE = 0.1;
const LENGTH_TOLERANCE = 0.002;

/** A label such as 36.9° must be the true angle, rounded to the places that it shows. */
function checkAngleLabel(label: Caption | undefined, degrees: number) {
  const match = /(?:^|=)\s*(\d+(?:\.(\d+))?)\s*(?:\^\{?\\circ\}?|°)$/.exec(`${label}`);
  if (!match) return;
  if (Math.abs(Number(match[1]) - degrees) > 0.5 * 10 ** -(match[2]?.length ?? 0) + 1e-9) {
    throw new Error(`The angle labelled ${match[1]}° is ${degrees.toFixed(2)}°.`);
  }
}

/** Adds the marks that state a fact about a shape, and refuses those that are false. */
export class MarkPen extends CurvePen {
  angle(
    a: Point,
    vertex: Point,
    c: Point,
    look: Look & { reflex?: boolean; arcs?: number; radius?: number } = {}
  ) {
    const inner = this.measureAngle(a, vertex, c);
    const sweep = look.reflex ? inner - 360 : inner;
    checkAngleLabel(look.label, Math.abs(sweep));
    const {
      tone = 'red',
      arcs = 1,
      radius = inner < 40 && !look.reflex ? 22 : inner > 100 ? 13 : 16,
    } = look;
    const arm = unit(minus(a, vertex));
    const square: Point =
      inner > 180 - 1e-6 ? [-arm[1], arm[0]] : unit(minus(c, foot(c, vertex, a)));

    this.record([vertex], (sheet) => {
      const onArc = (px: number, share: number) => {
        const turn = sweep * share * DEGREE;
        const way = plus(times(arm, Math.cos(turn)), times(square, Math.sin(turn)));
        return sheet.at(plus(vertex, times(way, px / sheet.pxPerUnit)));
      };
      const arc = (px: number) => steps(0, 1, 0.025).map((share) => onArc(px, share));
      const corner = sheet.at(vertex);
      sheet.shade([corner, ...arc(radius)], { fill: tone, ...look });
      for (const ring of steps(1, arcs)) {
        sheet.line({ points: arc(radius + 3 - ring * 3) }, { tone, thin: true });
      }
      const crown = onArc(radius, 0.5);
      const spots = look.side
        ? aroundPoint(crown, 0, look.side, 3)
        : insideAngle(corner, direction(corner, crown), distance(corner, crown));
      sheet.label(look.label, spots, RANKS.angle, tone);
    });
  }

  rightAngle(a: Point, vertex: Point, c: Point, { tone }: Look = {}) {
    const degrees = this.measureAngle(a, vertex, c);
    if (Math.abs(degrees - 90) > ANGLE_TOLERANCE) {
      throw new Error(`The angle marked as a right angle is ${degrees.toFixed(2)}°.`);
    }
    this.record([vertex], (sheet) => {
      const arm = (end: Point) =>
        times(unit(minus(end, vertex)), RIGHT_ANGLE_SIZE / sheet.pxPerUnit);
      const points = [arm(a), plus(arm(a), arm(c)), arm(c)].map((way) =>
        sheet.at(plus(vertex, way))
      );
      sheet.line({ points }, { tone, thin: true });
    });
  }

  equalSides(sides: readonly Ends[], count = 1, { tone }: Look = {}) {
    const lengths = sides.map(([a, b]) => distance(a, b));
    if (Math.max(...lengths) / Math.min(...lengths) > 1 + LENGTH_TOLERANCE) {
      const found = lengths.map((length) => length.toFixed(3)).join(', ');
      throw new Error(`The sides marked as equal have lengths ${found}.`);
    }
    this.markMiddles(sides, count, (sheet, at, heading) => {
      const points = [polar(4.5, heading + 90, at), polar(4.5, heading - 90, at)];
      sheet.line({ points }, { tone, thin: true });
    });
  }

  parallel(sides: readonly Ends[], count = 1, { tone }: Look = {}) {
    const ways = sides.map(([a, b]) => minus(b, a));
    const turns = ways.map((way) => angleBetween(way, ways[0]!));
    const worst = Math.max(...turns.map((turn) => Math.min(turn, 180 - turn)));
    if (worst > ANGLE_TOLERANCE) {
      throw new Error(`The lines marked as parallel differ by ${worst.toFixed(2)}°.`);
    }
    const aligned = sides.map(([a, b], index): Ends => (turns[index]! > 90 ? [b, a] : [a, b]));
    this.markMiddles(aligned, count, (sheet, at, heading) => {
      const tip = polar(3, heading, at);
      const points = [polar(7, heading + 142, tip), tip, polar(7, heading - 142, tip)];
      sheet.line({ points }, { tone, thin: true });
    });
  }

  dimension(a: Point, b: Point, text: Caption, look: Look & { offset?: number } = {}) {
    const { offset = 12, tone, side } = look;
    this.record([a, b], (sheet) => {
      const outward = direction(sheet.at(a), sheet.at(b)) + (offset < 0 ? 90 : -90);
      const shifted = (end: Point) => polar(Math.abs(offset), outward, sheet.at(end));
      const [from, to] = [shifted(a), shifted(b)];
      sheet.line({ points: [from, to] }, { tone: tone ?? 'muted', thin: true });
      sheet.arrowhead(from, to, tone ?? 'muted', 6);
      sheet.arrowhead(to, from, tone ?? 'muted', 6);
      const preference = { near: midpoint(from, to), pull: 0.4, fallback: outward, side };
      sheet.label(text, besideLine([[from, to]], preference), RANKS.point, tone);
    });
  }

  private measureAngle(a: Point, vertex: Point, c: Point): number {
    if (!this.equal)
      throw new Error('An angle is only true to the eye in a graph with equal: true.');
    return angleBetween(minus(a, vertex), minus(c, vertex));
  }

  private markMiddles(
    sides: readonly Ends[],
    count: number,
    mark: (sheet: Sheet, at: Point, heading: number) => void
  ) {
    this.record(sides.flat(), (sheet) => {
      for (const [a, b] of sides) {
        const heading = direction(sheet.at(a), sheet.at(b));
        for (const index of steps(1, count)) {
          const shift = (index - (count + 1) / 2) * 4;
          mark(sheet, polar(shift, heading, sheet.at(midpoint(a, b))), heading);
        }
      }
    });
  }
}
