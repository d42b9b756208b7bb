import { countCharacters } from '@/services/text/countCharacters';
import { formatCount } from '@/services/text/formatCount';

const MIN_MESSAGE_LENGTH = 10;
export const MAX_MESSAGE_LENGTH = 2000;

export interface MessageCheck {
  /** Characters as a reader counts them, without the blank space at either end. */
  length: number;
  /** Why the message cannot be sent, or null when it can. */
  error: string | null;
}

const characters = (count: number) => `${formatCount(count)} character${count === 1 ? '' : 's'}`;

function lengthError(length: number): string | null {
  if (length === 0) return `Write a message of at least ${characters(MIN_MESSAGE_LENGTH)}.`;
  if (length < MIN_MESSAGE_LENGTH) {
    const missing = MIN_MESSAGE_LENGTH - length;
    return `Write at least ${characters(MIN_MESSAGE_LENGTH)}: ${missing} more to go.`;
  }
  if (length > MAX_MESSAGE_LENGTH) {
    const excess = characters(length - MAX_MESSAGE_LENGTH);
    return `Cut ${excess}: the limit is ${formatCount(MAX_MESSAGE_LENGTH)}.`;
  }
  return null;
}

export function checkMessage(message: string): MessageCheck {
  const length = countCharacters(message.trim());
  return { length, error: lengthError(length) };
}
