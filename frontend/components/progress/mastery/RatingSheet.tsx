import { MAX_MASTERY } from '@hub/domain/learn/vocabulary';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { openHistory } from '@/hooks/progress/openHistory';
import type { TechniqueStanding } from '@/hooks/progress/useMasteryRows';
import { useRateTechnique } from '@/hooks/progress/useRateTechnique';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { ListRow } from '../../ui/ListRow';
import { Segmented } from '../../ui/Segmented';
import { Sheet } from '../../ui/Sheet';
import { MasteryFacts } from './MasteryFacts';

const LEVELS = Array.from({ length: MAX_MASTERY + 1 }, (_, level) => level);

export function RatingSheet({ row, onClose }: { row: TechniqueStanding; onClose(): void }) {
  const { t } = useTranslation();
  const present = row.mastery?.level ?? 0;
  const [level, setLevel] = useState(present);
  const rate = useRateTechnique(row.technique.id, onClose);
  // Rating it again at the same level would only throw away the sessions towards the next.
  const save = () => (level === present ? onClose() : rate.run(level));
  const showSessions = () => {
    onClose();
    openHistory({ technique: row.technique.id });
  };
  return (
    <Sheet
      title={t('progress.mastery.title')}
      onClose={onClose}
      dock={<Button label={t('common.save')} busy={rate.busy} onPress={save} />}
    >
      <Card>
        <MasteryFacts {...row} />
      </Card>
      <Segmented
        label={t('progress.mastery.set')}
        hint={t('progress.mastery.setHint')}
        options={LEVELS}
        labelOf={String}
        value={level}
        onChange={setLevel}
      />
      {(row.landed > 0 || row.mastery?.lastDrilled) && (
        <ListRow icon="time-outline" title={t('progress.mastery.sessions')} onPress={showSessions} />
      )}
    </Sheet>
  );
}
