export const NOTE_LIMIT = 5000;

export interface NotePreview {
  topicId: string;
  /** The title when the note was saved, for a topic that has since been withdrawn. */
  topicTitle: string;
  firstLine: string;
}

export type Readiness = 'not ready' | 'almost' | 'ready' | 'excellent';

export interface QuizAttempt {
  id: string;
  quizId: string;
  topicId: string;
  topicTitle: string;
  startedAt: string;
  finishedAt: string;
  questionIds: string[];
  /** The chosen index in each question as authored, before its choices were shuffled. */
  answers: number[];
  correct: number;
  total: number;
  percent: number;
  level: Readiness;
}

export type AttemptPreview = Omit<QuizAttempt, 'questionIds' | 'answers' | 'quizId' | 'startedAt'>;
