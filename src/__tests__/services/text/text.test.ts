import fc from 'fast-check';

import { shareColumns } from '@/services/text/columns';
import { countCharacters } from '@/services/text/countCharacters';
import { parsePassage, parseRuns } from '@/services/text/runs';
import { splitIntoWords } from '@/services/text/words';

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
