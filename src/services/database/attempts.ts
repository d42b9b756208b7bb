import type { AttemptPreview, QuizAttempt } from '@/types/saved';

import { withUserData } from './connection';

export async function saveAttempt(attempt: QuizAttempt): Promise<void> {
  await withUserData((database) =>
    database.runAsync('INSERT OR IGNORE INTO quiz_attempts VALUES (?,?,?,?,?,?,?,?,?,?,?,?)', [
      attempt.id,
      attempt.quizId,
      attempt.topicId,
      attempt.topicTitle,
      attempt.startedAt,
      attempt.finishedAt,
      JSON.stringify(attempt.questionIds),
      JSON.stringify(attempt.answers),
      attempt.correct,
      attempt.total,
      attempt.percent,
      attempt.level,
    ])
  );
}

/** The newest attempts, newest first. */
export function listAttempts(limit: number): Promise<AttemptPreview[]> {
  return withUserData((database) =>
    database.getAllAsync<AttemptPreview>(
      `SELECT id, topic_id AS topicId, topic_title AS topicTitle, finished_at AS finishedAt,
       correct, total, percent, level FROM quiz_attempts ORDER BY rowid DESC LIMIT ?`,
      [limit]
    )
  );
}
