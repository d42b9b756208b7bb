import { coreOf, only, textOf, type Group, type Term } from './terms';

const OPENING = /^[([{⟨⌊⌈]$/;
const CLOSING = /^[)\]}⟩⌋⌉]$/;
const BAR = /^[|‖]$/;

/** Gathers what plain brackets and bars enclose. One without a partner stays a sign. */
export function pairBrackets(terms: Term[]): Term[] {
  const row: Term[] = [];
  const openings: { sign: string; at: number }[] = [];

  function closeGroup(closer: Term, close: string): void {
    const opening = openings.pop();
    if (!opening) {
      row.push(closer);
      return;
    }
    const body = row.splice(opening.at).slice(1);
    const group: Group = { kind: 'group', open: opening.sign, close, body };
    // In (x + 1)^2, TeX hangs the power on the bracket.
    row.push(closer.kind === 'scripted' ? { ...closer, base: [group] } : group);
  }

  for (const term of terms) {
    const sign = textOf(term.kind === 'scripted' ? only(term.base) : term);
    const latest = openings.at(-1);
    const followsOperand = coreOf(row.at(-1))?.kind !== 'sign' || /[!∞]/.test(textOf(row.at(-1)));
    if (CLOSING.test(sign)) {
      while (BAR.test(openings.at(-1)?.sign ?? '')) openings.pop();
      closeGroup(term, sign);
    } else if (BAR.test(sign) && latest?.sign === sign && followsOperand) {
      closeGroup(term, sign);
    } else {
      if (term.kind === 'sign' && (OPENING.test(sign) || BAR.test(sign))) {
        openings.push({ sign, at: row.length });
      }
      row.push(term);
    }
  }
  return row;
}
