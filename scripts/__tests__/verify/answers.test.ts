import { faultInAnswer } from '../../content/verify/quiz/answers';
import { rows } from './rows';

const fault = (prompt, answer, choices, correctIndex = 0) =>
  faultInAnswer({ prompt, choices, correctIndex }, answer);

test.each(rows`
  Find it. ¦ dist([0, 0], [5, 12]) ¦ $13$ cm ¦ 17 cm
  Find it. ¦ 3 * 4 ¦ $12$ cm$^2$ ¦ $14\text{ cm}^2$
  Find it. ¦ 1000 * 1.05**3 ¦ £1,157.63 ¦ £1150
  Find it. ¦ 1000 * 1.05**30 ¦ £4321.94 ¦ £4321.95
  Find it. ¦ 2-5 ¦ −3 °C ¦ 3 °C
  Solve $x^2 + 1 > 0$. ¦ holds(1) ¦ All real $x$ ¦ $x > -1$
  Find it. ¦ 7 / 20 * 100 ¦ $35\%$ ¦ 0.35%
  Find it. ¦ deg(atan(3 / 4)) ¦ $36.9^\circ$ ¦ $53.1^\circ$
  To the nearest metre. ¦ sqrt(150) ¦ $12$ m ¦ $13$ m
  Find it. ¦ 1 / 4 ¦ $0.25$ ¦ $0.3$
  Find it. ¦ 3e-9 * 2e-4 ¦ $6 \times 10^{-13}$ ¦ $6 \times 10^{-12}$
  Simplify $\sqrt{12}$. ¦ value(1) ¦ $2\sqrt{3}$ ¦ $3\sqrt{2}$
  Expand $(x + 2)(x - y)$. ¦ value(1) ¦ $x^2 - xy + 2x - 2y$ ¦ $x^2 - 2y$
  $f(x) = x^2 + 1$. Find $f(f(-2))$. ¦ value(2) ¦ $26$ ¦ $10$
  Solve $x^2 + x = 6$. ¦ solve(1) ¦ $x = 2$ or $x = -3$ ¦ $x = 2$
  Solve $(3x - 1)^2 = 0$. ¦ solve(1) ¦ $x = \frac13$ ¦ $x = \pm\frac13$
  Solve $x^2 + 1 = 0$. ¦ solve(1) ¦ No real solutions ¦ $x = \pm 1$
  Solve $e^{2x} = 5e^x$. ¦ solve(1) ¦ $\ln 5$ ¦ $0$ or $\ln 5$
  Solve $\sqrt{x + 2} = x$. ¦ solve(1) ¦ $2$ ¦ $2$ and $-1$
  Solve $\tan x = 1$. ¦ degrees; solve(1, 0, 360) ¦ $45^\circ, 225^\circ$ ¦ $45^\circ, 135^\circ$
  Solve $\sin x = 0$. ¦ solve(1, 0, 2 * pi) ¦ $0, \pi, 2\pi$ ¦ $0, \pi$
  Solve $x + y = 7$ and $y - x = 3$. ¦ system(1, 2) ¦ $x = 2,\ y = 5$ ¦ $(5, 2)$
  Solve $y = x^2$ and $y = x + 2$. ¦ system(1, 2) ¦ $(2, 4)$ and $(-1, 1)$ ¦ $(2, 1)$ and $(-1, 4)$
  Differentiate $y = x\sin x$. ¦ derivative(1) ¦ $\frac{dy}{dx} = \sin x + x\cos x$ ¦ $\cos x$
  $s = t^3$ ¦ t = 2; derivative(1, 2) ¦ $12$ ¦ $6$
  Find $\int xe^x\,dx$. ¦ antiderivative(1) ¦ $(x - 1)e^x + c$ ¦ $xe^x + c$
  Integrate $3x^2$. ¦ antiderivative(1) ¦ $x^3 + c$ ¦ $6x + c$
  Under $y = x^2$. ¦ integrate(fn(1), 0, 2) ¦ $2\frac23$ ¦ $4$
  Find it. ¦ equation(y - (2 * x + 1)) ¦ $4x - 2y + 2 = 0$ ¦ $y = 2x - 1$
  Solve $x^2 - 2x \ge 3$. ¦ holds(1) ¦ $x \le -1$ or $x \ge 3$ ¦ $x < -1$ or $x > 3$
  Solve $3x - 1 < 0$. ¦ holds(1) ¦ $x < \frac13$ ¦ $x \le \frac13$
  Find it. ¦ where(k => k * k < 36) ¦ $-6 < k < 6$ ¦ $k < 6$
  Rearrange $A = \pi r^2$. ¦ satisfies(1) ¦ $r = \sqrt{\frac{A}{\pi}}$ ¦ $r = \frac{\sqrt{A}}{\pi}$
  Find it. ¦ ratio(12, 16) ¦ $3:4$ ¦ 4 : 3
  $\mathbf{a} = 2\mathbf{i} - \mathbf{j}$. Find $3\mathbf{a}$. ¦ value(2) ¦ $\begin{pmatrix}6\\-3\end{pmatrix}$ ¦ $6\mathbf{i} + 3\mathbf{j}$
  Find it. ¦ inv([[2, 1], [1, 1]]) ¦ $\begin{pmatrix}1&-1\\-1&2\end{pmatrix}$ ¦ $\begin{pmatrix}2&-1\\-1&1\end{pmatrix}$
  Find it. ¦ roots(1, 2, 5) ¦ $-1 \pm 2i$ ¦ $1 \pm 2i$
  Which is prime? ¦ pick(isPrime) ¦ 53 ¦ 51
  How many? ¦ roots(1, 2, 5)[0].im ? 'None' : 'Two' ¦ None ¦ Two
  Find it. ¦ 1 - normalCdf(1.96) ¦ $0.025$ ¦ $0.05$
  Find it. ¦ tInv(0.975, 9) ¦ $2.262$ ¦ $2.228$
  Find it. ¦ chiInv(0.95, 1) ¦ $3.841$ ¦ $5.991$
  Find it. ¦ binomialCdf(2, 10, 0.3) ¦ $0.3828$ ¦ $0.2335$
  Find it. ¦ poissonCdf(1, 2) ¦ $3e^{-2}$ ¦ $2e^{-2}$
`)('"%s" with @answer %s accepts the key %s and not %s', (prompt, answer, right, wrong) => {
  expect(fault(prompt, answer, [right, wrong])).toBeNull();
  expect(fault(prompt, answer, [right, wrong], 1)).toMatch('is not the key');
});

test('a second right choice is an error', () => {
  expect(fault('', '2 / 4', ['$0.5$', '$\\frac12$'])).toMatch('but also');
});

test('a whole number is not a rounding unless the prompt asks for one', () => {
  expect(fault('Find it.', 'sqrt(150)', ['12', '13'])).toMatch('12.24744871 is not the key');
});

test.each(['12', '-0.5', '(12)', '[1, 2]', "'None'"])('the constant %s is refused', (answer) => {
  expect(fault('', answer, ['12', '13'])).toMatch('must compute');
});

test('a choice that cannot be read is an error, not a mismatch', () => {
  expect(fault('', '3 * 4', ['12', '$3 \\star 4$'])).toMatch('cannot read');
});
