import { randomUUID } from 'node:crypto';
import { previewImport } from '@hub/domain/transfer/import/previewImport';
import { ImportRefusal } from '@hub/domain/transfer/import/refusal';
import type { ImportOptions } from '@hub/domain/transfer/preview';
import type { NamedTechnique } from '@hub/domain/transfer/techniqueNames';
import { readSheets } from './readSheets';

export interface PreviewJob {
  bytes: Uint8Array;
  options: ImportOptions;
  ownTechniques: NamedTechnique[];
  now: number;
}

/** A preview crosses as finished JSON: cloning and serialising it would stall the main thread. */
export type PreviewOutcome = { json: Uint8Array } | { refusal: Pick<ImportRefusal, 'code' | 'details'> };

export default async function runPreviewJob({
  bytes,
  options,
  ownTechniques,
  now,
}: PreviewJob): Promise<PreviewOutcome> {
  try {
    const sheets = await readSheets(Buffer.from(bytes.buffer, bytes.byteOffset, bytes.length));
    const preview = previewImport(sheets, options, { ownTechniques, now, newId: randomUUID });
    return { json: Buffer.from(JSON.stringify(preview)) };
  } catch (error) {
    if (error instanceof ImportRefusal) return { refusal: { code: error.code, details: error.details } };
    throw error;
  }
}
