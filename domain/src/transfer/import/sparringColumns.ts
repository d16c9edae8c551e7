import { SESSION_LIMITS } from '../../training/vocabulary';
import { unguardText } from '../cells/formulaGuard';
import { parseRoundCount, parseTally, splitList, unescapeName } from '../cells/lists';
import { parseRounds, type RoundFacts } from '../cells/roundDetails';
import type { ImportField, WarningCode } from '../vocabulary';
import { YES_OR_NO } from '../words/labels';
import type { Columns } from './columns';
import { RowProblem } from './refusal';
import type { Row } from './table';
import { fitsAsTitle } from './techniqueResolver';

/** Reports a cell that cannot fill its field. */
export type Warn = (code: WarningCode, field: ImportField) => void;

const tooMany = (cell: string) => new RowProblem('too_many_details', cell);

/** The labels of the techniques drilled. */
export function readDrilled(columns: Columns, row: Row, warn: Warn): string[] | RowProblem {
  const cell = columns.text(row, 'drilled');
  const labels = [...new Set(splitList(unguardText(cell)))];
  if (labels.length > SESSION_LIMITS.techniques) return tooMany(cell);
  if (!labels.every(fitsAsTitle)) warn('long_name', 'drilled');
  else if (!columns.isOwnExport && /^[\d.,]+$/.test(cell)) warn('unread_count', 'drilled');
  else return labels;
  return [];
}

function readSubs(columns: Columns, row: Row, field: ImportField, warn: Warn): string[] | RowProblem {
  const cell = columns.text(row, field);
  if (!cell) return [];
  const tally = YES_OR_NO.has(cell.toLowerCase()) && !/\d/.test(cell) ? null : parseTally(cell);
  if (!tally || !tally.every(({ name }) => fitsAsTitle(name))) {
    warn(tally ? 'long_name' : 'unread_count', field);
    return [];
  }
  if (tally.reduce((sum, { count }) => sum + count, 0) > SESSION_LIMITS.subsPerRound) return tooMany(cell);
  return tally.flatMap(({ name, count }) => Array<string>(count).fill(name));
}

function readPartners(columns: Columns, row: Row, warn: Warn): string[] {
  const cell = columns.text(row, 'partners');
  const names = splitList(unguardText(cell)).map(unescapeName);
  if (/^[\d.,]+$/.test(cell)) warn('unread_count', 'partners');
  else if (names.some((name) => name.length > SESSION_LIMITS.partnerName)) warn('long_name', 'partners');
  else return names;
  return [];
}

function readDetailedRounds(cell: string): RoundFacts[] | RowProblem {
  const rounds = parseRounds(unguardText(cell));
  if (!rounds?.every((round) => [...round.subsFor, ...round.subsAgainst].every(fitsAsTitle))) {
    return new RowProblem('invalid_round_details', cell);
  }
  return rounds.length > SESSION_LIMITS.rounds ? tooMany(cell) : rounds;
}

/** A session's rounds. Their submissions are still labels, and an empty label is an unspecified one. */
export function readRounds(columns: Columns, row: Row, warn: Warn): RoundFacts[] | RowProblem {
  const details = columns.text(row, 'roundDetails');
  if (details) return readDetailedRounds(details);

  const cell = columns.text(row, 'rounds');
  const counted = cell ? parseRoundCount(cell) : null;
  if (cell && !counted) warn('unread_count', 'rounds');
  const partners = readPartners(columns, row, warn);
  const subsFor = readSubs(columns, row, 'subsFor', warn);
  const subsAgainst = readSubs(columns, row, 'subsAgainst', warn);
  if (subsFor instanceof RowProblem) return subsFor;
  if (subsAgainst instanceof RowProblem) return subsAgainst;

  const hasSubs = subsFor.length + subsAgainst.length > 0;
  const count = Math.max(counted?.count ?? 0, partners.length, Number(hasSubs));
  if (count > SESSION_LIMITS.rounds) return tooMany(cell || columns.text(row, 'partners'));
  // The file does not say in which round a submission fell. The last is the likeliest to have no partner.
  return Array.from({ length: count }, (_, index) => ({
    partnerUserId: null,
    partnerName: partners[index] ?? null,
    minutes: counted?.minutes ?? null,
    subsFor: index === count - 1 ? subsFor : [],
    subsAgainst: index === count - 1 ? subsAgainst : [],
  }));
}
