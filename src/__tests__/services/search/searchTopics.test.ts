import fc from 'fast-check';

import { buildSearchIndex, foldText, MAX_QUERY_LENGTH, searchTopics } from '@/services/search';

/** Searches topics given as `{ id: fields }`. */
function searcher(topics) {
  const index = buildSearchIndex(
    Object.entries(topics).map(([id, fields]) => {
      const { title = 'Other', level = 'basic', aliases = [], card = '', body = '' } = fields;
      const summary = [{ id: 'card', kind: 'formula', title: 'Card', text: card, latex: null }];
      return {
        id,
        title,
        level,
        aliases,
        summary,
        explanation: [{ type: 'markdown', text: body }],
      };
    })
  );
  return (query) => searchTopics(index, query);
}

describe('scores', () => {
  test("the title's start beats the title or an alias, then the summary, then the body", () => {
    const search = searcher({
      body: { body: 'A prism.' },
      card: { card: 'A prism.' },
      alias: { aliases: ['glass prism angles'] },
      title: { title: 'Right prism' },
      prefix: { title: 'Prism nets and other solids' },
      none: {},
    });
    expect(search('prism')).toEqual(['prefix', 'title', 'alias', 'card', 'body']);
  });

  test('each word takes its best field once, and the words add up', () => {
    const search = searcher({
      three: { title: 'Big cone', card: 'cone cone', body: 'cone volume' },
      threeAndHalf: { title: 'Volume rules', card: 'cone' },
      four: { title: 'Solid cones', aliases: ['volume'] },
    });
    expect(search('volume cone')).toEqual(['four', 'threeAndHalf', 'three']);
  });

  test('a title that holds the word inside a longer one still contains it', () => {
    const search = searcher({ card: { card: 'A vector.' }, title: { title: 'Eigenvectors' } });
    expect(search('vector')).toEqual(['title', 'card']);
  });

  test('a Greek letter is the same word as its name', () => {
    const search = searcher({ chi: { title: 'Chi tests' }, circle: { aliases: ['2πr'] } });
    expect([search('χ test'), search('2 pi r')]).toEqual([['chi'], ['circle']]);
  });

  test('an exact word in the body beats a typo in a title', () => {
    const search = searcher({ typo: { title: 'Vectors' }, exact: { body: 'A sector.' } });
    expect(search('sector')).toEqual(['exact', 'typo']);
  });

  test('a typo that looks like a form of another word is still forgiven', () => {
    const search = searcher({ other: { body: 'Factors.' }, meant: { title: 'Factorising' } });
    expect(search('factorsing')).toEqual(['meant', 'other']);
  });

  test('a last lone letter continues a title, or counts in a name with more of the query', () => {
    const search = searcher({
      stray: { aliases: ['e', 'number line'] },
      title: { title: 'Number eights' },
      named: { aliases: ['the number e'] },
    });
    expect(search('number e')).toEqual(['title', 'named']);
  });

  test('a tie goes to the name that is the whole query, then to the easier topic', () => {
    const search = searcher({
      hard: { aliases: ['mean speed'], level: 'advanced' },
      easy: { aliases: ['mean height'] },
      whole: { aliases: ['mean'], level: 'advanced' },
    });
    expect(search('mean')).toEqual(['whole', 'easy', 'hard']);
  });

  test('a topic that shares only one of two words with the query is left out', () => {
    const search = searcher({ both: { title: 'Chain rule' }, one: { title: 'Sine rule' } });
    expect(search('chain rule')).toEqual(['both']);
  });
});

describe('what students type', () => {
  const search = searcher({
    hopital: { title: "L'Hôpital's rule" },
    pythagoras: { title: 'Pythagorean theorem', aliases: ['a^2+b^2=c^2'] },
    factorising: { title: 'Factorising', body: 'See [brackets](surds) and $\\frac{1}{2}$.' },
    matrices: { title: 'Matrices', body: 'The centre.' },
    percent: { title: 'Percentages', aliases: ['% change'] },
  });

  test.each([
    ['  LHOPITAL ', 'hopital'],
    ['l’hôpital’s', 'hopital'],
    ['pythagora', 'pythagoras'],
    ['pyhtag', 'pythagoras'],
    ['a² + b² = c²', 'pythagoras'],
    ['the', 'pythagoras'],
    ['how do I factorize?', 'factorising'],
    ['brackets', 'factorising'],
    ['"matrix" (', 'matrices'],
    ['center', 'matrices'],
    ['20%', 'percent'],
  ])('%j finds %s', (query, id) => {
    expect(search(query)).toEqual([id]);
  });

  test.each([
    ['one character', ' p '],
    ['a typo in a short word', 'rulr'],
    ['two typos', 'pithagurean'],
    ['a pattern', '.*'],
    ['LaTeX source', 'frac'],
    ["a link's target", 'surds'],
    ['a word past the length limit', `${'zz '.repeat(MAX_QUERY_LENGTH)}matrices`],
  ])('%s finds nothing', (_, query) => {
    expect(search(query)).toEqual([]);
  });

  test('any one slip in a long word is forgiven', () => {
    const word = 'percentages';
    const slips = [
      (at) => word.slice(0, at) + word.slice(at + 1),
      (at, letter) => word.slice(0, at) + letter + word.slice(at),
      (at, letter) => word.slice(0, at) + letter + word.slice(at + 1),
      (at) => word.slice(0, at) + word.charAt(at + 1) + word[at] + word.slice(at + 2),
    ];
    fc.assert(
      fc.property(
        fc.constantFrom(...slips),
        fc.nat(word.length - 1),
        fc.constantFrom(...'abcdefghijklmnopqrstuvwxyz'),
        (slip, at, letter) => search(slip(at, letter))[0] === 'percent'
      ),
      { seed: 1, numRuns: 500 }
    );
  });

  test('any text at all gives a list without repeats', () => {
    fc.assert(
      fc.property(fc.string({ unit: 'binary', maxLength: 300 }), (query) => {
        const ids = search(`rule ${query}`);
        expect(ids).toEqual([...new Set(ids)]);
        expect(ids).toContain('hopital');
      }),
      { seed: 1 }
    );
  });
});

test('folding drops case, accents, apostrophes and stray spaces', () => {
  expect(foldText('  L’Hôpital\u00a0 RULE ')).toBe('lhopital rule');
});
