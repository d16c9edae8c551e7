import { daysBetween, type PlainDate } from '../shared/calendar';
import type { SessionContent } from './session';
import { isStriking, type Discipline, type GiType } from './vocabulary';

/** All that carries over from one session to the next. */
export type Choices = Pick<SessionContent, 'durationMin' | 'discipline' | 'giType' | 'kind'>;

const FIRST_DURATION = 60;
const RECENT_SESSIONS = 40;
const WEEKS_OF_HABIT = 6;

export const choicesOf = ({ durationMin, discipline, giType, kind }: Choices): Choices => ({
  durationMin,
  discipline,
  giType,
  kind,
});

export function usualGiType(discipline: Discipline): GiType | null {
  if (isStriking(discipline) || discipline === 'other') return null;
  return discipline === 'wrestling' || discipline === 'mma' ? 'nogi' : 'gi';
}

/** The largest group of like items. Of equal groups, the one that comes first wins. */
function commonest<Item>(items: readonly Item[], keyOf: (item: Item) => unknown): Item[] {
  const groups = new Map<unknown, Item[]>();
  for (const item of items) groups.set(keyOf(item), [...(groups.get(keyOf(item)) ?? []), item]);
  return [...groups.values()].reduce(
    (largest, group) => (group.length > largest.length ? group : largest),
    [],
  );
}

/**
 * What the athlete most often trains on this weekday, since timetables repeat weekly, or else
 * most often lately. `sessions` come newest first.
 */
export function usualChoices(
  sessions: readonly (Choices & { date: PlainDate })[],
  today: PlainDate,
  ownDiscipline: Discipline,
): Choices {
  const recent = sessions.slice(0, RECENT_SESSIONS);
  const styleOf = ({ discipline, giType, kind }: Choices) => `${discipline} ${giType} ${kind}`;
  const sameWeekday = recent.filter(({ date }) => {
    const age = daysBetween(date, today);
    return age > 0 && age % 7 === 0 && age <= WEEKS_OF_HABIT * 7;
  });
  const habit = commonest(sameWeekday, styleOf);
  const like = habit.length >= 2 ? habit : commonest(recent.slice(0, RECENT_SESSIONS / 4), styleOf);
  const [usual] = commonest(like, ({ durationMin }) => durationMin);
  return usual
    ? choicesOf(usual)
    : {
        durationMin: FIRST_DURATION,
        discipline: ownDiscipline,
        giType: usualGiType(ownDiscipline),
        kind: 'class',
      };
}
