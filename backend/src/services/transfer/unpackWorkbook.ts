import { ImportRefusal } from '@hub/domain/transfer/import/refusal';
import { IMPORT_LIMITS } from '@hub/domain/transfer/vocabulary';
import { Unzip, UnzipInflate } from 'fflate';

/** Deflate packs at most a thousandfold, so one step cannot pass the limit by much. */
const STEP_BYTES = 16_384;

/** A workbook's XML files by path. It counts the bytes that come out: an archive can lie about its sizes. */
export function unpackWorkbook(bytes: Buffer): Map<string, Buffer> {
  const files = new Map<string, Buffer>();
  let unpacked = 0;
  let failure: Error | null = null;
  const archive = new Unzip((file) => {
    if (!/\.(xml|rels)$/.test(file.name)) return;
    const chunks: Uint8Array[] = [];
    file.ondata = (error, chunk, isLast) => {
      failure ??= error;
      if (error) return;
      unpacked += chunk.length;
      chunks.push(chunk);
      if (isLast) files.set(file.name, Buffer.concat(chunks));
    };
    file.start();
  });
  archive.register(UnzipInflate);

  for (let at = 0; at < bytes.length; at += STEP_BYTES) {
    archive.push(bytes.subarray(at, at + STEP_BYTES), at + STEP_BYTES >= bytes.length);
    if (failure) throw failure;
    if (unpacked > IMPORT_LIMITS.unpackedBytes) {
      throw new ImportRefusal('unpacked_too_large', { limit: IMPORT_LIMITS.unpackedBytes });
    }
  }
  return files;
}
