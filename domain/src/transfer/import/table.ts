import { looksLikeDate } from '../cells/dates';
import { IMPORT_LIMITS } from '../vocabulary';
import { meaningOfHeader, unitInHeader } from '../words/headers';
import { ImportRefusal } from './refusal';

export interface Row {
  /** As a spreadsheet numbers it. */
  number: number;
  cells: readonly string[];
}

/** The rows of one sheet that are not blank. */
export interface Sheet {
  name: string | null;
  rows: readonly Row[];
}

export interface Table {
  /** Blank where the file has no header. */
  headers: readonly string[];
  rows: readonly Row[];
}

/** How far down a header is looked for. */
export const HEADER_SEARCH_ROWS = 50;

export const isBlank = (cells: readonly string[]): boolean => cells.every((cell) => !cell.trim());

const hasDate = ({ cells }: Row) => cells.some((cell) => looksLikeDate(cell.trim()));
const filledCount = ({ cells }: Row) => cells.filter((cell) => cell.trim()).length;

function headerScore({ cells }: Row): number {
  const meanings = new Set(cells.slice(0, IMPORT_LIMITS.columns).map(meaningOfHeader));
  meanings.delete(undefined);
  const namesDate = meanings.has('date') || meanings.has('start');
  return meanings.size > 1 && namesDate ? meanings.size + 2 : meanings.size;
}

/**
 * Where the header is (-1 for none) and how sure that is. Where no header is recognised, the data
 * begins at the first dated row, and the row above is taken for a header in an unknown language.
 */
export function locateHeader(rows: readonly Row[]): { index: number; score: number } | null {
  const top = rows.slice(0, HEADER_SEARCH_ROWS);
  const dated = top.map((row) => filledCount(row) > 1 && hasDate(row));
  // A header holds no date, which tells it from "Exported, 2026-03-02" and from a row of data.
  const scores = top.map((row, index) => (dated[index] ? 0 : headerScore(row)));
  const best = Math.max(0, ...scores);
  if (best > 1) return { index: scores.indexOf(best), score: best };

  const first = dated.indexOf(true);
  if (first < 0) {
    const lone = scores.indexOf(1);
    return lone >= 0 && top.slice(lone + 1).some(hasDate) ? { index: lone, score: 0 } : null;
  }
  const above = top[first - 1];
  return above && filledCount(above) > 1 ? { index: first - 1, score: 1 } : { index: -1, score: 0.5 };
}

const TOTAL =
  /^(grand )?(totals?|totale|totaal|totalt|subtotal|sum|summe|gesamt|somme|suma|soma|razem|итого|average)( \S+)?:?$/i;

const isTotal = (row: Row) =>
  TOTAL.test(row.cells.find((cell) => cell.trim())?.trim() ?? '') && !hasDate(row);

/** A second header row, such as ",(min),kg". */
const isUnitsRow = ({ cells }: Row) =>
  cells.every((cell) => cell.length <= 20 && !/\d\d/.test(cell)) && cells.some(unitInHeader);

export function toTable({ rows }: Sheet): Table {
  const header = locateHeader(rows);
  if (!header) throw new ImportRefusal(rows.length === 0 ? 'empty_file' : 'not_a_table');
  const headers = rows[header.index]?.cells.map((cell) => cell.trim());
  // Sheets pasted one below another repeat their header.
  const repeatsHeader = ({ cells }: Row) => headers?.every((text, at) => (cells[at] ?? '').trim() === text);
  const below = rows[header.index + 1];
  const units = headers && below && isUnitsRow(below) ? below : undefined;
  const body = rows
    .slice(header.index + 1)
    .filter((row) => row !== units && !repeatsHeader(row) && !isTotal(row));
  if (body.length > IMPORT_LIMITS.rows)
    throw new ImportRefusal('too_many_rows', { limit: IMPORT_LIMITS.rows });

  const width = headers?.length ?? body.reduce((widest, { cells }) => Math.max(widest, cells.length), 0);
  if (width > IMPORT_LIMITS.columns) {
    throw new ImportRefusal('too_many_columns', { limit: IMPORT_LIMITS.columns });
  }
  const withUnit = (text: string, at: number) => {
    const unit = units?.cells[at]?.replace(/[()[\]]/g, '').trim();
    return unit ? `${text} (${unit})` : text;
  };
  return { headers: headers?.map(withUnit) ?? Array<string>(width).fill(''), rows: body };
}
