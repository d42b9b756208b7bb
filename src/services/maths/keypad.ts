export interface Caret {
  start: number;
  end: number;
}

export interface Draft {
  text: string;
  caret: Caret;
}

const draftOf = (before: string, after: string): Draft => ({
  text: before + after,
  caret: { start: before.length, end: before.length },
});

/**
 * Types `key` over the selection. Straight after an answer, an operator carries on from it and
 * anything else starts afresh, as on a pocket calculator.
 */
export function typeKey({ text, caret }: Draft, key: string, isAnswered: boolean): Draft {
  if (isAnswered && caret.start >= text.length) {
    if (!/^[+−×÷^]$/.test(key)) return draftOf(key, '');
    const answered = text.replace(/\s*=?\s*$/, '');
    return draftOf((/^[\d.]+$/.test(answered) ? answered : `(${answered})`) + key, '');
  }
  const before = text.slice(0, caret.start);
  // The key means Euler's number, but "2e+3" would be read as 2000.
  const times = key === 'e' && /[\d.]$/.test(before) ? '×' : '';
  return draftOf(before + times + key, text.slice(caret.end));
}

/** Where an edit by the keyboard ended. A paste or dictation may not report the caret itself. */
export function caretAfterEdit(old: string, text: string): Caret {
  const shared = Math.min(old.length, text.length);
  let head = 0;
  while (head < shared && old[head] === text[head]) head += 1;
  let tail = 0;
  while (head + tail < shared && old.at(-1 - tail) === text.at(-1 - tail)) tail += 1;
  return { start: text.length - tail, end: text.length - tail };
}

/** Removes the selection, or else what one key would have typed before the caret. */
export function deleteBackwards({ text, caret }: Draft): Draft {
  const before = text.slice(0, caret.start);
  const kept =
    caret.end > caret.start ? before : before.replace(/((sin|cos|tan|log|ln|√)\(|[^])$/u, '');
  return draftOf(kept, text.slice(caret.end));
}
