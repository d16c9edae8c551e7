import { expect, test } from 'vitest';
import cases from './cases/stats.json';
import { statsOf } from './stats';
import { summarizeLog } from './summary';
import { logbookOf, session } from './test/records';

test.each(cases)('$name', ({ sessions, today, weekStart, expected }) => {
  const logbook = logbookOf({ sessions: sessions.map((content) => session(content.date, content)) });
  const stored = JSON.parse(JSON.stringify(summarizeLog(logbook)));
  expect(statsOf(stored, today, weekStart)).toEqual(expected);
});
