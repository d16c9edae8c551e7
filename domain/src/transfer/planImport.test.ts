import { expect, test } from 'vitest';
import { planImport } from './planImport';
import { preview } from './test/preview';

const HEADER = 'Date,Minutes,Type\n';

function plan(rows: string, logged = '', activities = ['']) {
  const { sessions } = preview(HEADER + logged);
  return planImport(preview(HEADER + rows), new Set(activities), {
    sessions,
    ownTechniques: [],
    today: '2027-01-06',
  });
}

test('a grown sheet adds only its new row', () => {
  const before = '2026-03-02,90,\n2026-03-04,60,\n';
  expect(plan(`${before}2026-03-06,60,`, before)).toMatchObject({
    fresh: [{ row: 4 }],
    skipped: [{ row: 2, reason: 'in_log' }, { row: 3 }],
  });
});

test('like rows are separate sessions, matched one for one', () => {
  const row = '2026-03-02,90,\n';
  expect([0, 1, 2, 3].map((logged) => plan(row.repeat(2), row.repeat(logged)).fresh.length)).toEqual([
    2, 1, 0, 0,
  ]);
});

test('of two rows with one date and duration, the one that is in the log is skipped', () => {
  const { fresh } = plan('2026-03-02,90,No-gi\n2026-03-02,90,Gi', '2026-03-02,90,Gi');
  expect(fresh).toMatchObject([{ session: { giType: 'nogi' } }]);
});

test('an activity type that is left out does not use up a match', () => {
  expect(plan('2026-03-02,60,Run\n2026-03-02,60,Judo', '2026-03-02,60,', ['Judo'])).toMatchObject({
    fresh: [],
    skipped: [{ row: 3 }],
  });
});

test('planned sessions are skipped, but tomorrow is not: it may have come elsewhere', () => {
  expect(plan('2027-01-07,60,\n2027-01-08,60,').skipped).toMatchObject([{ row: 3, reason: 'future' }]);
});
