import { isFinished } from '@hub/domain/progress/goals';
import type { TrackedGoal } from '@hub/domain/progress/standing';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Text } from '../../ui/Text';
import { SeeAll } from '../cards/SeeAll';
import { GoalRow } from './GoalRow';

const ROWS = 3;

export function GoalsCard({ goals }: { goals: readonly TrackedGoal[] }) {
  const { t } = useTranslation();
  const title = t('progress.goals.title');
  // A goal that was met early stays in view until its deadline.
  const shown = goals.filter((tracked) => !isFinished(tracked) || tracked.daysLeft > 0).slice(0, ROWS);
  return (
    <Card title={title} aside={<SeeAll title={title} href="/goals" />}>
      {shown.map((tracked) => (
        <GoalRow key={tracked.goal.id} tracked={tracked} />
      ))}
      {shown.length === 0 && <Text tone="muted">{t('progress.goals.emptyMessage')}</Text>}
      {shown.every(isFinished) && (
        <Button variant="tonal" label={t('progress.goals.set')} onPress={() => router.push('/edit-goal')} />
      )}
    </Card>
  );
}
