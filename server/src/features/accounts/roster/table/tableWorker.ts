import { isUtf8 } from 'node:buffer';
import { ROSTER_LIMITS } from '@frontline/core';
import { HttpError, refusal } from '../../../../platform/http/errors.ts';
import { ROWS_SEARCHED } from './headings.ts';
import { findDelimiter, readDelimited } from './readDelimited.ts';
import { readWorkbook } from './readWorkbook.ts';
import type { Sheet } from './table.ts';

export interface Table {
  /** Those that are not empty. */
  sheets: Sheet[];
  isEncodingAssumed: boolean;
}

/** An error loses its class between threads, so a refusal travels as its phrase. */
export type TableReply = Table | { refused: HttpError['phrase'] };

/** What Excel writes as plain "CSV" in the Americas and western Europe. */
const EXCEL_CSV = 'windows-1252';

function encodingOf(bytes: Buffer): string {
  const mark = bytes.toString('hex', 0, 2);
  if (mark === 'fffe') return 'utf-16le';
  if (mark === 'feff') return 'utf-16be';
  return isUtf8(bytes) ? 'utf-8' : EXCEL_CSV;
}

async function read(bytes: Buffer): Promise<Table> {
  const signature = bytes.toString('hex', 0, 4);
  if (signature === 'd0cf11e0') throw refusal('unreadable_table.old');
  if (signature === '504b0304') {
    const sheets = await readWorkbook(bytes).catch((error: unknown) => {
      throw error instanceof HttpError
        ? error
        : refusal('unreadable_table.workbook');
    });
    return { sheets, isEncodingAssumed: false };
  }
  const encoding = encodingOf(bytes);
  const text = new TextDecoder(encoding).decode(bytes);
  // Some HR systems call a web page ".xls".
  if (text.includes('\0') || /^\s*(<[!?a-z]|%PDF)/i.test(text))
    throw refusal('unreadable_table.format');
  const rows = readDelimited(text, findDelimiter(text).delimiter);
  return {
    sheets: [{ name: null, rows }],
    isEncodingAssumed: encoding === EXCEL_CSV,
  };
}

export default async function readInWorker(
  bytes: Uint8Array,
): Promise<TableReply> {
  try {
    const table = await read(Buffer.from(bytes));
    const sheets = table.sheets.flatMap(({ name, rows }) =>
      rows.length > 0
        ? // Enough to tell that there are too many, if this is the sheet that is chosen.
          { name, rows: rows.slice(0, ROSTER_LIMITS.rows + 2 * ROWS_SEARCHED) }
        : [],
    );
    return { ...table, sheets };
  } catch (error) {
    if (error instanceof HttpError) return { refused: error.phrase };
    throw error;
  }
}
