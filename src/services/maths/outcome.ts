const MESSAGES = {
  'divide-by-zero': 'Cannot divide by zero',
  parentheses: 'Check parentheses',
  syntax: 'Check the expression',
  undefined: 'Undefined',
  'too-large': 'The number is too large',
  'too-small': 'The number is too close to zero to work with',
  'too-long': 'This is too long',
  precision: 'This needs more digits than the calculator can keep',
  'not-a-number': 'Enter a number, such as 2, 1.5 or 3/4',
  ambiguous: 'This can be read in two ways',
  degree: 'The highest power of x must be 3 or less',
  'not-polynomial': 'Use a polynomial: x cannot be in a denominator, power, root or function',
};

export type RefusalKind = keyof typeof MESSAGES;

/** Why some input has no answer, in words for the student. */
export class Refusal extends Error {
  readonly kind: RefusalKind;

  constructor(kind: RefusalKind, message = MESSAGES[kind]) {
    super(message);
    this.kind = kind;
  }
}

export type Outcome<Value> =
  { ok: true; value: Value } | { ok: false; kind: RefusalKind; message: string };

/** Turns a refusal into a value. Any other exception is a bug, and is not hidden. */
export function outcomeOf<Value>(work: () => Value): Outcome<Value> {
  try {
    return { ok: true, value: work() };
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    return { ok: false, kind: error.kind, message: error.message };
  }
}
