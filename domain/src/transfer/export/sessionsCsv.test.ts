import fc from 'fast-check';
import Papa from 'papaparse';
import { expect, test } from 'vitest';
import { starterId } from '../../learn/catalogue';
import { techniqueContentSchema } from '../../learn/technique';
import { UNSPECIFIED_TECHNIQUE_ID } from '../../learn/vocabulary';
import { toPlainDate } from '../../shared/calendar';
import { newestFirst } from '../../training/logbook';
import { sessionContentSchema } from '../../training/session';
import { techniquesNamedIn } from '../../training/techniquesNamed';
import { DISCIPLINES, GI_TYPES, SESSION_KINDS } from '../../training/vocabulary';
import { planImport } from '../planImport';
import { preview } from '../test/preview';
import { sessionsToCsv } from './sessionsCsv';

const PIECES = [
  ...',;|#\\"\'=+-@:.＝ \t\r\n\u00a0\ufeff',
  ...[
    '\r\n',
    '1.',
    '3',
    ' x2',
    'for:',
    '5 min',
    'n/a',
    'none',
    'Total',
    'Date',
    'Triangle',
    'rnc',
    'é',
    '柔',
    '🥋',
    'a',
  ],
];
const text = fc.array(fc.constantFrom(...PIECES), { maxLength: 6 }).map((pieces) => pieces.join(''));
const id = fc.uuid({ version: 4 });
const ownTechniques = fc.uniqueArray(
  fc.record({ id, title: text.filter((title) => title.trim() !== '') }).map(({ id, title }) => ({
    id,
    ...techniqueContentSchema.parse({ title }),
  })),
  { selector: (technique) => technique.id, maxLength: 5 },
);
const DELETED_TECHNIQUE = 'de1e7ed0-0000-4000-8000-000000000000';

const logs = ownTechniques.chain((own) => {
  const known = [UNSPECIFIED_TECHNIQUE_ID, starterId('triangle'), starterId('darce'), DELETED_TECHNIQUE];
  const techniques = fc.array(fc.constantFrom(...known, ...own.map(({ id }) => id)), { maxLength: 3 });
  const minutes = fc.integer({ min: 1, max: 600 });
  const round = fc.record({
    partnerUserId: fc.option(id),
    partnerName: fc.option(text),
    minutes: fc.option(minutes),
    subsFor: techniques,
    subsAgainst: techniques,
  });
  const session = fc.record({
    date: fc.integer({ min: 0, max: 20_000 }).map(toPlainDate),
    durationMin: minutes,
    discipline: fc.constantFrom(...DISCIPLINES),
    giType: fc.option(fc.constantFrom(...GI_TYPES)),
    kind: fc.constantFrom(...SESSION_KINDS),
    intensity: fc.option(fc.integer({ min: 1, max: 5 })),
    notes: text,
    techniqueIds: techniques,
    rounds: fc.array(round, { maxLength: 3 }),
  });
  const stored = (content: unknown, index: number): any => ({
    ...sessionContentSchema.parse(content),
    id: String(index),
    createdAt: new Date(1e12 + index).toISOString(),
  });
  return fc.array(session, { maxLength: 5 }).map((contents) => ({
    own,
    sessions: contents.map(stored).sort((a, b) => newestFirst(b, a)),
  }));
});
const seeded = { seed: 4, numRuns: 400 };

/** What must survive, with the athlete's own techniques given by title. */
function factsOf(session: any, own: { id: string; title: string }[] = []) {
  const facts = JSON.stringify({ ...sessionContentSchema.parse(session), createdAt: session.createdAt });
  return JSON.parse(facts, (_key, value) => own.find(({ id }) => id === value)?.title ?? value);
}

test('an export imports back as the same log, whether or not the server has its techniques yet', () => {
  fc.assert(
    fc.property(logs, fc.nat(5), ({ own, sessions }, synced) => {
      const read = preview(sessionsToCsv(sessions, own), {}, own.slice(0, synced));
      const activities = new Set(
        read.activities.filter(({ suggested }) => suggested).map(({ name }) => name),
      );
      const device = { ownTechniques: own, today: '2027-01-06' };
      const plan = planImport(read, activities, { ...device, sessions: [] });
      expect([read.problems, read.warnings, plan.techniques]).toEqual([[], [], []]);
      expect(plan.fresh.map(({ session }) => factsOf(session))).toEqual(
        sessions.map((session) => factsOf(session)),
      );
      expect(planImport(read, activities, { ...device, sessions }).fresh).toEqual([]);
    }),
    seeded,
  );
});

test('in another account it gives the same log, with a new technique for each one used', () => {
  fc.assert(
    fc.property(logs, ({ own, sessions }) => {
      const read = preview(sessionsToCsv(sessions, own));
      expect(read.sessions.map((session) => factsOf(session, read.techniques))).toEqual(
        sessions.map((session) => factsOf(session, own)),
      );
      const used = new Set(sessions.flatMap(techniquesNamedIn));
      expect(read.techniques).toHaveLength(own.filter(({ id }) => used.has(id)).length);
    }),
    seeded,
  );
});

test('no cell starts like a formula', () => {
  fc.assert(
    fc.property(logs, ({ own, sessions }) => {
      const cells = Papa.parse<string[]>(sessionsToCsv(sessions, own), { delimiter: ',' }).data.flat();
      expect(cells.filter((cell) => /^\s*[=+\-@]/.test(cell))).toEqual([]);
    }),
    seeded,
  );
});

test('a person can read it', () => {
  const notes = '=1+1, "sharp"\nsecond line';
  const content = sessionContentSchema.parse({
    date: '2026-03-02',
    durationMin: 90,
    giType: 'nogi',
    notes,
    techniqueIds: [starterId('armbar')],
    rounds: [{ partnerName: 'Ana', minutes: 5, subsFor: [starterId('triangle')] }, {}],
  });
  const csv = sessionsToCsv([{ ...content, createdAt: '2026-03-02T20:00:00.000Z' } as any], []);
  expect(csv.split('\r\n')[1]).toBe(
    '2026-03-02,90,BJJ,No-gi,Class,,Armbar,2,1,0,"1. Ana | 5 min | for: Triangle\n2.",' +
      `"'=1+1, ""sharp""\nsecond line",2026-03-02T20:00:00.000Z`,
  );
  expect(preview(csv).sessions[0]?.notes).toBe(notes);
});
