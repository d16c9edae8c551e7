import { techniquesNamedIn } from '../../training/techniquesNamed';
import { intensityScaleOf } from '../cells/intensity';
import type { ImportOptions, ImportPreview, Layout } from '../preview';
import type { NamedTechnique } from '../techniqueNames';
import { IMPORT_LIMITS, type ImportField } from '../vocabulary';
import { Columns } from './columns';
import { settleDateOrder } from './dateColumn';
import { settleDurationUnit } from './durationUnit';
import { guessMapping, sampleColumn } from './guessMapping';
import { activityOf } from './labelColumns';
import { readSession, type Reading } from './readSession';
import { ImportRefusal, RowProblem, excerpt } from './refusal';
import { locateHeader, toTable, type Sheet } from './table';
import { TechniqueResolver } from './techniqueResolver';

export interface ImportContext {
  ownTechniques: readonly NamedTechnique[];
  now: number;
  newId: () => string;
}

const SAMPLES_SHOWN = 3;

/** The sheet asked for, or else the first that has the look of a log. */
function chooseSheet(sheets: readonly Sheet[], name: string | undefined): Sheet {
  const byName = sheets.find((sheet) => sheet.name === name);
  if (name !== undefined && !byName) throw new ImportRefusal('unknown_sheet');
  const scoring = (least: number) =>
    sheets.find(({ rows }) => rows.length > 1 && (locateHeader(rows)?.score ?? -1) >= least);
  return (
    byName ??
    scoring(4) ??
    scoring(0) ??
    sheets.find(({ rows }) => rows.length > 0) ?? { name: null, rows: [] }
  );
}

function missingFields(columns: Columns): ImportField[] {
  const hasDuration = columns.has('duration') || columns.has('wholeHours');
  return [
    ...(columns.has('date') || columns.has('start') ? [] : (['date'] as const)),
    ...(hasDuration || (columns.has('start') && columns.has('end')) ? [] : (['duration'] as const)),
  ];
}

function readRows(reading: Reading, now: number) {
  const { columns } = reading;
  const found: Pick<ImportPreview, 'sessions' | 'sources' | 'problems' | 'warnings'> = {
    sessions: [],
    sources: [],
    problems: [],
    warnings: [],
  };
  const activities = new Map<string, ImportPreview['activities'][number]>();
  const updatedAt = new Date(now).toISOString();
  let details = 0;

  for (const row of columns.table.rows) {
    const source = { row: row.number, activity: activityOf(columns, row) };
    const read = readSession(reading, row);
    if (read instanceof RowProblem) {
      found.problems.push({ ...source, code: read.code, value: excerpt(read.value) });
      continue;
    }
    const { content } = read;
    details += content.rounds.length + techniquesNamedIn(content).length;
    if (details > IMPORT_LIMITS.details)
      throw new ImportRefusal('too_much_detail', { limit: IMPORT_LIMITS.details });

    // Stamped with its own day, a session stays behind that day's ratings and in the file's order.
    const createdAt = read.loggedAt ?? new Date(Date.parse(content.date) + row.number).toISOString();
    found.sessions.push({ ...content, createdAt, updatedAt, deleted: false, ancestors: [] });
    found.sources.push(source);
    found.warnings.push(
      ...read.warnings.map(({ code, value }) => ({ ...source, code, value: excerpt(value) })),
    );
    const seen = activities.get(source.activity);
    activities.set(source.activity, {
      name: source.activity,
      count: (seen?.count ?? 0) + 1,
      suggested: Boolean(seen?.suggested) || read.isCombat,
    });
  }
  return { ...found, activities: [...activities.values()].sort((a, b) => b.count - a.count) };
}

/** Turns sheets of cells into session bodies, or throws an `ImportRefusal`. */
export function previewImport(
  sheets: readonly Sheet[],
  options: ImportOptions,
  context: ImportContext,
): ImportPreview {
  const sheet = chooseSheet(sheets, options.sheet);
  const table = toTable(sheet);
  const mapping = options.mapping ?? guessMapping(table);
  const columns = new Columns(table, mapping);
  const layout: Layout = {
    sheets: sheets.flatMap(({ name, rows }) => (name !== null && locateHeader(rows) ? [name] : [])),
    sheet: sheet.name,
    columns: table.headers.map((header, index) => ({
      header: excerpt(header),
      samples: sampleColumn(table, index, SAMPLES_SHOWN).map(excerpt),
      field: mapping[index] ?? null,
    })),
  };
  const missing = missingFields(columns);
  if (missing.length > 0) throw new ImportRefusal('missing_columns', { missing, layout });

  let reading: Reading;
  try {
    reading = {
      columns,
      dateOrder: settleDateOrder(columns, options.dateOrder),
      duration: settleDurationUnit(columns, options.durationUnit),
      intensityScale: intensityScaleOf(
        columns.header('intensity'),
        table.rows.map((row) => columns.text(row, 'intensity')),
      ),
      discipline: options.discipline ?? 'bjj',
      techniques: new TechniqueResolver(context.ownTechniques, context.newId),
    };
  } catch (error) {
    // The right answer to a question may be that it is about the wrong column.
    throw error instanceof ImportRefusal
      ? new ImportRefusal(error.code, { ...error.details, layout })
      : error;
  }

  const found = readRows(reading, context.now);
  return {
    ...found,
    techniques: reading.techniques.newAmong(new Set(found.sessions.flatMap(techniquesNamedIn))),
    layout,
    dateOrder: reading.dateOrder,
    durationUnit: reading.duration.numbers ?? reading.duration.pairs,
    intensityScale: reading.intensityScale,
    namesDisciplines: found.sources.every(({ activity }) => activity !== ''),
  };
}
