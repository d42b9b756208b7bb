import type { MmlNode } from '@mathjax/src/js/core/MmlTree/MmlNode.js';

import { pairBrackets } from './brackets';
import { joinNumbers } from './numbers';
import { only, textOf, type Term } from './terms';
import { NUMBER_SETS, SIGNS } from './vocabulary';

function tokenTerms(node: MmlNode): Term[] {
  const text = node.childNodes.join('').replace(/\s+/g, ' ').trim();
  const variant = String(node.attributes.get('mathvariant'));
  // Function application and its kin are invisible characters.
  if (/^[\u2061-\u2064]?$/.test(text)) return [];
  if (node.kind === 'mtext') return [{ kind: text in SIGNS ? 'sign' : 'text', text }];
  if (variant === 'double-struck') {
    const name = NUMBER_SETS[text];
    return [name ? { kind: 'phrase', text: name } : { kind: 'letter', text }];
  }
  if (node.kind === 'mn') return [{ kind: 'number', text }];
  if (!/^[a-z\p{Script=Greek}][\p{L} ]*$/iu.test(text)) {
    return [...text].map((sign) => ({ kind: 'sign', text: sign }));
  }
  if (variant.startsWith('bold')) return [...text].map((text) => ({ kind: 'bold', text }));
  const isUpright = variant === 'normal' && /^[a-z]/i.test(text);
  return [{ kind: text.length > 1 || isUpright ? 'word' : 'letter', text }];
}

function scriptTerms(node: MmlNode): Term[] {
  const [base = [], first = [], second = []] = node.childNodes.map(parseRow);
  const isAboveOnly = node.kind === 'msup' || node.kind === 'mover';
  const isStacked = /under|over/.test(node.kind);
  const mark = node.childNodes[1];
  if (isStacked && mark?.kind === 'mo' && node.kind !== 'munderover') {
    const sign = mark.childNodes.join('');
    return [{ kind: 'accent', body: base, mark: !isAboveOnly && sign === '―' ? '_' : sign }];
  }
  const [below, above] = isAboveOnly ? [[], first] : [first, second];
  return [{ kind: 'scripted', base, below, above, isStacked }];
}

/** `\left…\right`, matrices and `\binom` arrive with their brackets already paired. */
function fencedTerms(node: MmlNode): Term[] {
  const body = parseNodes(node.childNodes.slice(1, -1));
  if (only(body)?.kind === 'binomial') return body;
  const [open, close] = [node.childNodes[0], node.childNodes.at(-1)].map(termsOf);
  return [{ kind: 'group', open: textOf(open?.[0]), close: textOf(close?.[0]), body }];
}

function termsOf(node: MmlNode | undefined): Term[] {
  if (!node) return [];
  const rows = () => node.childNodes.map(parseRow);
  switch (node.kind) {
    case 'mi':
    case 'mn':
    case 'mo':
    case 'mtext':
      return tokenTerms(node);
    case 'mspace':
      return parseFloat(String(node.attributes.get('width'))) >= 1
        ? [{ kind: 'sign', text: ';' }]
        : [];
    case 'mphantom':
      return [];
    case 'mfrac': {
      const [top = [], bottom = []] = rows();
      const hasBar = parseFloat(String(node.attributes.get('linethickness'))) !== 0;
      return [{ kind: hasBar ? 'fraction' : 'binomial', top, bottom }];
    }
    case 'msqrt':
    case 'mroot': {
      const [body = [], index = []] = rows();
      return [{ kind: 'root', body, index }];
    }
    case 'menclose': {
      const [body = []] = rows();
      if (body.length === 0) return [{ kind: 'sign', text: '□' }];
      const isStruck = String(node.attributes.get('notation')).includes('strike');
      return isStruck ? [{ kind: 'accent', body, mark: '/' }] : body;
    }
    case 'mtable':
      return [{ kind: 'table', rows: node.childNodes.map((row) => row.childNodes.map(parseRow)) }];
    case 'MathChoice':
      return termsOf(node.childNodes[0]);
    default:
      if (/^m(sub|sup|under|over)/.test(node.kind)) return scriptTerms(node);
      if (node.kind === 'mrow' && node.getProperty('open') !== undefined) return fencedTerms(node);
      return node.childNodes.flatMap(termsOf);
  }
}

function parseNodes(nodes: MmlNode[]): Term[] {
  return pairBrackets(joinNumbers(nodes.flatMap(termsOf)));
}

export function parseRow(node: MmlNode): Term[] {
  return parseNodes([node]);
}
