import Papa from 'papaparse';
import { newestFirst, type Session } from '../../training/logbook';
import type { Discipline, GiType, SessionKind } from '../../training/vocabulary';
import { guardText } from '../cells/formulaGuard';
import { formatRounds } from '../cells/roundDetails';
import { labelTechniques, type NamedTechnique } from '../techniqueNames';

// These words are the file format, which the importer reads back. They are not translated.
const HEADERS = [
  'Date',
  'Minutes',
  'Discipline',
  'Gi',
  'Kind',
  'Intensity',
  'Drilled',
  'Rounds',
  'Subs for',
  'Subs against',
  'Round details',
  'Notes',
  'Logged at',
];
const DISCIPLINES: Record<Discipline, string> = {
  bjj: 'BJJ',
  judo: 'Judo',
  wrestling: 'Wrestling',
  sambo: 'Sambo',
  mma: 'MMA',
  muay_thai: 'Muay Thai',
  boxing: 'Boxing',
  kickboxing: 'Kickboxing',
  karate: 'Karate',
  taekwondo: 'Taekwondo',
  other: 'Other',
};
const GI_TYPES: Record<GiType, string> = { gi: 'Gi', nogi: 'No-gi' };
const KINDS: Record<SessionKind, string> = {
  class: 'Class',
  drilling: 'Drilling',
  open_mat: 'Open mat',
  competition_prep: 'Competition prep',
};

/** Without it, Excel reads UTF-8 in the computer's legacy encoding. */
const BYTE_ORDER_MARK = '\uFEFF';

/** One row a session, oldest first. */
export function sessionsToCsv(
  sessions: readonly Session[],
  ownTechniques: readonly NamedTechnique[],
): string {
  const labelOf = labelTechniques(ownTechniques);
  const data = [...sessions]
    .sort((a, b) => newestFirst(b, a))
    .map(({ rounds, ...session }) => [
      session.date,
      session.durationMin,
      DISCIPLINES[session.discipline],
      session.giType && GI_TYPES[session.giType],
      KINDS[session.kind],
      session.intensity,
      guardText(session.techniqueIds.map(labelOf).join(', ')),
      rounds.length,
      rounds.reduce((sum, round) => sum + round.subsFor.length, 0),
      rounds.reduce((sum, round) => sum + round.subsAgainst.length, 0),
      formatRounds(rounds, labelOf),
      guardText(session.notes),
      session.createdAt,
    ]);
  // Quotes keep text in one cell where a spreadsheet also splits at semicolons or tabs.
  const quotes = (cell: unknown) => typeof cell === 'string' && /[;\t]/.test(cell);
  return `${BYTE_ORDER_MARK}${Papa.unparse([HEADERS, ...data], { quotes })}\r\n`;
}
