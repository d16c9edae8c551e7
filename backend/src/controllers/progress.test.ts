import { randomUUID } from 'node:crypto';
import cases from '@hub/domain/progress/cases/stats.json';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { startTestServer, type TestServer } from '../../test/server';
import { at, plainSession, sessionEdit } from '../../test/sessions';
import { writeServerRecord } from '../services/training/records';

let server: TestServer;
beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.close());

test.each(cases)('$name', async ({ sessions, today, weekStart, expected }) => {
  const user = await server.signUp();
  for (const session of sessions) {
    expect((await user.put(`/sessions/${randomUUID()}`, plainSession(session))).status).toBe(200);
  }
  expect((await user.get(`/me/stats?today=${today}&weekStart=${weekStart}`)).body).toMatchObject(expected);
});

test('a repeat counts once, a conflicting copy not at all, and a delete takes its points away', async () => {
  const user = await server.signUp();
  const path = `/sessions/${randomUUID()}`;
  await user.put(path, plainSession());
  await user.put(path, plainSession());
  await user.put(path, plainSession({ durationMin: 30, updatedAt: at('18:00') }));
  expect((await user.get('/me/stats')).body).toMatchObject({ sessionCount: 1, points: 9, streak: 1 });

  await user.put(path, plainSession({ deleted: true, updatedAt: at('19:30') }));
  expect((await user.get('/me/stats')).body).toMatchObject({ sessionCount: 0, points: 0, streak: 0 });
});

test('check-ins and met goals add their points', async () => {
  const user = await server.signUp();
  await user.put(`/sessions/${randomUUID()}`, plainSession());
  const goal = { metric: 'sessions', target: 1, startDate: '2027-01-01', deadline: '2027-01-31' };
  await user.post('/sync', { edits: [{ type: 'goal', id: randomUUID(), edit: sessionEdit(goal) }] });
  const content = { date: '2027-01-06' };
  await writeServerRecord(server, user.userId, { type: 'checkIn', id: randomUUID(), content });
  expect((await user.get('/me/stats?today=2027-01-06')).body.points).toBe(9 + 20 + 5);
});

test.each(['today=2027-02-30', 'weekStart=7', 'weekStart=monday'])(
  '%s is refused at its field',
  async (query) => {
    const { status, body } = await (await server.signUp()).get(`/me/stats?${query}`);
    expect([status, Object.keys(body.fields)]).toEqual([400, [query.split('=')[0]]]);
  },
);
