/** A cell's width when it wraps wherever it can, and when it stays on one line. */
export interface WidthRange {
  least: number;
  most: number;
}

/** In a table that has to scroll anyway, cells get up to this share of the screen. */
const SCROLLING_SHARE = 0.6;

const total = (widths: number[]) => widths.reduce((sum, width) => sum + width, 0);

/** Gives each column the least that it needs, and shares the rest by how much more it could use. */
export function shareColumns(rows: WidthRange[][], room: number) {
  const columns = (rows[0] ?? []).map((_, column): WidthRange => {
    const cells = rows.flatMap((row) => row[column] ?? []);
    const least = Math.max(...cells.map((cell) => cell.least));
    return { least, most: Math.max(least + 1, ...cells.map((cell) => cell.most)) };
  });
  const spare = room - total(columns.map(({ least }) => least));
  if (spare < 0) {
    const roomy = room * SCROLLING_SHARE;
    return {
      fits: false,
      widths: columns.map(({ least, most }) => Math.max(least, Math.min(most, roomy))),
    };
  }
  const wanted = total(columns.map(({ least, most }) => most - least));
  const given = Math.min(spare, wanted);
  const surplus = (spare - given) / columns.length;
  const widths = columns.map(
    ({ least, most }) => least + (given * (most - least)) / wanted + surplus
  );
  return { fits: true, widths };
}
