import type { Technique } from '@hub/domain/learn/technique';
import { findTechniqueByName, searchTechniques } from '@hub/domain/learn/techniqueSearch';
import type { TechniqueUse } from '@hub/domain/training/recentTechniques';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import { useTechniques } from '@/hooks/learn/useTechniques';
import { useRecentTechniques } from '@/hooks/training/useSuggestions';
import { Button } from '../ui/Button';
import { Icon } from '../ui/Icon';
import { ListRow } from '../ui/ListRow';
import { SearchField } from '../ui/SearchField';
import { Sheet } from '../ui/Sheet';
import { NewTechniqueSheet } from './NewTechniqueSheet';

const RECENT_SHOWN = 10;

interface Props {
  title: string;
  /** Decides which techniques come first. */
  use?: TechniqueUse;
  /** Makes it a list to tick, which stays open. Without it, picking one closes it. */
  chosenIds?: readonly string[];
  onPick(id: string): void;
  onClose(): void;
}

export function TechniquePicker({ title, use = 'drilled', chosenIds, onPick, onClose }: Props) {
  const { t } = useTranslation();
  const { list } = useTechniques();
  const allRecent = useRecentTechniques(use);
  const [query, setQuery] = useState('');
  const [isCreating, setCreating] = useState(false);
  const wantsSubmission = use !== 'drilled';

  const recent = useMemo(() => allRecent.slice(0, RECENT_SHOWN), [allRecent]);
  const matches = useMemo(() => {
    const likely = wantsSubmission ? list.filter(({ category }) => category === 'submission') : [];
    return searchTechniques([...new Set([...recent, ...likely, ...list])], query);
  }, [list, recent, wantsSubmission, query]);
  const newName = query.trim() && !findTechniqueByName(list, query) ? query.trim() : null;

  function pick(id: string) {
    onPick(id);
    setCreating(false);
    setQuery('');
    if (!chosenIds) onClose();
  }

  const describe = (technique: Technique) =>
    [
      ...(recent.includes(technique) ? [t('training.picker.recent')] : []),
      t(`names.category.${technique.category}`),
      t(`names.position.${technique.position}`),
    ].join(' · ');

  const markOf = (id: string) =>
    chosenIds?.includes(id) ? (
      <Icon name="checkmark-circle" tone="accent" />
    ) : (
      <Icon name="add-circle-outline" />
    );

  return (
    <Sheet
      title={title}
      onClose={onClose}
      scroll={false}
      header={<SearchField label={t('training.picker.search')} value={query} onChange={setQuery} />}
      dock={chosenIds && <Button label={t('common.done')} onPress={onClose} />}
    >
      <FlatList
        data={matches}
        extraData={chosenIds}
        keyExtractor={({ id }) => id}
        initialNumToRender={14}
        keyboardShouldPersistTaps="handled"
        contentContainerClassName="gap-2 px-4 pb-6"
        renderItem={({ item }) => (
          <ListRow
            title={item.title}
            subtitle={describe(item)}
            checked={chosenIds?.includes(item.id)}
            trailing={markOf(item.id)}
            onPress={() => pick(item.id)}
          />
        )}
        ListFooterComponent={
          newName ? (
            <ListRow
              icon="add"
              title={t('training.picker.create', { name: newName })}
              subtitle={t('training.picker.createHint')}
              onPress={() => setCreating(true)}
            />
          ) : null
        }
      />
      {isCreating && (
        <NewTechniqueSheet
          name={query.trim()}
          category={wantsSubmission ? 'submission' : 'other'}
          onCreated={pick}
          onClose={() => setCreating(false)}
        />
      )}
    </Sheet>
  );
}
