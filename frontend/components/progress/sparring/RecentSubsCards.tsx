import { useTranslation } from 'react-i18next';
import { USUAL_SPARRING_DAYS, useRecentSparring } from '@/hooks/progress/useRecentSparring';
import { Text } from '../../ui/Text';
import type { ChartScope } from '../charts/ChartCard';
import { SubsRanking } from './SubsRanking';

const SIDES = ['finishes', 'caughtBy'] as const;
const ROWS = 3;

export function RecentSubsCards({ sessions, discipline }: Pick<ChartScope, 'sessions' | 'discipline'>) {
  const { t } = useTranslation();
  const { sparring, from } = useRecentSparring(sessions, USUAL_SPARRING_DAYS);
  return SIDES.filter((side) => sparring[side].length > 0).map((side) => (
    <SubsRanking
      key={side}
      side={side}
      counts={sparring[side].slice(0, ROWS)}
      evidence={{ from, discipline }}
      aside={<Text variant="caption">{t('progress.sparring.recent', { count: USUAL_SPARRING_DAYS })}</Text>}
    />
  ));
}
