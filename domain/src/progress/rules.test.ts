import { describe, expect, test } from 'vitest';
import { starterId, starterTechniques } from '../learn/catalogue';
import titles from '../learn/text/en/titles.json';
import { UNSPECIFIED_TECHNIQUE_ID } from '../learn/vocabulary';
import { addDays } from '../shared/calendar';
import { axisTop } from './axis';
import { earnedBy } from './earnings';
import { hintsOf } from './hints';
import { sessionsToNextLevel, trackMastery } from './mastery';
import { currentRank } from './rank';
import { standingOf } from './standing';
import { logbookOf, record, round, session } from './test/records';

const today = '2027-01-06';
const calendar = { today, weekStart: 1, weeklyTarget: 2 };
const ago = (days: number) => addDays(today, -days);
const drill = (days: number, id: string) => session(ago(days), { techniqueIds: [id] });

describe('mastery', () => {
  test('old sessions imported after a rating leave it as set', () => {
    const ratings = [record({ techniqueId: 'a', level: 2, date: today })];
    const sessions = Array.from({ length: 40 }, (_, index) => drill(index + 1, 'a'));
    const mastery = trackMastery(logbookOf({ sessions, ratings })).get('a')!;
    expect([mastery.level, mastery.drilled, sessionsToNextLevel(mastery)]).toEqual([2, 40, 5]);
  });

  test('a level corrected on the same day meets no goal', () => {
    const ratings = [5, 2].map((level) => record({ techniqueId: 'a', level, date: today }));
    const goals = [
      record({ metric: 'technique_mastery', techniqueId: 'a', target: 4, startDate: today, deadline: today }),
    ];
    expect(standingOf(logbookOf({ ratings, goals }), calendar).goals[0]).toMatchObject({
      status: 'active',
      value: 2,
    });
  });
});

test.each([
  ['on its first day', 0, 9, 0, 'active', true],
  ['level with the days gone by', 5, 4, 5, 'active', true],
  ['one short of them', 5, 4, 4, 'active', false],
  ['past its deadline', 10, -1, 9, 'missed', null],
  ['met, and past its deadline', 10, -1, 10, 'met', null],
  ['before its start', -1, 9, 0, 'upcoming', null],
])('a goal of ten sessions %s', (_name, began, ends, count, status, onPace) => {
  const goals = [record({ metric: 'sessions', target: 10, startDate: ago(began), deadline: ago(-ends) })];
  const sessions = Array.from({ length: count }, () => session(ago(2)));
  expect(standingOf(logbookOf({ sessions, goals }), calendar).goals[0]).toMatchObject({ status, onPace });
});

describe('hints', () => {
  const techniques = new Map(starterTechniques(titles).map((technique) => [technique.id, technique]));
  const guillotine = starterId('guillotine');
  const counter = [...techniques.values()].find(({ counters }) => counters.includes(guillotine))!.id;
  const caught = (days: number, ...subsAgainst: string[]) =>
    session(ago(days), { rounds: [round({ subsAgainst })] });
  const hintsFor = (...sessions: any[]) => {
    const logbook = logbookOf({ sessions });
    return hintsOf(logbook.sessions, trackMastery(logbook), techniques, today);
  };

  test('too little data says nothing', () => {
    const unknown = Array(5).fill(UNSPECIFIED_TECHNIQUE_ID);
    expect(hintsFor(caught(1, guillotine, guillotine, ...unknown), session(today), session(ago(8)))).toEqual(
      [],
    );
  });

  test('the submission that catches me comes with the last drill of a counter', () => {
    expect(
      hintsFor(caught(29, guillotine, guillotine, guillotine), drill(77, counter), drill(90, guillotine)),
    ).toMatchObject([
      {
        kind: 'caught',
        techniqueId: guillotine,
        count: 3,
        days: 30,
        lastDrill: { techniqueId: counter, daysAgo: 77 },
      },
    ]);
    expect(hintsFor(caught(30, guillotine, guillotine, guillotine))).toMatchObject([
      { days: 90, lastDrill: null, counterId: counter },
    ]);
  });

  test('a technique drilled three times goes stale on the sixtieth day', () => {
    const since = (days: number) => [0, 1, 2].map((more) => drill(days + more, guillotine));
    expect(hintsFor(...since(59))).toEqual([]);
    expect(hintsFor(...since(60).slice(1))).toEqual([]);
    expect(hintsFor(...since(60))).toMatchObject([{ kind: 'stale', daysAgo: 60, drilled: 3 }]);
  });

  test('load must pass one and a half times the usual', () => {
    const usual = [7, 14, 21, 28].map((days) => session(ago(days)));
    expect(hintsFor(...usual, session(today, { durationMin: 90 }))).toEqual([]);
    expect(hintsFor(...usual, session(today, { durationMin: 120 }))).toMatchObject([
      { kind: 'load', ratio: 2 },
    ]);
  });
});

test('a save reports its points, streaks, goal, level and badges', () => {
  const saved = session(today, { durationMin: 90, techniqueIds: ['a'] });
  const goal = record({ metric: 'sessions', target: 5, startDate: ago(30), deadline: today });
  const logbook = logbookOf({
    sessions: [saved, ...[1, 3, 20, 21].map((days) => drill(days, 'a'))],
    goals: [goal],
  });
  expect(earnedBy(saved.id, logbook, standingOf(logbook, calendar), calendar)).toMatchObject({
    points: 29,
    streak: 3,
    weeklyStreak: 1,
    goals: [goal],
    levels: [{ techniqueId: 'a', level: 1 }],
    badges: [{ code: 'streak_3' }, { code: 'goals_1' }],
  });
});

test('the current rank is the higher of the profile and the latest promotion', () => {
  const [low, high] = [
    { belt: 'white', stripes: 4 },
    { belt: 'blue', stripes: 0 },
  ] as const;
  expect([currentRank(low, high), currentRank(high, low), currentRank(low, null)]).toEqual([high, high, low]);
});

test('an axis ends on a round number that holds the highest value', () => {
  expect([0, 1.5, 7.9, 8, 27, 1450].map((highest) => axisTop(highest, 2))).toEqual([2, 2, 8, 8, 40, 1600]);
});
