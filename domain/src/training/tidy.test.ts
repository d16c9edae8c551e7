import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { starterId } from '../learn/catalogue';
import { techniqueContentSchema } from '../learn/technique';
import { partnerKey } from './partners';
import { sessionContentSchema } from './session';
import { mergeTechniques, partnerUses, renamePartner, techniqueUses } from './tidy';

const idOf = (serial: number) => `00000000-0000-4000-8000-${String(serial).padStart(12, '0')}`;
const [DUPLICATE, KEPT, OTHER] = [idOf(1), idOf(2), idOf(3)];
const named = (partnerName: string) => ({ partnerUserId: null, partnerName });
const technique = (id: string, content: object) => ({
  id,
  ...techniqueContentSchema.parse({ title: id, ...content }),
});
const applied = (records: any[], changed: any[]) =>
  records.map((record) => changed.find(({ id }) => id === record.id) ?? record);

const ids = fc.array(fc.constantFrom(DUPLICATE, KEPT, OTHER), { maxLength: 3 });
const round = fc.record({
  partnerName: fc.constantFrom('Jon', 'jon', 'John', 'JOHN', 'Ana', null),
  subsFor: ids,
  subsAgainst: ids,
});
const logs = fc
  .array(fc.record({ techniqueIds: ids, rounds: fc.array(round, { maxLength: 4 }) }))
  .map((sessions): any[] =>
    sessions.map((content, index) => ({
      id: idOf(100 + index),
      ...sessionContentSchema.parse({ date: '2027-01-06', durationMin: 60, ...content }),
    })),
  );
const seeded = { seed: 11 };

test('renaming to a known name merges the two and leaves everything else alone', () => {
  const roundsWith = (sessions, name: string) =>
    partnerUses(sessions).find(({ key }) => key === partnerKey(named(name)))?.rounds ?? 0;
  const withoutNames = (sessions) =>
    JSON.stringify(sessions, (key, value) => (key === 'partnerName' ? !!value : value));
  fc.assert(
    fc.property(logs, (before) => {
      const rename = (sessions) => renamePartner(sessions, partnerKey(named('Jon'))!, named('John'));
      const after = applied(before, rename(before));
      expect(roundsWith(after, 'John')).toBe(roundsWith(before, 'John') + roundsWith(before, 'Jon'));
      expect(roundsWith(after, 'Ana')).toBe(roundsWith(before, 'Ana'));
      expect(JSON.stringify(after)).not.toMatch(/"(Jon|jon|JOHN)"/);
      expect(withoutNames(after)).toBe(withoutNames(before));
      expect(rename(after)).toEqual([]);
    }),
    seeded,
  );
});

describe('merging techniques', () => {
  const duplicate = technique(DUPLICATE, { title: 'Buggy', category: 'submission', steps: ['Reach'] });
  const empty = { sessions: [], ratings: [], goals: [], ownTechniques: [duplicate] };

  test('sessions follow, keep every submission, and list a drill once', () => {
    const subCounts = (sessions) =>
      sessions.flatMap((s) => s.rounds.map((r) => [r.subsFor.length, r.subsAgainst.length]));
    fc.assert(
      fc.property(logs, (sessions) => {
        const changed = mergeTechniques({ ...empty, sessions }, duplicate, KEPT).sessions;
        const after = applied(sessions, changed);
        expect(changed).toHaveLength(techniqueUses(sessions).get(DUPLICATE) ?? 0);
        expect(techniqueUses(after).has(DUPLICATE)).toBe(false);
        expect(techniqueUses(after).get(OTHER)).toBe(techniqueUses(sessions).get(OTHER));
        expect(subCounts(after)).toEqual(subCounts(sessions));
        for (const session of after) expect(session).toMatchObject(sessionContentSchema.parse(session));
      }),
      seeded,
    );
  });

  test('ratings, goals and links follow into a starter technique', () => {
    const records: any[] = [
      { id: 'a', techniqueId: DUPLICATE },
      { id: 'b', techniqueId: OTHER },
    ];
    const ownTechniques = [duplicate, technique(OTHER, { counters: [DUPLICATE] })];
    const triangle = starterId('triangle');
    expect(
      mergeTechniques({ ...empty, ratings: records, goals: records, ownTechniques }, duplicate, triangle),
    ).toMatchObject({
      ratings: [{ id: 'a', techniqueId: triangle }],
      goals: [{ id: 'a', techniqueId: triangle }],
      techniques: [{ id: OTHER, counters: [triangle] }],
    });
  });

  test('an own technique takes the name and details that it lacks', () => {
    const ownTechniques = [duplicate, technique(KEPT, { title: 'Buggy choke', linkedIds: [DUPLICATE] })];
    expect(mergeTechniques({ ...empty, ownTechniques }, duplicate, KEPT).techniques).toMatchObject([
      { title: 'Buggy choke', aliases: ['Buggy'], category: 'submission', steps: ['Reach'], linkedIds: [] },
    ]);
  });

  test('prerequisites never form a cycle', () => {
    const graphs = fc.array(fc.array(fc.nat(5)), { minLength: 6, maxLength: 6 });
    fc.assert(
      fc.property(
        graphs,
        fc.uniqueArray(fc.nat(5), { minLength: 2, maxLength: 2 }),
        (graph, [from, into]) => {
          const own = graph.map((earlier, serial) =>
            technique(idOf(serial), { prerequisiteIds: earlier.filter((other) => other < serial).map(idOf) }),
          );
          const { techniques } = mergeTechniques({ ...empty, ownTechniques: own }, own[from], idOf(into));
          let waiting = applied(own, techniques).filter(({ id }) => id !== idOf(from));
          const learnt = new Set<string>();
          for (let pass = 0; pass < own.length; pass++) {
            for (const { id, prerequisiteIds } of waiting)
              if (prerequisiteIds.every((p) => learnt.has(p))) learnt.add(id);
            waiting = waiting.filter(({ id }) => !learnt.has(id));
          }
          expect(waiting).toEqual([]);
        },
      ),
      seeded,
    );
  });
});
