import { randomUUID } from 'expo-crypto';

import { withUserData } from './connection';

export interface PastCalculation {
  id: string;
  expression: string;
  result: string;
}

/** Newest first. A trigger on the table keeps the newest 20. */
export function listCalculations(): Promise<PastCalculation[]> {
  return withUserData((database) =>
    database.getAllAsync<PastCalculation>(
      'SELECT id, expression, result FROM calc_history ORDER BY rowid DESC'
    )
  );
}

export async function saveCalculation(expression: string, result: string): Promise<void> {
  const row = [randomUUID(), expression, result, new Date().toISOString()];
  await withUserData((database) =>
    database.runAsync('INSERT INTO calc_history VALUES (?, ?, ?, ?)', row)
  );
}
