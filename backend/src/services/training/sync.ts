import type { PullReply, PushedEdit, PushResult } from '@hub/domain/sync/protocol';
import { contentSchemas, lineageSchema } from '@hub/domain/sync/records';
import type { Context } from '../../context';
import { ApiError, invalidInput } from '../../errors';
import { findChanges } from '../../repositories/records';
import { readServerValue } from '../../repositories/serverValues';
import { writeRecords, type Write } from './records';

export const PULL_PAGE = { count: 500, bytes: 1_000_000 } as const;

function toWrite({ type, id, edit }: PushedEdit): Write | ApiError {
  const content = contentSchemas[type].safeParse(edit);
  const lineage = lineageSchema.safeParse(edit);
  if (content.error || lineage.error) {
    return invalidInput([...(content.error?.issues ?? []), ...(lineage.error?.issues ?? [])]);
  }
  const head = { ...content.data, ...lineage.data };
  return { type, id, edit: () => head, looksNew: head.ancestors.length === 0 };
}

export async function pushEdits(
  context: Context,
  userId: string,
  edits: readonly PushedEdit[],
): Promise<PushResult[]> {
  const checked = edits.map(toWrite);
  const writes = checked.filter((write): write is Write => !(write instanceof ApiError));
  const outcomeOf = await writeRecords(context, userId, writes);
  return checked.map((write) => {
    const outcome = write instanceof ApiError ? write : outcomeOf(write);
    return outcome instanceof ApiError ? { error: outcome.body } : { updatedAt: outcome.updatedAt };
  });
}

/** A cursor is `<epoch>.<number of the last change seen>`. */
function positionIn(epoch: string, cursor: string | undefined): number {
  if (!cursor) return 0;
  const parts = /^([\w-]+)\.(\d{1,15})$/.exec(cursor);
  if (!parts) throw invalidInput([{ code: 'custom', path: ['cursor'], message: 'invalid' }]);
  return parts[1] === epoch ? Number(parts[2]) : 0;
}

export async function pullChanges(
  { db }: Context,
  userId: string,
  cursor: string | undefined,
): Promise<PullReply> {
  const epoch = await readServerValue(db, 'epoch');
  const { changes, seq, hasMore } = await findChanges(db, userId, positionIn(epoch, cursor), PULL_PAGE);
  return { epoch, changes, cursor: `${epoch}.${seq}`, hasMore };
}
