import type { FlashListRef } from '@shopify/flash-list';
import { useCallback, useEffect, useMemo, useRef, type ReactElement } from 'react';
import { View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { isHeading, withMonthHeadings, type HistoryRow, type MonthHeading } from '@/hooks/history/monthRows';
import { useDeleteSession } from '@/hooks/training/useDeleteSession';
import type { SessionSearch } from '@/hooks/history/useSessionSearch';
import { useFormat } from '@/hooks/shared/useFormat';
import { Text } from '../ui/Text';
import { VirtualList } from '../ui/VirtualList';
import { SessionCard } from './SessionCard';
import { TallyText } from './TallyText';

const keyOf = (row: HistoryRow) => row.id;
const typeOf = (row: HistoryRow) => (isHeading(row) ? 'month' : 'session');
// Otherwise a session that comes back at the top, as after an undo, would land out of sight.
const UNANCHORED = { disabled: true };
const END_ROOM = { paddingBottom: 16 };

function Month({ heading }: { heading: MonthHeading }) {
  const format = useFormat();
  return (
    <View className="flex-row flex-wrap items-baseline justify-between gap-x-3 px-4 pb-2 pt-3">
      <Text variant="row" heading={2}>
        {format.date(heading.firstDay, 'monthYear')}
      </Text>
      <TallyText tally={heading} variant="caption" />
    </View>
  );
}

interface Props {
  search: SessionSearch;
  header: ReactElement;
  empty: ReactElement;
}

export function SessionList({ search: { listed, terms, query, filter, calendar }, header, empty }: Props) {
  const list = useRef<FlashListRef<HistoryRow>>(null);
  const deleteSession = useDeleteSession();
  const byMonth = !calendar;
  const rows = useMemo(() => (byMonth ? withMonthHeadings(listed) : listed), [listed, byMonth]);
  useEffect(() => {
    list.current?.scrollToOffset({ offset: 0, animated: false });
  }, [query, filter, byMonth]);

  const renderRow = useCallback(
    ({ item }: { item: HistoryRow }) =>
      isHeading(item) ? (
        <Month heading={item} />
      ) : (
        <SessionCard session={item} terms={terms} onDelete={deleteSession} />
      ),
    [terms, deleteSession],
  );
  return (
    <GestureHandlerRootView>
      <VirtualList
        ref={list}
        data={rows}
        renderItem={renderRow}
        keyExtractor={keyOf}
        getItemType={typeOf}
        ListHeaderComponent={header}
        ListEmptyComponent={empty}
        maintainVisibleContentPosition={UNANCHORED}
        contentContainerStyle={END_ROOM}
        keyboardShouldPersistTaps="handled"
      />
    </GestureHandlerRootView>
  );
}
