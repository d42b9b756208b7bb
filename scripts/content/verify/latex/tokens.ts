/** Raised for notation or a directive that the verifier cannot give a value to. */
export class Unreadable extends Error {}

const RECURRING_DIGITS = 20;
const ACCENTED = /\\(mathbf|bar|hat|overrightarrow|mathbb)\s*(?:\{\s*(\\?\w+)\s*\}|(\\[a-z]+|\w))/g;
const ROUNDING =
  /(?:,|\\q?quad|\\[ ,;]|\s)*(?:\\text\{\s*)?\(?(?:to )?(\d+)(?:\\[ ,;]|\s|\\text\{)*(s\.\s?f|d\.\s?p)\.?\s*(?:\)\s*\}|\}\s*\)?|\))/g;

/** Applied in order, so that each idea has one spelling. */
const REWRITES: [RegExp, string][] = [
  [/(\\text\{[^{}(]*[a-z]) (\((?:to )?\d+ [sd]\.[^{}]*\})/g, '$1}\\text{$2'],
  [ROUNDING, ' \\rounded{$1$2}'],
  [/(\d)(?:\\,|\{,\}|\\ )(?=\d{3}(?!\d))/g, '$1'],
  [/(\.\d{3,})\\,(?=\d)/g, '$1'],
  [/\\\\(?:\[\w+\])?/g, ' \\newline '],
  [/\\(?:left|right)\.|\\(?:left|right|[bB]igg?[lr]?|displaystyle|limits)(?![a-zA-Z])/g, ' '],
  [/\\[,;:! ]|~|\\pounds|\\text\{[£€]\}|[£€]/g, ' '],
  [/\\[dtc](frac|binom)/g, '\\$1'],
  [/\\(frac|binom)\s*(\d)\s*(\d)/g, '\\$1{$2}{$3}'],
  [/([\^_]|\\frac|\\sqrt)\s*(\d)/g, '$1{$2}'],
  [/\^\s*(?:\\circ|\{\\circ\})|°/g, ' \\degree '],
  [/\\(?:mathrm|mathsf|mathit)\s*(?:\{([a-zA-Z])\}| ([a-zA-Z]))/g, ' $1$2 '],
  [/\\(?:operatorname|mathrm|textrm)\s*\{/g, '\\text{'],
  [/\\(?:boldsymbol|vec|underline)(?![a-z])/g, '\\mathbf'],
  [/\\overline\s*\{(\w)\}/g, '\\bar{$1}'],
  [/\\mathbf\{([A-Z])([A-Z])([A-Z])\}/g, '\\mathbf{$1}\\mathbf{$2$3}'],
  [/\\mathbf\{([A-Z])([A-Za-z])\}/g, '\\mathbf{$1}\\mathbf{$2}'],
  [/\\hat\{\\mathbf\{(\w)\}\}/g, '\\hat{$1}'],
  [/\\dot\{([a-z]|\\theta)\}/g, '\\frac{d$1}{dt}'],
  [/\\ddot\{([a-z]|\\theta)\}/g, '\\frac{d^{2}$1}{dt^{2}}'],
  [/(?<![a-z])d([a-z])\s*\/\s*d([a-z]|\\theta)/g, '\\frac{d$1}{d$2}'],
  [/\\cancel(?![a-z])/g, ''],
  [ACCENTED, '\\$1{$2$3}'],
  [/\\[lr]?[vV]ert|\\\|/g, '|'],
  [/\\(le|ge|ne)q(?:slant)?(?![a-z])/g, '\\$1 '],
  [/\\lt(?![a-z])/g, '<'],
  [/\\gt(?![a-z])/g, '>'],
  [/(\.\d+)\s*\\[lc]?dots/g, '$1…'],
  [/\\[lc]?dots[bc]?/g, '\\cdots '],
  [/−/g, '-'],
  [/[.,]\s*$/, ''],
];

const TOKEN =
  /\\(?:text|begin|end|rounded)\{[^{}]*\}|\\(?:mathbf|bar|hat|overrightarrow|mathbb)\{\\?\w+\}|\\[a-zA-Z]+|\\.|\d+(?:\.\d+…?)?|\S/g;
const GREEK =
  /^\\(?:var)?(?:alpha|beta|gamma|delta|epsilon|zeta|eta|theta|kappa|lambda|mu|nu|xi|pi|rho|sigma|tau|phi|chi|psi|omega|ell)$/i;

function expandRecurring(latex: string): string {
  return latex.replace(
    /(\d\.\d*)(?:\\dot\s*\{?(\d)\}?(?:(\d*)\\dot\s*\{?(\d)\}?)?|\\overline\{(\d+)\})/g,
    (_, start: string, ...parts: (string | undefined)[]) =>
      start + ''.padEnd(RECURRING_DIGITS, parts.slice(0, 4).join(''))
  );
}

/** Braces around one token are dropped, so `S_{n}` and `S_n` are the same phrase. */
export function tokenise(latex: string): string[] {
  const text = REWRITES.reduce(
    (result, [pattern, replacement]) => result.replace(pattern, replacement),
    expandRecurring(latex)
  );
  const tokens: string[] = [];
  for (const token of text.match(TOKEN) ?? []) {
    if (token === '}' && tokens.at(-2) === '{') tokens.splice(-2, 1);
    else tokens.push(isText(token) ? `\\text{${textOf(token)}}` : token);
  }
  return tokens;
}

export const isNumeral = (token = '') => /^\d/.test(token);
export const isText = (token = '') => token.startsWith('\\text{');
export const isBold = (token = '') => token.startsWith('\\mathbf{');
export const isLetter = (token = '') => /^[a-zA-Z]$/.test(token) || GREEK.test(token);
export const textOf = (token: string) => token.slice(token.indexOf('{') + 1, -1).trim();

export const isSymbol = (token = '') =>
  isLetter(token) || /^\\(?:text|mathbf|bar|hat|overrightarrow)\{/.test(token);

/** The name by which directives know a symbol or phrase. */
export function nameOf(tokens: string[]): string {
  return tokens
    .map((token) => {
      const [, command, inner = ''] = /^\\(\w+)\{(.*)\}$/.exec(token) ?? [];
      if (!command) return token;
      return command === 'bar' || command === 'hat' ? inner + command : inner.replace(/ /g, '_');
    })
    .join('')
    .replace(/\\/g, '');
}

export function depthChange(token: string): number {
  if (['(', '[', '{', '\\{'].includes(token) || token.startsWith('\\begin')) return 1;
  return [')', ']', '}', '\\}'].includes(token) || token.startsWith('\\end') ? -1 : 0;
}

export interface Piece {
  /** The token that separates this piece from the one before. */
  after: string;
  tokens: string[];
}

/** Splits outside all brackets. */
export function splitTokens(tokens: string[], isSeparator: (token: string) => boolean): Piece[] {
  let current: Piece = { after: '', tokens: [] };
  const pieces = [current];
  let depth = 0;
  for (const token of tokens) {
    depth += depthChange(token);
    if (depth === 0 && isSeparator(token)) pieces.push((current = { after: token, tokens: [] }));
    else current.tokens.push(token);
  }
  return pieces;
}

/** Tokens as short LaTeX-like text, for messages. */
export const spell = (tokens: string[]) =>
  tokens.join(' ').replace(/ ?([_^{]) | (?=[})])|(?<=\() /g, '$1');
