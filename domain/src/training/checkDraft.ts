import type { PlainDate } from '../shared/calendar';
import { toFieldErrors, type FieldErrors } from '../shared/errors';
import type { DraftFields } from './draft';
import { sessionContentSchema, type SessionContent } from './session';
import { parseTypedMinutes } from './typedMinutes';

/** `latestDate` is today, or the session's own date when travel has put that ahead of today. */
export function checkDraft(
  fields: DraftFields,
  latestDate: PlainDate,
): { content: SessionContent | null; errors: FieldErrors } {
  const { data, error } = sessionContentSchema.safeParse({
    ...fields,
    durationMin: parseTypedMinutes(fields.durationMin),
    rounds: fields.rounds.map((round) => ({ ...round, minutes: parseTypedMinutes(round.minutes) })),
  });
  const errors = toFieldErrors(error?.issues ?? []);
  if (!errors.date && fields.date > latestDate) errors.date = { code: 'future_date' };
  return { content: data && !errors.date ? data : null, errors };
}
