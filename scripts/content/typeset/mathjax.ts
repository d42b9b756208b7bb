import { MathJaxTexFont } from '@mathjax/mathjax-tex-font/js/svg.js';
import type { LiteElement } from '@mathjax/src/js/adaptors/lite/Element.js';
import { liteAdaptor } from '@mathjax/src/js/adaptors/liteAdaptor.js';
import type { MmlNode } from '@mathjax/src/js/core/MmlTree/MmlNode.js';
import { HTMLDocument } from '@mathjax/src/js/handlers/html/HTMLDocument.js';
import { HTMLMathItem } from '@mathjax/src/js/handlers/html/HTMLMathItem.js';
import { TeX } from '@mathjax/src/js/input/tex.js';
import '@mathjax/src/js/input/tex/ams/AmsConfiguration.js';
import '@mathjax/src/js/input/tex/boldsymbol/BoldsymbolConfiguration.js';
import '@mathjax/src/js/input/tex/cancel/CancelConfiguration.js';
import '@mathjax/src/js/input/tex/configmacros/ConfigMacrosConfiguration.js';
import '@mathjax/src/js/input/tex/textmacros/TextMacrosConfiguration.js';
import { SVG } from '@mathjax/src/js/output/svg.js';

import { EXTRA_CHARACTERS } from './font';

const OPERATOR_NAMES = 'cosec sech cosech arsinh arcosh artanh cis Var Cov'.split(' ');
export const OPERATOR_MACROS = Object.fromEntries(
  OPERATOR_NAMES.map((name) => [name, `\\operatorname{${name}}`])
);

const tex = new TeX({
  packages: ['base', 'ams', 'boldsymbol', 'cancel', 'configmacros', 'textmacros'],
  macros: {
    ...OPERATOR_MACROS,
    wrong: ['#1', 1],
    pounds: '{£}',
    euro: '{€}',
  },
  formatError(_: unknown, error: { message: string }) {
    throw new Error(error.message);
  },
});
const svg = new SVG({ fontData: MathJaxTexFont, fontCache: 'none', linebreaks: { inline: false } });
svg.font.defineChars('normal', EXTRA_CHARACTERS);

const adaptor = liteAdaptor();
const page = new HTMLDocument(adaptor.parse(''), adaptor, { InputJax: tex, OutputJax: svg });

/** MathJax's reading of a formula, and its `<svg>` element. */
export function runMathJax(latex: string, display: boolean): { tree: MmlNode; image: LiteElement } {
  // Braces stop MathJax from spacing a currency sign as an operator.
  const item = new HTMLMathItem(latex.replace(/[£€]/g, '{$&}'), tex, display);
  item.setMetrics(16, 8, 1_000_000, 1);
  item.compile(page);
  item.typeset(page);
  return { tree: item.root, image: (item.typesetRoot as LiteElement).children[0] as LiteElement };
}
