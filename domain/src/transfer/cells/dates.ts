import { EARLIEST_DATE, LATEST_DATE, addDays, type PlainDate } from '../../shared/calendar';
import { foldText } from '../../shared/text';
import type { DateOrder } from '../vocabulary';
import { monthNamed } from '../words/months';
import { TIME_IN_DATE } from './clock';

type Triple = readonly [string, string, string];

/** A date as its cell spells it. Only `numbers` needs to know the order of its parts. */
export type WrittenDate =
  { form: 'plain' | 'serial'; date: PlainDate } | { form: 'numbers'; parts: Triple } | { form: 'yearless' };

const LONGEST_DATE = 100;
const SERIAL_EPOCH = '1899-12-30';
const CENTURY_PIVOT = 69;

function dateFrom(yearText: string, month: string | number, day: string): PlainDate | null {
  if (yearText.length !== 2 && yearText.length !== 4) return null;
  const written = Number(yearText);
  const year = yearText.length === 4 ? written : written + (written < CENTURY_PIVOT ? 2000 : 1900);
  const date = `${year}-${String(month).padStart(2, '0')}-${day.padStart(2, '0')}`;
  const moment = new Date(Date.UTC(year, Number(month) - 1, Number(day)));
  const exists = moment.getUTCMonth() === Number(month) - 1 && moment.getUTCDate() === Number(day);
  return exists && date.length === 10 && date >= EARLIEST_DATE && date <= LATEST_DATE ? date : null;
}

export function dateInOrder([first, second, third]: Triple, order: DateOrder): PlainDate | null {
  if (order === 'ymd') return dateFrom(first, second, third);
  return order === 'dmy' ? dateFrom(third, second, first) : dateFrom(third, first, second);
}

const plain = (date: PlainDate | null): WrittenDate | null => (date ? { form: 'plain', date } : null);

/** A weekday can look like a month ("mar" is a Tuesday in Spanish), but it comes first. */
const lastMonthIn = (text: string) => (text.match(/\p{L}+/gu) ?? []).map(monthNamed).filter(Boolean).pop();

/** Reads the day that is written. A time and a zone beside it change nothing. */
export function parseDate(cell: string): WrittenDate | null {
  if (cell.length > LONGEST_DATE) return null;
  if (/^[2-7]\d{4}([.,]\d+)?$/.test(cell)) {
    return { form: 'serial', date: addDays(SERIAL_EPOCH, Number(cell.slice(0, 5))) };
  }
  const text = foldText(cell)
    .replace(/^((?:19|20)\d\d)(\d\d)(\d\d)(?:t?\d{4,6}z?)?$/, '$1-$2-$3')
    .replace(TIME_IN_DATE, ' ');
  const [first, second, third, ...rest] = text.match(/\d+/g) ?? [];
  if (first === undefined) return null;

  if (second !== undefined && third !== undefined) {
    // All that may follow is a time with dots, as in "2.3.2026 19.30".
    if (rest.length > 0 && !/^\D*\d+\D+\d+\D+\d+\D+\d\d?\.\d\d(\.\d\d)?\D*$/.test(text)) return null;
    if (lastMonthIn(/\d\D+\d+\D+\d/.exec(text)?.[0] ?? '')) return null;
    if (first.length === 4) return plain(dateFrom(first, second, third));
    return first.length <= 2 && second.length <= 2
      ? { form: 'numbers', parts: [first, second, third] }
      : null;
  }

  const month = lastMonthIn(text.replace(/\D*$/, second === undefined ? '$&' : ''));
  if (second === undefined) return month && first.length <= 2 ? { form: 'yearless' } : null;
  if (!month) return /^\d\d?[./]\d\d?\.?$/.test(text) ? { form: 'yearless' } : null;
  return plain(first.length === 4 ? dateFrom(first, month, second) : dateFrom(second, month, first));
}

export function resolveDate(written: WrittenDate | null, order: DateOrder | null): PlainDate | null {
  if (!written || written.form === 'yearless') return null;
  return written.form === 'numbers' ? dateInOrder(written.parts, order ?? 'dmy') : written.date;
}

/** Whether a cell is a date whatever its column is called. Any five digits would pass for a serial. */
export function looksLikeDate(cell: string): boolean {
  if (!/^[\p{L}\p{M}\d\s.,:/+'()°-]{6,50}$/u.test(cell)) return false;
  const written = parseDate(cell);
  return written?.form !== 'serial' && Boolean(resolveDate(written, 'dmy') ?? resolveDate(written, 'mdy'));
}
