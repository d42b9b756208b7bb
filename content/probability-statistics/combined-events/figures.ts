import { figure, tex, tree, type TreeNode } from '@figures';

const bag = { R: 3, B: 2 };
const colours = ['R', 'B'] as const;
const total = bag.R + bag.B;
const fraction = (top: number, bottom: number) => tex`\dfrac{${top}}{${bottom}}`;

const branches = colours.map((first): TreeNode => ({
  label: first,
  edge: fraction(bag[first], total),
  tone: first === 'R' ? 'red' : 'blue',
  children: colours.map((second) => {
    const left = bag[second] - (second === first ? 1 : 0);
    return {
      label: second,
      edge: fraction(left, total - 1),
      tone: second === 'R' ? 'red' : 'blue',
      note: fraction(bag[first] * left, total * (total - 1)),
    };
  }),
}));

export default {
  main: figure(
    'A tree diagram for taking two counters, without replacement, from 3 red and 2 blue. The first is red with probability 3 fifths. After a red, each colour has probability 2 quarters. After a blue, red has 3 quarters and blue 1 quarter. Red red, red blue and blue red each have probability 6 twentieths, and blue blue has 2 twentieths.',
    tree({ title: 'From 3 red and 2 blue, without replacement' }, { children: branches })
  ),
};
