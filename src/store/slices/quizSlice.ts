import { randomUUID } from 'expo-crypto';
import type { StateCreator } from 'zustand';

import type { Printable } from '@/services/content';
import { saveAttempt } from '@/services/database/attempts';
import { drawQuestions, markQuiz, type DrawnQuestion } from '@/services/quiz';
import type { Practice } from '@/types/practice';
import type { TopicListing } from '@/types/topic';

export interface QuizRun {
  attemptId: string;
  topic: TopicListing;
  practice: Printable<Practice>;
  startedAt: string;
  questions: DrawnQuestion[];
  /** The chosen positions so far, as shown. */
  picks: number[];
  /** The question on screen. */
  position: number;
  saveFailed: boolean;
}

export interface QuizSlice {
  quizRun: QuizRun | null;
  startQuiz(topic: TopicListing, practice: Printable<Practice>): void;
  /** Only the first pick for a question counts. The last one finishes and saves the attempt. */
  pickChoice(pick: number): void;
  goToNextQuestion(): void;
  saveQuizRun(): Promise<void>;
}

export const createQuizSlice: StateCreator<QuizSlice> = (set, get) => ({
  quizRun: null,
  startQuiz: (topic, practice) =>
    set({
      quizRun: {
        attemptId: randomUUID(),
        topic,
        practice,
        startedAt: new Date().toISOString(),
        questions: drawQuestions(practice.quiz.questions, Math.random),
        picks: [],
        position: 0,
        saveFailed: false,
      },
    }),
  pickChoice(pick) {
    const run = get().quizRun;
    if (!run || run.picks.length > run.position) return;
    const picks = [...run.picks, pick];
    set({ quizRun: { ...run, picks } });
    if (picks.length === run.questions.length) void get().saveQuizRun();
  },
  goToNextQuestion() {
    const run = get().quizRun;
    if (run) set({ quizRun: { ...run, position: run.picks.length } });
  },
  async saveQuizRun() {
    const run = get().quizRun;
    if (!run) return;
    const saveFailed = await saveAttempt({
      id: run.attemptId,
      quizId: run.practice.quiz.id,
      topicId: run.topic.id,
      topicTitle: run.topic.title,
      startedAt: run.startedAt,
      finishedAt: new Date().toISOString(),
      ...markQuiz(run.questions, run.picks),
    }).then(
      () => false,
      () => true
    );
    const latest = get().quizRun;
    if (latest?.attemptId === run.attemptId) set({ quizRun: { ...latest, saveFailed } });
  },
});
