import { ImportRefusal } from '@hub/domain/transfer/import/refusal';
import { isBlank, type Sheet } from '@hub/domain/transfer/import/table';
import { IMPORT_LIMITS } from '@hub/domain/transfer/vocabulary';
import { zipSync } from 'fflate';
import readExcelFile from 'read-excel-file/universal';
import { unpackWorkbook } from './unpackWorkbook';

const LAST_SPREADSHEET_ROW = 1_048_576;
const MAX_GRID_CELLS = IMPORT_LIMITS.rows * IMPORT_LIMITS.columns;
const ADDRESSED_TAG = /<(?:\w+:)?(?:c|row)\s[^<>]*?\br=["']([A-Z]*)(\d+)["'][^<>]*>/g;
/** Day zero of the two date systems. A time or a duration is a date just after one of them. */
const EPOCHS = [Date.UTC(1899, 11, 30), Date.UTC(1904, 0, 1)];
const LONGEST_DURATION_SECONDS = 31 * 86_400;

const columnNumber = (letters: string) =>
  [...letters].reduce((number, letter) => number * 26 + parseInt(letter, 36) - 9, 0);

/** The library fills in every gap, so two far-apart cells would make a grid of billions. */
function checkExtent(xml: string) {
  let [rows, columns] = [0, 0];
  for (const [tag, letters = '', digits] of xml.matchAll(ADDRESSED_TAG)) {
    if (Number(digits) > LAST_SPREADSHEET_ROW) throw new ImportRefusal('not_a_table');
    if (!letters || tag.endsWith('/>')) continue;
    rows = Math.max(rows, Number(digits));
    columns = Math.max(columns, columnNumber(letters));
  }
  if (rows * columns <= MAX_GRID_CELLS) return;
  throw columns > IMPORT_LIMITS.columns
    ? new ImportRefusal('too_many_columns', { limit: IMPORT_LIMITS.columns })
    : new ImportRefusal('too_many_rows', { limit: IMPORT_LIMITS.rows });
}

function prepare(path: string, content: Buffer): Buffer {
  const xml = content.toString('latin1');
  if (!xml.includes('sheetData') || path.endsWith('sharedStrings.xml')) return content;
  checkExtent(xml);
  // The library would read an ISO date cell in the server's time zone. As text it keeps its day.
  return Buffer.from(xml.replace(/(<(?:\w+:)?c\s[^<>]*?\bt=)"d"/g, '$1"str"'), 'latin1');
}

/** The library gives dates, times and durations alike as moments in UTC. */
function momentToText(moment: Date): string {
  const rounded = Math.round(moment.getTime() / 1000) * 1000;
  if (Number.isNaN(rounded)) return '#';
  const seconds = EPOCHS.map((epoch) => (rounded - epoch) / 1000).find(
    (since) => since >= 0 && since < LONGEST_DURATION_SECONDS,
  );
  const [date, time = ''] = new Date(rounded).toISOString().split(/[T.]/);
  if (seconds === undefined) return `${date} ${time}`.replace(' 00:00:00', '');
  // Someone who typed 45:10 got 45 hours. Without the seconds it reads as they typed it.
  return `${String(Math.floor(seconds / 3600)).padStart(2, '0')}${time.slice(2).replace(/:00$/, '')}`;
}

function cellToText(cell: unknown): string {
  if (cell instanceof Date) return momentToText(cell);
  // A formula leaves 89.99999999999999 where the sheet shows 90.
  return typeof cell === 'number' ? String(Number(cell.toPrecision(12))) : String(cell ?? '');
}

export async function readWorkbook(bytes: Buffer): Promise<Sheet[]> {
  try {
    // Packed anew, so that the library reads exactly what was measured.
    const files = [...unpackWorkbook(bytes)].map(([path, content]) => [path, prepare(path, content)]);
    const sheets = await readExcelFile(new Blob([zipSync(Object.fromEntries(files), { level: 0 })]), {
      trim: false,
    });
    return sheets.map(({ sheet, data }) => ({
      name: sheet,
      rows: data.flatMap((row, index) => {
        const cells = row.map(cellToText);
        return isBlank(cells) ? [] : [{ number: index + 1, cells }];
      }),
    }));
  } catch (error) {
    throw error instanceof ImportRefusal ? error : new ImportRefusal('not_a_table');
  }
}
