import type { IndexedTopic, SearchIndex } from '@/types/search';

import { foldText } from './fold';
import { MAX_MENTIONS, NAME_SLOTS } from './postings';
import { type Tally, tallyQuery } from './score';
import { keyWords, toWords } from './words';

export const MIN_QUERY_LENGTH = 2;
export const MAX_QUERY_LENGTH = 200;

/** What settles a tie in score, each part running from 0 to its weight. */
const TIE_WEIGHTS = { name: 1, title: 0.3, mentions: 0.2, ease: 0.1 };
const CARD_TITLE_SHARE = 0.8;

/** A query of filler alone may be the start of a real word, as "the" is of "theorem". */
function queryWords(query: string): string[] {
  const words = keyWords(query);
  return words.length > 0 ? words : toWords(query).slice(-1);
}

/** How nearly the query is each topic's title, and the nearest of all its names. */
function fitNames(index: SearchIndex, tally: Tally, wordCount: number) {
  const title = new Float64Array(index.topics.length);
  const nearest = new Float64Array(index.topics.length);
  for (const [posting, overlap] of tally.nameOverlaps) {
    const name = posting % NAME_SLOTS;
    const topic = (posting - name) / NAME_SLOTS;
    const { nameLengths, aliasCount } = index.topics[topic] as IndexedTopic;
    const length = nameLengths[name] as number;
    const shared = Math.min(overlap, length);
    const fit =
      (shared / (wordCount + length - shared)) * (name > aliasCount ? CARD_TITLE_SHARE : 1);
    if (name === 0) title[topic] = fit;
    if (fit > (nearest[topic] as number)) nearest[topic] = fit;
  }
  return { title, nearest };
}

/** The ids of the topics that match, best first. `docs/search.md` gives the rules. */
export function searchTopics(index: SearchIndex, query: string): string[] {
  const text = query.trim().slice(0, MAX_QUERY_LENGTH);
  const words = queryWords(text);
  if (foldText(text).length < MIN_QUERY_LENGTH || words.length === 0) return [];

  const tally = tallyQuery(index, words);
  const fits = fitNames(index, tally, words.length);
  const results: { id: string; score: number; tieBreak: number; wordsFound: number }[] = [];
  index.topics.forEach(({ id, difficulty }, topic) => {
    const score = tally.scores[topic] as number;
    if (score === 0) return;
    const tieBreak =
      TIE_WEIGHTS.name * (fits.nearest[topic] as number) +
      TIE_WEIGHTS.title * (fits.title[topic] as number) +
      TIE_WEIGHTS.mentions *
        Math.min((tally.mentions[topic] as number) / (MAX_MENTIONS * words.length), 1) +
      TIE_WEIGHTS.ease * (1 - difficulty / 2);
    results.push({ id, score, tieBreak, wordsFound: tally.wordsFound[topic] as number });
  });
  results.sort((a, b) => b.score - a.score || b.tieBreak - a.tieBreak);

  const [best] = results;
  if (!best || words.length === 1) return results.map(({ id }) => id);
  // A topic that shares only a stray word with a longer query is noise.
  return results
    .filter(({ score, wordsFound }) => wordsFound > best.wordsFound / 2 || score >= best.score / 2)
    .map(({ id }) => id);
}
