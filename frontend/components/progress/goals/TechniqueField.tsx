import { searchTechniques } from '@hub/domain/learn/techniqueSearch';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useTechniques } from '@/hooks/learn/useTechniques';
import { Field, type FieldProps } from '../../ui/Field';
import { ListRow } from '../../ui/ListRow';
import { SearchField } from '../../ui/SearchField';
import { Sheet } from '../../ui/Sheet';
import { EmptyState } from '../../ui/States';

interface Props extends FieldProps {
  value: string | null;
  onChange(techniqueId: string): void;
}

export function TechniqueField({ value, onChange, ...field }: Props) {
  const { t } = useTranslation();
  const { list, titleOf } = useTechniques();
  const [query, setQuery] = useState<string | null>(null);
  const found = searchTechniques(list, query ?? '').slice(0, 30);
  const pick = (id: string) => {
    onChange(id);
    setQuery(null);
  };
  return (
    <Field {...field}>
      <ListRow
        title={value ? titleOf(value) : t('progress.goals.pickTechnique')}
        onPress={() => setQuery('')}
      />
      {query !== null && (
        <Sheet
          title={field.label}
          onClose={() => setQuery(null)}
          header={<SearchField label={t('progress.mastery.search')} value={query} onChange={setQuery} />}
        >
          {found.map(({ id, title }) => (
            <ListRow key={id} title={title} onPress={() => pick(id)} />
          ))}
          {found.length === 0 && <EmptyState icon="search" title={t('common.noResults')} />}
        </Sheet>
      )}
    </Field>
  );
}
