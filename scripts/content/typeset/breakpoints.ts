import type { LiteElement } from '@mathjax/src/js/adaptors/lite/Element.js';
import { TEXCLASS, type MmlNode } from '@mathjax/src/js/core/MmlTree/MmlNode.js';

import { BREAK_KINDS, type BreakKind } from '@/services/formula/encoding';

import { childrenOf, frameOf, marksOf, type Frame } from './marks';
import type { Mark, RawFormula } from './model';

/** One top-level item of a formula, or one word of its text. */
interface Atom {
  node: MmlNode;
  text: string;
  marks: Mark[];
}

const IMPLICATION = /^[⇒⇔⇐⟹⟺⟸∴]/;
const CONJUNCTION = /^(and|or|so|if|for|where|when|with|then)$/;
const OPENING = /^[([{⟨⌊⌈]$/;
const CLOSING = /^[)\]}⟩⌋⌉]$/;
const ENDS_OPERAND = /^[|‖,;!…⋯°′]$/;
const WORD_SPACE = 0.25;
const BULKY_KINDS = ['mfrac', 'msqrt', 'mroot', 'mrow', 'mtext'];

/** The symbol that scripts or braces are attached to. */
function coreOf(node: MmlNode): MmlNode {
  const isScripted = /^m(sub|sup|under|over)/.test(node.kind);
  const isWrapper = (node.isInferred || node.kind === 'TeXAtom') && node.childNodes.length === 1;
  const [first] = node.childNodes;
  return first && (isScripted || isWrapper) ? coreOf(first) : node;
}

function textOf(node: MmlNode): string {
  return node.isToken ? node.childNodes.join('') : '';
}

function wordsOf(node: MmlNode, element: LiteElement, frame: Frame): Atom[] {
  const words: Atom[] = [{ node, text: '', marks: [] }];
  for (const letter of childrenOf(element)) {
    const marks = marksOf(letter, frame);
    const word = words.at(-1);
    if (word && marks.length > 0) {
      word.text += String.fromCodePoint(parseInt(letter.attributes['data-c'], 16));
      word.marks.push(...marks);
    } else {
      words.push({ node, text: '', marks: [] });
    }
  }
  return words;
}

/** MathJax draws one element for each child of a row, so the two trees are walked together. */
function atomsOf(node: MmlNode, element: LiteElement, parent: Frame): Atom[] {
  if (node.kind === 'mtext') return wordsOf(node, element, frameOf(element, parent));
  const nodes = node.childNodes[0]?.childNodes ?? [];
  const elements = childrenOf(element);
  if (['math', 'mstyle'].includes(node.kind) && nodes.length === elements.length) {
    const frame = frameOf(element, parent);
    return elements.flatMap((child, index) => atomsOf(nodes[index] ?? node, child, frame));
  }
  return [{ node, text: textOf(coreOf(node)), marks: marksOf(element, parent) }];
}

/** In ems, for an atom that draws nothing. */
function spaceOf({ node }: Atom): number {
  if (node.kind === 'mtext') return WORD_SPACE;
  return node.kind === 'mspace' ? parseFloat(String(node.attributes.get('width'))) : 0;
}

/** A break where no sign invites one: between words, or between factors. */
function breakOfLastResort(before: Atom, after: Atom): BreakKind | undefined {
  const [previous, next] = [coreOf(before.node), coreOf(after.node)];
  if (before.node === after.node) return 'word';
  if (previous.texClass === TEXCLASS.OP || /^[|‖/′]$/.test(after.text)) return undefined;
  if (next.kind === 'mtext') return previous.kind === 'mn' ? 'bracketed' : 'factor';
  const endsFactor = CLOSING.test(before.text) || BULKY_KINDS.includes(previous.kind);
  return endsFactor || next.texClass === TEXCLASS.OP ? 'factor' : undefined;
}

function breakBetween(before: Atom, space: number, after: Atom): BreakKind | undefined {
  if (/^[,;.!]/.test(after.text) || CLOSING.test(after.text)) return undefined;
  if (IMPLICATION.test(before.text)) return 'factor';
  if (CONJUNCTION.test(before.text)) return before.node === after.node ? 'word' : 'factor';
  if (space >= 1) return 'statement';
  const endsOperand = CLOSING.test(before.text) || ENDS_OPERAND.test(before.text);
  if (coreOf(before.node).kind === 'mo' && !endsOperand) return undefined;
  if (IMPLICATION.test(after.text)) return 'clause';
  if (CONJUNCTION.test(after.text) && before.node !== after.node) return 'clause';
  if (/[,;]$/.test(before.text)) return space >= WORD_SPACE ? 'clause' : 'word';

  const next = coreOf(after.node);
  if (next.kind === 'mo' && after.node.kind !== 'TeXAtom') {
    if (next.texClass === TEXCLASS.REL) return 'relation';
    if (next.texClass === TEXCLASS.BIN) return /[+−±∓]/.test(after.text) ? 'sum' : 'product';
  }
  return breakOfLastResort(before, after);
}

/** A formula's marks in reading order, with the places where it may break. */
export function marksWithBreaks(tree: MmlNode, element: LiteElement): RawFormula['marks'] {
  const marks: RawFormula['marks'] = [];
  let before: Atom | undefined;
  let space = 0;
  let depth = 0;
  let isInModulus = false;

  for (const atom of atomsOf(tree, element, { x: 0, y: 0, scale: 1 })) {
    if (atom.marks.length === 0) {
      space += spaceOf(atom);
      continue;
    }
    const kind = before && breakBetween(before, space, atom);
    if (kind && depth === 0 && !isInModulus) marks.push(kind);
    else if (kind && BREAK_KINDS.indexOf(kind) < BREAK_KINDS.indexOf('factor')) {
      marks.push('bracketed');
    }
    marks.push(...atom.marks);

    if (OPENING.test(atom.text)) depth++;
    if (CLOSING.test(atom.text)) depth = Math.max(0, depth - 1);
    if (depth === 0 && atom.text === '|') isInModulus = !isInModulus;
    before = atom;
    space = 0;
  }
  return marks;
}
