import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { importPreviewSchema } from '@hub/domain/transfer/preview';
import { IMPORT_LIMITS } from '@hub/domain/transfer/vocabulary';
import iconv from 'iconv-lite';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import expected from '../../test/imports/expected.json';
import { startTestServer, type TestServer, type TestUser } from '../../test/server';
import { sessionEdit } from '../../test/sessions';
import { asDate, asIsoDate, asTime, cellXml, workbook } from '../../test/workbook';

let server: TestServer;
let athlete: TestUser;
beforeAll(async () => {
  server = await startTestServer();
  athlete = await server.signUp();
});
afterAll(() => server.close());

const sample = (name: string) => readFileSync(new URL(`../../test/imports/${name}`, import.meta.url));
const send = (file: Buffer | string, query = '', user: Pick<TestUser, 'post'> = athlete) =>
  user.post(`/imports/preview${query}`, Buffer.from(file), {
    headers: { 'content-type': 'application/octet-stream' },
  });

const withCounts = (session: any) => ({
  ...session,
  roundCount: session.rounds.length,
  subsForCount: session.rounds.flatMap((round: any) => round.subsFor).length,
  subsAgainstCount: session.rounds.flatMap((round: any) => round.subsAgainst).length,
});

test.each(Object.entries<any>(expected))('%s', async (name, { sessions, problemRows, refusal }) => {
  const { status, body } = await send(sample(name));
  if (refusal) return expect([status, body.code]).toEqual([422, refusal]);
  expect(importPreviewSchema.parse(body)).toEqual(body);
  expect(body.sessions.map(withCounts)).toMatchObject(sessions);
  expect(body.problems.map(({ row }: any) => row)).toEqual(problemRows);
});

test('stores nothing, and gives sessions that can be saved as they are', async () => {
  const user = await server.signUp();
  const { body } = await send(sample('counts-only.csv'), '', user);
  expect((await user.get('/sync')).body.changes).toEqual([]);
  expect((await user.put(`/sessions/${randomUUID()}`, body.sessions[0])).body.current).toMatchObject(
    body.sessions[0],
  );
});

test('takes answers and a mapping from the query', async () => {
  const file = 'A,B,C\n03/04/2026,skip,2';
  expect((await send(file, '?mapping=date,,duration&dateOrder=mdy')).body).toMatchObject({
    code: 'ambiguous_duration_unit',
    value: '2',
    layout: { columns: [{ field: 'date' }, { field: null }, { field: 'duration' }] },
  });
  const { body } = await send(file, '?mapping=date,,duration&dateOrder=mdy&durationUnit=hours');
  expect(body.sessions).toMatchObject([{ date: '2026-03-04', durationMin: 120 }]);
  expect((await send(file, '?mapping=date,weather')).status).toBe(400);
});

test('knows the athlete’s own techniques and nobody else’s', async () => {
  const [owner, id] = [await server.signUp(), randomUUID()];
  await owner.post('/sync', {
    edits: [{ type: 'technique', id, edit: sessionEdit({ title: 'Moon sweep' }) }],
  });
  const file = 'Date,Minutes,Drilled\n2026-03-02,90,moon sweep';
  expect((await send(file, '', owner)).body).toMatchObject({
    sessions: [{ techniqueIds: [id] }],
    techniques: [],
  });
  expect(JSON.stringify((await send(file)).body)).not.toContain(id);
  expect((await send(file, '', server.anonymous)).status).toBe(401);
});

test.each(['utf8', 'utf16le', 'utf16be', 'win1252'])('reads %s', async (encoding) => {
  const text = 'Datum\tDauer\tNotizen\r\n2. März 2026\t90\tWürgegriff geübt, danach müde\r\n';
  const { body } = await send(iconv.encode(text, encoding, { addBOM: true }));
  expect(body.sessions).toMatchObject([{ date: '2026-03-02', notes: 'Würgegriff geübt, danach müde' }]);
});

describe('workbooks', () => {
  test.each([
    [false, 46_083],
    [true, 44_621],
  ])('dates, times and durations, with date1904 %s', async (date1904, serial) => {
    const rows = [
      ['My log'],
      [],
      ['Date', 'Duration', 'Start', 'End'],
      [asDate(serial + 0.99), asTime(88.67)],
      [asIsoDate('2026-03-03T23:30:00-08:00'), asTime(45)],
      [asDate(serial + 2), '', asTime(23.5 * 60), asTime(30)],
      [asDate(serial + 3), { xml: 't="e"><v>#REF!</v>' }],
    ];
    expect((await send(workbook({ Log: rows }, { date1904 }))).body).toMatchObject({
      sessions: [
        { date: '2026-03-02', durationMin: 89 },
        { date: '2026-03-03', durationMin: 45 },
        { date: '2026-03-04', durationMin: 60 },
      ],
      problems: [{ row: 7 }],
    });
  });

  test('takes the first sheet that is a log, and names the others', async () => {
    const log = (date: string) => [
      ['Date', 'Minutes'],
      [date, 90],
    ];
    const file = workbook({ Cover: [['My training']], Old: log('2025-03-02'), New: log('2026-03-02') });
    expect((await send(file)).body.layout).toMatchObject({ sheet: 'Old', sheets: ['Old', 'New'] });
    expect((await send(file, '?sheet=New')).body.sessions).toMatchObject([{ date: '2026-03-02' }]);
    expect((await send(file, '?sheet=Gone')).body.code).toBe('unknown_sheet');
  });
});

describe('bad files', () => {
  const rows = (count: number) => `Date,Minutes\n${'2026-03-02,90\n'.repeat(count)}`;
  function understatedWorkbook() {
    const file = workbook({ Log: ' '.repeat(IMPORT_LIMITS.unpackedBytes) });
    const name = 'xl/worksheets/0.xml';
    file.writeUInt32LE(100, file.indexOf(name) - 8);
    file.writeUInt32LE(100, file.lastIndexOf(name) - 22);
    return file;
  }

  test.each([
    ['nothing', () => '', 422, 'empty_file'],
    [
      'a picture',
      () => Buffer.from(Array.from({ length: 300_000 }, (_, at) => (at * at * 31) % 251)),
      422,
      'not_a_table',
    ],
    ['a cut-off workbook', () => workbook({ Log: [['Date']] }).subarray(0, 300), 422, 'not_a_table'],
    ['an xls', () => Buffer.from('d0cf11e0a1b11ae1', 'hex'), 422, 'unsupported_workbook'],
    ['one byte too many', () => Buffer.alloc(IMPORT_LIMITS.bytes + 1), 413, 'file_too_large'],
    ['one row too many', () => rows(IMPORT_LIMITS.rows + 1), 422, 'too_many_rows'],
    ['a workbook that understates its size', understatedWorkbook, 413, 'unpacked_too_large'],
    [
      'a cell in the far corner',
      () => workbook({ Log: `<row r="1048576">${cellXml('XFD1048576', 1)}</row>` }),
      422,
      'too_many_columns',
    ],
  ])('%s', async (_name, file, status, code) => {
    expect(await send(file())).toMatchObject({ status, body: { code } });
  });

  test('the last row within the limit is read', async () => {
    expect((await send(rows(IMPORT_LIMITS.rows))).body.sessions).toHaveLength(IMPORT_LIMITS.rows);
  });

  test('one account cannot fill the queue', async () => {
    const other = await server.signUp();
    const flood = Array.from({ length: 70 }, () => send(rows(1)));
    expect((await send(rows(1), '', other)).status).toBe(200);
    expect((await Promise.all(flood)).map(({ body }) => body.code)).toContain('import_busy');
  });
});
