import type { TrackedGoal } from '@hub/domain/progress/standing';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useTechniques } from '@/hooks/learn/useTechniques';
import { useWording } from '@/hooks/progress/useWording';
import { ProgressBar } from '../../ui/ProgressBar';
import { Text } from '../../ui/Text';
import { Touchable } from '../../ui/Touchable';

export function GoalRow({ tracked, className = '' }: { tracked: TrackedGoal; className?: string }) {
  const { t } = useTranslation();
  const wording = useWording();
  const { titleOf } = useTechniques();
  const { goal, status, onPace, metOn, daysLeft, share } = tracked;

  function verdict() {
    if (status === 'upcoming')
      return {
        tone: 'muted',
        text: t('progress.goals.starts', { date: wording.date(goal.startDate) }),
      } as const;
    if (metOn)
      return { tone: 'accent', text: t('progress.goals.met', { date: wording.date(metOn) }) } as const;
    if (status === 'missed') return { tone: 'muted', text: t('progress.goals.missed') } as const;
    const left = t('progress.goals.daysLeft', { count: daysLeft });
    if (onPace === null) return { tone: 'second', text: left } as const;
    return {
      tone: onPace ? 'accent' : 'warm',
      text: `${t(onPace ? 'progress.goals.onPace' : 'progress.goals.behind')} · ${left}`,
    } as const;
  }

  const { tone, text } = verdict();
  // Rounded down, so that a goal three minutes short does not read as met.
  const value = Math.floor(tracked.value * 10) / 10;
  return (
    <Touchable
      onPress={() => router.push({ pathname: '/edit-goal', params: { id: goal.id } })}
      className={`gap-1.5 ${className}`}
    >
      <Text variant="strong">{wording.goal(goal, titleOf)}</Text>
      <ProgressBar share={share} tone={tone} />
      <View className="flex-row flex-wrap justify-between gap-x-3">
        <Text variant="caption">{t('progress.outOf', { value, target: goal.target })}</Text>
        <Text variant="caption" tone={tone}>
          {text}
        </Text>
      </View>
    </Touchable>
  );
}
