import type { QuizQuestion } from '@/types/practice';

import { splitStatements } from '../latex/statements';
import { tokenise, Unreadable } from '../latex/tokens';
import { isValue, show } from '../maths/values';
import { compileScript } from '../script';
import type { Scope } from '../scope';
import { Setup, splitClauses } from '../setup';
import { formulasIn, readChoice } from './choices';
import { type Leeway, matches, type Sample } from './matching';
import { learnDefinitions, promptTools, SolutionSet } from './tools';

type Question = Pick<QuizQuestion, 'prompt' | 'choices' | 'correctIndex'>;

const POINTS = 8;
const MOST_DRAWS = 200;
const ASKS_FOR_ROUNDING = /nearest|significant|s\.f\.|estimat|approximate|about|roughly|round/i;
const LITERAL = /'[^']*'|"[^"]*"|anyOrder|(?<=^|[[(,]\s*)-|[\d.]+(?:e-?\d+)?/g;

const isConstant = (source: string) => /^[\s,()[\]]*$/.test(source.replace(LITERAL, ''));

function sampleAnswer(argument: string, question: Question): { samples: Sample[]; setup: Setup } {
  const clauses = splitClauses(argument);
  const source = clauses.pop() ?? '';
  if (isConstant(source))
    throw new Unreadable('@answer must compute the answer from the problem, not state it');
  const printed = formulasIn(question.prompt).map(tokenise);
  const formulas = printed.map(splitStatements);
  const tools = (scope: Scope) => promptTools(formulas, setup, scope);
  const setup: Setup = new Setup(clauses, printed.flat(), tools);
  learnDefinitions(formulas, setup);
  const script = compileScript(source);
  const samples: Sample[] = [];
  for (let point = 0; point < MOST_DRAWS && samples.length < POINTS; point++) {
    const scope = setup.scopeAt(point);
    if (!scope) continue;
    // An answer that read no letter is the same at every point.
    const isFixed = samples[0]?.scope.describe() === '' && isValue(samples[0].answer);
    samples.push({ scope, answer: isFixed ? samples[0]!.answer : script(scope, tools(scope)) });
    if (samples[0]?.answer instanceof SolutionSet) break;
  }
  return { samples, setup };
}

function matchingChoices(question: Question, samples: Sample[], setup: Setup): string[] {
  const answer = samples[0]?.answer;
  if (typeof answer === 'string')
    return question.choices.filter((text) => text.toLowerCase().startsWith(answer.toLowerCase()));
  const choices = question.choices.map((text) => readChoice(text, setup));
  const within = (leeway: Leeway) =>
    choices.filter((choice) => matches(choice, samples, setup, leeway)).map(({ text }) => text);
  const exact = within('none');
  if (exact.length > 0) return exact;
  return within(ASKS_FOR_ROUNDING.test(question.prompt) ? 'any rounding' : 'decimals');
}

/** Why the computed answer does not single out the key, or null if it does. */
export function faultInAnswer(question: Question, argument: string): string | null {
  try {
    const { samples, setup } = sampleAnswer(argument, question);
    const key = question.choices[question.correctIndex]!;
    const matching = matchingChoices(question, samples, setup);
    const others = matching.filter((text) => text !== key).join('" and "');
    const [{ answer, scope } = { answer: NaN, scope: null }] = samples;
    const at = scope?.describe() ? ` (at ${scope.describe()})` : '';
    const computed = `the computed answer${isValue(answer) || typeof answer === 'string' ? ` ${show(answer)}${at}` : ''}`;
    if (!matching.includes(key))
      return `${computed} is not the key "${key}"${others && `: it is "${others}"`}`;
    return others ? `${computed} equals the key "${key}" but also "${others}"` : null;
  } catch (error) {
    if (error instanceof Unreadable) return error.message;
    throw error;
  }
}
