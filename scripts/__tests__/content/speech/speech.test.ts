import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { typesetLatex } from '../../../content/typeset';

const readings = readFileSync(join(__dirname, 'readings.txt'), 'utf8')
  .trim()
  .split(/\r?\n/)
  .map((line) => line.split('  =>  '));

const speak = (latex) => typesetLatex(latex, false).speech;

describe('spoken formulas', () => {
  it.each(readings)('reads %s as "%s"', (latex, speech) => {
    expect(speak(latex)).toBe(speech);
  });

  it.each([
    ['\\frac{1}{2}x', '\\frac{1}{2x}'],
    ['\\frac{a}{b}+c', '\\frac{a}{b+c}'],
    ['x^n+1', 'x^{n+1}'],
    ['u_n+1', 'u_{n+1}'],
    ['\\sqrt{2}x', '\\sqrt{2x}'],
    ['|x|-1', '|x-1|'],
    ['-3^2', '(-3)^2'],
    ['\\sin^2 x', '\\sin x^2'],
    ['2\\frac{1}{3}', '2\\times\\frac{1}{3}'],
    ['0.1\\dot{6}', '0.\\dot{1}\\dot{6}'],
    ['E(X)^2', 'E(X^2)'],
  ])('tells %s from %s, even without pauses', (first, second) => {
    expect(speak(first).replaceAll(',', '')).not.toBe(speak(second).replaceAll(',', ''));
  });

  it('names a symbol that has no spoken form', () => {
    expect(() => speak('x \\bigstar y')).toThrow('The symbol "★" has no spoken form');
  });
});
