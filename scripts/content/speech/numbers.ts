import { only, textOf, type Term } from './terms';

const RECURRING_MARK = /^[˙¯―]$/;

function recurringDigits(term: Term | undefined): string {
  if (term?.kind !== 'accent' || !RECURRING_MARK.test(term.mark)) return '';
  return /^\d+$/.exec(textOf(only(term.body)))?.[0] ?? '';
}

/** The repeating block that starts at `at`, and how many terms it takes. */
function recurringBlock(terms: Term[], at: number): [digits: string, length: number] {
  const first = recurringDigits(terms[at]);
  const middle = terms[at + 1]?.kind === 'number' ? textOf(terms[at + 1]) : '';
  const length = middle ? 3 : 2;
  const last = recurringDigits(terms[at + length - 1]);
  return last ? [first + middle + last, length] : [first, 1];
}

function continuesNumber(number: string, digits: string): boolean {
  return number.includes('.') ? /^\d{1,3}$/.test(digits) : /^\d{3}\b/.test(digits);
}

/** Makes one term of `12\,000`, and of a decimal with its recurring digits. */
export function joinNumbers(terms: Term[]): Term[] {
  const row: Term[] = [];
  for (let at = 0, term; (term = terms[at]); at++) {
    const number = row.at(-1)?.kind === 'number' ? textOf(row.at(-1)) : '';
    if (number.includes('.') && recurringDigits(term)) {
      const [block, length] = recurringBlock(terms, at);
      const isWholeTail = number.endsWith('.') && block.length === 1;
      const which = isWholeTail ? '' : ` with ${[...block].join(' ')}`;
      row.splice(-1, 1, { kind: 'phrase', text: `${number}${block}${which} recurring` });
      at += length - 1;
    } else if (number && term.kind === 'number' && continuesNumber(number, term.text)) {
      row.splice(-1, 1, { kind: 'number', text: number + term.text });
    } else {
      row.push(term);
    }
  }
  return row;
}
