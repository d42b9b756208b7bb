import { readFileSync } from 'node:fs';

import { checkCard } from '../../content/verify/cards';
import { cells, rows } from './rows';

const check = (latex, ...lines) =>
  checkCard(
    latex,
    lines.map((argument) => ({ name: 'check', argument, file: 'summary.md', line: 3 }))
  );

const sheet = cells(readFileSync(`${__dirname}/formulaSheet.txt`, 'utf8'));

test.each(sheet)('%s passes its check', (latex, clauses) => {
  expect(check(latex, clauses).errors).toEqual([]);
});

test('at least 95% of the mutants of the formula sheet are caught', () => {
  const results = sheet.map(([latex, clauses]) => check(latex, clauses));
  const mutants = results.reduce((total, result) => total + result.mutants, 0);
  expect(mutants).toBeGreaterThan(100);
  expect(results.flatMap(({ survivors }) => survivors).length / mutants).toBeLessThan(0.05);
});

test.each(rows`
  \cos(A \pm B) = \cos A\cos B \pm \sin A\sin B ¦ ¦ the left side is
  \sqrt{x^2} = x ¦ x in -3..3 ¦ at x = -
  x = \frac{-b + \sqrt{b^2-4ac}}{2a} ¦ x = roots(a, b, c) ¦ fails
  \int \sin x\,dx = \cos x + c ¦ ¦ fails
  (uv)' = u'v' ¦ u = $\sin x$; v = $x^3$ ¦ fails
  e^x = 1 + x + x^2 + \cdots ¦ x in 0.01..0.05 ¦ fails
  \sum_{r=1}^{\infty} \frac1r = 2 ¦ ¦ undefined
  \ln(-x) = \ln(-x) ¦ ¦ undefined
  A \cup B = B \cup A ¦ ¦ cannot read
  \frac{dy}{dx} = 0 ¦ ¦ bind y
  f(x) = f(x) ¦ ¦ bind the function f
  a + a = 2a,\quad b = 2b ¦ 1: ¦ no @check covers statement 2
  a + a = 2a ¦ 2: ¦ numbered 1 to 1
  \pi r^2 ¦ ¦ value =
  y = x^2 ¦ y = x^2 ¦ write **
  y = x^2 ¦ y = square(x) ¦ square has no value
  y = x^2 ¦ y = y + 1 ¦ defined by itself
  y = x^2 ¦ roughly ¦ cannot understand
`)('%s with "%s" is an error', (latex, clauses, message) => {
  expect(check(latex, clauses).errors[0].message).toContain(message);
});

test('an instance that hides a change lists the surviving mutant', () => {
  expect(check('A = s^2', 's = 1; A = 1')).toMatchObject({ mutants: 1, survivors: ['A = s^3'] });
});

test('separate lines can cover the statements of one formula', () => {
  const latex = '(x - p)(x - q) = 0 \\Rightarrow x = p \\text{ or } x = q';
  expect(check(latex, '1,2: x = p', '1,3: x = q').errors).toEqual([]);
});
