import { liteAdaptor } from '@mathjax/src/js/adaptors/liteAdaptor.js';
import { Resvg } from '@resvg/resvg-js';

import { drawLatex, typesetLatex } from '../../../content/typeset';
import { runMathJax } from '../../../content/typeset/mathjax';
import { shapeOfKey } from '../../../content/typeset/outline';
import { packFormulas } from '../../../content/typeset/pack';

const SAMPLES = String.raw`x=\frac{-b\pm\sqrt{b^2-4ac}}{2a}
f'(x)=\lim_{h\to0}\frac{f(x+h)-f(x)}{h}
\displaystyle\int_0^1 e^{-x^2}\,dx+\sum_{r=1}^n r^{2^k}
\overline{AB}+\underline{c}+\overrightarrow{PQR}+\hat{p}+0.\dot{3}
\boxed{x+1}+\cancel{58}+\bcancel{y}+2^{\cancel{3}}
\sqrt[3]{\dfrac{\dfrac{\dfrac{1}{2}}{3}}{\dfrac{4}{\dfrac{5}{6}}}}
\begin{cases}1&x>0\\0&x=0\\-1&x<0\\2&\text{never}\end{cases}
\begin{pmatrix}1\\2\\3\end{pmatrix}\begin{bmatrix}1\\2\\3\end{bmatrix}\begin{vmatrix}a&b\\c&d\end{vmatrix}\begin{Vmatrix}a\\c\end{Vmatrix}
\begin{array}{|c|c|}\hline x&1\\\hline y&2\\\hline\end{array}
\underbrace{a\times a\times a}_{3}\not\equiv\boldsymbol{\theta}\in\mathbb{R}
j\text{ costs £3 or }€4\cosec f`.split('\n');

const MARGIN = 300;
// The part of MathJax's style sheet that draws the rules of an array.
const RULE_STYLE = '<style>[data-line],[data-frame]{stroke-width:70px;fill:none}</style>';

/** The opacity of each pixel, at 100 to the em. */
function rasterise(content, { width, ascent, depth }) {
  const box = [-MARGIN, -ascent - MARGIN, width + 2 * MARGIN, ascent + depth + 2 * MARGIN];
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="${box.join(' ')}">${content}</svg>`;
  const options = { fitTo: { mode: 'zoom', value: 0.1 }, font: { loadSystemFonts: false } };
  return new Resvg(svg, options).render().pixels.filter((_, index) => index % 4 === 3);
}

/** MathJax lets ink hang left of x = 0, whereas a line moves it into its box. */
function leftOverhang(latex) {
  const glyphs = typesetLatex(latex, false).marks.filter(
    (mark) => typeof mark[2] === 'string' && Array.isArray(mark)
  );
  return Math.max(0, ...glyphs.map(([x, , key]) => -x - shapeOfKey(key).left));
}

function differingPixels(first, second, threshold) {
  return first.filter((opacity, index) => Math.abs(opacity - second[index]) > threshold).length;
}

describe('a drawn formula', () => {
  it.each(SAMPLES)("matches MathJax's own picture of %s", (latex) => {
    const line = drawLatex(latex);
    const original = liteAdaptor()
      .innerHTML(runMathJax(latex, false).image)
      .replace(/ data-latex[^=]*="[^"]*"/g, '');
    const shift = leftOverhang(latex);
    const theirs = rasterise(
      `${RULE_STYLE}<g transform="translate(${shift})">${original}</g>`,
      line
    );
    const ours = rasterise(`<path d="${line.path}"/>`, line);

    expect(theirs.filter(Boolean).length).toBeGreaterThan(1000);
    expect(differingPixels(ours, theirs, 160)).toBe(0);
  });

  it.each([...SAMPLES, 'f', 'p', '\\vec{f}', '\\not=', 'x\\!\\!'])(
    'keeps all the ink of %s inside its box',
    (latex) => {
      const line = drawLatex(latex);
      const ink = new Resvg(
        `<svg xmlns="http://www.w3.org/2000/svg"><path d="${line.path}"/></svg>`,
        { font: { loadSystemFonts: false } }
      ).getBBox();

      expect(ink.x).toBeGreaterThanOrEqual(0);
      expect(ink.x + ink.width).toBeLessThanOrEqual(line.width);
      expect(ink.y).toBeGreaterThanOrEqual(-line.ascent);
      expect(ink.y + ink.height).toBeLessThanOrEqual(line.depth);
    }
  );

  it('prints a formula that is wrong on purpose unchanged', () => {
    expect(typesetLatex('\\wrong{(a+b)^2=a^2+b^2}', true)).toEqual(
      typesetLatex('(a+b)^2=a^2+b^2', true)
    );
  });
});

describe('LaTeX that cannot be typeset', () => {
  it.each([
    ['\\frac{1', 'Missing close brace'],
    ['\\foo x', 'Undefined control sequence \\foo'],
    ['\\text{数}', 'no character "数"'],
    ['\\begin{aligned}a&=b\\end{aligned}', 'Write a chain'],
    ['\\begin{align*}a&=b\\end{align*}', 'Write a chain'],
    ['a \\\\ b', 'Write a chain'],
    ['50% of x', 'Write \\% for a percent sign'],
    ['\\cancelto{0}{x}', 'cannot draw'],
    ['\\begin{array}{c:c}1&2\\end{array}', 'a dashed rule'],
    ['x\\tag{1}', '\\tag'],
    ['\\quad', 'prints nothing'],
    ['x'.repeat(2001), 'at most 2000 characters'],
  ])('is refused with its cause: %#', (latex, cause) => {
    expect(() => typesetLatex(latex, true)).toThrow(cause);
  });

  it('leaves the next formula unharmed', () => {
    const before = typesetLatex('x^2', false);
    expect(() => typesetLatex('\\left(x^{', false)).toThrow();
    expect(typesetLatex('x^2', false)).toEqual(before);
  });
});

describe('packing', () => {
  const all = SAMPLES.map((latex) => typesetLatex(latex, true));
  const { glyphs, pack } = packFormulas(all);

  it('gives the same result in any order, and after a trip through JSON', () => {
    const copies = JSON.parse(JSON.stringify(all));
    const other = packFormulas([...copies].reverse());

    expect(other.glyphs).toEqual(glyphs);
    expect(copies.map(other.pack)).toEqual(all.map(pack));
  });

  it('writes printable ASCII that JSON need not escape', () => {
    expect(all.map((raw) => pack(raw)[0]).join('')).toMatch(/^[(-[\]-~]+$/);
  });

  it('refuses a formula whose glyphs are not in the table', () => {
    expect(() => pack(typesetLatex('\\Omega', false))).toThrow('not among those given');
  });
});
