import fc from 'fast-check';
import { afterAll, beforeAll, describe, expect, test, vi } from 'vitest';
import { toDayNumber } from '../shared/calendar';
import { masteryByCategory } from './categories';
import { journeyOf } from './journey';
import { sharpRise } from './load';
import { periodFigures } from './periods';
import { dailySeries, monthlySeries, weeklySeries } from './series';
import { standingOf } from './standing';
import { statsOf } from './stats';
import { streakOf } from './streak';
import { summarizeLog } from './summary';
import { DAYS_BACK, histories, TECHNIQUE_IDS } from './test/histories';
import { record } from './test/records';
import * as slow from './test/reference';
import { nextFreeRestDay, weeklyStreakOf, weekStrip } from './week';

const ZONES = { UTC: 0, 'America/Los_Angeles': 480, 'Asia/Kolkata': -330, 'Pacific/Auckland': -780 };

describe.each(Object.entries(ZONES))('in %s', (zone, januaryOffset) => {
  beforeAll(() => {
    vi.stubEnv('TZ', zone);
    expect(new Date('2027-01-15').getTimezoneOffset()).toBe(januaryOffset);
  });
  afterAll(() => void vi.unstubAllEnvs());

  const holds = (name: string, check: (history: any) => void, numRuns = 30) =>
    test(name, () => fc.assert(fc.property(histories, check), { seed: januaryOffset + 1, numRuns }));
  const everyDay = (today: string) => slow.datesFrom(slow.shift(today, -DAYS_BACK), today);

  holds('headline figures', ({ log, today, weekStart }) => {
    const week = slow.weekOf(today, weekStart);
    expect(statsOf(summarizeLog(log), today, weekStart)).toEqual({
      streak: slow.streak(log.sessions, today),
      bestStreak: Math.max(...everyDay(today).map((day) => slow.streak(log.sessions, day))),
      points: slow.figures(log, '', '9999', today).points,
      sessionCount: log.sessions.length,
      totalMinutes: slow.minutes(log.sessions),
      weekMinutes: slow.minutes(slow.within(log.sessions, week, slow.shift(week, 6))),
    });
  });

  holds(
    'the week strip, the free rest day and the weekly streak',
    ({ log, today, weekStart, weeklyTarget }) => {
      const summary = summarizeLog(log);
      const day = toDayNumber(today);
      const streak = streakOf(summary, day);
      const past = slow.within(log.sessions, '', today);
      const trained = [...new Set(past.map(({ date }) => date))];
      const since = trained[slow.streak(past, today) - 1];
      expect(weekStrip(summary, streak, day, weekStart).map(({ state }) => state)).toEqual(
        slow.period('week', today, weekStart).map((date) => {
          if (slow.within(log.sessions, date, date).length > 0) return 'trained';
          if (date >= today) return date === today ? 'open' : 'ahead';
          return date > since ? 'rest' : 'missed';
        }),
      );

      // Train on every day until the rest: it is free if the streak is no shorter the morning after.
      const isFree = (rest: string) => {
        const sessions = [...past, ...slow.datesFrom(today, slow.shift(rest, -1)).map((date) => ({ date }))];
        return slow.streak(sessions, slow.shift(rest, 1)) === slow.streak(sessions, rest);
      };
      const free = slow
        .datesFrom(today, slow.shift(today, 8))
        .find((date) => !trained.includes(date) && isFree(date));
      expect(nextFreeRestDay(summary, streak, day)).toBe(since ? toDayNumber(free!) : null);

      const weeklyOn = (date: string) => slow.weeklyStreak(past, date, weekStart, weeklyTarget);
      expect(weeklyStreakOf(summary, day, weekStart, weeklyTarget)).toMatchObject({
        current: weeklyOn(today),
        best: Math.max(...everyDay(today).map(weeklyOn)),
        sessionsThisWeek: slow.within(past, slow.weekOf(today, weekStart), today).length,
      });
    },
  );

  holds(
    'each period and the same stretch before it',
    ({ log, today, weekStart }) => {
      const summary = summarizeLog(log);
      for (const range of ['week', 'month', 'year'] as const) {
        let dates = slow.period(range, today, weekStart);
        for (const [stepsBack, discipline] of [
          [0, null],
          [1, 'judo'],
          [2, null],
        ] as const) {
          const eve = slow.shift(dates[0]!, -1);
          const before = slow.period(range, eve, weekStart);
          const stretch = stepsBack === 0 ? before.slice(0, dates.indexOf(today) + 1) : before;
          const figuresOf = (days: string[]) => slow.figures(log, days[0]!, days.at(-1)!, today, discipline);
          const hasPast = slow.within([...log.sessions, ...log.checkIns], '', eve).length > 0;
          expect(
            periodFigures(summary, { range, stepsBack, discipline }, toDayNumber(today), weekStart),
          ).toMatchObject({
            figures: figuresOf(dates),
            earlier: hasPast ? figuresOf(stretch) : null,
          });
          dates = before;
        }
      }
    },
    15,
  );

  holds('chart series and load', ({ log: { sessions }, today, weekStart }) => {
    const baseline = (from: string) =>
      slow.within(sessions, '', slow.shift(from, -22)).length > 0
        ? slow.load(slow.within(sessions, slow.shift(from, -28), slow.shift(from, -1))) / 4
        : null;
    weeklySeries(sessions, today, weekStart, 12).forEach((week, index) => {
      const from = slow.weekOf(slow.shift(today, 7 * (index - 11)), weekStart);
      const inside = slow.within(sessions, from, slow.shift(from, 6));
      const wearing = (giType: string | null) => slow.minutes(inside.filter((s) => s.giType === giType));
      expect(week).toMatchObject({ from, load: slow.load(inside), baseline: baseline(from) });
      expect(week.minutes).toEqual({ gi: wearing('gi'), nogi: wearing('nogi'), other: wearing(null) });
    });
    let month = slow.period('month', today, weekStart);
    for (const bucket of monthlySeries(sessions, today, 4).reverse()) {
      const inside = slow.within(sessions, month[0]!, month.at(-1)!);
      expect(bucket).toMatchObject({
        rounds: slow.roundsOf(inside.filter((s) => s.discipline !== 'boxing')).length,
        subsFor: slow.subs(inside, 'subsFor').length,
        subsAgainst: slow.subs(inside, 'subsAgainst').length,
      });
      month = slow.period('month', slow.shift(month[0]!, -1), weekStart);
    }
    const week = slow.weekOf(today, weekStart);
    expect(dailySeries(sessions, today, weekStart, 3).map(({ from, minutes }) => [from, minutes])).toEqual(
      slow
        .datesFrom(slow.shift(week, -14), slow.shift(week, 6))
        .map((date) => [date, slow.minutes(slow.within(sessions, date, date))]),
    );
    const usual = baseline(slow.shift(today, -6));
    const ratio = usual ? slow.load(slow.within(sessions, slow.shift(today, -6), today)) / usual : 0;
    expect(sharpRise(sessions, today)?.ratio).toBe(ratio > 1.5 ? ratio : undefined);
  });

  holds('mastery, sparring and goals', ({ log, ...calendar }) => {
    const { mastery, sparring, goals, points } = standingOf(log, calendar);
    expect(points).toBe(slow.figures(log, '', '9999', calendar.today).points);
    for (const id of TECHNIQUE_IDS) {
      expect(mastery.get(id)?.level ?? 0).toBe(slow.level(log, id));
      for (const [counts, side] of [
        [sparring.finishes, 'subsFor'],
        [sparring.caughtBy, 'subsAgainst'],
      ] as const) {
        const expected = slow.subs(log.sessions, side).filter((sub) => sub === id).length;
        expect(counts.find(({ techniqueId }) => techniqueId === id)?.count ?? 0).toBe(expected);
      }
    }
    const touched = TECHNIQUE_IDS.filter((id) =>
      JSON.stringify([
        log.ratings.map((r: any) => r.techniqueId),
        log.sessions.map((s: any) => s.techniqueIds),
      ]).includes(`"${id}"`),
    );
    const sweeps = new Map<string, any>(TECHNIQUE_IDS.map((id) => [id, { category: 'sweep' }]));
    expect(masteryByCategory(mastery, sweeps)[0]?.mean ?? NaN).toBe(
      slow.sum(touched, (id) => slow.level(log, id)) / touched.length,
    );

    const rounds = slow.roundsOf(log.sessions).filter(slow.partnerOf);
    expect(sparring.partners).toHaveLength(new Set(rounds.map(slow.partnerOf)).size);
    for (const partner of sparring.partners) {
      const together = rounds.filter((round) => slow.partnerOf(round) === slow.partnerOf(partner));
      expect(partner).toMatchObject({
        rounds: together.length,
        subsFor: slow.sum(together, (round) => round.subsFor.length),
        subsAgainst: slow.sum(together, (round) => round.subsAgainst.length),
      });
    }
    for (const { goal, metOn, value } of goals) {
      expect(metOn).toBe(slow.goalMetOn(log, goal));
      const on = goal.metric === 'technique_mastery' ? (metOn ?? goal.deadline) : goal.deadline;
      expect(value).toBe(slow.goalValue(log, goal, on));
    }
  });

  holds(
    'badges',
    ({ log, ...calendar }) => {
      const dates = slow.datesFrom(slow.shift(calendar.today, -DAYS_BACK), slow.shift(calendar.today, 1));
      const context = { ...calendar, goalsMet: slow.goalsMet(log, calendar.today) };
      for (const { measure, target, value, earnedOn } of standingOf(log, calendar).badges) {
        const values = dates.map((date) => slow.badgeValue(log, measure, date, context));
        expect([measure, value, earnedOn]).toEqual([
          measure,
          Math.max(...values),
          dates[values.findIndex((reached) => reached >= target)] ?? null,
        ]);
      }
    },
    12,
  );

  holds('hours at each belt', ({ log, today }) => {
    const [blue, stripe] = [slow.shift(today, -15), slow.shift(today, -5)];
    const promotions = [
      record({ belt: 'blue', stripes: 1, date: stripe }),
      record({ belt: 'blue', stripes: 0, date: blue }),
    ];
    const journey = journeyOf(summarizeLog(log), promotions, { belt: 'white', stripes: 4 }, 10.5);
    const at = (belt: string) => journey.belts.find((entry) => entry.belt === belt)?.minutes ?? 0;
    expect(at('white')).toBe(slow.minutes(slow.within(log.sessions, '', slow.shift(blue, -1))));
    expect(at('blue')).toBe(slow.minutes(slow.within(log.sessions, blue, '9999')));
    expect(journey.promotions[0]?.minutes).toBe(slow.minutes(slow.within(log.sessions, stripe, '9999')));
    expect(journey.lifetimeMinutes).toBe(slow.minutes(log.sessions) + 630);
    expect(journey.rank).toEqual({ belt: 'blue', stripes: 1 });
  });
});
