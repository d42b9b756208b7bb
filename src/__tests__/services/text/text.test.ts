import fc from 'fast-check';

import { shareColumns } from '@/services/text/columns';
import { countCharacters } from '@/services/text/countCharacters';
import { parsePassage, parseRuns } from '@/services/text/runs';
import { joinIntoPhrases, splitIntoWords } from '@/services/text/words';

const SEEDED = { seed: 7, numRuns: 200 };

it('leaves stars, brackets and backslashes inside maths alone', () => {
  expect(parseRuns(String.raw`**Use** $z^{**} [a](b) \{1\}$, see [surds](surds)`)).toEqual([
    { type: 'text', text: 'Use', bold: true },
    { type: 'text', text: ' ', bold: false },
    { type: 'maths', latex: String.raw`z^{**} [a](b) \{1\}` },
    { type: 'text', text: ', see ', bold: false },
    { type: 'link', text: 'surds', topicId: 'surds' },
  ]);
});

it('splits a passage at blank lines and displayed formulas', () => {
  const kinds = parsePassage('One\nline.\n\nTwo\n$$x = 1$$\nThree').map((part) => part.type);
  expect(kinds).toEqual(['paragraph', 'paragraph', 'formula', 'paragraph']);
});

it('keeps punctuation in the same word as its formula', () => {
  const words = splitIntoWords(parseRuns('the ($x$-axis), so $y$.'));
  const shown = words.map(({ runs }) => runs.map((run) => run.text ?? run.latex).join('|'));
  expect(shown).toEqual(['the', '(|x|-axis),', 'so', 'y|.']);
});

it('keeps a unit in the same word as its number', () => {
  const words = splitIntoWords(parseRuns('24 cm, $5$ kg and 3 more sides'));
  expect(words.map(spell)).toEqual(['24\u00A0cm,', '5\u00A0kg', 'and', '3', 'more', 'sides']);
});

const spell = ({ runs }) => runs.map((run) => run.text ?? run.latex).join('');
const lettersAndSpace = (word) => spell(word).length + 1;

it('joins plain words up to the end of a line, a formula or a change of weight', () => {
  const words = splitIntoWords(parseRuns('one two three four $x$, so **very bold** end'));
  expect(joinIntoPhrases(words, lettersAndSpace, 14).map(spell)).toEqual([
    'one two three',
    'four',
    'x,',
    'so',
    'very bold',
    'end',
  ]);
  expect(joinIntoPhrases(words, lettersAndSpace, 14).map(({ spare }) => spare)).toEqual([
    0, 0, 0, 3, 0, 0,
  ]);
});

it('joins phrases that keep every word and wrap on the same lines as the words', () => {
  const linesOf = (items, room) =>
    items.reduce((lines, item) => {
      const joined = `${lines.at(-1)} ${spell(item)}`;
      return lines.length > 0 && joined.length < room
        ? [...lines.slice(0, -1), joined]
        : [...lines, spell(item)];
    }, []);
  const token = fc.constantFrom('a', 'the', 'hypotenuse', '$x+1$', '($y$),', '**so**', '[b c](d)');
  fc.assert(
    fc.property(
      fc.array(token, { size: 'medium' }),
      fc.integer({ min: 5, max: 60 }),
      (tokens, room) => {
        const words = splitIntoWords(parseRuns(tokens.join(' ')));
        const phrases = joinIntoPhrases(words, lettersAndSpace, room);
        expect(linesOf(phrases, room)).toEqual(linesOf(words, room));
      }
    ),
    SEEDED
  );
});

it.each([
  ['a plain emoji', '😀', 1],
  ['a skin tone', '👍🏽', 1],
  ['a family', '👨‍👩‍👧‍👦', 1],
  ['two flags', '🇬🇧🇫🇷', 2],
  ['a decomposed accent', 'e\u0301', 1],
  ['a Windows line end', 'a\r\nb', 3],
  ['half a surrogate pair', '\ud83d', 1],
  ['endless accents', `e${'\u0301'.repeat(899)}`, 100],
])('counts %s', (_name, text, count) => {
  expect(countCharacters(text)).toBe(count);
});

it('never makes a column narrower than its content, and fills the room when it fits', () => {
  const cell = fc.tuple(fc.integer({ min: 10, max: 200 }), fc.nat(400));
  const table = fc.array(fc.array(cell, { minLength: 3, maxLength: 3 }), { minLength: 1 });
  fc.assert(
    fc.property(table, fc.integer({ min: 200, max: 700 }), (cells, room) => {
      const rows = cells.map((row) => row.map(([least, more]) => ({ least, most: least + more })));
      const { widths, fits } = shareColumns(rows, room);
      rows.forEach((row) =>
        row.forEach(({ least }, at) => expect(widths[at]).toBeGreaterThanOrEqual(least))
      );
      const total = widths.reduce((sum, width) => sum + width);
      expect(fits ? Math.abs(total - room) < 1e-6 : total > room).toBe(true);
    }),
    SEEDED
  );
});
