// The rules again, as slowly and literally as they can be said. It shares no code with what it checks,
// and walks the calendar with local Date objects, so that a time zone would show.
const pad = (value: number) => String(value).padStart(2, '0');
const atNoon = (date: string) => new Date(`${date}T12:00:00`);

export function shift(date: string, days: number): string {
  const moment = atNoon(date);
  moment.setDate(moment.getDate() + days);
  return `${moment.getFullYear()}-${pad(moment.getMonth() + 1)}-${pad(moment.getDate())}`;
}

export function datesFrom(from: string, to: string): string[] {
  const dates = [];
  for (let date = from; date <= to; date = shift(date, 1)) dates.push(date);
  return dates;
}

export const sum = (items: readonly any[], valueOf: (item: any) => number) =>
  items.reduce((total, item) => total + valueOf(item), 0);
export const within = (items: readonly any[], from: string, to: string) =>
  items.filter(({ date }) => date >= from && date <= to);
export const roundsOf = (sessions: readonly any[]) => sessions.flatMap(({ rounds }) => rounds);
export const minutes = (sessions: readonly any[]) => sum(sessions, (s) => s.durationMin);
export const load = (sessions: readonly any[]) => sum(sessions, (s) => s.durationMin * (s.intensity ?? 3));
export const subs = (sessions: readonly any[], side: string): string[] =>
  roundsOf(sessions).flatMap((round) => round[side]);
export const partnerOf = (round: any) =>
  round.partnerUserId ?? round.partnerName?.toLowerCase().replace(/\s/g, '');

export function weekOf(date: string, weekStart: number): string {
  while (atNoon(date).getDay() !== weekStart) date = shift(date, -1);
  return date;
}

export function streak(sessions: readonly { date: string }[], today: string): number {
  const trained = new Set(sessions.map(({ date }) => date));
  const misses: number[] = [];
  let count = 0;
  for (let back = trained.has(today) ? 0 : 1; ; back += 1) {
    if (trained.has(shift(today, -back))) count += 1;
    else if (misses.some((miss) => back - miss < 7)) return count;
    else misses.push(back);
  }
}

export function weeklyStreak(sessions: readonly any[], today: string, weekStart: number, target: number) {
  const past = within(sessions, '', today);
  const isMet = (week: string) => within(past, week, shift(week, 6)).length >= target;
  const thisWeek = weekOf(today, weekStart);
  let count = isMet(thisWeek) ? 1 : 0;
  for (let week = shift(thisWeek, -7); isMet(week); week = shift(week, -7)) count += 1;
  return count;
}

export function level(log: any, techniqueId: string, on = '9999'): number {
  const order = ({ date, createdAt }: any) => date + createdAt;
  const rating = within(log.ratings, '', on)
    .filter((entry) => entry.techniqueId === techniqueId)
    .sort((a, b) => (order(a) < order(b) ? 1 : -1))[0];
  const drills = within(log.sessions, '', on).filter(
    (session) => session.techniqueIds.includes(techniqueId) && (!rating || order(session) > order(rating)),
  );
  return Math.min(5, (rating?.level ?? 0) + Math.floor(drills.length / 5));
}

export function goalValue(log: any, goal: any, on: string): number {
  const counted = within(log.sessions, goal.startDate, on);
  if (goal.metric === 'hours') return minutes(counted) / 60;
  if (goal.metric === 'sessions') return counted.length;
  return goal.metric === 'submissions' ? subs(counted, 'subsFor').length : level(log, goal.techniqueId, on);
}

export const goalMetOn = (log: any, goal: any) =>
  datesFrom(goal.startDate, goal.deadline).find((date) => goalValue(log, goal, date) >= goal.target) ?? null;

export const goalsMet = (log: any, today: string) =>
  log.goals
    .filter((goal: any) => goal.startDate <= today)
    .map((goal: any) => ({ date: goalMetOn(log, goal) }))
    .filter(({ date }: any) => date);

export function figures(log: any, from: string, to: string, today: string, discipline: string | null = null) {
  const sessions = within(log.sessions, from, to).filter((s) => !discipline || s.discipline === discipline);
  const sessionPoints = sum(sessions, (s) => Math.floor(s.durationMin / 10));
  const bonus =
    5 * within(log.checkIns, from, to).length + 20 * within(goalsMet(log, today), from, to).length;
  return {
    sessions: sessions.length,
    minutes: minutes(sessions),
    rounds: roundsOf(sessions).length,
    subsFor: subs(sessions, 'subsFor').length,
    subsAgainst: subs(sessions, 'subsAgainst').length,
    sessionPoints,
    points: sessionPoints + (discipline ? 0 : bonus),
  };
}

/** The dates of the period that holds `date`. */
export function period(range: string, date: string, weekStart: number): string[] {
  if (range === 'week') return datesFrom(weekOf(date, weekStart), shift(weekOf(date, weekStart), 6));
  const prefix = date.slice(0, range === 'month' ? 7 : 4);
  const year = date.slice(0, 4);
  return datesFrom(`${year}-01-01`, `${year}-12-31`).filter((day) => day.startsWith(prefix));
}

export function badgeValue(log: any, measure: string, on: string, calendar: any): number {
  const sessions = within(log.sessions, '', on);
  const hasCome = on <= calendar.today;
  const values: Record<string, () => number> = {
    sessions: () => sessions.length,
    hours: () => Math.floor(minutes(sessions) / 60),
    streak: () => (hasCome ? streak(sessions, on) : 0),
    weeks: () => (hasCome ? weeklyStreak(sessions, on, calendar.weekStart, calendar.weeklyTarget) : 0),
    rounds: () => roundsOf(sessions).length,
    subs: () => subs(sessions, 'subsFor').length,
    partners: () => new Set(roundsOf(sessions).map(partnerOf).filter(Boolean)).size,
    techniques: () => new Set(sessions.flatMap((s) => s.techniqueIds)).size,
    mastery: () => Math.max(...['a', 'b', 'c'].map((id) => level(log, id, on))),
    goals: () => within(calendar.goalsMet, '', on).length,
    checkIns: () => within(log.checkIns, '', on).length,
  };
  return values[measure]!();
}
