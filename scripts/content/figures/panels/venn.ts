import { figureToneSchema, type FigureTone } from '@/types/figure';
import { corners, type Bounds } from '../geometry/boxes';
import { distance, polar, type Point } from '../geometry/points';
import type { PanelOptions } from '../layout/fit';
import type { Caption } from '../layout/text';
import { shape } from './plane';

type SetExpression = (a: boolean, b: boolean, c: boolean) => boolean;

interface VennOptions extends PanelOptions {
  sets: [string, string] | [string, string, string];
  shade?: SetExpression | Partial<Record<FigureTone, SetExpression>>;
  regions?: Record<string, Caption>;
  /** The set whose outline is highlighted. */
  ring?: string;
}

interface VennLayout {
  frame: Bounds;
  /** Circles of radius 1, each named at an angle from its centre. */
  circles: { centre: Point; nameAt: number }[];
  /** The middle of each region, by the indexes of the sets that it is in. */
  middles: Record<string, Point>;
}

const TWO_SETS: VennLayout = {
  frame: { x: [-2, 2], y: [-1.35, 1.35] },
  circles: [
    { centre: [-0.58, 0], nameAt: 138 },
    { centre: [0.58, 0], nameAt: 42 },
  ],
  middles: { '0': [-1, 0], '1': [1, 0], '01': [0, 0], '': [1.65, -1.05] },
};

const THREE_SETS: VennLayout = {
  frame: { x: [-2, 2], y: [-1.85, 1.55] },
  circles: [150, 30, 270].map((angle) => ({
    centre: polar(0.64, angle),
    nameAt: angle === 270 ? 215 : angle,
  })),
  middles: {
    '0': polar(1.1, 150),
    '1': polar(1.1, 30),
    '2': polar(1.1, 270),
    '01': polar(0.7, 90),
    '02': polar(0.7, 210),
    '12': polar(0.7, 330),
    '012': [0, 0],
    '': [1.55, -1.45],
  },
};

export function venn(options: VennOptions) {
  const { sets, shade = {}, regions = {}, ring } = options;
  const { frame, circles, middles } = sets.length === 2 ? TWO_SETS : THREE_SETS;
  const shades: VennOptions['shade'] = typeof shade === 'function' ? { blue: shade } : shade;
  const regionName = (indexes: string) =>
    [...indexes].map((index) => sets[Number(index)]).join('') || 'none';

  return shape(options, (pen) => {
    for (const fill of figureToneSchema.options) {
      const holds = shades[fill];
      if (!holds) continue;
      const isShaded = (x: number, y: number) => {
        const [a = false, b = false, c = false] = circles.map(
          ({ centre }) => distance(centre, [x, y]) < 1
        );
        return holds(a, b, c);
      };
      pen.region(isShaded, { ...frame, fill, opacity: 0.28 });
    }
    pen.polygon(corners(frame), { tone: 'muted', thin: true });
    circles.forEach(({ centre, nameAt }, index) => {
      const name = sets[index]!;
      const tone = name === ring ? 'blue' : 'ink';
      pen.circle(centre, 1, { tone, thin: name !== ring && (options.small || ring !== undefined) });
      pen.text(polar(options.small ? 1.34 : 1.2, nameAt, centre), name, { tone });
    });
    const places = new Map(
      Object.entries(middles).map(([indexes, at]) => [regionName(indexes), at])
    );
    for (const [name, text] of Object.entries(regions)) {
      const at = places.get(name);
      if (!at) throw new Error(`"${name}" is not a region. Use ${[...places.keys()].join(', ')}.`);
      pen.text(at, text);
    }
  });
}
