import { withEnoughDigits } from './arithmetic';
import { evaluateTree } from './evaluate';
import { answerText } from './format';
import { type Outcome, outcomeOf } from './outcome';
import { parseExpression } from './parser';
import type { AngleUnit } from './trigonometry';

/** The value of a typed expression, to 12 significant digits. A final "=" is ignored. */
export function calculateExpression(text: string, unit: AngleUnit): Outcome<string> {
  return outcomeOf(() => {
    const tree = parseExpression(text.trimEnd().replace(/=$/, ''));
    return answerText(withEnoughDigits((maths) => evaluateTree(maths, tree, unit)));
  });
}
