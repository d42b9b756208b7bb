import fc from 'fast-check';

import { layOutFormula } from '@/services/formula';
import { decodeNumbers, encodeSigned, toSigned } from '@/services/formula/encoding';

import { typesetLatex } from '../../../../scripts/content/typeset';
import { packFormulas } from '../../../../scripts/content/typeset/pack';

function layoutOf(latex) {
  const raw = typesetLatex(latex, true);
  const { glyphs, pack } = packFormulas([raw]);
  return (maxWidth) => layOutFormula(pack(raw), glyphs, maxWidth);
}

const whole = (latex) => layoutOf(latex)(Infinity)[0];
/** The outlines in a path, whatever their positions. */
const inkOf = (path) => path.replace(/[Mm]-?\d+ -?\d+/g, '');

describe('laying out a formula', () => {
  it('gives one line when it fits exactly', () => {
    const latex = 'a^2+b^2=c^2';
    expect(layoutOf(latex)(whole(latex).width)).toEqual([whole(latex)]);
    expect(layoutOf(latex)(whole(latex).width - 1)).toHaveLength(2);
  });

  it.each([
    ['at a quad before a relation', 9000, ['a=b+c,', '\\quad d=e+f']],
    [
      'at every quad rather than inside a statement',
      8000,
      ['a=b+c,', '\\quad d=e+f,', '\\quad g=h+k'],
    ],
    ['before an implication', 8000, ['2x=6+y', '\\implies x=3']],
    ['before "or"', 5500, ['x=12', '\\text{ or }x=3']],
    ['before a relation rather than a sum', 7500, ['(a+b)^2', '=a^2+2ab+b^2']],
    ['before a relation that follows a modulus', 4000, ['|x-12|', '=y+3']],
    ['before a sum, filling the first line', 6500, ['y=a+b+c', '+d+e']],
    ['outside brackets', 6500, ['2(a+b)', '-3(c+d+e)']],
    ['between factors rather than inside them', 7000, ['(x+1)(x+2)', '(x+3)']],
    ['inside brackets when nothing else fits', 5000, ['(a+b+c', '+d+e)']],
    ['after a comma in a list', 3500, ['10,20,', '300,400']],
    ['before a number rather than its unit', 5000, ['a+b', '=12\\text{ cm}']],
  ])('breaks %s', (_, maxWidth, parts) => {
    const lines = layoutOf(parts.join(''))(maxWidth);
    expect(lines.map(({ path }) => inkOf(path))).toEqual(
      parts.map((part) => inkOf(whole(part).path))
    );
  });

  it('breaks text between words', () => {
    const lines = layoutOf('\\text{total distance travelled}')(7000);
    expect(lines.map(({ path }) => inkOf(path))).toEqual(
      ['\\text{total distance}', '\\text{travelled}'].map((part) => inkOf(whole(part).path))
    );
  });

  it('drops the space at a break', () => {
    const [, second] = layoutOf('a=b+c\\qquad d=e+f')(6000);
    expect(second.width).toBeLessThanOrEqual(whole('d=e+f').width);
  });

  it('gives a piece that cannot break a wide line of its own', () => {
    const lines = layoutOf('y=\\frac{a+b+c+d+e+f}{2}+1')(4000);
    expect(lines.map(({ width }) => width > 4000)).toEqual([false, true, false]);
  });

  it('measures each line by its own ink', () => {
    const [first, second] = layoutOf('a+c+e=\\frac{1}{2}')(4500);
    expect(first.depth).toBeLessThan(200);
    expect(second.depth).toBeGreaterThan(600);
  });

  it('loses nothing and overflows nowhere, at any width that its pieces fit', () => {
    const layOut = layoutOf(
      'f(x)=(x+1)(x-2)+\\sqrt{3}\\sin x,\\quad g=\\frac{1}{2}\\times y^2-|z+1|'
    );
    const ink = inkOf(layOut(Infinity)[0].path);
    fc.assert(
      fc.property(fc.integer({ min: 3000, max: 30_000 }), (maxWidth) => {
        const lines = layOut(maxWidth);
        expect(lines.map(({ path }) => inkOf(path)).join('')).toBe(ink);
        expect(Math.max(...lines.map(({ width }) => width))).toBeLessThanOrEqual(maxWidth);
      }),
      { seed: 1 }
    );
  });

  it('refuses a glyph table that lacks its glyphs', () => {
    const raw = typesetLatex('x', false);
    expect(() => layOutFormula(packFormulas([raw]).pack(raw), [], 1000)).toThrow('another glyph');
  });
});

describe('the packed encoding', () => {
  it('returns the numbers that it was given', () => {
    fc.assert(
      fc.property(fc.array(fc.integer({ min: -5_000_000, max: 5_000_000 })), (values) => {
        const decoded = decodeNumbers(values.map(encodeSigned).join(''));
        expect(decoded.map((value) => toSigned(value))).toEqual(values);
      }),
      { seed: 1 }
    );
  });
});
