import { searchTechniques } from '@hub/domain/learn/techniqueSearch';
import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useOwnTechniques, type OwnTechnique } from '@/hooks/tidy/useTechniqueMerge';
import { PageHeader } from '../ui/Headers';
import { ListRow } from '../ui/ListRow';
import { Screen } from '../ui/Screen';
import { SearchField } from '../ui/SearchField';
import { EmptyState } from '../ui/States';
import { MergeTechniqueSheet } from './MergeTechniqueSheet';
import { RowList } from './RowList';

export function TidyTechniquesScreen() {
  const { t } = useTranslation();
  const own = useOwnTechniques();
  const [query, setQuery] = useState('');
  const [chosen, setChosen] = useState<OwnTechnique | null>(null);
  return (
    <Screen
      scroll={false}
      header={
        <>
          <PageHeader back overline={t('tidy.techniques.overline')} title={t('tidy.techniques.title')} />
          {own.length > 0 && (
            <SearchField label={t('tidy.techniques.search')} value={query} onChange={setQuery} />
          )}
        </>
      }
    >
      {own.length === 0 ? (
        <EmptyState
          icon="git-merge-outline"
          title={t('tidy.techniques.emptyTitle')}
          message={t('tidy.techniques.emptyMessage')}
          action={{ label: t('tidy.logSession'), onPress: () => router.push('/log') }}
        />
      ) : (
        <RowList
          items={searchTechniques(own, query)}
          keyOf={({ id }) => id}
          rowOf={(technique) => (
            <ListRow
              title={technique.title}
              subtitle={t(technique.lookalike ? 'tidy.techniques.useAndLookalike' : 'tidy.techniques.use', {
                count: technique.sessionCount,
                title: technique.lookalike?.title ?? '',
              })}
              onPress={() => setChosen(technique)}
            />
          )}
        />
      )}
      {chosen && <MergeTechniqueSheet duplicate={chosen} onClose={() => setChosen(null)} />}
    </Screen>
  );
}
