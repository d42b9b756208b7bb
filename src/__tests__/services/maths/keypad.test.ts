import { caretAfterEdit, deleteBackwards, typeKey } from '@/services/maths/keypad';

/** "|" marks the caret, or both ends of a selection. */
function draft(marked) {
  const text = marked.replace(/\|/g, '');
  const start = marked.indexOf('|');
  return { text, caret: { start, end: Math.max(start, marked.lastIndexOf('|') - 1) } };
}

it.each([
  ['1|+2', '0', false, '10|+2'],
  ['1+|23|', 'π', false, '1+π|'],
  ['2|', 'e', false, '2×e|'],
  ['2+3|', '×', true, '(2+3)×|'],
  ['5=|', '+', true, '5+|'],
  ['2+3|', '7', true, '7|'],
  ['2|+3', '7', true, '27|+3'],
])('turns %s and the key %s (answered: %s) into %s', (before, key, isAnswered, after) => {
  expect(typeKey(draft(before), key, isAnswered)).toEqual(draft(after));
});

it.each([
  ['2sin(|3', '2|3'],
  ['12|', '1|'],
  ['1|23|4', '1|4'],
  ['|1', '|1'],
])('deletes from %s to leave %s', (before, after) => {
  expect(deleteBackwards(draft(before))).toEqual(draft(after));
});

it.each([
  ['', '1+2|'],
  ['1+2', '105|+2'],
  ['12+2', '1|+2'],
  ['11', '111|'],
])('finds the caret when "%s" is edited to %s', (old, after) => {
  expect(caretAfterEdit(old, draft(after).text)).toEqual(draft(after).caret);
});
