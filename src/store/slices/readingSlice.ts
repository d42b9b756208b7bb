import type { StateCreator } from 'zustand';

import { storedValue } from '@/services/storage';
import { visitSchema, type Visit } from '@/types/preferences';
import type { TopicSection } from '@/types/routes';

const VISIT_LIMIT = 200;
const stored = storedValue('visits', visitSchema.array(), []);

export interface ReadingSlice {
  /** Most recent first. */
  visits: Visit[];
  loadVisits(): Promise<void>;
  recordVisit(topicId: string, section: TopicSection): void;
  recordPlace(topicId: string, section: TopicSection, place: number): void;
}

export const createReadingSlice: StateCreator<ReadingSlice> = (set, get) => {
  const keep = (visits: Visit[]) => {
    set({ visits });
    // A lost scroll position is not worth interrupting the reader for.
    stored.save(visits).catch(() => undefined);
  };
  return {
    visits: [],
    loadVisits: async () => set({ visits: await stored.load() }),
    recordVisit(topicId, section) {
      const { visits } = get();
      const places = visits.find((visit) => visit.topicId === topicId)?.places ?? {};
      const others = visits.filter((visit) => visit.topicId !== topicId);
      keep([{ topicId, section, places }, ...others].slice(0, VISIT_LIMIT));
    },
    recordPlace: (topicId, section, place) =>
      keep(
        get().visits.map((visit) =>
          visit.topicId === topicId
            ? { ...visit, places: { ...visit.places, [section]: place } }
            : visit
        )
      ),
  };
};
