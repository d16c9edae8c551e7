import { searchCities } from '@hub/domain/account/citySearch';
import type { City } from '@hub/domain/account/profile';
import { useDeferredValue, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../ui/ListRow';
import { SearchField } from '../ui/SearchField';
import { Sheet } from '../ui/Sheet';
import { EmptyState } from '../ui/States';
import { Text } from '../ui/Text';

const SHOWN_CITIES = 20;

export function CityPicker({
  title,
  onPick,
  onClose,
}: {
  title: string;
  onPick(city: City): void;
  onClose(): void;
}) {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const searched = useDeferredValue(query);
  const cities = useMemo(() => searchCities(searched, SHOWN_CITIES), [searched]);
  return (
    <Sheet
      title={title}
      onClose={onClose}
      header={
        <SearchField autoFocus label={t('account.profile.citySearch')} value={query} onChange={setQuery} />
      }
    >
      {cities.map((city) => (
        <ListRow
          key={`${city.name} ${city.lat} ${city.lng}`}
          title={`${city.name}, ${city.country}`}
          onPress={() => onPick(city)}
        />
      ))}
      {cities.length === 0 && (
        <EmptyState
          icon="location-outline"
          title={searched.trim() ? t('common.noResults') : title}
          message={t('account.profile.cityHint')}
        />
      )}
      <Text variant="caption" className="text-center">
        {t('account.profile.cityCredit')}
      </Text>
    </Sheet>
  );
}
