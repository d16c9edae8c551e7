import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import type { SessionSearch } from '@/hooks/history/useSessionSearch';
import { useFormat } from '@/hooks/shared/useFormat';
import { useHasWholeLog } from '@/hooks/training/useSync';
import { EmptyState, LoadingState } from '../ui/States';
import { Text } from '../ui/Text';

/** Says why the list is empty, and what to do about it. */
export function NothingListed({ search, isNarrowed }: { search: SessionSearch; isNarrowed: boolean }) {
  const { t } = useTranslation();
  const format = useFormat();
  const hasWholeLog = useHasWholeLog();
  const { calendar, isLogEmpty, showAll } = search;
  if (isLogEmpty && !hasWholeLog) return <LoadingState label={t('history.fetching')} />;
  if (isLogEmpty) {
    return (
      <EmptyState
        icon="time-outline"
        title={t('history.empty.title')}
        message={t('history.empty.message')}
        action={{ label: t('history.empty.action'), onPress: () => router.push('/log') }}
      />
    );
  }
  if (calendar) {
    const message = calendar.day
      ? t('history.calendar.emptyDay', { date: format.date(calendar.day) })
      : t('history.calendar.emptyMonth', { date: format.date(calendar.month, 'monthYear') });
    return (
      <Text tone="muted" className="px-4 py-6 text-center">
        {isNarrowed ? `${message}\n${t('history.calendar.narrowed')}` : message}
      </Text>
    );
  }
  return (
    <EmptyState
      icon="search-outline"
      title={t('history.noMatch.title')}
      message={t('history.noMatch.message')}
      action={{ label: t('history.noMatch.action'), onPress: showAll }}
    />
  );
}
