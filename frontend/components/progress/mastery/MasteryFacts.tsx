import { MAX_MASTERY } from '@hub/domain/learn/vocabulary';
import { isStale } from '@hub/domain/progress/hints';
import { sessionsToNextLevel, SESSIONS_PER_LEVEL } from '@hub/domain/progress/mastery';
import { daysBetween } from '@hub/domain/shared/calendar';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { TechniqueStanding } from '@/hooks/progress/useMasteryRows';
import { useWording } from '@/hooks/progress/useWording';
import { useToday } from '@/hooks/shared/useToday';
import { Text } from '../../ui/Text';

const LEVELS = Array.from({ length: MAX_MASTERY }, (_, index) => index);

export function MasteryFacts({ technique, mastery, landed }: TechniqueStanding) {
  const { t } = useTranslation();
  const { ago } = useWording();
  const today = useToday();
  const level = mastery?.level ?? 0;
  const toNext = mastery ? sessionsToNextLevel(mastery) : SESSIONS_PER_LEVEL;
  const partWay = 1 - (toNext ?? SESSIONS_PER_LEVEL) / SESSIONS_PER_LEVEL;
  const facts = [
    toNext === null
      ? t('progress.mastery.top')
      : t('progress.mastery.toNext', { count: toNext, level: level + 1 }),
    mastery?.lastDrilled
      ? t('progress.mastery.drilled', { ago: ago(daysBetween(mastery.lastDrilled, today)) })
      : t('progress.mastery.notDrilled'),
  ];
  return (
    <View className="gap-2">
      <View className="flex-row items-baseline gap-3">
        <Text variant="row" className="flex-1">
          {technique.title}
        </Text>
        <Text variant="strong" tone={level > 0 ? 'accent' : 'muted'}>
          {t('progress.mastery.level', { level })}
        </Text>
      </View>
      <View className="flex-row gap-1">
        {LEVELS.map((below) => (
          <View
            key={below}
            className={`h-1.5 flex-1 overflow-hidden rounded-full ${below < level ? 'bg-accent' : 'bg-track'}`}
          >
            {below === level && (
              <View className="h-full bg-accent/50" style={{ width: `${partWay * 100}%` }} />
            )}
          </View>
        ))}
      </View>
      <View>
        <Text variant="caption">{facts.join(' · ')}</Text>
        {landed > 0 && <Text variant="caption">{t('progress.mastery.landed', { count: landed })}</Text>}
        {mastery && isStale(mastery, today) && (
          <Text variant="caption" tone="second">
            {t('progress.mastery.stale')}
          </Text>
        )}
      </View>
    </View>
  );
}
