import { getCalendars } from 'expo-localization';

/** The first day of the week where the device is set, with 0 as Sunday. */
export const localeWeekStart = (): number => (getCalendars()[0]?.firstWeekday ?? 2) - 1;
