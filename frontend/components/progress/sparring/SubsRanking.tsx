import type { TechniqueCount } from '@hub/domain/progress/sparring';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useTechniques } from '@/hooks/learn/useTechniques';
import { openHistory, type Evidence } from '@/hooks/progress/openHistory';
import { useFormat } from '@/hooks/shared/useFormat';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Text } from '../../ui/Text';
import { BarRow } from '../cards/BarRow';

const TONES = { finishes: 'accent', caughtBy: 'warm' } as const;
const FIRST_ROWS = 5;
const MORE_ROWS = 20;

interface Props {
  side: keyof typeof TONES;
  counts: readonly TechniqueCount[];
  evidence: Evidence;
  aside?: ReactNode;
}

export function SubsRanking({ side, counts, evidence, aside }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const { titleOf } = useTechniques();
  const [shown, setShown] = useState(FIRST_ROWS);
  const [most] = counts;
  return (
    <Card title={t(`progress.sparring.${side}`)} aside={aside}>
      {most ? (
        <View className="-mt-1">
          {counts.slice(0, shown).map(({ techniqueId, count }) => (
            <BarRow
              key={techniqueId}
              title={titleOf(techniqueId)}
              value={format.number(count)}
              share={count / most.count}
              tone={TONES[side]}
              onPress={() => openHistory({ ...evidence, technique: techniqueId })}
            />
          ))}
          {counts.length > shown && (
            <Button
              variant="plain"
              className="-mb-3"
              label={t('progress.sparring.showMore')}
              onPress={() => setShown(shown + MORE_ROWS)}
            />
          )}
        </View>
      ) : (
        <Text tone="muted">{t('progress.sparring.noneNamed')}</Text>
      )}
    </Card>
  );
}
