import type { ImportRefusalBody } from '../preview';
import type { ProblemCode } from '../vocabulary';

const MESSAGES = {
  empty_file: 'The file is empty.',
  not_a_table: 'The file is not a CSV, TSV or xlsx table of sessions.',
  unsupported_workbook: 'The workbook is in the old xls format or has a password. Save it as xlsx or CSV.',
  broken_quotes: 'A quoted cell is not closed properly.',
  file_too_large: 'The file is larger than the limit.',
  unpacked_too_large: 'The workbook unpacks to more than the limit.',
  too_many_rows: 'The file has more rows than the limit.',
  too_many_columns: 'The file has more columns than the limit.',
  too_much_detail: 'The file has more rounds, submissions and drills than the limit.',
  too_complex: 'The file takes too much time or memory to read.',
  unknown_sheet: 'The workbook has no sheet of that name.',
  missing_columns: 'No column was found for the date or the duration. Send a mapping.',
  ambiguous_date_order: 'The dates can be read in more than one order. Send dateOrder.',
  ambiguous_duration_unit: 'The durations can be read in more than one unit. Send durationUnit.',
} as const;

export type RefusalCode = keyof typeof MESSAGES;
type Details = Pick<ImportRefusalBody, 'limit' | 'row' | 'value' | 'choices' | 'missing' | 'layout'>;

/** The file cannot be read, or not before the athlete answers a question. */
export class ImportRefusal extends Error {
  constructor(
    readonly code: RefusalCode,
    readonly details: Details = {},
  ) {
    super(MESSAGES[code]);
  }
}

/** One row cannot be taken. It is returned, not thrown: a file may have 50,000 of them. */
export class RowProblem {
  constructor(
    readonly code: ProblemCode,
    readonly value = '',
  ) {}
}

const EXCERPT_LENGTH = 80;

export const excerpt = (text: string): string =>
  text.length > EXCERPT_LENGTH ? `${text.slice(0, EXCERPT_LENGTH)}…` : text;
