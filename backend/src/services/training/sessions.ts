import { ancestorsFrom, clampStamp, currentHeads, fingerprintOf, viewHeads } from '@hub/domain/sync/merge';
import type { SessionBody, SessionReply } from '@hub/domain/sync/protocol';
import type { Edit } from '@hub/domain/sync/records';
import { SYNC_LIMITS } from '@hub/domain/sync/vocabulary';
import type { Context } from '../../context';
import { notFound } from '../../errors';
import { findRecords, type Head } from '../../repositories/records';
import { uuidFrom } from '../../security/digest';
import { writeRecord } from './records';

function toReply(heads: readonly Head[]): SessionReply {
  const { current, conflicts } = viewHeads(heads as readonly Edit<'session'>[]);
  return { syncState: conflicts.length > 0 ? 'conflict' : 'synced', current, conflicts };
}

/** Fills in the lineage that a body may leave out. */
function toEdit(body: SessionBody, heads: readonly Head[], now: number): Edit<'session'> {
  const [current] = heads;
  const createdAt = body.createdAt ?? current?.createdAt ?? clampStamp(body.updatedAt, now);
  if (body.editId) return { ...body, createdAt, editId: body.editId };

  // The plain form. Its id comes from what was sent, so that a repeat is known however late it comes.
  const edit = { ...body, createdAt, editId: '' };
  const replaced = current && body.updatedAt > current.updatedAt ? currentHeads(heads) : [];
  return {
    ...edit,
    editId: uuidFrom(`${body.updatedAt} ${fingerprintOf(edit)}`),
    ancestors: [...new Set([...body.ancestors, ...ancestorsFrom(replaced)])].slice(-SYNC_LIMITS.ancestors),
  };
}

export async function saveSession(context: Context, userId: string, id: string, body: SessionBody) {
  const heads = await writeRecord(context, userId, {
    type: 'session',
    id,
    edit: (heads) => toEdit(body, heads, context.clock.now()),
    looksNew: body.ancestors.length === 0,
  });
  return toReply(heads);
}

export async function readSession({ db }: Context, userId: string, id: string) {
  const [record] = await findRecords(db, userId, [{ type: 'session', id }]);
  if (record?.userId !== userId) throw notFound();
  return toReply(record.heads);
}
