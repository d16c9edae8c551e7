import { undoTarget, type LiveSession } from '@hub/domain/training/live/liveSession';
import { canBeginRound, roundsBegun, type Timer } from '@hub/domain/training/live/timer';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFinishLive } from '@/hooks/live/useFinishLive';
import { tapLive } from '@/hooks/live/liveActions';
import { Button } from '../ui/Button';

export function LiveDock({ live, timer }: { live: LiveSession; timer: Timer }) {
  const { t } = useTranslation();
  const finish = useFinishLive(live);
  const undoable = undoTarget(live);
  const isWaiting = timer.phase === 'waiting';
  const hold = timer.pausedAt === null ? 'pause' : 'resume';
  return (
    <>
      <View className="flex-row gap-2">
        {!isWaiting && (
          <Button
            variant="secondary"
            className="flex-1"
            label={t(`live.${hold}`)}
            onPress={() => tapLive({ kind: hold })}
          />
        )}
        <Button
          variant={isWaiting ? 'primary' : 'secondary'}
          className="flex-1"
          label={isWaiting ? t('live.startRound', { round: roundsBegun(timer) + 1 }) : t('live.next')}
          disabled={!canBeginRound(timer)}
          onPress={() => tapLive({ kind: 'next' })}
        />
      </View>
      <View className="flex-row gap-2">
        <Button
          variant="secondary"
          className="flex-1"
          label={undoable ? t(`live.undo.${undoable.kind}`) : t('common.undo')}
          disabled={!undoable}
          onPress={() => tapLive({ kind: 'undo' })}
        />
        <Button
          variant={isWaiting ? 'secondary' : 'primary'}
          className="flex-1"
          label={t('live.finish')}
          busy={finish.busy}
          onPress={finish.run}
        />
      </View>
    </>
  );
}
