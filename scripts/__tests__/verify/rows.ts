/** Reads a table with one case to a line and `¦` between cells. */
export const cells = (table: string) =>
  table
    .trim()
    .split('\n')
    .map((line) => line.split('¦').map((cell) => cell.trim()));

/** The same from a template, in which LaTeX needs no escapes. */
export const rows = (table: TemplateStringsArray) => cells(table.raw.join(''));
