import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useEarlierLog } from '@/hooks/account/useEarlierLog';
import { useFormat } from '@/hooks/shared/useFormat';
import { useDrafts } from '@/hooks/training/useDrafts';
import { useRecordsToReview } from '@/hooks/training/useSync';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { ConfirmButton } from '../ui/Confirm';
import { ListRow } from '../ui/ListRow';
import { Text } from '../ui/Text';

function EarlierLogOffer() {
  const { t } = useTranslation();
  const { earlier, settle } = useEarlierLog();
  if (!earlier) return null;
  return (
    <Card>
      <Text variant="row">{t('sync.earlier.title')}</Text>
      <Text tone="muted">{t('sync.earlier.message', { count: earlier.sessionCount })}</Text>
      <View className="flex-row flex-wrap gap-2">
        <Button
          variant="tonal"
          label={t('sync.earlier.bring')}
          busy={settle.busy}
          onPress={() => settle.run('bring')}
        />
        <ConfirmButton
          label={t('sync.earlier.discard')}
          question={{
            title: t('sync.earlier.discardTitle'),
            message: t('sync.earlier.discardMessage'),
            confirmLabel: t('common.delete'),
          }}
          onPress={() => settle.run('discard')}
        />
      </View>
    </Card>
  );
}

function ReviewNotice() {
  const { t } = useTranslation();
  const count = useRecordsToReview().length;
  if (count === 0) return null;
  return (
    <ListRow
      icon="git-compare-outline"
      title={t('training.review.notice', { count })}
      subtitle={t('training.review.hint')}
      onPress={() => router.push('/review')}
    />
  );
}

function DraftNotices() {
  const { t } = useTranslation();
  const format = useFormat();
  return useDrafts().map(({ id, parents, fields }) => (
    <ListRow
      key={id}
      icon="create-outline"
      title={parents.length === 0 ? t('training.draft.notice') : t('training.draft.editNotice')}
      subtitle={format.sessionTitle(fields)}
      onPress={() =>
        router.push({ pathname: '/log', params: parents.length === 0 ? { draft: id } : { edit: id } })
      }
    />
  ));
}

/** What in the log waits for the athlete. Usually nothing. */
export function LogNotices() {
  return (
    <>
      <EarlierLogOffer />
      <ReviewNotice />
      <DraftNotices />
    </>
  );
}
