import type { PlainDate } from '@hub/domain/shared/calendar';

const DATE_STYLES = {
  /** Jan 6 */
  short: { month: 'short', day: 'numeric' },
  /** Jan 6, 2027 */
  medium: { year: 'numeric', month: 'short', day: 'numeric' },
  /** Wed, Jan 6 */
  day: { weekday: 'short', month: 'short', day: 'numeric' },
  /** Wednesday, January 6, 2027 */
  long: { weekday: 'long', year: 'numeric', month: 'long', day: 'numeric' },
  month: { month: 'short' },
  monthYear: { year: 'numeric', month: 'long' },
  weekday: { weekday: 'long' },
  weekdayShort: { weekday: 'short' },
  weekdayLetter: { weekday: 'narrow' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

export type DateStyle = keyof typeof DATE_STYLES;

// Making an Intl formatter costs about a hundred times as much as using one.
function cached<Key, Value>(make: (key: Key) => Value): (key: Key) => Value {
  const made = new Map<Key, Value>();
  return (key) => {
    const value = made.get(key) ?? make(key);
    made.set(key, value);
    return value;
  };
}

export const formattersFor = cached((locale: string) => {
  // A plain date is read and written in UTC, so that no zone can move it.
  const dates = cached(
    (style: DateStyle) => new Intl.DateTimeFormat(locale, { ...DATE_STYLES[style], timeZone: 'UTC' }),
  );
  const numbers = cached(
    (maximumFractionDigits: number) => new Intl.NumberFormat(locale, { maximumFractionDigits }),
  );
  const moments = cached(
    (style: DateStyle) =>
      new Intl.DateTimeFormat(locale, { ...DATE_STYLES[style], hour: 'numeric', minute: '2-digit' }),
  );
  return {
    date: (date: PlainDate, style: DateStyle = 'medium') => dates(style).format(new Date(date)),
    /** An ISO moment as date and time on this device's clock. */
    moment: (moment: string, style: DateStyle = 'short') => moments(style).format(new Date(moment)),
    number: (value: number, maxDecimals = 1) => numbers(maxDecimals).format(value),
  };
});
