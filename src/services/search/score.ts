import type { IndexedTopic, SearchIndex } from '@/types/search';

import { IN_SUMMARY, NAME_SLOTS, readPostings, TEXT_SLOTS } from './postings';
import { matchWord, type WordMatch } from './vocabulary';

const FIELD_SCORES = { titlePrefix: 3, titleOrAlias: 2, summary: 1.5, body: 1 };
/** Small enough that a typo in the best field scores below an exact word in the worst. */
const TYPO_SHARE = 0.25;
/** Shorter words turn up inside longer ones by chance, as "sin" does in "factorising". */
const MIN_INFIX_LETTERS = 4;

/** What a query found. The arrays run parallel to the index's topics. */
export interface Tally {
  scores: Float64Array;
  wordsFound: Uint8Array;
  mentions: Uint16Array;
  /** How many of the query's words each name holds, weighted by likeness, by name posting. */
  nameOverlaps: Map<number, number>;
}

interface QueryWord {
  word: string;
  matches: Map<number, WordMatch>;
  /** A lone letter after other words, which may be only the start of the next one. */
  isInitial: boolean;
}

/** Whether a topic's title starts with the query. */
type PrefixTest = (topic: IndexedTopic) => boolean;

function prefixTest(index: SearchIndex, query: QueryWord[]): PrefixTest {
  const spellings = query
    .filter(({ isInitial }) => !isInitial)
    .map(({ matches }) => new Set([...matches.keys()].map((position) => index.words[position])));
  return ({ title }) => {
    const titleWords = title.split(' ');
    return spellings.every((known, at) => known.has(titleWords[at]));
  };
}

/** Adds one word's best field in each topic to the tally. */
function tallyWord(
  index: SearchIndex,
  { word, matches, isInitial }: QueryWord,
  startsTitle: PrefixTest,
  tally: Tally
): void {
  const best = new Float64Array(index.topics.length);
  const likenessInName = new Map<number, number>();
  const offer = (topic: number, score: number) => {
    if (score > (best[topic] as number)) best[topic] = score;
  };
  const isKnownWord = [...matches.keys()].some((position) =>
    index.words[position]?.startsWith(word)
  );

  for (const [position, { likeness, isTypo }] of matches) {
    const share = isTypo && isKnownWord ? TYPO_SHARE : 1;
    for (const posting of readPostings(index.namePostings[position])) {
      if (isInitial && !tally.nameOverlaps.has(posting)) continue;
      const name = posting % NAME_SLOTS;
      const topic = (posting - name) / NAME_SLOTS;
      likenessInName.set(posting, Math.max(likeness, likenessInName.get(posting) ?? 0));
      const entry = index.topics[topic] as IndexedTopic;
      if (name === 0 && startsTitle(entry)) offer(topic, share * FIELD_SCORES.titlePrefix);
      else if (name <= entry.aliasCount) {
        offer(topic, share * FIELD_SCORES.titleOrAlias);
      }
    }
    if (isInitial) continue;
    for (const posting of readPostings(index.textPostings[position])) {
      const slot = posting % TEXT_SLOTS;
      const topic = (posting - slot) / TEXT_SLOTS;
      offer(topic, share * (slot >= IN_SUMMARY ? FIELD_SCORES.summary : FIELD_SCORES.body));
      if (share === 1) (tally.mentions[topic] as number) += slot % IN_SUMMARY;
    }
  }

  index.topics.forEach((entry, topic) => {
    if (word.length >= MIN_INFIX_LETTERS && entry.title.includes(word)) {
      offer(topic, FIELD_SCORES.titleOrAlias);
    } else if (isInitial && entry.title.includes(` ${word}`) && startsTitle(entry)) {
      offer(topic, FIELD_SCORES.titlePrefix);
    }
    const score = best[topic] as number;
    (tally.scores[topic] as number) += score;
    if (score >= FIELD_SCORES.body) (tally.wordsFound[topic] as number)++;
  });
  for (const [posting, likeness] of likenessInName) {
    tally.nameOverlaps.set(posting, (tally.nameOverlaps.get(posting) ?? 0) + likeness);
  }
}

export function tallyQuery(index: SearchIndex, words: string[]): Tally {
  const size = index.topics.length;
  const tally: Tally = {
    scores: new Float64Array(size),
    wordsFound: new Uint8Array(size),
    mentions: new Uint16Array(size),
    nameOverlaps: new Map(),
  };
  const query = words.map((word, at) => ({
    word,
    matches: matchWord(index.words, word),
    isInitial: at > 0 && at === words.length - 1 && /^[a-z]$/.test(word),
  }));
  const startsTitle = prefixTest(index, query);
  for (const queryWord of query) tallyWord(index, queryWord, startsTitle, tally);
  return tally;
}
