import fc from 'fast-check';
import { logbookOf, record, round, session } from './records';
import { shift } from './reference';

export const TECHNIQUE_IDS = ['a', 'b', 'c'];
/** No record lies further back. */
export const DAYS_BACK = 100;

const techniqueId = fc.constantFrom(...TECHNIQUE_IDS);
const upTo = <Item>(item: fc.Arbitrary<Item>, maxLength: number) =>
  fc.array(item, { maxLength, size: 'max' });
// Many fall in the last three weeks, so that streaks form. Some fall tomorrow, as after a flight west.
const offset = fc.oneof(fc.integer({ min: -20, max: 1 }), fc.integer({ min: -DAYS_BACK, max: 0 }));

const anyRound = fc.record({
  partnerUserId: fc.constantFrom(null, null, null, 'member'),
  partnerName: fc.oneof(
    fc.constantFrom(null, 'Ana B', 'ana  b', 'ANAB'),
    fc.nat(60).map((n) => `P${n}`),
  ),
  subsFor: upTo(techniqueId, 2),
  subsAgainst: upTo(techniqueId, 2),
});

const anySession = fc.record({
  offset,
  durationMin: fc.integer({ min: 1, max: 240 }),
  discipline: fc.constantFrom('bjj', 'judo', 'boxing'),
  giType: fc.constantFrom('gi', 'nogi', null),
  intensity: fc.option(fc.integer({ min: 1, max: 5 })),
  techniqueIds: fc.subarray(TECHNIQUE_IDS),
  rounds: upTo(anyRound.map(round), 4),
});

const anyGoal = fc.record({
  start: fc.integer({ min: -60, max: 3 }),
  days: fc.nat(30),
  metric: fc.constantFrom('hours', 'sessions', 'submissions', 'technique_mastery'),
  target: fc.integer({ min: 1, max: 5 }),
  techniqueId,
});

/** Random logs around new years, leap days and clock changes. */
export const histories = fc
  .record({
    anchor: fc.constantFrom('2027-01-03', '2024-03-01', '2026-03-29', '2026-11-01', '2026-04-05'),
    drift: fc.integer({ min: -3, max: 30 }),
    weekStart: fc.constantFrom(0, 1, 6),
    weeklyTarget: fc.integer({ min: 1, max: 4 }),
    sessions: upTo(anySession, 70),
    ratings: upTo(fc.record({ offset, techniqueId, level: fc.nat(5), madeFirst: fc.boolean() }), 5),
    goals: upTo(anyGoal, 4),
    checkIns: upTo(offset, 4),
  })
  .map(({ anchor, drift, weekStart, weeklyTarget, sessions, ratings, goals, checkIns }) => {
    const today = shift(anchor, drift);
    const rate = (first: boolean) =>
      ratings
        .filter(({ madeFirst }) => madeFirst === first)
        .map((rating) => record({ ...rating, date: shift(today, rating.offset) }));
    const early = rate(true);
    const log = logbookOf({
      sessions: sessions.map((content) => session(shift(today, content.offset), content)),
      ratings: [...rate(false), ...early],
      goals: goals.map((goal) =>
        record({
          ...goal,
          startDate: shift(today, goal.start),
          deadline: shift(today, goal.start + goal.days),
        }),
      ),
      checkIns: checkIns.map((days) => record({ date: shift(today, days) })),
    });
    return { log, today, weekStart, weeklyTarget };
  });
