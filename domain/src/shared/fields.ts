import * as z from 'zod';
import { EARLIEST_DATE, LATEST_DATE } from './calendar';
import { tidySpaces } from './text';

export const idSchema = z.guid().toLowerCase();

export const plainDateSchema = z.iso
  .date({ error: 'invalid_date', abort: true })
  .refine((date) => date >= EARLIEST_DATE && date <= LATEST_DATE, 'invalid_date');

/** Any ISO 8601 moment, rewritten in UTC with milliseconds so that stamps sort as text. */
export const momentSchema = z.iso
  .datetime({ offset: true, error: 'invalid_date', abort: true })
  .overwrite((moment) => (Number.isNaN(Date.parse(moment)) ? moment : new Date(moment).toISOString()))
  .refine((moment) => /^\d{4}-/.test(moment), 'invalid_date');

// PostgreSQL cannot store NUL, and nobody means to type it.
const storableText = z.string().overwrite((text) => text.replaceAll('\0', ''));

export const textSchema = (maxLength: number) => storableText.max(maxLength);

/** One line that must be filled in, such as a name or a title. */
export const nameSchema = (maxLength: number) =>
  storableText.overwrite(tidySpaces).min(1, 'required').max(maxLength);

export const webLinkSchema = z.url({ protocol: /^https?$/, error: 'invalid_link' }).max(2_000);
