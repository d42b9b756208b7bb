import type { Directive, Place, Problem, TopicSource } from '../source/model';
import { checkCard } from './cards';
import { faultInAnswer } from './quiz/answers';
import { checkWorkedLines } from './workedLines';

export const NO_COUNTS = {
  cardsWithFormula: 0,
  cardsChecked: 0,
  mutants: 0,
  mutantsCaught: 0,
  workedLinks: 0,
  workedMutants: 0,
  workedMutantsCaught: 0,
  questions: 0,
  questionsComputed: 0,
};

export interface Findings {
  errors: Problem[];
  notes: Problem[];
  counts: typeof NO_COUNTS;
}

const SHORTEST_REASON = 8;

const problem = ({ file, line }: Place, message: string): Problem => ({ file, line, message });
const named = (directives: Directive[], name: string) =>
  directives.filter((each) => each.name === name);

const strays = (directives: Directive[], allowed: string[]) =>
  directives
    .filter(({ name }) => !allowed.includes(name))
    .map((directive) => problem(directive, `@${directive.name} has no meaning here`));

function verifyCard(
  card: TopicSource['summary'][number],
  { errors, notes, counts }: Findings
): void {
  errors.push(...strays(card.directives, card.latex ? ['check', 'unchecked'] : ['unchecked']));
  if (!card.latex) return;
  counts.cardsWithFormula++;
  const checks = named(card.directives, 'check');
  const [excuse] = named(card.directives, 'unchecked');
  if ((checks.length === 0) === !excuse)
    errors.push(problem(card, 'a card with a formula needs either @check or @unchecked <reason>'));
  else if (excuse && excuse.argument.trim().length < SHORTEST_REASON)
    errors.push(problem(excuse, '@unchecked needs its reason'));
  if (excuse || checks.length === 0) return;

  const result = checkCard(card.latex, checks);
  errors.push(
    ...result.errors.map(({ directive, message }) => problem(directive ?? card, message))
  );
  notes.push(...result.survivors.map((mutant) => problem(card, `surviving mutant ${mutant}`)));
  if (result.errors.length === 0) counts.cardsChecked++;
  counts.mutants += result.mutants;
  counts.mutantsCaught += result.mutants - result.survivors.length;
}

function verifyQuestion(
  question: TopicSource['quiz']['questions'][number],
  { errors, counts }: Findings
): void {
  const answers = named(question.directives, 'answer');
  const faults = answers.flatMap((directive) => {
    const fault = faultInAnswer(question, directive.argument);
    return fault ? problem(directive, fault) : [];
  });
  errors.push(...strays(question.directives, ['answer']), ...faults);
  counts.questions++;
  if (answers.length > 0 && faults.length === 0) counts.questionsComputed++;
}

export function verifyTopic(source: TopicSource): Findings {
  const worked = checkWorkedLines(source.formulas.filter(({ inWrongChoice }) => !inWrongChoice));
  const findings: Findings = {
    errors: worked.errors,
    notes: worked.notes,
    counts: {
      ...NO_COUNTS,
      workedLinks: worked.links,
      workedMutants: worked.mutants,
      workedMutantsCaught: worked.mutants - worked.survivors,
    },
  };
  source.summary.forEach((card) => verifyCard(card, findings));
  source.quiz.questions.forEach((question) => verifyQuestion(question, findings));
  return findings;
}
