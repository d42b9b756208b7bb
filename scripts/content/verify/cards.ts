import type { Directive } from '../source/model';
import { describeVerdict, ifReadable, judge, type Link, NUMERICAL } from './compare';
import {
  separateConditions,
  splitStatements,
  type Statement,
  toStatement,
} from './latex/statements';
import { spell, tokenise, Unreadable } from './latex/tokens';
import { tree } from './latex/tree';
import { mutantsOf } from './mutants';
import type { Scope } from './scope';
import { Setup, splitClauses } from './setup';

interface CardResult {
  errors: { directive: Directive | null; message: string }[];
  mutants: number;
  survivors: string[];
}

interface Check {
  directive: Directive;
  setup: Setup;
  /** Indexes into the formula's claims. */
  covers: number[];
  conditions: Link[];
}

const POINTS = 6;
const MOST_DRAWS = 300;

function linksOf({ sides, tokens }: Statement, setup: Setup): Link[] {
  const trees = sides.map((side) => setup.parse(side.tokens));
  if (trees.length === 1) {
    if (!setup.vocabulary.names.has('value'))
      throw new Unreadable(`"${spell(tokens)}" has no relation, so the check needs "value = …"`);
    return [{ left: trees[0]!, relation: '=', right: tree('symbol', [], 'value') }];
  }
  return trees
    .slice(1)
    .map((right, k) => ({ left: trees[k]!, relation: sides[k + 1]!.after, right }));
}

const meets = (conditions: Link[], scope: Scope) =>
  conditions.every((link) => ifReadable(() => judge(link, scope, NUMERICAL).holds) !== false);

/** Why the statement fails the check, or null if it passes. */
function faultIn(statement: Statement, { setup, conditions }: Check): string | null {
  const links = linksOf(statement, setup);
  const rough = { relative: setup.within, absolute: 0 };
  let agreed = 0;
  for (let point = 0; point < MOST_DRAWS && agreed < POINTS; point++) {
    const scope = setup.scopeAt(point);
    if (!scope || !meets(conditions, scope)) continue;
    const verdicts = links.map((link) =>
      judge(link, scope, link.relation === '\\approx' ? rough : NUMERICAL)
    );
    const failure = verdicts.find(({ holds }) => holds === false);
    if (failure) return `${describeVerdict(failure)}, at ${scope.describe() || 'every point'}`;
    if (verdicts.every(({ holds }) => holds)) agreed++;
  }
  return agreed < POINTS ? 'it is undefined, or its conditions fail, at nearly every point' : null;
}

function readCheck(
  directive: Directive,
  tokens: string[],
  claims: number,
  conditions: Statement[]
): Check {
  const [, numbers, clauses = ''] = /^(?:([\d, ]+):)?(.*)$/.exec(directive.argument.trim()) ?? [];
  const covers = numbers?.split(',').map((number) => Number(number) - 1) ?? [
    ...Array(claims).keys(),
  ];
  if (covers.some((index) => index < 0 || index >= claims))
    throw new Unreadable(`the formula's statements are numbered 1 to ${claims}`);
  const setup = new Setup(splitClauses(clauses), tokens);
  const readable = conditions.flatMap(
    (condition) => ifReadable(() => linksOf(condition, setup)) ?? []
  );
  return { directive, setup, covers, conditions: readable };
}

/** Runs a card's `@check` lines on its formula, and then on each mutant of it. */
export function checkCard(latex: string, directives: Directive[]): CardResult {
  const tokens = tokenise(latex);
  const { claims, conditions } = separateConditions(splitStatements(tokens));
  const errors: CardResult['errors'] = [];
  const checks: Check[] = [];
  for (const directive of directives) {
    try {
      const check = readCheck(directive, tokens, claims.length, conditions);
      checks.push(check);
      for (const claim of check.covers.map((index) => claims[index]!)) {
        const fault = faultIn(claim, check);
        if (fault) errors.push({ directive, message: `${spell(claim.tokens)} fails: ${fault}` });
      }
    } catch (error) {
      if (!(error instanceof Unreadable)) throw error;
      errors.push({ directive, message: error.message });
    }
  }
  const checksOn = (index: number) => checks.filter(({ covers }) => covers.includes(index));
  if (claims.length === 0)
    errors.push({ directive: null, message: 'the formula states nothing to check' });
  if (errors.length === 0)
    claims.forEach((claim, index) => {
      const message = `no @check covers statement ${index + 1}, ${spell(claim.tokens)}`;
      if (checksOn(index).length === 0) errors.push({ directive: null, message });
    });
  if (errors.length > 0) return { errors, mutants: 0, survivors: [] };

  const trials = claims.flatMap((claim, index) =>
    mutantsOf(claim.tokens).map((mutant) => ({ mutant, checks: checksOn(index) }))
  );
  const survivors = trials.filter((trial) =>
    trial.checks.every((check) => ifReadable(() => !faultIn(toStatement(trial.mutant), check)))
  );
  return {
    errors,
    mutants: trials.length,
    survivors: survivors.map(({ mutant }) => spell(mutant)),
  };
}
