import { boundsAround, boundsOf, corners, extent, middle, type Bounds } from '../geometry/boxes';
import { flattened, type Point } from '../geometry/points';
import { placeLabels, type PlacedLabel } from './placeLabels';
import { outlinePoints, Sheet, type Stroke } from './sheet';
import { measureText, SMALL_LABEL_SIZE, wrappedWords } from './text';

export const FULL_WIDTH = 256;
export const SMALL_WIDTH = 124;
export const PANEL_MARGIN = 2;
const TITLE_GAP = 7;

export interface PanelOptions {
  small?: boolean;
  height?: number;
  title?: string;
}

export interface Scene {
  bounds: Bounds;
  /** One scale both ways, which makes `height` a limit instead of a size. */
  equal: boolean;
  height: number;
  scale?: number;
  paint: (sheet: Sheet) => void;
}

/** A laid-out panel, in px with y up. `body` holds everything but the title. */
export interface LaidPanel {
  width: number;
  body: Bounds;
  titleHeight: number;
  strokes: Stroke[];
  labels: PlacedLabel[];
}

function paintAtWidth(scene: Scene, width: number): Sheet {
  const { bounds, equal, height, scale = Infinity } = scene;
  const [fitX, fitY] = [width / (extent(bounds.x) || 1e-9), height / (extent(bounds.y) || 1e-9)];
  const both = Math.min(fitX, fitY, scale);
  const [scaleX, scaleY] = equal ? [both, both] : [fitX, fitY];
  const [centreX, centreY] = middle(bounds);
  const at = (point: Point): Point => {
    const [x, y] = flattened(point);
    return [(x - centreX) * scaleX, (y - centreY) * scaleY];
  };
  const sheet = new Sheet(at, [0, 0], scaleX);
  scene.paint(sheet);
  return sheet;
}

/** Labels keep their size, so the drawing shrinks until it fits the panel along with them. */
export function fitPanel(scene: Scene, { small, title }: PanelOptions): LaidPanel {
  const width = small ? SMALL_WIDTH : FULL_WIDTH;
  const usable = width - 2 * PANEL_MARGIN;
  for (let drawingWidth = usable; drawingWidth > usable / 3;) {
    const sheet = paintAtWidth(scene, drawingWidth);
    const labels = placeLabels(sheet, [-usable / 2, usable / 2]);
    const body = boundsOf([
      ...sheet.strokes.flatMap(({ outline }) => outlinePoints(outline)),
      ...labels.flatMap(({ block, centre }) =>
        corners(boundsAround(centre, block.width, block.height))
      ),
    ]);
    const excess = extent(body.x) - usable;
    if (excess > 0.01) {
      drawingWidth -= Math.max(2, excess * 0.7);
      continue;
    }
    if (!title) return { width, body, titleHeight: 0, strokes: sheet.strokes, labels };
    const block = measureText(wrappedWords(title, usable), SMALL_LABEL_SIZE);
    if (block.width > usable) throw new Error(`The title "${title}" is too wide for its panel.`);
    const centre: Point = [middle(body)[0], body.y[0] - TITLE_GAP - block.height / 2];
    labels.push({ block, centre, tone: 'ink' });
    return { width, body, titleHeight: TITLE_GAP + block.height, strokes: sheet.strokes, labels };
  }
  throw new Error(`The labels are too wide for a panel of ${width} px. Shorten them.`);
}
