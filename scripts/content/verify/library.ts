import { readTopic } from '../source';
import { type Findings, NO_COUNTS, verifyTopic } from './topic';

type Counts = Findings['counts'];

const SHARES: { label: string; part: keyof Counts; whole: keyof Counts; least: number }[] = [
  { label: 'Summary formulas checked', part: 'cardsChecked', whole: 'cardsWithFormula', least: 75 },
  { label: 'Summary mutants caught', part: 'mutantsCaught', whole: 'mutants', least: 95 },
  {
    label: 'Worked-line mutants caught',
    part: 'workedMutantsCaught',
    whole: 'workedMutants',
    least: 0,
  },
  { label: 'Quiz answers computed', part: 'questionsComputed', whole: 'questions', least: 50 },
];

export function verifyFolders(folders: string[]): Findings {
  const total: Findings = { errors: [], notes: [], counts: { ...NO_COUNTS } };
  for (const folder of folders) {
    const { source, problems } = readTopic(folder);
    total.errors.push(...problems);
    if (!source) continue;
    const { errors, notes, counts } = verifyTopic(source);
    total.errors.push(...errors);
    total.notes.push(...notes);
    for (const key of Object.keys(counts) as (keyof Counts)[]) total.counts[key] += counts[key];
  }
  return total;
}

/** Each share as a line of the report, and whether it meets the library's threshold. */
export function sharesOf(counts: Counts): { line: string; isMet: boolean }[] {
  return SHARES.map(({ label, part, whole, least }) => {
    const percent = counts[whole] > 0 ? (100 * counts[part]) / counts[whole] : 0;
    const isMet = percent >= least;
    const shortfall = isMet ? '' : `, below the ${least}% that the library needs`;
    const line = `${label}: ${counts[part]} of ${counts[whole]} (${percent.toFixed(1)}%)${shortfall}`;
    return { line, isMet };
  });
}
