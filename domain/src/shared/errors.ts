import * as z from 'zod';

const fieldErrorSchema = z.object({ code: z.string(), limit: z.number().optional() });

/** The server sends codes, which the app words. `message` is for programmers. */
export const apiErrorSchema = z.looseObject({
  code: z.string(),
  message: z.string(),
  fields: z.record(z.string(), fieldErrorSchema).optional(),
});

export type FieldError = z.infer<typeof fieldErrorSchema>;
/** Keyed by dotted path, such as `rounds.0.minutes`. */
export type FieldErrors = Record<string, FieldError>;
export type ApiErrorBody = z.infer<typeof apiErrorSchema>;

const MAX_REPORTED_FIELDS = 50;

function describeIssue(issue: z.core.$ZodIssue): FieldError {
  // A schema names its own code by giving a snake_case word as the message.
  if (/^[a-z_]+$/.test(issue.message)) return { code: issue.message };
  if (issue.code === 'too_big') {
    const code = issue.origin === 'string' ? 'too_long' : issue.origin === 'array' ? 'too_many' : 'too_big';
    return { code, limit: Number(issue.maximum) };
  }
  if (issue.code === 'too_small') {
    const code = issue.origin === 'string' ? 'too_short' : issue.origin === 'array' ? 'too_few' : 'too_small';
    return { code, limit: Number(issue.minimum) };
  }
  if (issue.code === 'invalid_type' && issue.expected === 'int') return { code: 'whole_number' };
  if (issue.code === 'invalid_type' && issue.expected === 'number') return { code: 'number' };
  return { code: 'invalid' };
}

export function toFieldErrors(issues: readonly z.core.$ZodIssue[]): FieldErrors {
  const fields = new Map<string, FieldError>();
  for (const issue of issues.slice(0, MAX_REPORTED_FIELDS)) {
    const path = issue.path.map(String).join('.');
    if (!fields.has(path)) fields.set(path, describeIssue(issue));
  }
  return Object.fromEntries(fields);
}
