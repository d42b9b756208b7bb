import type { ShownNumber } from '@/services/maths/format';

import { AnswerCard, AnswerLine, fitsLarge } from './Answer';

interface Props {
  title: string;
  values: { name: string; value: ShownNumber }[];
}

/** A solver's answer, one unknown or root to a line. */
export function Unknowns({ title, values }: Props) {
  const lines = values.map(({ name, value }) => ({
    text: `${name} ${value.isRounded ? '≈' : '='} ${value.text}`,
    note: value.decimal,
  }));
  return (
    <AnswerCard title={title} spoken={lines.map(({ text }) => text).join(', ')}>
      {lines.map((line, index) => (
        <AnswerLine key={index} {...line} small={!lines.every(({ text }) => fitsLarge(text))} />
      ))}
    </AnswerCard>
  );
}

/** A solver's answer when it is words, such as "no real roots". */
export function Verdict({ text, reason }: { text: string; reason: string }) {
  return (
    <AnswerCard title="Result" spoken={text}>
      <AnswerLine text={text} note={reason} />
    </AnswerCard>
  );
}
