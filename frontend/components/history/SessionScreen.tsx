import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDeleteSession } from '@/hooks/training/useDeleteSession';
import { useAction } from '@/hooks/shared/useAction';
import { useFormat } from '@/hooks/shared/useFormat';
import { saveRecord, useRecord } from '@/hooks/training/useLog';
import { syncStateOf, useHasWholeLog } from '@/hooks/training/useSync';
import { goBack } from '@/utils/goBack';
import { Button } from '../ui/Button';
import { PageHeader } from '../ui/Headers';
import { IconButton } from '../ui/IconButton';
import { NotFound } from '../ui/NotFound';
import { Screen } from '../ui/Screen';
import { EmptyState, LoadingState } from '../ui/States';
import { SessionFacts } from './SessionFacts';
import { SyncPanel } from './SyncPanel';

export function SessionScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { t } = useTranslation();
  const format = useFormat();
  const record = useRecord('session', id);
  const session = record?.heads[0];
  const hasWholeLog = useHasWholeLog();
  const deleteSession = useDeleteSession();
  const restore = useAction(async () => session && saveRecord({ type: 'session', id, content: session }));
  // The session stays in view while the screen slides away.
  const [isLeaving, setIsLeaving] = useState(false);

  if (!record || !session) {
    if (hasWholeLog) return <NotFound />;
    return (
      <Screen>
        <PageHeader back title={t('review.types.session')} />
        <LoadingState label={t('history.fetching')} />
      </Screen>
    );
  }

  async function deleteAndLeave() {
    setIsLeaving(true);
    if (await deleteSession(id)) goBack();
    else setIsLeaving(false);
  }
  const isGone = session.deleted && !isLeaving;
  const needsAttention = ['conflict', 'refused'].includes(syncStateOf(record));
  const panel = <SyncPanel record={record} changedAt={session.updatedAt} />;
  const dock = (
    <View className="flex-row gap-2">
      <Button
        variant="secondary"
        icon="repeat"
        label={t('history.session.repeat')}
        onPress={() => router.push(`/log?repeat=${id}`)}
        className="flex-1"
      />
      <Button
        icon="create-outline"
        label={t('common.edit')}
        onPress={() => router.push(`/log?edit=${id}`)}
        className="flex-1"
      />
    </View>
  );
  return (
    <Screen dock={!isGone && dock}>
      <PageHeader
        back
        overline={`${format.date(session.date, 'weekdayShort')} · ${format.date(session.date)}`}
        title={format.sessionTitle(session)}
        actions={
          !isGone && (
            <IconButton
              icon="trash-outline"
              tone="warm"
              label={t('history.session.delete')}
              disabled={isLeaving}
              onPress={deleteAndLeave}
            />
          )
        }
      />
      {needsAttention && panel}
      {isGone ? (
        <EmptyState
          icon="trash-outline"
          title={t('history.session.gone')}
          action={needsAttention ? undefined : { label: t('history.session.restore'), onPress: restore.run }}
        />
      ) : (
        <SessionFacts session={session} />
      )}
      {!needsAttention && panel}
    </Screen>
  );
}
