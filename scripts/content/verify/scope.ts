import { complex } from 'mathjs';

import { Unreadable } from './latex/tokens';
import type { Tree } from './latex/tree';
import { isValue, show, type Value, viaMathjs } from './maths/values';
import { FUNCTIONS } from './maths/functions';

export type Binding = (scope: Scope) => unknown;

/** How the notation is read. */
interface Settings {
  /** In radians: 1, or `DEGREE`. */
  angleUnit: number;
  percent: number;
  /** Which of the two readings of ± this is. */
  sign: number;
  insideTotal?: boolean;
  /** Where indefinite integrals start. */
  anchor?: { letter: string; from: number };
  /** Moves one numeral, to measure what its rounding is worth. */
  nudge?: { numeral: Tree; by: number };
}

/** One sample point: what is bound, and how any other letter gets its value. */
interface Point {
  bindings: Map<string, Binding>;
  draw(name: string): Value | undefined;
}

export const DEGREE = Math.PI / 180;
const CONSTANTS = new Map<string, Value>([
  ['e', Math.E],
  ['pi', Math.PI],
  ['i', complex(0, 1)],
]);

/**
 * Bindings are worked out on demand, so moving `x` inside a derivative moves all that depends on it.
 * A result is remembered with the names that it read, and reused while none of those has moved.
 */
export class Scope {
  constructor(
    private readonly point: Point = { bindings: new Map(), draw: () => undefined },
    readonly settings: Settings = { angleUnit: 1, percent: 0.01, sign: 1 },
    private readonly locals: Record<string, Value> = {},
    private readonly memory = {
      known: new Map<string, { result: unknown; reads: Set<string> }>(),
      working: [] as { name: string; reads: Set<string> }[],
    }
  ) {}

  with(name: string, value: Value): Scope {
    return new Scope(this.point, this.settings, { ...this.locals, [name]: value }, this.memory);
  }

  adjust(settings: Partial<Settings>): Scope {
    return new Scope(this.point, { ...this.settings, ...settings }, this.locals, this.memory);
  }

  binds(name: string): boolean {
    return this.point.bindings.has(name);
  }

  lookUp(name: string): unknown {
    const { known, working } = this.memory;
    working.at(-1)?.reads.add(name);
    if (Object.hasOwn(this.locals, name)) return this.locals[name];
    const hasMoved = (reads: Set<string>) => Object.keys(this.locals).some((key) => reads.has(key));
    let entry = known.get(name);
    if (!entry || hasMoved(entry.reads)) {
      entry = this.workOut(name);
      if (typeof entry.result !== 'function' && !hasMoved(entry.reads)) known.set(name, entry);
    }
    for (const read of entry.reads) working.at(-1)?.reads.add(read);
    return entry.result;
  }

  value(name: string): Value {
    const result = this.lookUp(name);
    if (isValue(result)) return result;
    throw new Unreadable(
      `${name} is ${typeof result === 'function' ? 'a function' : show(result)}, not a number`
    );
  }

  call(name: string, ...inputs: Value[]): Value {
    const result = (this.lookUp(name) as (...inputs: Value[]) => unknown)(...inputs);
    if (isValue(result)) return result;
    throw new Unreadable(`${name}(…) gives ${show(result)}, not a number`);
  }

  /** The values in use, for a message. */
  describe(): string {
    return [...this.memory.known]
      .filter(([name]) => !CONSTANTS.has(name) || this.binds(name))
      .map(([name, { result }]) => `${name} = ${show(result).slice(0, 40)}`)
      .join(', ');
  }

  private workOut(name: string) {
    const { working } = this.memory;
    if (working.some((frame) => frame.name === name))
      throw new Unreadable(`${name} is defined by itself`);
    const reads = new Set<string>();
    working.push({ name, reads });
    try {
      const binding = this.point.bindings.get(name);
      return { result: binding ? binding(this) : this.unbound(name), reads };
    } finally {
      working.pop();
    }
  }

  private unbound(name: string): Value {
    if (/^[zw]bar$/.test(name)) return viaMathjs(FUNCTIONS.conj, this.value(name.charAt(0)));
    const value = CONSTANTS.get(name) ?? this.point.draw(name);
    if (value === undefined) throw new Unreadable(`${name} has no value: bind it`);
    return value;
  }
}
