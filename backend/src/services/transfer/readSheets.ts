import {
  SAMPLE_LENGTH,
  chooseDelimiter,
  parseDelimitedText,
} from '@hub/domain/transfer/import/delimitedText';
import { ImportRefusal } from '@hub/domain/transfer/import/refusal';
import type { Sheet } from '@hub/domain/transfer/import/table';
import chardet from 'chardet';
import iconv from 'iconv-lite';
import { readWorkbook } from './readWorkbook';

const ZIP_SIGNATURE = '504b0304';
/** Of the old xls format, which also wraps an xlsx that has a password. */
const COMPOUND_FILE_SIGNATURE = 'd0cf11e0';

function decode(bytes: Buffer): string {
  const encoding = chardet.detect(bytes);
  if (!encoding || !iconv.encodingExists(encoding)) throw new ImportRefusal('not_a_table');
  return iconv.decode(bytes, encoding);
}

export async function readSheets(bytes: Buffer): Promise<Sheet[]> {
  if (bytes.length === 0) throw new ImportRefusal('empty_file');
  const signature = bytes.toString('hex', 0, 4);
  if (signature === ZIP_SIGNATURE) return readWorkbook(bytes);
  if (signature === COMPOUND_FILE_SIGNATURE) throw new ImportRefusal('unsupported_workbook');
  // Decoding 20 MB takes seconds. A photo or a video is refused by its start alone.
  if (bytes.length > SAMPLE_LENGTH) chooseDelimiter(decode(bytes.subarray(0, SAMPLE_LENGTH)));
  return [parseDelimitedText(decode(bytes))];
}
