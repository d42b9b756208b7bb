import { checkMessage } from '@/services/feedback';

describe('checkMessage', () => {
  it.each([
    ['nothing', '', 0, 'Write a message of at least 10 characters.'],
    ['only blank space', ' \n\t\u00A0'.repeat(5), 0, 'Write a message of at least 10 characters.'],
    ['9 letters in spaces', '   123456789\n\n', 9, 'Write at least 10 characters: 1 more to go.'],
    ['5 emoji', '😀'.repeat(5), 5, 'Write at least 10 characters: 5 more to go.'],
    ['2,001 letters', 'a'.repeat(2001), 2001, 'Cut 1 character: the limit is 2,000.'],
    ['a huge paste', 'a'.repeat(1e6), 1e6, 'Cut 998,000 characters: the limit is 2,000.'],
  ])('refuses %s and says what to change', (_, message, length, error) => {
    expect(checkMessage(message)).toEqual({ length, error });
  });

  it.each([
    ['10 letters', '1234567890', 10],
    ['2,000 letters in spaces', ` ${'a'.repeat(2000)}\n`, 2000],
    ['2,000 emoji', '😀'.repeat(2000), 2000],
    ['emoji made of several code points', '👍🏽🇬🇧👩‍👩‍👧❤️1️⃣'.repeat(2), 10],
  ])('accepts %s', (_, message, length) => {
    expect(checkMessage(message)).toEqual({ length, error: null });
  });
});
