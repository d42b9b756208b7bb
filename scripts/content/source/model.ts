import type { Calculator } from '@/types/calculator';
import type { GlossaryTerm, Quiz, QuizQuestion, SolvedExample, Tip } from '@/types/practice';
import type { MarkdownBlock, SummaryItem, TopicListing } from '@/types/topic';

export interface Place {
  file: string;
  line: number;
}

export interface Problem extends Place {
  message: string;
}

/** A line such as `@check identity`: an instruction to the verifier that students never see. */
export interface Directive extends Place {
  name: string;
  argument: string;
}

/** One formula exactly as it will be printed, and where it was written. */
export interface PrintedFormula extends Place {
  latex: string;
  display: boolean;
}

/** One paragraph, heading, title, list item, cell or choice, with its marks. */
export interface Prose extends Place {
  text: string;
}

export type Directed<Item> = Item & Place & { directives: Directive[] };

/** All that the text files in one topic's folder say. */
export interface TopicSource {
  folder: string;
  listing: TopicListing;
  updatedIn: number;
  aliases: string[];
  prerequisites: string[];
  explanation: MarkdownBlock[];
  summary: Directed<SummaryItem>[];
  calculator: Calculator | null;
  examples: SolvedExample[];
  tips: Tip[];
  terms: (GlossaryTerm & Place)[];
  quiz: Omit<Quiz, 'questions'> & { questions: Directed<QuizQuestion>[] };
  /** Every formula in those files, in order. Those in a quiz's wrong choices are marked. */
  formulas: (PrintedFormula & { inWrongChoice: boolean })[];
  /** All the text that the student reads, in order. */
  prose: Prose[];
  figureUses: (Place & { figureId: string })[];
  /** The length of the explanation, a formula counting as one word. */
  wordCount: number;
  /** Where the details that concern other topics were written. */
  places: Record<'order' | 'prerequisites', Place>;
}
