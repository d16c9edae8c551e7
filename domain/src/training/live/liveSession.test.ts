import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { starterId } from '../../learn/catalogue';
import { UNSPECIFIED_TECHNIQUE_ID } from '../../learn/vocabulary';
import { sessionContentSchema } from '../session';
import { liveResult } from './finish';
import { applyTap, canCarryOn, isForgotten, liveTimerAt, startLiveSession, type Tap } from './liveSession';
import { roundsBegun, secondsLeft, timerAt } from './timer';
import { clockText, parseLength } from './timing';

const START = Date.parse('2027-01-06T23:30:00Z');
const at = (minutes: number) => START + minutes * 60_000;
const ID = '11111111-1111-4111-8111-111111111111';
const TRIANGLE = starterId('triangle');
const partner = { partnerUserId: null, partnerName: 'Ana' };

/** A 5:00 on, 1:00 off session whose first round begins at minute 0, then these taps. */
const play = (...taps: [minute: number, Tap][]) =>
  [[0, { kind: 'next' }] as [number, Tap], ...taps].reduce(
    (live, [minute, tap]) => applyTap(live, tap, at(minute)),
    startLiveSession(
      { id: ID, date: '2027-01-06', discipline: 'bjj', timing: { roundSec: 300, restSec: 60 } },
      START,
    ),
  );
const face = (live, minute: number) => {
  const timer = liveTimerAt(live, at(minute));
  return `${timer.phase} ${roundsBegun(timer)} ${clockText(secondsLeft(timer, at(minute)))}`;
};
const result = (live, now: number) => liveResult(live, now, () => ID);

describe('the clock', () => {
  test('runs rounds and rests with nobody watching', () => {
    expect([0, 2, 5, 6, 20.5].map((minute) => face(play(), minute))).toEqual([
      'round 1 5:00',
      'round 1 3:00',
      'rest 1 1:00',
      'round 2 5:00',
      'round 4 2:30',
    ]);
  });

  test('a pause holds the round, but counts as mat time', () => {
    const live = play([2, { kind: 'pause' }], [12, { kind: 'resume' }]);
    expect(face(live, 13)).toBe('round 1 2:00');
    expect(result(live, at(15))).toMatchObject({ durationMin: 15, rounds: [{ minutes: 5 }] });
  });

  test('next round keeps the length that was played, and can be undone', () => {
    const live = play([3, { kind: 'next' }]);
    expect(result(live, at(5)).rounds.map(({ minutes }) => minutes)).toEqual([3, 2]);
    expect(face(applyTap(live, { kind: 'undo' }, at(4)), 4)).toBe('round 1 1:00');
  });

  test('a new length applies to the running round, or ends it if it is over', () => {
    const retimed = (roundSec: number) => play([4, { kind: 'timing', timing: { roundSec, restSec: 30 } }]);
    expect(face(retimed(360), 4)).toBe('round 1 2:00');
    expect(face(retimed(120), 4)).toBe('rest 1 0:30');
    expect(result(retimed(120), at(4)).rounds).toMatchObject([{ minutes: 4 }]);
  });

  test('stops at the most rounds that a session holds', () => {
    const live = play([0, { kind: 'timing', timing: { roundSec: 10, restSec: 0 } }]);
    expect(face(live, 60)).toBe('waiting 100 0:10');
  });
});

describe('finishing', () => {
  test('23:30 to 00:30 is 60 minutes on the day it began', () => {
    const { date, durationMin, rounds } = result(play(), at(60));
    expect([date, durationMin, rounds.length]).toEqual(['2027-01-06', 60, 10]);
  });

  test('keeps partners and submissions, and a technique names the latest one', () => {
    const live = play(
      [5.5, { kind: 'partner', round: 0, partner }],
      [5.6, { kind: 'sub', round: 0, side: 'subsAgainst' }],
      [5.9, { kind: 'sub', round: 0, side: 'subsFor' }],
      [6.1, { kind: 'technique', techniqueId: TRIANGLE }],
    );
    // The second round, which began as the athlete reached for the phone, is left out.
    expect(result(live, at(6.5)).rounds).toEqual([
      { id: ID, ...partner, minutes: 5, subsFor: [TRIANGLE], subsAgainst: [UNSPECIFIED_TECHNIQUE_ID] },
    ]);
  });

  test('a session left running overnight ends with the round of its last tap', () => {
    const live = play([14, { kind: 'partner', round: 2, partner }]);
    expect([isForgotten(live, at(80)), isForgotten(live, at(720)), canCarryOn(live, at(720))]).toEqual([
      false,
      true,
      false,
    ]);
    const { durationMin, rounds } = result(live, at(720));
    expect([durationMin, rounds.length]).toEqual([17, 3]);
  });

  test('carrying on after a long gap keeps the mat time and adds no rounds', () => {
    const live = play([100, { kind: 'carry_on' }]);
    expect(result(live, at(101))).toMatchObject({ durationMin: 101, rounds: [{ minutes: 5 }] });
  });
});

test.each([
  ['5', '', 300],
  ['2,5', '', 150],
  ['', '90', 90],
  ['0', '5', null],
  ['61', '0', null],
  ['5', '-5', null],
  ['five', '', null],
])('a round of "%s" minutes and "%s" seconds is %s', (minutes, seconds, length) => {
  expect(parseLength('roundSec', minutes, seconds)).toBe(length);
});

describe('whatever is tapped', () => {
  const round = fc.nat(6);
  const entry = fc.oneof(
    fc.record({ kind: fc.constant('sub'), round, side: fc.constantFrom('subsFor', 'subsAgainst') }),
    fc.record({ kind: fc.constant('partner'), round, partner: fc.constant(partner) }),
    fc.record({
      kind: fc.constant('technique'),
      techniqueId: fc.constantFrom(TRIANGLE, starterId('kimura')),
    }),
  );
  const timing = fc.record({ roundSec: fc.integer({ min: 10, max: 600 }), restSec: fc.nat(120) });
  const tap = fc.oneof(
    entry,
    fc.record({ kind: fc.constantFrom('next', 'pause', 'resume', 'undo', 'carry_on') }),
    fc.record({ kind: fc.constant('timing'), timing }),
  );
  const gap = fc.oneof(
    { arbitrary: fc.integer({ min: -60_000, max: 600_000 }), weight: 12 },
    fc.nat(50_000_000),
  );
  const sessions = fc
    .array(fc.tuple(gap, tap), { maxLength: 40, size: 'max' })
    .map((taps) =>
      taps.reduce((live, [ms, next]) => applyTap(live, next as Tap, live.lastTapAt + ms), play()),
    );
  const check = (property) => fc.assert(property, { seed: 7, numRuns: 300 });

  test('the result is a valid session that holds every submission and no more time than passed', () => {
    check(
      fc.property(sessions, gap, (live, ms) => {
        const now = live.lastTapAt + ms;
        const content = result(live, now);
        expect(sessionContentSchema.parse(content)).toMatchObject(content);
        const subs = content.rounds.flatMap(({ subsFor, subsAgainst }) => [...subsFor, ...subsAgainst]);
        expect(subs).toHaveLength(live.entries.filter(({ kind }) => kind === 'sub').length);
        const played = liveTimerAt(live, now).finishedMs.reduce((sum, length) => sum + length, 0);
        expect(played).toBeLessThanOrEqual(Math.max(now, live.lastTapAt) - START);
      }),
    );
  });

  test('how often the clock is read, or a restart, changes nothing', () => {
    check(
      fc.property(sessions, fc.nat(2_000_000), fc.nat(2_000_000), ({ timer, lastTapAt }, first, second) => {
        const restored = JSON.parse(JSON.stringify(timerAt(timer, lastTapAt + first)));
        const end = lastTapAt + first + second;
        expect(timerAt(restored, end)).toEqual(timerAt(timer, end));
      }),
    );
  });

  test('undo takes back exactly the last tap', () => {
    check(
      fc.property(sessions, fc.oneof(entry, fc.constant({ kind: 'next' })), (live, last) => {
        fc.pre(canCarryOn(live, live.lastTapAt + 2_000));
        const tapped = applyTap(live, last as Tap, live.lastTapAt);
        fc.pre(last.kind === 'next' || tapped.entries.length > live.entries.length);
        const now = live.lastTapAt + 2_000;
        expect(result(applyTap(tapped, { kind: 'undo' }, now), now)).toEqual(result(live, now));
      }),
    );
  });
});
