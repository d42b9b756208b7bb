import { useState } from 'react';

/** What was typed into a tool, and its answer. An edit clears the answer, so none is ever stale. */
export function useToolForm<Input, Answer>(blank: Input, solve: (input: Input) => Answer) {
  const [form, setForm] = useState<{ input: Input; answer?: Answer }>({ input: blank });
  return {
    ...form,
    edit: (change: Partial<Input>) => setForm(({ input }) => ({ input: { ...input, ...change } })),
    submit: () => setForm(({ input }) => ({ input, answer: solve(input) })),
  };
}
