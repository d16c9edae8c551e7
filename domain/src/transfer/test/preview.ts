import { randomUUID } from 'node:crypto';
import { parseDelimitedText } from '../import/delimitedText';
import { previewImport } from '../import/previewImport';
import type { ImportOptions } from '../preview';
import type { NamedTechnique } from '../techniqueNames';

export const NOW = Date.parse('2027-01-06T20:00:00.000Z');

export const preview = (text: string, options: ImportOptions = {}, ownTechniques: NamedTechnique[] = []) =>
  previewImport([parseDelimitedText(text)], options, { ownTechniques, now: NOW, newId: randomUUID });

export function refusalOf(text: string, options: ImportOptions = {}) {
  try {
    preview(text, options);
  } catch (error: any) {
    return { code: error.code, ...error.details };
  }
  return null;
}

/** A tab-separated file with one session for each cell of the given column. */
export const column = (header: string, ...cells: string[]) =>
  [`Date\t${header}`, ...cells.map((cell) => `2026-03-02\t${cell}`)].join('\n');
