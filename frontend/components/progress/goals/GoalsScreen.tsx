import { isFinished } from '@hub/domain/progress/goals';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useStanding } from '@/hooks/progress/useStanding';
import { Button } from '../../ui/Button';
import { PageHeader } from '../../ui/Headers';
import { Screen } from '../../ui/Screen';
import { Section } from '../../ui/Section';
import { EmptyState } from '../../ui/States';
import { GoalRow } from './GoalRow';
import { WeeklyTargetCard } from './WeeklyTargetCard';

export function GoalsScreen() {
  const { t } = useTranslation();
  const { goals, summary } = useStanding();
  const groups = [
    { title: t('progress.goals.open'), members: goals.filter((tracked) => !isFinished(tracked)) },
    { title: t('progress.goals.finished'), members: goals.filter(isFinished) },
  ];
  return (
    <Screen
      dock={<Button icon="add" label={t('progress.goals.new')} onPress={() => router.push('/edit-goal')} />}
    >
      <PageHeader back overline={t('progress.goals.overline')} title={t('progress.goals.title')} />
      <WeeklyTargetCard summary={summary} />
      {goals.length === 0 && (
        <EmptyState
          icon="flag-outline"
          title={t('progress.goals.empty')}
          message={t('progress.goals.emptyMessage')}
        />
      )}
      {groups.map(
        ({ title, members }) =>
          members.length > 0 && (
            <Section key={title} title={title}>
              {members.map((tracked) => (
                <GoalRow key={tracked.goal.id} tracked={tracked} className="rounded-md bg-card p-4" />
              ))}
            </Section>
          ),
      )}
    </Screen>
  );
}
