import fc from 'fast-check';

import { checkCard } from '../../content/verify/cards';
import { faultInAnswer } from '../../content/verify/quiz/answers';
import { checkWorkedLines } from '../../content/verify/workedLines';

const PIECES =
  String.raw`1 0 2.5 0.3\ldots x e i f + - = = < \approx ^ _ ! ' , : | ( ) { } (1,2) \pm
  \frac \sqrt \sin \int dx \sum \binom \cdots \infty \% ^\circ \quad \text{cm} \mathbf{a}`.split(
    /\s+/
  );
const place = { file: 'topic.md', line: 1 };

test('a jumble of notation gives findings, never a crash', () => {
  const jumble = fc.array(fc.constantFrom(...PIECES), { maxLength: 7 }).map((all) => all.join(' '));
  fc.assert(
    fc.property(jumble, (latex) => {
      const question = { prompt: `$${latex}$`, choices: [`$${latex}$`, '1'], correctIndex: 0 };
      expect(() => {
        checkWorkedLines([{ ...place, latex: `${latex} = 1`, display: true }]);
        checkCard(`${latex} = 1`, [{ ...place, name: 'check', argument: '' }]);
        faultInAnswer(question, 'value(1)');
      }).not.toThrow();
    }),
    { seed: 1, numRuns: 3000 }
  );
});
