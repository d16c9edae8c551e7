import { spanOf, type Range } from '@hub/domain/progress/periods';
import { toDayNumber, toPlainDate, type PlainDate } from '@hub/domain/shared/calendar';
import type { SessionFilter } from '@hub/domain/training/search';
import { DISCIPLINES } from '@hub/domain/training/vocabulary';

/** `range` and the two dates are alternatives: choosing one clears the other. */
export interface HistoryFilter extends SessionFilter {
  range?: Exclude<Range, 'all'>;
}

const textIn = (value: unknown) => (typeof value === 'string' && value !== '' ? value : undefined);

export function dateIn(value: unknown): PlainDate | undefined {
  const day = toDayNumber(textIn(value) ?? '');
  return Number.isInteger(day) && toPlainDate(day) === value ? value : undefined;
}

/** What a link asks for. A part that makes no sense is left out. */
export const filterFromLink = (params: Record<string, unknown>): HistoryFilter => ({
  from: dateIn(params.from),
  to: dateIn(params.to),
  discipline: DISCIPLINES.find((discipline) => discipline === params.discipline),
  technique: textIn(params.technique),
  partner: textIn(params.partner),
});

export function datesOf({ range, from, to }: HistoryFilter, today: PlainDate, weekStart: number) {
  if (!range) return { from, to };
  const span = spanOf(range, 0, toDayNumber(today), weekStart);
  return { from: toPlainDate(span.from), to: toPlainDate(span.to) };
}
