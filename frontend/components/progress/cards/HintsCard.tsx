import { hintsOf, type CaughtHint, type Hint } from '@hub/domain/progress/hints';
import type { MasteryMap } from '@hub/domain/progress/mastery';
import type { Session } from '@hub/domain/training/logbook';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useTechniques } from '@/hooks/learn/useTechniques';
import { openHistory, type Evidence } from '@/hooks/progress/openHistory';
import { useWording } from '@/hooks/progress/useWording';
import { useFormat } from '@/hooks/shared/useFormat';
import { useToday } from '@/hooks/shared/useToday';
import { Card } from '../../ui/Card';
import { Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { Touchable } from '../../ui/Touchable';

const LOOKS = {
  caught: { icon: 'shield-half-outline', tone: 'warm', box: 'bg-warm/10' },
  load: { icon: 'trending-up', tone: 'warm', box: 'bg-warm/10' },
  stale: { icon: 'hourglass-outline', tone: 'second', box: 'bg-raised' },
} as const;

function evidenceOf(hint: Hint): Evidence {
  if (hint.kind === 'stale') return { technique: hint.techniqueId };
  return { from: hint.from, to: hint.to, technique: hint.kind === 'caught' ? hint.techniqueId : undefined };
}

export function HintsCard({ sessions, mastery }: { sessions: readonly Session[]; mastery: MasteryMap }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { ago } = useWording();
  const { byId, titleOf } = useTechniques();
  const hints = hintsOf(sessions, mastery, byId, useToday());
  if (hints.length === 0) return null;

  function advice({ techniqueId, lastDrill, counterId }: CaughtHint) {
    if (lastDrill?.techniqueId === techniqueId)
      return t('progress.hints.drilledIt', { ago: ago(lastDrill.daysAgo) });
    if (lastDrill)
      return t('progress.hints.drilledCounter', {
        counter: titleOf(lastDrill.techniqueId),
        ago: ago(lastDrill.daysAgo),
      });
    return counterId
      ? t('progress.hints.tryCounter', { counter: titleOf(counterId) })
      : t('progress.hints.neverDrilled');
  }

  function sentence(hint: Hint) {
    if (hint.kind === 'load') return t('progress.hints.load', { ratio: format.number(hint.ratio) });
    const technique = titleOf(hint.techniqueId);
    if (hint.kind === 'stale')
      return t('progress.hints.stale', { technique, times: hint.drilled, ago: ago(hint.daysAgo) });
    return `${t('progress.hints.caught', { technique, times: hint.count, days: hint.days })} ${advice(hint)}`;
  }

  return (
    <Card title={t('progress.hints.title')}>
      <View className="gap-2">
        {hints.map((hint, index) => {
          const { icon, tone, box } = LOOKS[hint.kind];
          return (
            <Touchable
              key={index}
              role="link"
              onPress={() => openHistory(evidenceOf(hint))}
              className={`flex-row items-center gap-3 rounded p-3 ${box}`}
            >
              <Icon name={icon} tone={tone} />
              <Text className="flex-1">{sentence(hint)}</Text>
              <Icon name="chevron-forward" size={14} />
            </Touchable>
          );
        })}
      </View>
    </Card>
  );
}
