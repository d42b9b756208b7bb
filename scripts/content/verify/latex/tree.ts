/** A parsed expression. `text` is a numeral, or the name of a symbol, function or variable. */
export interface Tree {
  op: string;
  text: string;
  args: Tree[];
}

export const tree = (op: string, args: Tree[] = [], text = ''): Tree => ({ op, text, args });
export const numeral = (text: string) => tree('number', [], text);

export const nodesOf = (root: Tree): Tree[] => [root, ...root.args.flatMap(nodesOf)];
export const hasOp = (root: Tree, ...ops: string[]) =>
  nodesOf(root).some(({ op }) => ops.includes(op));

const CONSTANTS = ['e', 'i', 'pi'];

/** The letters of an expression, in A–Z order, without e, i and π. */
export function lettersOf(...roots: Tree[]): string[] {
  const names = roots
    .flatMap(nodesOf)
    .filter(({ op }) => ['symbol', 'derivative', 'antiderivative'].includes(op))
    .map(({ text }) => text);
  return [...new Set(names)].filter((name) => !CONSTANTS.includes(name)).sort();
}

export const mainLetter = (...roots: Tree[]) => {
  const letters = lettersOf(...roots);
  return ['x', 't', 'theta'].find((name) => letters.includes(name)) ?? letters[0] ?? 'x';
};
