import type { Lineage, Stored } from '../sync/records';
import { techniquesNamedIn } from '../training/techniquesNamed';

/** What an import added. */
export interface ImportReceipt {
  fileName: string;
  sessionIds: string[];
  techniqueIds: string[];
}

interface CurrentLog {
  session: readonly Stored<'session'>[];
  technique: readonly Stored<'technique'>[];
  rating: readonly { techniqueId: string }[];
  goal: readonly { techniqueId: string | null }[];
}

const isUnedited = ({ ancestors }: Lineage) => ancestors.length === 0;

/** What undoing an import deletes. Whatever was edited since stays, as does a technique still in use. */
export function planUndo(receipt: ImportReceipt, log: CurrentLog) {
  const imported = new Set([...receipt.sessionIds, ...receipt.techniqueIds]);
  const goes = (record: Lineage & { id: string }) => imported.has(record.id) && isUnedited(record);
  const staying = log.session.filter((session) => !goes(session));
  const inUse = new Set([
    ...staying.flatMap(techniquesNamedIn),
    ...[...log.rating, ...log.goal].map(({ techniqueId }) => techniqueId),
  ]);
  return {
    sessions: log.session.filter(goes),
    techniques: log.technique.filter((technique) => goes(technique) && !inUse.has(technique.id)),
    spared: staying.filter(({ id }) => imported.has(id)).length,
  };
}
