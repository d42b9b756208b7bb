/** A name posting is `topic × NAME_SLOTS + name`. */
export const NAME_SLOTS = 128;

/** A text posting is `topic × TEXT_SLOTS + mentions`, plus `IN_SUMMARY` if a card has the word. */
export const TEXT_SLOTS = 16;
export const IN_SUMMARY = 8;
export const MAX_MENTIONS = IN_SUMMARY - 1;

export function readPostings(text = ''): number[] {
  return JSON.parse(`[${text}]`) as number[];
}
