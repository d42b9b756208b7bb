import type { Problem } from './source/model';

const PROGRESS_STEPS = 10;

export const plural = (count: number, noun: string) => `${count} ${noun}${count === 1 ? '' : 's'}`;

export function showProgress(done: number, total: number): void {
  const stride = Math.max(PROGRESS_STEPS, Math.ceil(total / PROGRESS_STEPS));
  if (done === 0) console.log(`Compiling ${plural(total, 'topic')}…`);
  else if (done % stride === 0) console.log(`  ${done} of ${total}`);
}

/** Prints `file:line: cause`, which editors and terminals turn into a link. */
export function printProblems(problems: Problem[]): void {
  const lines = [...problems]
    .sort((a, b) => a.file.localeCompare(b.file) || a.line - b.line)
    .map(({ file, line, message }) => `${file}:${line}: ${message}`);
  for (const line of new Set(lines)) console.error(line);
}
