/** What a column of an imported file can hold. */
export const IMPORT_FIELDS = [
  'date',
  'duration',
  'wholeHours',
  'start',
  'end',
  'activity',
  'discipline',
  'gi',
  'kind',
  'intensity',
  'title',
  'notes',
  'drilled',
  'rounds',
  'partners',
  'subsFor',
  'subsAgainst',
  'roundDetails',
  'loggedAt',
] as const;
export const DATE_ORDERS = ['dmy', 'mdy', 'ymd'] as const;
export const DURATION_UNITS = ['minutes', 'hours', 'seconds'] as const;

/** Why a row was left out. */
export const PROBLEM_CODES = [
  'missing_date',
  'missing_year',
  'invalid_date',
  'missing_duration',
  'invalid_duration',
  'unclear_duration',
  'duration_range',
  'extra_cells',
  'notes_too_long',
  'too_many_details',
  'invalid_round_details',
] as const;
/** Why a cell of a row that was taken went into its notes. */
export const WARNING_CODES = ['unread_intensity', 'unread_count', 'long_name'] as const;

export type ImportField = (typeof IMPORT_FIELDS)[number];
export type DateOrder = (typeof DATE_ORDERS)[number];
export type DurationUnit = (typeof DURATION_UNITS)[number];
export type ProblemCode = (typeof PROBLEM_CODES)[number];
export type WarningCode = (typeof WARNING_CODES)[number];

/** The field of each column, from the left. Null leaves a column out. */
export type Mapping = readonly (ImportField | null)[];

const MEGABYTE = 1024 * 1024;

export const IMPORT_LIMITS = {
  bytes: 20 * MEGABYTE,
  /** A workbook's XML is several times the size of the same table as CSV. */
  unpackedBytes: 100 * MEGABYTE,
  rows: 50_000,
  columns: 256,
  /** Rounds, submissions and drills in all: a count of 100 is three bytes in and 13 kB out. */
  details: 1_000_000,
} as const;

export const toMegabytes = (bytes: number): number => bytes / MEGABYTE;
