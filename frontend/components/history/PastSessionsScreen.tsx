import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { filterFromLink, type HistoryFilter } from '@/hooks/history/historyFilter';
import { tallyOf } from '@/hooks/history/monthRows';
import { useFilterChips } from '@/hooks/history/useFilterChips';
import { useSessionSearch } from '@/hooks/history/useSessionSearch';
import { goBack } from '@/utils/goBack';
import { IconButton } from '../ui/IconButton';
import { Screen } from '../ui/Screen';
import { SearchField } from '../ui/SearchField';
import { Text } from '../ui/Text';
import { FilterSheet } from './FilterSheet';
import { FilterStrip } from './FilterStrip';
import { MonthCalendar } from './MonthCalendar';
import { NothingListed } from './NothingListed';
import { ReviewLink } from './ReviewLink';
import { SessionList } from './SessionList';
import { TallyText } from './TallyText';

const MOST_QUERY_LENGTH = 200;

function PastSessions({ preset }: { preset: HistoryFilter }) {
  const { t } = useTranslation();
  const search = useSessionSearch(preset);
  const { calendar, filter, listed, isLogEmpty } = search;
  const chips = useFilterChips(filter, !calendar);
  const [isFiltering, setIsFiltering] = useState(false);

  // Only these two rows stay put, which leaves a small phone most of its height for the list.
  const bar = (
    <View className="gap-2 pt-2">
      <View className="-mx-2 flex-row items-center">
        <IconButton icon="arrow-back" tone="accent" label={t('common.back')} onPress={goBack} />
        <Text variant="title" heading={1} className="flex-1">
          {t('history.title')}
        </Text>
        {!isLogEmpty && (
          <IconButton
            icon={calendar ? 'list-outline' : 'calendar-outline'}
            label={calendar ? t('history.showList') : t('history.showCalendar')}
            onPress={search.toggleCalendar}
          />
        )}
      </View>
      {!isLogEmpty && (
        <View className="flex-row gap-2">
          <View className="flex-1">
            <SearchField
              label={t('history.search')}
              placeholder={t('history.searchHint')}
              maxLength={MOST_QUERY_LENGTH}
              value={search.query}
              onChange={search.setQuery}
            />
          </View>
          <IconButton
            icon="options-outline"
            tone={chips.length > 0 ? 'page' : 'text'}
            label={
              chips.length > 0
                ? t('history.filters.inUse', { count: chips.length })
                : t('history.filters.title')
            }
            onPress={() => setIsFiltering(true)}
            className={chips.length > 0 ? 'bg-accent' : 'bg-raised'}
          />
        </View>
      )}
    </View>
  );
  const listHeader = (
    <View className="gap-2 px-4">
      <ReviewLink />
      {!isLogEmpty && (
        <FilterStrip filter={filter} chips={chips} withRange={!calendar} onChange={search.setFilter} />
      )}
      {calendar && <MonthCalendar page={calendar} onChange={search.setCalendar} sessions={search.found} />}
      {listed.length > 0 && (
        <View aria-live="polite" className={calendar ? 'py-2' : 'pt-2'}>
          <TallyText tally={tallyOf(listed)} variant="overline" />
        </View>
      )}
    </View>
  );
  return (
    <Screen header={bar} scroll={false}>
      <SessionList
        search={search}
        header={listHeader}
        empty={<NothingListed search={search} isNarrowed={chips.length + search.terms.length > 0} />}
      />
      {isFiltering && <FilterSheet search={search} onClose={() => setIsFiltering(false)} />}
    </Screen>
  );
}

export function PastSessionsScreen() {
  const preset = filterFromLink(useLocalSearchParams());
  // A link to the screen while it is open starts it afresh.
  return <PastSessions key={JSON.stringify(preset)} preset={preset} />;
}
