const MINUTES_PER_DAY = 1_440;
const HALF_DAY = 720;

const WITH_COLON = String.raw`(\d{1,2}):(\d\d)(?::(\d\d)(?:[.,]\d+)?)?`;
const MERIDIEM = String.raw`\s*([ap])\.? ?m\b\.?`;
const ZONE = String.raw`\s*(?:z\b|(?:utc|gmt)? ?([+-])(\d\d):?(\d\d)?(?![\d:]))`;

/** A time of day within a folded date, such as the end of "2026-03-02t19:02:11+01:00". */
export const TIME_IN_DATE = new RegExp(
  `${WITH_COLON}(?:${MERIDIEM})?(?:${ZONE})?|\\b\\d{1,2}(?:[.]\\d\\d)?${MERIDIEM}|\\b\\d{1,2}h\\d\\d`,
  'g',
);

const TIME_OF_DAY = new RegExp(
  String.raw`^(\d{1,2})(?:[:.h]?(\d\d)(?:[:.](\d\d)(?:[.,]\d+)?)?)?(?: ?(?:h|uhr))?(?:${MERIDIEM})?(?:${ZONE})?$`,
);

export interface TimeOfDay {
  /** Since midnight, as written. */
  minutes: number;
  /** Minutes ahead of UTC, where the cell says. */
  offset: number | null;
  /** Nothing tells morning from evening. */
  onTwelveHourClock: boolean;
}

/** Reads folded text such as "19:30", "19.30", "19h30", "1930" or "7:30 pm". */
export function parseTimeOfDay(text: string): TimeOfDay | null {
  const [, hourText, minute = 0, second = 0, meridiem, sign, zoneHours, zoneMinutes = 0] =
    TIME_OF_DAY.exec(text) ?? [];
  if (hourText === undefined) return null;
  const written = Number(hourText);
  if (written > (meridiem ? 12 : 24) || Number(minute) > 59) return null;
  const hour = meridiem ? (written % 12) + (meridiem === 'p' ? 12 : 0) : written;
  return {
    minutes: hour * 60 + Number(minute) + Number(second) / 60,
    offset: sign ? Number(`${sign}1`) * (Number(zoneHours) * 60 + Number(zoneMinutes)) : null,
    onTwelveHourClock: !meridiem && written <= 12 && !hourText.startsWith('0'),
  };
}

/** `days` is how much later the end is dated, where both have a date. */
export function minutesBetween(start: TimeOfDay, end: TimeOfDay, days?: number): number {
  const clockChange = start.offset !== null && end.offset !== null ? end.offset - start.offset : 0;
  const difference = end.minutes - start.minutes - clockChange;
  if (days !== undefined) return days * MINUTES_PER_DAY + difference;
  // "11:30 to 1:00" passes noon, and "23:30 to 00:30" midnight.
  const cycle = start.onTwelveHourClock || end.onTwelveHourClock ? HALF_DAY : MINUTES_PER_DAY;
  return ((difference % cycle) + cycle) % cycle;
}
