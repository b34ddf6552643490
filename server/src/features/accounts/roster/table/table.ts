export interface Row {
  /** From 1, as a spreadsheet or an editor numbers it. */
  line: number;
  cells: string[];
}

/** Its rows are those that are not empty. */
export interface Sheet {
  name: string | null;
  rows: Row[];
}

const INVISIBLE = /[\u00ad\u200b\u200e\u200f\u202a-\u202e\u2060\ufeff]/g;

export function withoutInvisible(text: string): string {
  return text.replace(INVISIBLE, '');
}

/** Gives no row for one that is empty, and drops the empty cells at its end. */
export function toRow(line: number, raw: string[]): Row | undefined {
  const cells = raw.map((cell) =>
    withoutInvisible(cell).replace(/\s+/g, ' ').trim(),
  );
  const width = cells.findLastIndex(Boolean) + 1;
  return width > 0 ? { line, cells: cells.slice(0, width) } : undefined;
}
