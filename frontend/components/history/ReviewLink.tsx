import { router } from 'expo-router';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { useRecordsToReview } from '@/hooks/training/useSync';
import { Button } from '../ui/Button';

/** A session deleted elsewhere but edited here has no card, so the list points to it this way. */
export const ReviewLink = memo(function ReviewLink() {
  const { t } = useTranslation();
  const count = useRecordsToReview().length;
  if (count === 0) return null;
  return (
    <Button
      variant="danger"
      icon="git-compare-outline"
      label={t('history.toReview', { count })}
      onPress={() => router.push('/review')}
    />
  );
});
