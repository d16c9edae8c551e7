import type { Calendar } from '@hub/domain/progress/badges';
import type { PlainDate } from '@hub/domain/shared/calendar';
import type { Logbook } from '@hub/domain/training/logbook';
import type { Discipline } from '@hub/domain/training/vocabulary';
import { memo, useDeferredValue, useMemo } from 'react';
import { useCalendar } from '@/hooks/progress/useCalendar';
import { useOneByOne } from '@/hooks/progress/useOneByOne';
import { standingFor } from '@/hooks/progress/useStanding';
import { useLogbook } from '@/hooks/training/useLog';
import { RecentBadgesCard } from './badges/RecentBadgesCard';
import { HintsCard } from './cards/HintsCard';
import { MoreLinks } from './cards/MoreLinks';
import { CalendarChart } from './charts/CalendarChart';
import type { ChartScope } from './charts/ChartCard';
import { HoursChart } from './charts/HoursChart';
import { LoadChart } from './charts/LoadChart';
import { SubsChart } from './charts/SubsChart';
import { GoalsCard } from './goals/GoalsCard';
import { CategoryCard } from './mastery/CategoryCard';
import { RecentSubsCards } from './sparring/RecentSubsCards';

interface InView {
  discipline: Discipline | null;
  lastDate: PlainDate;
  showsSubs: boolean;
}

interface CardsProps extends InView {
  logbook: Logbook;
  calendar: Calendar;
  inAHurry: boolean;
}

const Cards = memo(function Cards({
  logbook,
  calendar,
  discipline,
  lastDate,
  showsSubs,
  inAHurry,
}: CardsProps) {
  // The same elements on each render, so that showing one more card does not redraw the others.
  const cards = useMemo(() => {
    const standing = standingFor(logbook, calendar);
    const sessions = discipline
      ? logbook.sessions.filter((session) => session.discipline === discipline)
      : logbook.sessions;
    const scope: ChartScope = { sessions, discipline, lastDate, weekStart: calendar.weekStart };
    const hasSessions = sessions.length > 0;
    return [
      hasSessions && <HintsCard key="hints" sessions={logbook.sessions} mastery={standing.mastery} />,
      hasSessions && <HoursChart key="hours" {...scope} />,
      hasSessions && showsSubs && <SubsChart key="subs" {...scope} />,
      hasSessions && <CategoryCard key="mastery" mastery={standing.mastery} />,
      hasSessions && <CalendarChart key="calendar" {...scope} />,
      hasSessions && <LoadChart key="load" {...scope} />,
      hasSessions && showsSubs && (
        <RecentSubsCards key="sparring" sessions={sessions} discipline={discipline} />
      ),
      <GoalsCard key="goals" goals={standing.goals} />,
      <RecentBadgesCard key="badges" badges={standing.badges} showsSubs={showsSubs} />,
      <MoreLinks key="more" />,
    ].filter(Boolean);
  }, [logbook, calendar, discipline, lastDate, showsSubs]);
  return cards.slice(0, useOneByOne(cards.length, inAHurry));
});

/** All that needs the whole log. It trails the figures above it, so that a save or a tap never waits for a chart. */
export function Insights({ discipline, lastDate, showsSubs, inAHurry }: InView & { inAHurry: boolean }) {
  const logbook = useLogbook();
  const calendar = useCalendar();
  const props = useDeferredValue(
    useMemo(
      () => logbook && { logbook, calendar, discipline, lastDate, showsSubs },
      [logbook, calendar, discipline, lastDate, showsSubs],
    ),
    null,
  );
  return props && <Cards {...props} inAHurry={inAHurry} />;
}
