import { ROSTER_LIMITS } from '@frontline/core';
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import readExcelFile from 'read-excel-file/node';
import { refusal } from '../../../../platform/http/errors.ts';
import { toRow, type Sheet } from './table.ts';

const MAX_PARTS = 1000;
/** The reader fills in every cell up to the furthest one. */
const MAX_CELLS = 5_000_000;

const tags = (name: string) => new RegExp(`<(?:\\w+:)?${name}\\s[^<>]*>`, 'g');
const attribute = (tag: string, name: string) =>
  new RegExp(`\\s${name}=(["'])(.*?)\\1`).exec(tag)?.[2];

/** A cell that holds a whole number, perhaps as a formula's result. */
const WHOLE_NUMBER =
  /(<(?:\w+:)?c\s[^<>]*>)(\s*(?:<(?:\w+:)?f\b[^<>]*>(?:[^<]*<\/(?:\w+:)?f>)?)?\s*<(?:\w+:)?v>)(\d+)(?:\.0+)?(?=<)/g;

/** Only the parts that hold cells. Each is cut off at the size that it declares. */
function unzip(bytes: Uint8Array): Record<string, Uint8Array> {
  let [size, count] = [0, 0];
  return unzipSync(bytes, {
    filter({ name, originalSize }) {
      if (!/^xl\/.*\.(xml|rels)$/.test(name)) return false;
      size += originalSize;
      if (size > ROSTER_LIMITS.unzippedBytes || ++count > MAX_PARTS)
        throw refusal('too_large.workbook');
      return true;
    },
  });
}

/** By style, a format such as `00000` or `"E"0000`, as it shows 0. */
function readZeroFormats(styles: string): (string | undefined)[] {
  const formats = new Map(
    styles
      .match(tags('numFmt'))
      ?.map((tag) => [
        attribute(tag, 'numFmtId'),
        /^(?:(?:&quot;|\\)[A-Za-z-]+(?:&quot;)?)*0{2,}$/
          .exec(attribute(tag, 'formatCode')?.split(/;@$/)[0] ?? '')?.[0]
          .replace(/&quot;|\\/g, ''),
      ]),
  );
  const cellStyles = styles.split(/<\/?(?:\w+:)?cellXfs\b/)[1] ?? '';
  return (cellStyles.match(/<(?:\w+:)?xf\b[^<>]*>/g) ?? []).map((tag) =>
    formats.get(attribute(tag, 'numFmtId')),
  );
}

/** Excel stores 00042 as 42 with a format, and the reader does not apply formats. */
function showZeros(sheet: string, formats: (string | undefined)[]): string {
  if (!formats.some(Boolean)) return sheet;
  return sheet.replace(
    WHOLE_NUMBER,
    (whole, cell: string, between: string, digits: string) => {
      const format = formats[Number(attribute(cell, 's'))];
      if (!format || (attribute(cell, 't') ?? 'n') !== 'n') return whole;
      const prefix = format.replace(/0+$/, '');
      const padded = digits.padStart(format.length - prefix.length, '0');
      return `${cell}${between}${prefix}${padded}`;
    },
  );
}

function refuseFarCells(sheet: string): void {
  let [rows, columns] = [0, 1];
  for (const [tag] of sheet.matchAll(tags('(?:row|c)'))) {
    const [, letters = '', row = 0] =
      /\sr=["']([A-Za-z]*)(\d+)/.exec(tag) ?? [];
    // A cell that has only a style widens nothing.
    if (letters && tag.endsWith('/>')) continue;
    rows = Math.max(rows, Number(row));
    columns = Math.max(
      columns,
      [...letters].reduce((sum, at) => sum * 26 + parseInt(at, 36) - 9, 0),
    );
  }
  if (rows * columns > MAX_CELLS) throw refusal('too_large.workbook');
}

function textOf(cell: unknown): string {
  if (cell instanceof Date) return cell.toISOString().slice(0, 10);
  return typeof cell === 'string' ? cell : '';
}

export async function readWorkbook(bytes: Uint8Array): Promise<Sheet[]> {
  const parts = unzip(bytes);
  const styles = strFromU8(parts['xl/styles.xml'] ?? new Uint8Array());
  const formats = readZeroFormats(styles);
  for (const [name, part] of Object.entries(parts)) {
    const xml = strFromU8(part);
    if (!xml.includes('sheetData')) continue;
    refuseFarCells(xml);
    parts[name] = strToU8(showZeros(xml, formats));
  }
  const sheets = await readExcelFile(
    Buffer.from(zipSync(parts, { level: 0 })),
    {
      parseNumber: (text) =>
        /^\d+(\.\d+(E.+)?|E.+)$/i.test(text) ? String(Number(text)) : text,
    },
  );
  return sheets.map(({ sheet, data }) => ({
    name: sheet,
    rows: data.flatMap((cells, at) => toRow(at + 1, cells.map(textOf)) ?? []),
  }));
}
