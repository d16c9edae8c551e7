import type { PlainDate } from '../../shared/calendar';
import { dateInOrder, parseDate, resolveDate } from '../cells/dates';
import type { DateOrder } from '../vocabulary';
import type { Columns } from './columns';
import { ImportRefusal, RowProblem } from './refusal';
import type { Row } from './table';

export const dateCell = (columns: Columns, row: Row): string =>
  columns.text(row, columns.has('date') ? 'date' : 'start');

/** The one order that the column's dates allow. Null if none of them depends on it. */
export function settleDateOrder(columns: Columns, chosen: DateOrder | undefined): DateOrder | null {
  const dates = columns.table.rows.flatMap((row) => {
    const value = dateCell(columns, row);
    const written = parseDate(value);
    return written?.form === 'numbers' ? [{ row: row.number, value, parts: written.parts }] : [];
  });
  if (dates.length === 0) return null;
  if (chosen) return chosen;

  const fitsOnly = (order: DateOrder, other: DateOrder) =>
    dates.some(({ parts }) => dateInOrder(parts, order) && !dateInOrder(parts, other));
  const [dayFirst, monthFirst] = [fitsOnly('dmy', 'mdy'), fitsOnly('mdy', 'dmy')];
  const orders: DateOrder[] = dayFirst === monthFirst ? ['dmy', 'mdy'] : [dayFirst ? 'dmy' : 'mdy'];
  // In 26-03-02, 26-03-04 it is the last part that moves like a day.
  const distinct = (at: 0 | 2) => new Set(dates.map(({ parts }) => parts[at])).size;
  if (distinct(0) < distinct(2) && dates.some(({ parts }) => dateInOrder(parts, 'ymd'))) orders.push('ymd');

  const examples = dates
    .map(({ row, value, parts }) => ({
      row,
      value,
      readings: orders.map((order) => dateInOrder(parts, order)),
    }))
    .filter(({ readings }) => new Set(readings).size > 1);
  const example = examples.find(({ readings }) => readings.every(Boolean)) ?? examples[0];
  if (!example) return orders[0] ?? null;
  throw new ImportRefusal('ambiguous_date_order', {
    row: example.row,
    value: example.value,
    choices: orders.map((answer, index) => ({ answer, reading: example.readings[index] ?? '' })),
  });
}

export function readDate(columns: Columns, row: Row, order: DateOrder | null): PlainDate | RowProblem {
  const cell = dateCell(columns, row);
  if (!cell) return new RowProblem('missing_date');
  const written = parseDate(cell);
  return (
    resolveDate(written, order) ??
    new RowProblem(written?.form === 'yearless' ? 'missing_year' : 'invalid_date', cell)
  );
}
