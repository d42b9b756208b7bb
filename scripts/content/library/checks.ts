import { parseRuns } from '@/services/text/runs';

import { problemAt } from '../source/findings';
import { countWords } from '../source/inline';
import type { Place, Problem, TopicSource } from '../source/model';
import type { PublishedIds } from './publishedIds';

/** A shorter text, such as a heading or "Solve the equation", may fairly recur. */
const MIN_PARAGRAPH_WORDS = 15;

type Source = Omit<TopicSource, 'formulas'>;

/** Reports each entry that shares its key with another, and says where that other is. */
function findRepeats<Entry extends Place>(
  entries: Entry[],
  keyOf: (entry: Entry) => string | number,
  describe: (entry: Entry) => string | null
): Problem[] {
  const groups = new Map<string | number, Entry[]>();
  for (const entry of entries) {
    const group = groups.get(keyOf(entry));
    if (group) group.push(entry);
    else groups.set(keyOf(entry), [entry]);
  }
  return [...groups.values()].flatMap((group) =>
    group.flatMap((entry) => {
      const other = group.find((candidate) => candidate !== entry);
      const what = other && describe(entry);
      return what ? problemAt(entry, `${what} is also at ${other.file}:${other.line}.`) : [];
    })
  );
}

function checkUniqueness(sources: Source[]): Problem[] {
  const topics = sources.map(({ listing, places }) => ({ ...places.order, ...listing }));
  const terms = sources.flatMap((source) => source.terms);
  const paragraphs = sources.flatMap(({ prose }) => [
    ...new Map(prose.map((entry) => [entry.text, entry])).values(),
  ]);
  return [
    ...findRepeats(
      topics,
      ({ id }) => id,
      ({ id }) => `The id "${id}"`
    ),
    ...findRepeats(
      topics,
      ({ order }) => order,
      ({ order }) => `The order ${order}`
    ),
    ...findRepeats(
      terms,
      ({ id }) => id,
      ({ term }) => `The term "${term}"`
    ),
    ...findRepeats(
      paragraphs,
      ({ text }) => text,
      ({ text }) => (countWords(text) >= MIN_PARAGRAPH_WORDS ? 'This paragraph' : null)
    ),
  ];
}

function checkReferences({ prose, prerequisites, places }: Source, ids: PublishedIds): Problem[] {
  const links = prose
    .filter(({ text }) => text.includes(']('))
    .flatMap((entry) =>
      parseRuns(entry.text).flatMap((run) =>
        run.type === 'link' ? { place: entry, id: run.topicId } : []
      )
    );
  return [...prerequisites.map((id) => ({ place: places.prerequisites, id })), ...links]
    .filter(({ id }) => ids.get(id)?.withdrawn !== false)
    .map(({ place, id }) => problemAt(place, `No published topic has the id "${id}".`));
}

/** The chain of prerequisites that leads from a topic back to itself, if there is one. */
function findCycle(start: string, prerequisites: Map<string, string[]>): string[] | null {
  const chains = new Map([[start, [start]]]);
  for (const [id, chain] of chains) {
    for (const next of prerequisites.get(id) ?? []) {
      if (next === start) return [...chain, start];
      if (!chains.has(next)) chains.set(next, [...chain, next]);
    }
  }
  return null;
}

/** The rules that concern more than one topic. */
export function checkAcrossTopics(sources: Source[], ids: PublishedIds): Problem[] {
  const prerequisites = new Map(sources.map((source) => [source.listing.id, source.prerequisites]));
  const cycles = sources.flatMap(({ listing, places }) => {
    const cycle = findCycle(listing.id, prerequisites);
    return cycle
      ? problemAt(places.prerequisites, `The prerequisites form a cycle: ${cycle.join(' > ')}.`)
      : [];
  });
  return [
    ...checkUniqueness(sources),
    ...sources.flatMap((source) => checkReferences(source, ids)),
    ...cycles,
  ];
}
