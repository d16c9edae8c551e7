import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useMasteryRows, type TechniqueStanding } from '@/hooks/progress/useMasteryRows';
import { PageHeader } from '../../ui/Headers';
import { Screen } from '../../ui/Screen';
import { SearchField } from '../../ui/SearchField';
import { EmptyState } from '../../ui/States';
import { Text } from '../../ui/Text';
import { Touchable } from '../../ui/Touchable';
import { VirtualList } from '../../ui/VirtualList';
import { MasteryFacts } from './MasteryFacts';
import { RatingSheet } from './RatingSheet';

export function MasteryScreen() {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const [opened, setOpened] = useState<TechniqueStanding | null>(null);
  const rows = useMasteryRows(query);
  return (
    <Screen
      scroll={false}
      header={
        <>
          <PageHeader back overline={t('progress.mastery.overline')} title={t('progress.mastery.title')} />
          <SearchField label={t('progress.mastery.search')} value={query} onChange={setQuery} />
        </>
      }
    >
      <VirtualList
        data={rows}
        keyExtractor={({ technique }) => technique.id}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={{ paddingHorizontal: 16, paddingBottom: 16 }}
        ListHeaderComponent={
          query ? null : (
            <Text variant="caption" className="pb-3">
              {t('progress.mastery.rule')}
            </Text>
          )
        }
        ListEmptyComponent={
          <EmptyState
            icon="search"
            title={t('common.noResults')}
            action={{ label: t('common.clearSearch'), onPress: () => setQuery('') }}
          />
        }
        renderItem={({ item }) => (
          <Touchable onPress={() => setOpened(item)} className="mb-2 rounded-md bg-card px-4 py-3">
            <MasteryFacts {...item} />
          </Touchable>
        )}
      />
      {opened && <RatingSheet row={opened} onClose={() => setOpened(null)} />}
    </Screen>
  );
}
