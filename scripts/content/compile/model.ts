import type { Figure } from '@/types/figure';

import type { Problem, TopicSource } from '../source/model';
import type { RawFormula } from '../typeset/model';

/** All that can be worked out from one topic's folder alone. It is plain JSON, so it caches. */
export interface CompiledTopic {
  folder: string;
  source: Omit<TopicSource, 'formulas'> | null;
  figures: Figure[];
  /** Each formula with its `formulaKey`. */
  formulas: [key: string, formula: RawFormula][];
  problems: Problem[];
}
