import { pipeline } from 'node:stream';
import {
  describeMeasurement,
  EXPORT_KINDS,
  type ExportQuery,
  exportQuerySchema,
  phrase,
  word,
} from '@frontline/core';
import {
  type Catalog,
  english,
  type ExportColumn,
  type ExportValue,
} from '@frontline/core/catalog';
import { type Options, stringify } from 'csv-stringify';
import type { Api } from '../../platform/http/api.ts';
import { wordsFor } from '../../platform/http/language.ts';
import { type Cell, listIds, listingOf, readRows } from './queries.ts';

/** Text that a spreadsheet would turn into a number or a date. It holds no quote, so it is safe inside ="…". */
const LOOKS_NUMERIC = /^(\d[\d.,/:%e-]{0,100}|[a-z]{3}[ /-]?\d{1,4})$/i;

function csvOptions({ decimal, for: use }: ExportQuery): Options {
  return {
    // Without the mark, Excel reads UTF-8 as its own code page.
    bom: true,
    record_delimiter: 'windows',
    delimiter: decimal === ',' ? ';' : ',',
    escape_formulas: true,
    // Also those that a spreadsheet in another country takes for the end of a cell.
    quoted_match: /[,;\t\r\n]/,
    cast: {
      number: (value) => ({
        value: String(value).replace('.', decimal),
        quoted_match: null,
      }),
      string: (value) =>
        use === 'spreadsheet' && LOOKS_NUMERIC.test(value)
          ? { value: `="${value}"`, escape_formulas: false }
          : value,
    },
  };
}

const CODED: ExportColumn[] = ['status', 'step', 'role', 'state', 'hold'];

async function* wordRows(
  rows: AsyncIterable<Cell[]>,
  columns: ExportColumn[],
  query: ExportQuery,
  words: Catalog,
): AsyncGenerator<Cell[]> {
  // A program gets the API's own names, whoever asked for the file.
  const isWorded = columns.map(
    (column) => query.for === 'spreadsheet' && CODED.includes(column),
  );
  for await (const row of rows)
    yield row.map((cell, place) => {
      if (cell === null) return cell;
      if (typeof cell === 'object') return describeMeasurement(cell, words);
      return isWorded[place]
        ? word(words, phrase('export.value', { value: cell as ExportValue }))
        : cell;
    });
}

export function exportsRoutes(app: Api): void {
  for (const kind of EXPORT_KINDS)
    app.get(
      `/admin/exports/${kind}.csv`,
      {
        schema: {
          summary: `The ${kind} of a range of days, as CSV`,
          querystring: exportQuerySchema,
        },
      },
      async (request, reply) => {
        const { scope, query } = request;
        const listing = listingOf(kind, query);
        const ids = await listIds(scope, listing);
        // A program is set up for one set of headings, whoever asks for the file.
        const words = query.for === 'program' ? english : wordsFor(request);
        const names = Object.keys(listing.columns) as ExportColumn[];
        const columns = names.map((column) =>
          word(words, phrase('export.heading', { column })),
        );
        const csv = pipeline(
          wordRows(readRows(scope, listing, ids), names, query, words),
          stringify({ ...csvOptions(query), header: true, columns }),
          // A failure destroys `csv`, on which Fastify breaks the reply off.
          () => undefined,
        );
        const name = [kind, query.from, query.to].filter(Boolean).join('_');
        return reply
          .type('text/csv; charset=utf-8')
          .header('content-disposition', `attachment; filename="${name}.csv"`)
          .send(csv);
      },
    );
}
