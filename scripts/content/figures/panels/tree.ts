import type { FigureTone } from '@/types/figure';
import { Pen } from '../drawing/Pen';
import { boundsAround, clipSegment } from '../geometry/boxes';
import { centroid, midpoint, type Point } from '../geometry/points';
import type { PanelOptions } from '../layout/fit';
import { RANKS, type Sheet } from '../layout/sheet';
import { besideLine, centredOn, type Spots } from '../layout/spots';
import { measureText, type Caption } from '../layout/text';

export interface TreeNode {
  label?: Caption;
  edge?: Caption;
  note?: Caption;
  tone?: FigureTone;
  children?: TreeNode[];
}

type Positioned = { node: TreeNode; at: Point };

const FAMILY_GAP = 0.4;
const STEP = { right: 42, down: 44 };

function nodeSize({ label = '' }: TreeNode): [number, number] {
  if (label === '') return [0, 0];
  const { width, height } = measureText(label);
  return [width + 10, height + 10];
}

function paintBranch(sheet: Sheet, parent: Positioned, child: Positioned, growsRight: boolean) {
  const [from, to] = [sheet.at(parent.at), sheet.at(child.at)];
  const edgeOf = (node: TreeNode, at: Point, towards: Point): Point => {
    const [width, height] = nodeSize(node);
    if (growsRight) return [at[0] + (Math.sign(towards[0] - at[0]) * width) / 2, at[1]];
    return clipSegment(at, towards, boundsAround(at, width, height))?.[1] ?? at;
  };
  const points: [Point, Point] = [edgeOf(parent.node, from, to), edgeOf(child.node, to, from)];
  const { tone, edge } = child.node;
  sheet.line({ points }, { tone, thin: !tone });
  const fallback = growsRight ? (to[1] >= from[1] ? 90 : 270) : to[0] >= from[0] ? 0 : 180;
  const spots = besideLine([points], { near: midpoint(...points), pull: 0.4, fallback });
  sheet.label(edge, spots, RANKS.line, tone);
}

function paintNode(sheet: Sheet, { node, at }: Positioned) {
  const [x, y] = sheet.at(at);
  sheet.label(node.label, centredOn([x, y]), RANKS.fixed, node.tone);
  const after: Spots = (width) => [
    { centre: [x + nodeSize(node)[0] / 2 + 8 + width / 2, y], cost: 0 },
  ];
  sheet.label(node.note, after, RANKS.fixed, node.tone);
}

/** Leaves are evenly spaced, and each parent is centred on its children. */
export function tree(options: PanelOptions & { grow?: 'right' | 'down' }, root: TreeNode) {
  const growsRight = options.grow !== 'down';
  const pen = new Pen(undefined, false);
  let leaves = 0;
  let deepest = 0;
  const position = (node: TreeNode, depth: number): Positioned => {
    const children = (node.children ?? []).map((child) => position(child, depth + 1));
    const [x, y] =
      children.length > 0 ? centroid(children.map(({ at }) => at)) : [leaves, -leaves++];
    // Branch labels need more room between families than within one.
    if (growsRight && children.length > 0 && depth > 0) leaves += FAMILY_GAP;
    const placed: Positioned = { node, at: growsRight ? [depth, y] : [x, -depth] };
    deepest = Math.max(deepest, depth);
    pen.record([placed.at], (sheet) => {
      paintNode(sheet, placed);
      for (const child of children) paintBranch(sheet, placed, child, growsRight);
    });
    return placed;
  };
  position(root, 0);
  return pen.layOut(options, growsRight ? (leaves - 1) * STEP.right : deepest * STEP.down);
}
