import { figure, pt, shape, turned, type Point } from '@figures';

const [a, b] = [3, 4];
const [A, B, C] = [pt(b, 0), pt(0, a), pt(0, 0)];

/** The square to the right of the way from P to Q. */
const squareOn = (P: Point, Q: Point) => [P, Q, turned(P, 90, Q), turned(Q, -90, P)];

export default {
  main: figure(
    'A right-angled triangle with shorter sides a and b and hypotenuse c. A square stands on each side, with areas a squared, b squared and c squared.',
    shape({ height: 230 }, (s) => {
      s.polygon(squareOn(B, C), { tone: 'red', fill: 'red', label: 'a^2' });
      s.polygon(squareOn(C, A), { tone: 'green', fill: 'green', label: 'b^2' });
      s.polygon(squareOn(A, B), { tone: 'blue', fill: 'blue', label: 'c^2' });
      s.polygon([B, C, A], { sides: ['a', 'b', 'c'] });
      s.rightAngle(A, C, B);
    })
  ),
  proof: figure(
    'A square of side a plus b. A copy of the right-angled triangle fills each corner, and the four hypotenuses enclose a tilted square of area c squared.',
    shape({ height: 180 }, (s) => {
      const turn = (P: Point, degrees: number) => turned(P, degrees, [(a + b) / 2, (a + b) / 2]);
      const quarterTurns = [0, 90, 180, 270];
      s.fill(
        quarterTurns.map((degrees) => turn(A, degrees)),
        { tone: 'blue', label: 'c^2' }
      );
      for (const degrees of quarterTurns) {
        const [P, Q, R] = [turn(B, degrees), turn(C, degrees), turn(A, degrees)];
        s.polygon([P, Q, R], { fill: 'amber', sides: ['a', 'b', 'c'] });
        s.rightAngle(P, Q, R);
      }
    })
  ),
};
