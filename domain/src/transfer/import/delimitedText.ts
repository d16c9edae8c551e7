import Papa from 'papaparse';
import { IMPORT_LIMITS } from '../vocabulary';
import { ImportRefusal } from './refusal';
import { HEADER_SEARCH_ROWS, isBlank, locateHeader, type Row, type Sheet } from './table';

const DELIMITERS = [',', ';', '\t', '|'];
/** How much of a file's start shows what kind of table it is. */
export const SAMPLE_LENGTH = 200_000;

function parseRows(text: string, delimiter: string, maxRows: number) {
  // Splitting at \n also reads a file that mixes it with \r\n. The \r stays on the last cell.
  const { linebreak } = Papa.parse(text.slice(0, SAMPLE_LENGTH), { delimiter, preview: 1 }).meta;
  const rows: Row[] = [];
  let number = 0;
  let brokenRow: number | undefined;
  Papa.parse<string[]>(text, {
    delimiter,
    newline: linebreak === '\r' ? '\r' : '\n',
    fastMode: false,
    step: ({ data: cells, errors }, parser) => {
      number++;
      if (errors.length > 0) brokenRow = number;
      else if (!isBlank(cells)) rows.push({ number, cells });
      if (brokenRow || rows.length > maxRows) parser.abort();
    },
  });
  return { rows, brokenRow };
}

/** Title rows and decimal commas mislead a count of separators, so take the one that reveals a header. */
export function chooseDelimiter(text: string): string {
  const scores = DELIMITERS.map((delimiter) => {
    const { rows } = parseRows(text.slice(0, SAMPLE_LENGTH), delimiter, HEADER_SEARCH_ROWS);
    const header = locateHeader(rows);
    if (!header) return -1;
    const widths = new Set(rows.slice(Math.max(header.index, 0)).map(({ cells }) => cells.length));
    return header.score + 0.1 / widths.size;
  });
  const best = Math.max(...scores);
  const delimiter = DELIMITERS[scores.indexOf(best)];
  if (best < 0 || !delimiter) throw new ImportRefusal(text.trim() ? 'not_a_table' : 'empty_file');
  return delimiter;
}

/** Reads CSV, TSV and their kin. */
export function parseDelimitedText(text: string): Sheet {
  const delimiter = chooseDelimiter(text);
  const maxRows = IMPORT_LIMITS.rows + HEADER_SEARCH_ROWS;
  const { rows, brokenRow } = parseRows(text, delimiter, maxRows);
  // An open quote swallows the rows after it, so nothing past it can be trusted.
  if (brokenRow) throw new ImportRefusal('broken_quotes', { row: brokenRow });
  if (rows.length > maxRows) throw new ImportRefusal('too_many_rows', { limit: IMPORT_LIMITS.rows });
  return { name: null, rows };
}
