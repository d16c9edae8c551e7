import { momentSchema } from '../../shared/fields';
import { sessionContentSchema, type SessionContent } from '../../training/session';
import { SESSION_LIMITS, type Discipline } from '../../training/vocabulary';
import { unguardText } from '../cells/formulaGuard';
import { parseIntensity } from '../cells/intensity';
import type { DateOrder, WarningCode } from '../vocabulary';
import type { Columns } from './columns';
import { readDate } from './dateColumn';
import { readDuration } from './durationColumn';
import type { DurationReading } from './durationUnit';
import { readLabels } from './labelColumns';
import { RowProblem } from './refusal';
import { readDrilled, readRounds, type Warn } from './sparringColumns';
import { isBlank, type Row } from './table';
import type { TechniqueResolver } from './techniqueResolver';

/** What is settled once for the whole file. */
export interface Reading {
  columns: Columns;
  dateOrder: DateOrder | null;
  duration: DurationReading;
  intensityScale: number;
  discipline: Discipline;
  techniques: TechniqueResolver;
}

interface ReadRow {
  content: SessionContent;
  loggedAt: string | undefined;
  isCombat: boolean;
  warnings: { code: WarningCode; value: string }[];
}

function readNotes(columns: Columns, row: Row, unread: string[]): string {
  const tidy = (cell: string) => (columns.isOwnExport ? cell : cell.trim().replace(/\r\n?/g, '\n'));
  const notes = columns.raw(row, 'notes').map((cell) => unguardText(tidy(cell)));
  return [...new Set([columns.text(row, 'title'), ...notes, ...unread])].filter(Boolean).join('\n');
}

export function readSession(reading: Reading, row: Row): ReadRow | RowProblem {
  const { columns, techniques } = reading;
  // An unquoted separator has moved the cells, so any of them may be under the wrong header.
  const extra = row.cells.slice(columns.table.headers.length);
  if (!isBlank(extra)) return new RowProblem('extra_cells', extra.join(' ').trim());

  const date = readDate(columns, row, reading.dateOrder);
  if (date instanceof RowProblem) return date;
  const durationMin = readDuration(columns, row, reading.duration, reading.dateOrder);
  if (durationMin instanceof RowProblem) return durationMin;

  const warnings: ReadRow['warnings'] = [];
  const warn: Warn = (code, field) =>
    warnings.push({
      code,
      value: [columns.header(field), columns.text(row, field)].filter(Boolean).join(': '),
    });
  const effort = columns.text(row, 'intensity');
  const intensity = effort ? parseIntensity(effort, reading.intensityScale) : null;
  if (effort && intensity === null) warn('unread_intensity', 'intensity');
  const drilled = readDrilled(columns, row, warn);
  if (drilled instanceof RowProblem) return drilled;
  const rounds = readRounds(columns, row, warn);
  if (rounds instanceof RowProblem) return rounds;
  const notes = readNotes(
    columns,
    row,
    warnings.map(({ value }) => value),
  );
  if (notes.length > SESSION_LIMITS.notes) return new RowProblem('notes_too_long', notes);

  const { isCombat, ...labels } = readLabels(columns, row, reading.discipline);
  const submission = (label: string) => techniques.idOf(label, 'submission');
  const { data: content } = sessionContentSchema.safeParse({
    date,
    durationMin,
    ...labels,
    intensity,
    notes,
    techniqueIds: drilled.map((label) => techniques.idOf(label, 'other')),
    rounds: rounds.map((round) => ({
      ...round,
      subsFor: round.subsFor.map(submission),
      subsAgainst: round.subsAgainst.map(submission),
    })),
  });
  // All else was checked above, so only spelled-out rounds can still be wrong.
  if (!content) return new RowProblem('invalid_round_details', columns.text(row, 'roundDetails'));
  const stamp = columns.text(row, 'loggedAt');
  return { content, loggedAt: stamp ? momentSchema.safeParse(stamp).data : undefined, isCombat, warnings };
}
