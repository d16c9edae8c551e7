/** A calendar date with no time zone, as YYYY-MM-DD. Such strings sort by date. */
export type PlainDate = string;
/** Days since 1970-01-01. Arithmetic on these is blind to time zones and clock changes. */
export type DayNumber = number;

export const EARLIEST_DATE = '1900-01-01';
export const LATEST_DATE = '2199-12-31';

const MS_PER_DAY = 86_400_000;
const THURSDAY = 4;

export const toDayNumber = (date: PlainDate): DayNumber => Date.parse(date) / MS_PER_DAY;

export const toPlainDate = (day: DayNumber): PlainDate =>
  new Date(day * MS_PER_DAY).toISOString().slice(0, 10);

export const addDays = (date: PlainDate, days: number): PlainDate => toPlainDate(toDayNumber(date) + days);

export const daysBetween = (from: PlainDate, to: PlainDate): number => toDayNumber(to) - toDayNumber(from);

/** The date that a moment falls on in the device's time zone. */
export const localDateOf = (moment: Date): PlainDate =>
  toPlainDate(Date.UTC(moment.getFullYear(), moment.getMonth(), moment.getDate()) / MS_PER_DAY);

/** 0 is Sunday. */
export const weekdayOf = (day: DayNumber): number => (((day + THURSDAY) % 7) + 7) % 7;

export const firstDayOfWeek = (day: DayNumber, weekStart: number): DayNumber =>
  day - ((weekdayOf(day) - weekStart + 7) % 7);

/** The first day of the month that lies `monthsLater` months after the date's own. */
export function firstOfMonth(date: PlainDate, monthsLater = 0): PlainDate {
  const monthIndex = Number(date.slice(5, 7)) - 1 + monthsLater;
  return toPlainDate(Date.UTC(Number(date.slice(0, 4)), monthIndex, 1) / MS_PER_DAY);
}

export const lastOfMonth = (date: PlainDate): PlainDate => addDays(firstOfMonth(date, 1), -1);
