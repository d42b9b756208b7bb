import { figure, plus, pt, shape, type Point, type ShapePen } from '@figures';

type Triangle = [Point, Point, Point];
type Corner = 0 | 1 | 2;

const next = (corner: Corner) => ((corner + 1) % 3) as Corner;
const marks = { tone: 'red' } as const;

/** Two copies of a triangle, marked alike. Side i runs from corner i to the next. */
const pair = (
  title: string,
  apex: Point,
  sides: Corner[],
  mark?: (s: ShapePen, t: Triangle) => void
) =>
  shape({ small: true, title, scale: 24 }, (s) => {
    const copies = [pt(0, 2.9), pt(0.8, 0)].map((start): Triangle => [
      start,
      plus(start, [4, 0]),
      plus(start, apex),
    ]);
    for (const triangle of copies) {
      s.polygon(triangle, { fill: 'blue' });
      mark?.(s, triangle);
    }
    sides.forEach((side, index) =>
      s.equalSides(
        copies.map((t): [Point, Point] => [t[side], t[next(side)]]),
        index + 1,
        marks
      )
    );
  });

const apex = pt(1.3, 2.2);

export default {
  main: figure(
    'Four pairs of congruent triangles. SSS has three pairs of sides marked equal. SAS has two sides and the angle between them. ASA has two angles and the side between them. RHS has a right angle, the hypotenuse and one other side.',
    pair('SSS', apex, [0, 1, 2]),
    pair('SAS', apex, [0, 2], (s, [A, B, C]) => s.angle(B, A, C, { radius: 14 })),
    pair('ASA', apex, [0], (s, [A, B, C]) => {
      s.angle(B, A, C, { radius: 14 });
      s.angle(A, B, C, { arcs: 2 });
    }),
    pair('RHS', pt(0, 2.2), [0, 1], (s, [A, B, C]) => s.rightAngle(B, A, C, marks))
  ),
  swing: figure(
    'Side AB rises from a base line at A. Two equal sides, BC and BD, reach the base line at different points, making a narrow triangle ABC and a wide triangle ABD.',
    shape({ height: 140 }, (s) => {
      const [A, B, C, D] = [pt(0, 0), pt(5, 3), pt(3.2, 0), pt(6.8, 0)];
      s.fill([A, B, C], { fill: 'blue' });
      s.polygon([A, B, D], { vertices: ['A', 'B', 'D'] });
      s.segment(B, C, { dashed: true });
      s.label(C, 'C', { side: 'below' });
      s.angle(D, A, B);
      s.equalSides(
        [
          [B, C],
          [B, D],
        ],
        1,
        marks
      );
    })
  ),
};
