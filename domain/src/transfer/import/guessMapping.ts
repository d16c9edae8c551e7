import { looksLikeDate } from '../cells/dates';
import { parseDuration } from '../cells/durations';
import type { ImportField, Mapping } from '../vocabulary';
import { meaningOfHeader, unitInHeader, type HeaderMeaning } from '../words/headers';
import { findDiscipline, findGiType, findKind, findOtherSport, isPlaceholder } from '../words/labels';
import { toWords } from '../words/matching';
import type { Table } from './table';

const SAMPLE_SIZE = 200;

interface Column {
  header: string;
  meaning: HeaderMeaning | undefined;
  samples: string[];
  field: ImportField | null;
}

export function sampleColumn({ rows }: Table, index: number, size: number): string[] {
  const samples: string[] = [];
  for (const { cells } of rows) {
    const cell = cells[index]?.trim() ?? '';
    if (!isPlaceholder(cell) && samples.push(cell) === size) break;
  }
  return samples;
}

const share = ({ samples }: Column, test: (cell: string) => unknown) =>
  samples.filter((cell) => test(cell)).length / (samples.length || 1);

const holdsDates = (column: Column) => share(column, looksLikeDate) >= 0.5;
const holdsDurations = (column: Column) => share(column, parseDuration) >= 0.5;

/** A column called "Type" is used for the art, for gi or no-gi, and for the kind of session alike. */
function fieldsForType(column: Column): ImportField[] {
  const named = (find: (words: string) => unknown) =>
    share(column, (cell) => find(toWords(cell.slice(0, 200))));
  const [sports, gi, kinds] = [
    named((words) => findDiscipline(words) ?? findOtherSport(words) === 'unrelated'),
    named(findGiType),
    named(findKind),
  ];
  if (sports > 0) return ['activity', 'discipline', 'kind'];
  if (gi + kinds === 0) return column.samples.length > 0 ? ['title'] : [];
  return gi >= kinds ? ['gi', 'kind'] : ['kind', 'gi'];
}

/** "Hours 1, Minutes 30" is one duration in two columns; "Hours 1.5, Minutes 90" is the same one twice. */
function isSplitDuration(hours: Column, minutes: Column): boolean {
  const all = (column: Column, pattern: RegExp) =>
    column.samples.length > 0 && column.samples.every((cell) => pattern.test(cell));
  return all(hours, /^\d$/) && all(minutes, /^[0-5]?\d$/);
}

export function guessMapping(table: Table): Mapping {
  const columns = table.headers.map((header, index): Column => ({
    header,
    meaning: meaningOfHeader(header),
    samples: sampleColumn(table, index, SAMPLE_SIZE),
    field: null,
  }));
  const has = (field: ImportField) => columns.some((column) => column.field === field);
  const free = (meaning: HeaderMeaning | undefined) =>
    columns.filter((column) => column.meaning === meaning && !column.field);
  /** Of repeated columns, the first that is not empty. */
  const assign = (field: ImportField, candidates: Column[]) => {
    const column = candidates.find(({ samples }) => samples.length > 0) ?? candidates[0];
    if (column && !has(field)) column.field = field;
  };

  assign('date', free('date').filter(holdsDates));
  assign('start', free('start'));
  if (!columns.some((column) => column.field === 'start' && holdsDates(column))) {
    assign('date', [...free('time'), ...free(undefined)].filter(holdsDates));
    assign('date', free('date'));
  }

  const durations = free('duration');
  const [hours, minutes] = (['hours', 'minutes'] as const).map((unit) =>
    durations.find(({ header, samples }) => unitInHeader(header) === unit && samples.length > 0),
  );
  if (hours && minutes && isSplitDuration(hours, minutes)) hours.field = 'wholeHours';
  assign('duration', minutes ? [minutes] : durations.filter(holdsDurations));
  if (free('end').length > 0) assign('start', free('time'));
  if (has('start')) assign('end', free('end'));
  if (!has('end'))
    assign('duration', [...free('time').filter(holdsDurations), ...durations, ...free('time')]);

  assign(
    'notes',
    free('notes').filter(({ header }) => /^not/i.test(header)),
  );
  // There may be one column of ticks for gi and another for no-gi.
  for (const column of free('gi')) column.field = 'gi';
  for (const field of [
    'activity',
    'discipline',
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
    'kind',
  ] as const) {
    assign(field, free(field));
  }
  for (const column of free('type'))
    column.field = fieldsForType(column).find((field) => !has(field)) ?? null;
  return columns.map(({ field }) => field);
}
