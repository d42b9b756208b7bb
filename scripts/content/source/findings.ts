import type { Place, Problem, TopicSource } from './model';

/** What the readers of a topic's files note down as they go. */
export class Findings {
  readonly problems: Problem[] = [];
  readonly formulas: TopicSource['formulas'] = [];
  readonly prose: TopicSource['prose'] = [];
  readonly figureUses: TopicSource['figureUses'] = [];

  report(place: Place, message: string): void {
    this.problems.push(problemAt(place, message));
  }

  addFormula(place: Place, latex: string, display: boolean, inWrongChoice = false): void {
    this.formulas.push({ ...placeOf(place), latex, display, inWrongChoice });
  }
}

export function placeOf({ file, line }: Place): Place {
  return { file, line };
}

export function problemAt(place: Place, message: string): Problem {
  return { ...placeOf(place), message };
}
