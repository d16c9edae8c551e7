/** The version of what this release stores on a device. Raise it only together with a migration. */
const FORMAT_VERSION = 1;

export class NewerFormatError extends Error {
  readonly code = 'newer_format';
}

export const encodeStored = (value: unknown): string => JSON.stringify({ format: FORMAT_VERSION, value });

/** Refuses what a later release wrote, since saving over it could drop fields unknown here. */
export function decodeStored<Value>(text: string | null | undefined): Value | undefined {
  if (!text) return undefined;
  const { format, value } = JSON.parse(text) as { format: number; value: Value };
  if (format > FORMAT_VERSION) throw new NewerFormatError(`Stored in format ${format}`);
  return value;
}
