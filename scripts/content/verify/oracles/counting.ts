export const range = (from: number, to: number) =>
  Array.from({ length: Math.max(0, to - from + 1) }, (_, k) => from + k);

const tuples = <Item>(items: Item[], length: number): Item[][] =>
  length <= 0
    ? [[]]
    : tuples(items, length - 1).flatMap((start) => items.map((item) => [...start, item]));

const selections =
  (remaining: <Item>(items: Item[], taken: number) => Item[]) =>
  <Item>(items: Item[], size: number): Item[][] =>
    size <= 0
      ? [[]]
      : items.flatMap((item, k) =>
          selections(remaining)(remaining(items, k), size - 1).map((rest) => [item, ...rest])
        );

const arrangements = selections((items, taken) => items.filter((_, k) => k !== taken));
const subsets = selections((items, taken) => items.slice(taken + 1));

const count = <Item>(items: Item[], test: (item: Item) => boolean = () => true) =>
  items.filter(test).length;

const divisors = (n: number) => range(1, n).filter((k) => n % k === 0);

export const COUNTING = {
  range,
  tuples,
  count,
  divisors,
  isPrime: (n: number) => divisors(n).length === 2,
  arrangements: <Item>(items: Item[], size = items.length) => arrangements(items, size),
  /** Of every size, if none is given. */
  subsets: <Item>(items: Item[], size?: number) =>
    (size === undefined ? range(0, items.length) : [size]).flatMap((k) => subsets(items, k)),
  dice: (n: number) => (n === 1 ? range(1, 6) : tuples(range(1, 6), n)),
  prob: <Item>(items: Item[], test: (item: Item) => boolean) => count(items, test) / items.length,
};
