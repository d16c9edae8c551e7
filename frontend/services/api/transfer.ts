import type { ImportOptions, ImportPreview, ImportRefusalBody } from '@hub/domain/transfer/preview';
import { ApiError } from '@/utils/ApiError';
import type { Api } from './client';

export type Reading =
  { preview: ImportPreview; refusal?: undefined } | { preview?: undefined; refusal: ImportRefusalBody };

// The upload, and up to a minute of reading.
const TIMEOUT_MS = 180_000;
const REFUSALS = [400, 413, 415, 422];

/** Resolves with a refusal when the file is at fault or raises a question. */
export async function previewImport(api: Api, bytes: ArrayBuffer, options: ImportOptions): Promise<Reading> {
  try {
    const preview = await api<ImportPreview>({
      method: 'POST',
      url: '/imports/preview',
      params: { ...options, mapping: options.mapping?.join(',') },
      headers: { 'Content-Type': 'application/octet-stream' },
      data: bytes,
      timeout: TIMEOUT_MS,
    });
    return { preview };
  } catch (error) {
    if (error instanceof ApiError && REFUSALS.includes(error.status ?? 0)) return { refusal: error.body };
    throw error;
  }
}
