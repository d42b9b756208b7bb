import { Unreadable } from './latex/tokens';
import { ORACLES } from './oracles';
import type { Scope } from './scope';

export type Script = (scope: Scope, tools?: Record<string, unknown>) => unknown;

function explained<Result>(source: string, work: () => Result): Result {
  try {
    return work();
  } catch (error) {
    if (error instanceof Unreadable) throw error;
    throw new Unreadable(`"${source}" failed: ${(error as Error).message}`);
  }
}

/**
 * Compiles a directive's JavaScript, in which any unknown name is a symbol of the formula.
 * Content is this repository's own source, so it is trusted as code is.
 */
export function compileScript(source: string): Script {
  if (source.replace(/'[^']*'/g, '').includes('^'))
    throw new Unreadable(`write ** for a power in "${source}", or put LaTeX between $ signs`);
  const run = explained(source, () => new Function('names', `with (names) return (${source});`));
  return (scope, tools = {}) => {
    const resolve = (name: string) =>
      scope.binds(name) ? scope.lookUp(name) : (tools[name] ?? ORACLES[name] ?? scope.lookUp(name));
    const names = new Proxy(
      {},
      {
        has: (_, name) => scope.binds(String(name)) || !(name in globalThis),
        get: (_, name) => (typeof name === 'string' ? resolve(name) : undefined),
      }
    );
    const result: unknown = explained(source, () => run(names));
    if (typeof result !== 'function') return result;
    return (...inputs: unknown[]) => explained(source, () => result(...inputs));
  };
}
