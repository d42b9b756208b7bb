import type { GlossaryTerm } from '@/types/practice';

import { foldText } from './fold';

/** Finds glossary terms: those that start with the query, then contain it, then are defined by it. */
export function prepareTermFinder(terms: GlossaryTerm[]): (query: string) => GlossaryTerm[] {
  const entries = terms.map((entry) => ({
    entry,
    name: foldText(entry.term),
    definition: foldText(entry.definition.replace(/\$[^$]*\$/g, ' ')),
  }));
  return (query) => {
    const wanted = foldText(query);
    const ranks: GlossaryTerm[][] = [[], [], []];
    for (const { entry, name, definition } of entries) {
      const found = [name.startsWith(wanted), name.includes(wanted), definition.includes(wanted)];
      ranks[found.indexOf(true)]?.push(entry);
    }
    return ranks.flat();
  };
}
