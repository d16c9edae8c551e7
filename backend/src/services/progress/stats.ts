import { statsOf, type Stats } from '@hub/domain/progress/stats';
import { summarizeLog } from '@hub/domain/progress/summary';
import type { PlainDate } from '@hub/domain/shared/calendar';
import type { Context } from '../../context';
import { findLogbook } from '../../repositories/logbook';

/** Without `today` it is the date in UTC, since the server does not know the athlete's time zone. */
export async function readStats(
  { db, clock }: Context,
  userId: string,
  { today, weekStart }: { today?: PlainDate; weekStart: number },
): Promise<Stats> {
  const summary = summarizeLog(await findLogbook(db, userId));
  return statsOf(summary, today ?? new Date(clock.now()).toISOString().slice(0, 10), weekStart);
}
