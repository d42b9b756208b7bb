import type { LiteElement } from '@mathjax/src/js/adaptors/lite/Element.js';

import { inkAcross } from './extenders';
import { FONT_GLYPHS } from './font';
import type { Mark } from './model';
import { glyphKey } from './outline';

/** An element's origin and size in the formula. As in MathJax's SVG, y grows up. */
export interface Frame {
  x: number;
  y: number;
  scale: number;
}

/** MathJax's style sheet sets this for the rules of an array. */
const ARRAY_RULE_THICKNESS = 70;

const GLYPH_NAMES = new Map([...FONT_GLYPHS].map(([name, { path }]) => [path, name]));

export function childrenOf(element: LiteElement): LiteElement[] {
  return element.children as LiteElement[];
}

export function numbersIn(element: LiteElement, attribute: string): number[] {
  return (String(element.attributes[attribute] ?? '').match(/-?[\d.]+/g) ?? []).map(Number);
}

function lengths(element: LiteElement, ...attributes: string[]): number[] {
  return attributes.map((attribute) => numbersIn(element, attribute)[0] ?? 0);
}

function unsupported(what: string): Error {
  return new Error(`This formula needs ${what}, which the app cannot draw.`);
}

export function frameOf(element: LiteElement, parent: Frame): Frame {
  const transform: string | undefined = element.attributes.transform;
  if (!transform) return parent;
  const frame = { ...parent };
  for (const [, name, first, second] of transform.matchAll(/(\w+)\(([-\d.]+)[, ]*([^)]*)\)/g)) {
    if (name === 'translate') {
      frame.x += Number(first) * frame.scale;
      frame.y += Number(second) * frame.scale;
    } else if (name === 'scale' && !second) {
      frame.scale *= Number(first);
    } else {
      throw unsupported(`the transform "${transform}"`);
    }
  }
  return frame;
}

function placeAt(frame: Frame, x: number, y: number): [x: number, y: number] {
  // Adding 0 turns −0, which JSON would not keep, into 0.
  return [Math.round(frame.x + x * frame.scale) + 0, Math.round(-frame.y - y * frame.scale) + 0];
}

function rule(frame: Frame, x: number, y: number, width: number, height: number): Mark {
  const [left, top] = placeAt(frame, x, y + height);
  return [left, top, Math.round(width * frame.scale), Math.round(height * frame.scale)];
}

function strokeThickness(element: LiteElement): number {
  if (/dashed|dotted/.test(element.attributes.class ?? '')) throw unsupported('a dashed rule');
  return numbersIn(element, 'stroke-width')[0] ?? ARRAY_RULE_THICKNESS;
}

function glyphMarks(element: LiteElement, frame: Frame): Mark[] {
  if (!element.attributes.d) return [];
  const name = GLYPH_NAMES.get(element.attributes.d);
  if (!name) throw unsupported('a typeface or shape outside the TeX font');
  return [[...placeAt(frame, 0, 0), glyphKey(name, frame.scale)]];
}

function rectangleMarks(element: LiteElement, frame: Frame): Mark[] {
  const [x = 0, y = 0, width = 0, height = 0] = lengths(element, 'x', 'y', 'width', 'height');
  if (element.attributes.fill !== 'none' && !('data-frame' in element.attributes)) {
    return width > 0 && height > 0 ? [rule(frame, x, y, width, height)] : [];
  }
  const thickness = strokeThickness(element);
  const [left, bottom] = [x - thickness / 2, y - thickness / 2];
  return [
    rule(frame, left, bottom, thickness, height + thickness),
    rule(frame, left, bottom, width + thickness, thickness),
    rule(frame, left, bottom + height, width + thickness, thickness),
    rule(frame, left + width, bottom, thickness, height + thickness),
  ];
}

function lineMarks(element: LiteElement, frame: Frame): Mark[] {
  const [x1 = 0, y1 = 0, x2 = 0, y2 = 0] = lengths(element, 'x1', 'y1', 'x2', 'y2');
  const half = strokeThickness(element) / 2;
  const [dx, dy] = [x2 - x1, y2 - y1];
  if (dy === 0) return [rule(frame, Math.min(x1, x2), y1 - half, Math.abs(dx), 2 * half)];
  if (dx === 0) return [rule(frame, x1 - half, Math.min(y1, y2), 2 * half, Math.abs(dy))];
  const [sideX, sideY] = [(-dy * half) / Math.hypot(dx, dy), (dx * half) / Math.hypot(dx, dy)];
  const corners = [
    [-sideX, -sideY],
    [dx - sideX, dy - sideY],
    [dx + sideX, dy + sideY],
    [sideX, sideY],
  ].map((corner) => corner.map(Math.round).join(' '));
  return [[...placeAt(frame, x1, y1), glyphKey(`M${corners.join('L')}Z`, frame.scale)]];
}

function extenderMarks(element: LiteElement, frame: Frame): Mark[] {
  const [glyph] = childrenOf(element);
  if (glyph?.kind !== 'path') throw unsupported('a nested picture');
  const [x = 0, y = 0] = lengths(element, 'x', 'y');
  const [viewX = 0, viewY = 0, width = 0, height = 0] = numbersIn(element, 'viewBox');
  const [stretchX = 1, stretchY = 1] = numbersIn(glyph, 'transform');
  const isUpright = stretchX === stretchY ? height > width : stretchX === 1;
  return isUpright
    ? inkAcross(glyph.attributes.d, 1, (viewY + height / 2) / stretchY).map(([from, to]) =>
        rule(frame, x + from - viewX, y, to - from, height)
      )
    : inkAcross(glyph.attributes.d, 0, (viewX + width / 2) / stretchX).map(([from, to]) =>
        rule(frame, x, y + from - viewY, width, to - from)
      );
}

/** Everything that one of MathJax's SVG elements draws, as glyphs and filled rectangles. */
export function marksOf(element: LiteElement, parent: Frame): Mark[] {
  if (element.kind === 'text') {
    const { value } = element.children[0] as { value: string };
    throw new Error(`The maths typeface has no character "${value}".`);
  }
  const frame = frameOf(element, parent);
  switch (element.kind) {
    case 'g':
      return childrenOf(element).flatMap((child) => marksOf(child, frame));
    case 'path':
      return glyphMarks(element, frame);
    case 'rect':
      return rectangleMarks(element, frame);
    case 'line':
      return lineMarks(element, frame);
    case 'svg':
      return extenderMarks(element, frame);
    default:
      throw unsupported(`an SVG <${element.kind}>`);
  }
}
