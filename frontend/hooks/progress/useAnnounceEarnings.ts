import { earnedBy } from '@hub/domain/progress/earnings';
import { useTranslation } from 'react-i18next';
import { useLogStore } from '@/store/log';
import { useTechniques } from '../learn/useTechniques';
import { showToast } from '../shared/useToast';
import { useCalendar } from './useCalendar';
import { standingFor } from './useStanding';
import { useWording } from './useWording';

const MAX_DETAILS = 5;
const AFTER_NEXT_PAINT_MS = 60;

/** Gives a function to call once a new session is saved. It shows what the session earned. */
export function useAnnounceEarnings(): (sessionId: string) => void {
  const { t } = useTranslation();
  const wording = useWording();
  const calendar = useCalendar();
  const { titleOf } = useTechniques();

  function announce(sessionId: string) {
    const { logbook } = useLogStore.getState();
    if (!logbook) return;
    const earned = earnedBy(sessionId, logbook, standingFor(logbook, calendar), calendar);
    const names = earned.badges.map(wording.badge).join(', ');
    const details = [
      names && t('progress.earned.badges', { count: earned.badges.length, names }),
      ...earned.goals.map((goal) => t('progress.earned.goal', { name: wording.goal(goal, titleOf) })),
      ...earned.levels.map(({ techniqueId, level }) =>
        t('progress.earned.level', { technique: titleOf(techniqueId), level }),
      ),
      earned.streak && t('progress.earned.streak', { count: earned.streak }),
      earned.weeklyStreak && t('progress.streak.weeks', { count: earned.weeklyStreak }),
    ].flatMap((line) => (line ? [line] : []));
    showToast({
      message: t('progress.earned.saved', { count: earned.points }),
      details: details.slice(0, MAX_DETAILS),
    });
  }

  // It reads the whole log twice, so the editor closes first.
  return (sessionId) => void setTimeout(() => announce(sessionId), AFTER_NEXT_PAINT_MS);
}
