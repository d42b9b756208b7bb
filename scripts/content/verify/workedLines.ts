import type { PrintedFormula, Problem } from '../source/model';
import { describeVerdict, ifReadable, type Verdict } from './compare';
import { parse } from './latex/parse';
import { splitStatements, type Statement, toStatement } from './latex/statements';
import { isSymbol, spell, tokenise } from './latex/tokens';
import { mutantsOf } from './mutants';
import { judgeWorkedLink } from './workedLinks';

interface WorkedResult {
  errors: Problem[];
  notes: Problem[];
  links: number;
  mutants: number;
  survivors: number;
}

interface JudgedLink {
  tokens: string[];
  verdict: Verdict | null;
  isUnread: boolean;
}

const WRONG = /^\s*\\wrong\s*\{([^]*)\}\s*$/;

/** `variables` are the letters, among e and i, that do not stand for the constants here. */
function judgeLinks(statement: Statement, variables: string[]): JudgedLink[] {
  const { sides } = statement;
  const trees = sides.map(({ tokens }) =>
    tokens.some((token) => variables.includes(token)) ? null : ifReadable(() => parse(tokens))
  );
  return sides.slice(1).map(({ after: relation, tokens: rightTokens }, k) => {
    const [left, right, leftTokens] = [trees[k], trees[k + 1], sides[k]!.tokens];
    const tokens = [...leftTokens, relation, ...rightTokens];
    const isLast = k === sides.length - 2;
    const isNumeric = leftTokens.length * rightTokens.length > 0 && !tokens.some(isSymbol);
    return {
      tokens: isLast
        ? [...tokens, ...statement.tokens.filter((token) => token.startsWith('\\rounded'))]
        : tokens,
      verdict: left && right ? judgeWorkedLink({ left, relation, right }, statement, isLast) : null,
      isUnread: isNumeric && relation !== '\\in' && !(left && right),
    };
  });
}

const isAngleSum = ({ tokens }: Statement) =>
  tokens.includes('\\degree') && !tokens.some((token) => /\^|sin|cos|tan|cis|arg/.test(token));

/** A topic that says `e = 0.6` or `i + e = 180^\circ` uses those letters as variables. */
function variablesIn(statements: Statement[]): string[] {
  const assigns = (statement: Statement, letter: string) =>
    statement.sides[0]!.tokens.join('') === letter &&
    !statement.tokens.some((token) => token.startsWith('2.7')) &&
    judgeLinks(statement, []).some(({ verdict }) => verdict?.holds === false);
  return ['e', 'i'].filter((letter) =>
    statements.some(
      (statement) =>
        assigns(statement, letter) || (statement.tokens.includes(letter) && isAngleSum(statement))
    )
  );
}

/** Evaluates every link between plain numbers in one topic's formulas. */
export function checkWorkedLines(formulas: PrintedFormula[]): WorkedResult {
  const result: WorkedResult = { errors: [], notes: [], links: 0, mutants: 0, survivors: 0 };
  const read = formulas.map((formula) => {
    const wrong = WRONG.exec(formula.latex)?.[1];
    return { ...formula, wrong, statements: splitStatements(tokenise(wrong ?? formula.latex)) };
  });
  const variables = variablesIn(read.flatMap(({ wrong, statements }) => (wrong ? [] : statements)));
  const fails = (tokens: string[]) =>
    judgeLinks(toStatement(tokens), variables).some(({ verdict }) => verdict?.holds === false);

  for (const { file, line, wrong, statements } of read) {
    const links = statements.flatMap((statement) => judgeLinks(statement, variables));
    if (wrong) {
      if (links.length > 0 && links.every(({ verdict }) => verdict?.holds))
        result.errors.push({ file, line, message: `${wrong} is marked \\wrong but is true` });
      continue;
    }
    for (const { tokens, verdict, isUnread } of links) {
      if (isUnread) result.notes.push({ file, line, message: `cannot read ${spell(tokens)}` });
      if (!verdict) continue;
      result.links++;
      if (verdict.holds) {
        const mutants = mutantsOf(tokens);
        result.mutants += mutants.length;
        result.survivors += mutants.filter((mutant) => !fails(mutant)).length;
      } else {
        const message = `${spell(tokens)} is false: ${describeVerdict(verdict)}`;
        result.errors.push({ file, line, message });
      }
    }
  }
  return result;
}
