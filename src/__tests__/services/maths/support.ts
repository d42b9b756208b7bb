/** Seeded, so that a failure repeats. */
export const RUNS = { seed: 7, numRuns: 300 };

export const ascii = (text) => text.replace(/−/g, '-');

/** An outcome in the form that the case files use: its value, or "error:" and the kind. */
export const asCase = (outcome, show = ascii) =>
  outcome.ok ? show(outcome.value) : `error:${outcome.kind}`;
