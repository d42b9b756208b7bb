import type { IndexedTopic, SearchIndex } from '@/types/search';
import { type Topic, topicListingSchema } from '@/types/topic';

import { IN_SUMMARY, MAX_MENTIONS, NAME_SLOTS, TEXT_SLOTS } from './postings';
import { readableText } from './readable';
import { keyWords, toWords, withoutFiller } from './words';

type SearchableTopic = Pick<
  Topic,
  'id' | 'title' | 'level' | 'aliases' | 'summary' | 'explanation'
>;

type Postings = Map<string, number[]>;

function post(postings: Postings, word: string, posting: number): void {
  const list = postings.get(word);
  if (list) list.push(posting);
  else postings.set(word, [posting]);
}

function indexText(topic: SearchableTopic, position: number, postings: Postings): void {
  const text = readableText(topic);
  const summary = withoutFiller(toWords(text.summary));
  const mentions = new Map<string, number>();
  for (const word of [...summary, ...withoutFiller(toWords(text.body))]) {
    mentions.set(word, Math.min((mentions.get(word) ?? 0) + 1, MAX_MENTIONS));
  }
  const inSummary = new Set(summary);
  for (const [word, count] of mentions) {
    post(postings, word, position * TEXT_SLOTS + (inSummary.has(word) ? IN_SUMMARY : 0) + count);
  }
}

function indexNames(topic: SearchableTopic, position: number, postings: Postings): IndexedTopic {
  const names = [topic.title, ...topic.aliases, ...topic.summary.map(({ title }) => title)]
    .slice(0, NAME_SLOTS)
    .map(keyWords);
  names.forEach((words, name) => {
    for (const word of words) post(postings, word, position * NAME_SLOTS + name);
  });
  return {
    id: topic.id,
    difficulty: topicListingSchema.shape.level.options.indexOf(topic.level),
    title: keyWords(topic.title).join(' '),
    aliasCount: topic.aliases.length,
    nameLengths: names.map((words) => words.length),
  };
}

/** Indexes topics for `searchTopics`. Their order settles the last ties. */
export function buildSearchIndex(topics: SearchableTopic[]): SearchIndex {
  const inNames: Postings = new Map();
  const inText: Postings = new Map();
  const indexed = topics.map((topic, position) => {
    indexText(topic, position, inText);
    return indexNames(topic, position, inNames);
  });
  const words = [...new Set([...inNames.keys(), ...inText.keys()])].sort();
  return {
    topics: indexed,
    words,
    namePostings: words.map((word) => inNames.get(word)?.join() ?? ''),
    textPostings: words.map((word) => inText.get(word)?.join() ?? ''),
  };
}
