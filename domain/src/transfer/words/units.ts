import type { DurationUnit } from '../vocabulary';
import { dictionary } from './matching';

export const UNIT_WORDS = dictionary<DurationUnit>({
  hours:
    'h, hh, hr, hrs, hour, hours, std, stunde, stunden, heure, heures, hora, horas, hs, ora, ore, u, uur, uren, tim, timme, timmar, timer, tuntia, tunnit, godz, godzina, godziny, godzin, hod, hodiny, ч, час, часа, часы, часов',
  minutes:
    'm, mm, mn, min, mins, minute, minutes, minuten, minuto, minutos, minuti, minuter, minutter, minuuttia, minuutit, minut, minuty, м, мин, минут, минуты',
  seconds:
    's, ss, sec, secs, second, seconds, sek, sekunden, secondes, seg, segundos, secondi, seconden, sekunder, sekund, sekundy, с, сек, секунд, секунды',
});

export const MINUTES_PER: Record<DurationUnit, number> = { hours: 60, minutes: 1, seconds: 1 / 60 };
