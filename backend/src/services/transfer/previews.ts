import { fileURLToPath } from 'node:url';
import { ImportRefusal } from '@hub/domain/transfer/import/refusal';
import type { ImportOptions } from '@hub/domain/transfer/preview';
import { IMPORT_LIMITS } from '@hub/domain/transfer/vocabulary';
import { Piscina } from 'piscina';
import type { Context } from '../../context';
import { ApiError } from '../../errors';
import { findCurrent } from '../../repositories/records';
import type { PreviewJob, PreviewOutcome } from './previewJob';

const THREADS = 2;
const HEAP_MEGABYTES = 1_024;
const TIME_LIMIT_MS = 60_000;
const IDLE_MS = 30_000;
/** Of files being read or waiting their turn. One account's share leaves room for the others. */
const PENDING_BYTES = { all: 8 * IMPORT_LIMITS.bytes, perUser: 3 * IMPORT_LIMITS.bytes };
/** The least that a file counts as, since even a tiny one takes a turn. */
const LEAST_BYTES = 1_000_000;

export function toApiError({ code, message, details }: ImportRefusal): ApiError {
  return new ApiError(code.endsWith('_too_large') ? 413 : 422, code, message, details);
}

const ranOutOfTimeOrMemory = (error: unknown) =>
  error instanceof Error &&
  (error.name === 'AbortError' || ('code' in error && error.code === 'ERR_WORKER_OUT_OF_MEMORY'));

/** Reads files on worker threads, which start on demand, so that a large one holds up no other request. */
export function createPreviewer({ db, clock }: Context) {
  const pool = new Piscina<PreviewJob, PreviewOutcome>({
    filename: fileURLToPath(new URL('previewWorker.js', import.meta.url)),
    minThreads: 0,
    maxThreads: THREADS,
    idleTimeout: IDLE_MS,
    resourceLimits: { maxOldGenerationSizeMb: HEAP_MEGABYTES },
  });
  const pending = new Set<{ userId: string; bytes: number }>();
  const sum = (jobs: { bytes: number }[]) => jobs.reduce((total, { bytes }) => total + bytes, 0);

  /** The preview as JSON. Nothing is stored. */
  async function preview(userId: string, bytes: Buffer, options: ImportOptions): Promise<Buffer> {
    const turn = { userId, bytes: Math.max(bytes.length, LEAST_BYTES) };
    const jobs = [...pending, turn];
    if (
      sum(jobs) > PENDING_BYTES.all ||
      sum(jobs.filter((job) => job.userId === userId)) > PENDING_BYTES.perUser
    ) {
      throw new ApiError(429, 'import_busy', 'Too many files are being read. Try again shortly.');
    }

    pending.add(turn);
    try {
      const own = await findCurrent(db, userId, 'technique');
      const ownTechniques = own.map(({ id, title, aliases }) => ({ id, title, aliases }));
      const job = { bytes, options, ownTechniques, now: clock.now() };
      const outcome = await pool.run(job, { signal: AbortSignal.timeout(TIME_LIMIT_MS) });
      if ('refusal' in outcome)
        throw toApiError(new ImportRefusal(outcome.refusal.code, outcome.refusal.details));
      return Buffer.from(outcome.json.buffer, outcome.json.byteOffset, outcome.json.length);
    } catch (error) {
      throw ranOutOfTimeOrMemory(error) ? toApiError(new ImportRefusal('too_complex')) : error;
    } finally {
      pending.delete(turn);
    }
  }

  return { preview, close: () => pool.destroy() };
}
