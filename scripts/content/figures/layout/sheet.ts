import type { FigureTone } from '@/types/figure';
import { boundsAround, corners } from '../geometry/boxes';
import { direction, neighbours, polar, type Point } from '../geometry/points';
import type { Side, Spots } from './spots';
import { measureText, type Caption, type TextBlock } from './text';

export interface Look {
  tone?: FigureTone;
  dashed?: boolean;
  thin?: boolean;
  fill?: FigureTone;
  opacity?: number;
  label?: Caption;
  side?: Side;
}

export const LAYERS = { grid: 0, fill: 1, axes: 2, line: 3, dot: 4 };
export const PALE = 0.18;
export const ARROW_LENGTH = 8;

export type Outline =
  { points: readonly Point[]; closed?: boolean } | { centre: Point; radius: number };

export interface Paint {
  stroke?: FigureTone;
  strokeWidth?: number;
  dashed?: boolean;
  fill?: FigureTone;
  fillOpacity?: number;
}

export interface Stroke {
  outline: Outline;
  paint: Paint;
  layer: number;
}

/** Lower ranks have fewer good places, so they choose first. */
export const RANKS = { fixed: 0, angle: 1, tick: 2, point: 3, line: 4, spare: 5 };

export interface LabelRequest {
  block: TextBlock;
  tone: FigureTone;
  spots: Spots;
  rank: number;
}

export function outlinePoints(outline: Outline): readonly Point[] {
  if ('points' in outline) return outline.points;
  return corners(boundsAround(outline.centre, outline.radius * 2, outline.radius * 2));
}

const signedArea = (ring: readonly Point[]) =>
  neighbours(ring, true).reduce((sum, [a, b]) => sum + a[0] * b[1] - a[1] * b[0], 0);

/** One attempt at a panel, in px with y up. `at` converts from the author's coordinates. */
export class Sheet {
  readonly strokes: Stroke[] = [];
  readonly labels: LabelRequest[] = [];

  constructor(
    readonly at: (point: Point) => Point,
    readonly centre: Point,
    readonly pxPerUnit: number
  ) {}

  add(outline: Outline, paint: Paint, layer: number) {
    if (!outlinePoints(outline).every(([x, y]) => Number.isFinite(x + y))) {
      throw new Error('A coordinate is not a finite number.');
    }
    this.strokes.push({ outline, paint, layer });
  }

  line(outline: Outline, { tone = 'ink', thin, dashed }: Look) {
    const strokeWidth = thin ? 1.25 : dashed ? 1.5 : 2;
    this.add(outline, { stroke: tone, strokeWidth, ...(dashed && { dashed }) }, LAYERS.line);
  }

  /** Rings all wind one way, so that merged fills that overlap leave no hole. */
  shade(ring: readonly Point[], { fill, opacity = PALE }: Look) {
    if (!fill || ring.length < 3) return;
    const points = signedArea(ring) < 0 ? [...ring].reverse() : ring;
    this.add({ points, closed: true }, { fill, fillOpacity: opacity }, LAYERS.fill);
  }

  arrowhead(from: Point, tip: Point, tone: FigureTone, length = ARROW_LENGTH) {
    const back = direction(tip, from);
    const points = [tip, polar(length, back - 24, tip), polar(length, back + 24, tip)];
    this.add({ points, closed: true }, { fill: tone }, LAYERS.dot);
  }

  label(
    caption: Caption | undefined,
    spots: Spots,
    rank: number,
    tone: FigureTone = 'ink',
    size?: number
  ) {
    if (caption === undefined || caption === '') return;
    this.labels.push({ block: measureText(caption, size), tone, spots, rank });
  }
}
