import { ShapePen } from '../drawing/ShapePen';
import { along, direction, distance, polar, steps, type Point } from '../geometry/points';
import type { LineLook } from '../drawing/Pen';
import type { PanelOptions } from '../layout/fit';
import { LAYERS, RANKS, type Look, type Sheet } from '../layout/sheet';
import { besideLine, centredOn, SIDE_ANGLES } from '../layout/spots';
import { measureText, words } from '../layout/text';

const LOOP_REACH = 37;

const nodeLabel = (name: string) => (/^[A-Za-z ]{3,}$/.test(name) ? words(name) : name);

/** A point of a Bézier curve (de Casteljau). */
function bezier(controls: Point[], t: number): Point {
  if (controls.length === 1) return controls[0]!;
  return bezier(
    controls.slice(1).map((point, index) => along(controls[index]!, point, t)),
    t
  );
}

function paintLink(sheet: Sheet, controls: Point[], look: LineLook) {
  const points = steps(0, 1, 0.025).map((t) => bezier(controls, t));
  const tip = points.at(-1)!;
  const shaft = look.arrow ? points.filter((point) => distance(point, tip) > 6) : points;
  sheet.line({ points: shaft }, { thin: !look.tone, ...look });
  if (look.arrow) sheet.arrowhead(shaft.at(-1)!, tip, look.tone ?? 'ink', 9);
  const near = bezier(controls, 0.5);
  const preference = { near, pull: 0.4, fallback: direction(sheet.centre, near), side: look.side };
  sheet.label(look.label, besideLine([points], preference), RANKS.line, look.tone);
}

class NetworkPen<Name extends string> extends ShapePen {
  private readonly radius: number;

  constructor(private readonly nodes: Record<Name, Point>) {
    super();
    const widths = Object.keys(nodes).map((name) => measureText(nodeLabel(name)).width);
    this.radius = Math.max(11, Math.max(...widths) / 2 + 5);
    for (const [name, at] of Object.entries<Point>(nodes)) {
      this.record([at], (sheet) => {
        const outline = { centre: sheet.at(at), radius: this.radius };
        sheet.add(outline, { stroke: 'ink', strokeWidth: 1.5, fill: 'paper' }, LAYERS.dot);
        sheet.label(nodeLabel(name), centredOn(outline.centre), RANKS.fixed);
      });
    }
  }

  edge(from: Name, to: Name, look: LineLook & { bend?: number } = {}) {
    const { bend = 0 } = look;
    this.record([], (sheet) => {
      const [a, b] = [sheet.at(this.nodes[from]), sheet.at(this.nodes[to])];
      const [leaving, arriving] = [direction(a, b) + bend, direction(b, a) - bend];
      const reach = this.radius + (distance(a, b) - 2 * this.radius) / 3;
      const controls = [
        polar(this.radius, leaving, a),
        polar(reach, leaving, a),
        polar(reach, arriving, b),
        polar(this.radius, arriving, b),
      ];
      paintLink(sheet, controls, look);
    });
  }

  loop(name: Name, look: Look & { arrow?: boolean } = {}) {
    const heading = SIDE_ANGLES[look.side ?? 'above'];
    this.record([], (sheet) => {
      const out = (px: number, turn: number) =>
        polar(this.radius + px, heading + turn, sheet.at(this.nodes[name]));
      const controls = [out(0, 30), out(LOOP_REACH, 38), out(LOOP_REACH, -38), out(0, -30)];
      paintLink(sheet, controls, { arrow: true, ...look });
    });
  }
}

export function network<Name extends string>(
  options: PanelOptions & { nodes: Record<Name, Point>; scale?: number },
  draw: (pen: NetworkPen<Name>) => void
) {
  const pen = new NetworkPen(options.nodes);
  draw(pen);
  return pen.layOut(options, options.small ? 96 : 170);
}
