import { addDays, type PlainDate } from '../shared/calendar';
import type { SessionBody } from '../sync/protocol';
import type { SessionContent } from '../training/session';
import { techniquesNamedIn } from '../training/techniquesNamed';
import type { ImportPreview, NewTechnique } from './preview';
import { indexByName, titleKey, type NamedTechnique } from './techniqueNames';

export interface PlannedRow {
  row: number;
  session: SessionBody;
}

export interface ImportPlan {
  fresh: PlannedRow[];
  skipped: (PlannedRow & { reason: 'in_log' | 'future' })[];
  /** The new techniques that `fresh` names. */
  techniques: NewTechnique[];
}

interface DeviceLog {
  sessions: readonly SessionContent[];
  ownTechniques: readonly NamedTechnique[];
  today: PlainDate;
}

// Every match has the same date and duration. Among like rows, the most alike is the one in the log.
const slot = (session: SessionContent) => `${session.date} ${session.durationMin}`;
const style = (session: SessionContent) =>
  `${slot(session)} ${session.discipline} ${session.giType} ${session.kind}`;
const wording = (session: SessionContent) => `${style(session)} ${session.rounds.length} ${session.notes}`;

/** Pairs rows with logged sessions one for one, and gives the rows that found a pair. */
function matchRows(rows: readonly PlannedRow[], logged: readonly SessionContent[]): Set<PlannedRow> {
  const matched = new Set<PlannedRow>();
  let unmatched = logged;
  for (const keyOf of [wording, style, slot]) {
    const waiting = new Map<string, SessionContent[]>();
    for (const session of unmatched) {
      const key = keyOf(session);
      if (!waiting.get(key)?.push(session)) waiting.set(key, [session]);
    }
    for (const row of rows) if (!matched.has(row) && waiting.get(keyOf(row.session))?.pop()) matched.add(row);
    unmatched = [...waiting.values()].flat();
  }
  return matched;
}

/** The server calls a technique new if it has not been synced yet. This finds the device's id for it. */
function knownOnDevice(
  techniques: readonly NewTechnique[],
  own: readonly NamedTechnique[],
): Map<string, string> {
  const idsByName = indexByName(own);
  const ownIds = new Set(own.map(({ id }) => id));
  return new Map(
    techniques.flatMap(({ id, title, exportedId }) => {
      const known = exportedId ? ownIds.has(exportedId) && exportedId : idsByName.get(titleKey(title));
      return known ? [[id, known] as const] : [];
    }),
  );
}

function replaceTechniques(session: SessionBody, replacements: ReadonlyMap<string, string>): SessionBody {
  const replace = (ids: string[]) => ids.map((id) => replacements.get(id) ?? id);
  return {
    ...session,
    techniqueIds: [...new Set(replace(session.techniqueIds))],
    rounds: session.rounds.map((round) => ({
      ...round,
      subsFor: replace(round.subsFor),
      subsAgainst: replace(round.subsAgainst),
    })),
  };
}

/** What saving a preview would add to the log on this device, taking only the given activity types. */
export function planImport(
  preview: ImportPreview,
  activities: ReadonlySet<string>,
  log: DeviceLog,
): ImportPlan {
  const replacements = knownOnDevice(preview.techniques, log.ownTechniques);
  const rows = preview.sessions.flatMap((session, index) => {
    const source = preview.sources[index];
    if (!source || !activities.has(source.activity)) return [];
    return [
      {
        row: source.row,
        session: replacements.size > 0 ? replaceTechniques(session, replacements) : session,
      },
    ];
  });

  const matched = matchRows(rows, log.sessions);
  // It may already be tomorrow where the session was logged.
  const latest = addDays(log.today, 1);
  const fresh: ImportPlan['fresh'] = [];
  const skipped: ImportPlan['skipped'] = [];
  for (const row of rows) {
    if (matched.has(row)) skipped.push({ ...row, reason: 'in_log' });
    else if (row.session.date > latest) skipped.push({ ...row, reason: 'future' });
    else fresh.push(row);
  }
  const named = new Set(fresh.flatMap(({ session }) => techniquesNamedIn(session)));
  return { fresh, skipped, techniques: preview.techniques.filter(({ id }) => named.has(id)) };
}
