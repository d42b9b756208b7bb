import { checkWorkedLines } from '../../content/verify/workedLines';
import { rows } from './rows';

const check = (...formulas) =>
  checkWorkedLines(formulas.map((latex) => ({ latex, display: true, file: 'topic.md', line: 7 })));

test.each(rows`
  c^2 = 3^2 + 4^2 = 25 ¦ c^2 = 3^2 + 4^2 = 24
  x = 1,\quad y = 2 \times 3 = 6 \Rightarrow z = 1 ¦ x = 1,\quad y = 2 \times 3 = 5
  \sin 30^\circ = \tfrac12 ¦ \sin 30 = \tfrac12
  180 - 150 = 30^\circ ¦ 180^\circ - 150^\circ = 40^\circ
  \tan^{-1}\left(\frac{3}{4}\right) \approx 36.9^\circ ¦ \tan^{-1}\left(\frac{3}{4}\right) \approx 36.8^\circ
  60^\circ = \frac{\pi}{3} ¦ 60^\circ = \frac{\pi}{6}
  15\% \times 80 = 12 ¦ 15\% \times 80 = 1200
  \frac{3}{20} \times 100 = 15\% ¦ \frac{3}{20} = 0.15\%
  3 \times 4 = 12\text{ cm}^2 ¦ 3 \times 4 = 14\text{ cm}^2
  1200 \times 10 = 12\,000 ¦ 1200 \times 10 = 120\,000
  2\frac{1}{3} = \frac{7}{3} ¦ 2\frac{1}{3} = \frac{2}{3}
  0.1\dot{6} = \frac16 ¦ 0.\dot{1}\dot{6} = \frac16
  0.\dot{1}4285\dot{7} = \frac17 ¦ 0.142857 = \frac17
  2 \times 1.414\ldots = 2.828\ldots ¦ \sqrt2 = 1.416\ldots
  \frac{6 \pm \sqrt{28}}{2} = 3 \pm \sqrt{7} ¦ \frac{6 \pm \sqrt{28}}{2} = 3 \pm 2\sqrt{7}
  \binom{5}{2} = \frac{5!}{2!\,3!} = {}^5C_2 = 10 ¦ {}^5P_2 = 10
  (2 + i)(1 - 3i) = 5 - 5i ¦ (2 + i)(1 - 3i) = 5 + 5i
  e^{i\pi} = -1 ¦ e^{i\pi} = 1
  \begin{pmatrix}1&2\\3&4\end{pmatrix}\begin{pmatrix}1\\1\end{pmatrix} = \begin{pmatrix}3\\7\end{pmatrix} ¦ \begin{vmatrix}1&2\\3&4\end{vmatrix} = 2
  \sqrt{50} = 7.07\text{ (3 s.f.)} ¦ \sqrt{50} = 7.1\text{ (3 s.f.)}
  \sqrt{50} = 7.1 \quad (1\text{ d.p.}) ¦ \sqrt{50} = 7.07
  2^{20} \approx 1.05 \times 10^6 ¦ 2^{20} \approx 1.04 \times 10^6
  10^{-20} \times 3 = 3 \times 10^{-20} ¦ 10^{-20} \times 3 = 3 \times 10^{-21}
  19 \times 41 \approx 20 \times 40 ¦ 19 \times 41 \approx 200 \times 40
  2.5 \times 60 = 150\text{ min} ¦ 2.5 \times 60 = 140\text{ min}
  \sqrt{50} = 7.07\text{ cm (3 s.f.)} ¦ \sqrt{50} = 7.08\text{ cm (3 s.f.)}
  \sum_{r=1}^{10} 3 \times 2^r = 6138 ¦ \frac{\cancel{2} \times 3}{\cancel{2}} = 6
  12 : 18 = 2 : 3 ¦ 12 : 18 = 3 : 2
  \log_2 8 = 3 ¦ \log 8 = 3
  (-8)^{1/3} = \sqrt[3]{-8} = -2 ¦ -3^2 = 9
  \lvert 3 - 5\rvert < 3 ¦ |3 - 5| > 3
  \int_0^2 x^2\,dx = \left[\frac{x^3}{3}\right]_0^2 = \frac83 ¦ \int_0^2 x^2\,dx = 4
  \int_1^\infty \frac{1}{x^2}\,dx = 1 ¦ \int_0^1 \frac{1}{\sqrt{x}}\,dx = 1
  \sum_{r=1}^{\infty} \frac{1}{r^2} = \frac{\pi^2}{6} ¦ \sum_{i=1}^{4} i^2 = 31
  \lim_{x \to 0} \frac{1 - \cos x}{x^2} = \frac12 ¦ \lim_{x \to \infty} \frac{3x + 1}{x - 2} = 2
  \lim_{x \to 0^+} x\ln x = 0 ¦ \lim_{x \to 0^+} \frac1x = -\infty
  (x + 1)^2 \equiv x^2 + 2x + 1 ¦ (x + 1)^2 \equiv x^2 + 1
  \frac{d}{dx}(x\ln x) = \ln x + 1 ¦ \frac{d}{dx}(x\ln x) = \ln x
  \int \cos 2x\,dx = \tfrac12\sin 2x + c ¦ \int \cos 2x\,dx = 2\sin 2x + c
`)('%s is checked and passes, but %s fails', (right, wrong) => {
  expect(check(right)).toMatchObject({ errors: [], notes: [] });
  expect(check(right).links).toBeGreaterThan(0);
  expect(check(wrong).errors).toHaveLength(1);
});

test.each(rows`
  1\text{ km} = 1000\text{ m}
  1 + 2 + \cdots + 100 = 5050
  x = 1, 2, 3
  i + e = 180^\circ
  e = 0.6,\quad e^2 = 1 - \frac{16}{25}
  17 \div 5 = 3\text{ remainder } 2
  3x + 1 \equiv A(x + 1) + B
  \frac{dy}{dx} = 2x
  x'' = -16x
  x' = 3x
  \wrong{0 = 5}
  \wrong{(a + b)^2 = a^2 + b^2}
`)('%s raises no false alarm', (latex) => {
  expect(check(latex).errors).toEqual([]);
});

test('an error gives the place and both values', () => {
  expect(check('6 \\times 7 = 43').errors).toEqual([
    { file: 'topic.md', line: 7, message: expect.stringMatching(/is 42 .* is 43/) },
  ]);
});

test('a true line marked as wrong is an error', () => {
  expect(check('\\wrong{2 + 2 = 4}').errors[0].message).toMatch('is true');
});

test('a numeric line that cannot be read is noted and not counted', () => {
  expect(check('3 \\star 4 = 5')).toMatchObject({ links: 0, notes: [{ line: 7 }] });
});
