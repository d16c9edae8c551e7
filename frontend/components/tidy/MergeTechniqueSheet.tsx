import { isStarterId } from '@hub/domain/learn/catalogue';
import type { Technique } from '@hub/domain/learn/technique';
import { searchTechniques } from '@hub/domain/learn/techniqueSearch';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useTechniques } from '@/hooks/learn/useTechniques';
import { useTechniqueMerge, type OwnTechnique } from '@/hooks/tidy/useTechniqueMerge';
import { ConfirmDialog } from '../ui/Confirm';
import { ListRow } from '../ui/ListRow';
import { SearchField } from '../ui/SearchField';
import { Sheet } from '../ui/Sheet';
import { LoadingState } from '../ui/States';
import { RowList } from './RowList';

const losesDetails = (duplicate: Technique, kept: Technique) =>
  (duplicate.steps.length > 0 && (isStarterId(kept.id) || kept.steps.length > 0)) ||
  (duplicate.videoUrl !== null && (isStarterId(kept.id) || kept.videoUrl !== null));

export function MergeTechniqueSheet({ duplicate, onClose }: { duplicate: OwnTechnique; onClose(): void }) {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const [kept, setKept] = useState<Technique | null>(null);
  const merge = useTechniqueMerge(duplicate.id, onClose);
  const others = useTechniques().list.filter(({ id }) => id !== duplicate.id);
  const likelyFirst = [...new Set([...searchTechniques(others, duplicate.title), ...others])];
  return (
    <Sheet
      title={t('tidy.techniques.mergeInto', { title: duplicate.title })}
      onClose={onClose}
      scroll={false}
      header={<SearchField label={t('tidy.techniques.searchKept')} value={query} onChange={setQuery} />}
    >
      {merge.busy ? (
        <LoadingState label={t('tidy.merging')} />
      ) : (
        <RowList
          items={searchTechniques(likelyFirst, query)}
          keyOf={({ id }) => id}
          rowOf={(technique) => (
            <ListRow
              title={technique.title}
              subtitle={
                isStarterId(technique.id)
                  ? t(`names.category.${technique.category}`)
                  : t('tidy.techniques.own')
              }
              onPress={() => setKept(technique)}
            />
          )}
        />
      )}
      {kept && (
        <ConfirmDialog
          title={t('tidy.techniques.question', { from: duplicate.title, into: kept.title })}
          message={t(
            losesDetails(duplicate, kept) ? 'tidy.techniques.effectWithLoss' : 'tidy.techniques.effect',
            {
              from: duplicate.title,
              into: kept.title,
            },
          )}
          confirmLabel={t('tidy.merge')}
          onCancel={() => setKept(null)}
          onConfirm={() => {
            setKept(null);
            merge.run(kept);
          }}
        />
      )}
    </Sheet>
  );
}
