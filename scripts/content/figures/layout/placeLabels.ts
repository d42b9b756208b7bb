import { boundsAround, clipSegment, overlaps, segmentsCross, type Bounds } from '../geometry/boxes';
import { distance, neighbours, type Point, type Span } from '../geometry/points';
import { ellipsePoints, simplified } from '../geometry/tracing';
import { LAYERS, RANKS, type LabelRequest, type Sheet, type Stroke } from './sheet';

export type PlacedLabel = Pick<LabelRequest, 'block' | 'tone'> & { centre: Point };

const CROSSING_COST = 25;
const CUT_OFF_COST = 15;
const OVERHANG_COST = 0.25;

function obstacleSegments({ outline, layer }: Stroke): [Point, Point][] {
  if (layer < LAYERS.axes) return [];
  if ('points' in outline) return neighbours(simplified(outline.points, 0.4), outline.closed);
  return neighbours(simplified(ellipsePoints(outline.centre, outline.radius, outline.radius), 0.4));
}

function crossingCost(box: Bounds, obstacles: [Point, Point][]): number {
  let length = 0;
  for (const [a, b] of obstacles) {
    const inside = clipSegment(a, b, box);
    if (inside) length += distance(...inside);
  }
  return length > 0 ? CROSSING_COST + length * 2 : 0;
}

const room = ({ block, centre }: PlacedLabel) =>
  boundsAround(centre, block.width + 3, block.height + 2);
const quoted = ({ block }: Pick<PlacedLabel, 'block'>) =>
  `"${block.lines.map((line) => line.latex).join(' ')}"`;

/** A label's places, best first. A spare label, such as an automatic tick's, never crosses a line. */
function rankedPlaces(request: LabelRequest, obstacles: [Point, Point][], across: Span) {
  const { block, tone, rank } = request;
  return request
    .spots(block.width, block.height)
    .flatMap(({ centre, cost, tether }) => {
      const box = boundsAround(centre, block.width + 3, block.height + 3);
      const crossing = crossingCost(box, obstacles);
      const overhang = Math.max(0, across[0] - box.x[0], box.x[1] - across[1]);
      if (crossing > 0 && rank === RANKS.spare) return [];
      const isCutOff = tether && obstacles.some((line) => segmentsCross(line, [tether, centre]));
      const total = cost + crossing + overhang * OVERHANG_COST + (isCutOff ? CUT_OFF_COST : 0);
      return [{ block, tone, centre, cost: total }];
    })
    .sort((a, b) => a.cost - b.cost);
}

/**
 * Each label takes its best free place. One that finds none moves to the front of the queue and
 * all choose again. `across` is the width that labels should keep within.
 */
export function placeLabels(sheet: Sheet, across: Span): PlacedLabel[] {
  const obstacles = sheet.strokes.flatMap(obstacleSegments);
  let queue = [...sheet.labels]
    .sort((a, b) => a.rank - b.rank)
    .map((request) => ({ ...request, places: rankedPlaces(request, obstacles, across) }));

  for (let attempt = 0; ; attempt += 1) {
    const placed: PlacedLabel[] = [];
    const blockers = (place: PlacedLabel) =>
      placed.filter((other) => overlaps(room(other), room(place)));
    const stuck = queue.find(({ places, rank }) => {
      const free = places.find((place) => blockers(place).length === 0);
      if (free) placed.push(free);
      return !free && rank !== RANKS.spare;
    });
    if (!stuck) return placed;
    if (!stuck.places[0])
      throw new Error(`The label ${quoted(stuck)} names something out of view.`);
    if (attempt === queue.length) {
      const names = [stuck, ...blockers(stuck.places[0])].map(quoted).join(' and ');
      throw new Error(`The labels ${names} collide. Shorten them or move them apart.`);
    }
    queue = [stuck, ...queue.filter((request) => request !== stuck)];
  }
}
