import type { City } from '@hub/domain/account/profile';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Field, type FieldProps } from '../ui/Field';
import { IconButton } from '../ui/IconButton';
import { ListRow } from '../ui/ListRow';
import { loadLater } from '../ui/loadLater';

const CityPicker = loadLater(async () => (await import('./CityPicker')).CityPicker);

interface Props extends FieldProps {
  value: City | null;
  onChange(city: City | null): void;
}

export function CityField({ value, onChange, ...field }: Props) {
  const { t } = useTranslation();
  const [isPicking, setPicking] = useState(false);
  const pick = (city: City) => {
    onChange(city);
    setPicking(false);
  };
  return (
    <Field {...field}>
      <ListRow
        icon="location-outline"
        title={value ? `${value.name}, ${value.country}` : t('account.profile.noCity')}
        onPress={() => setPicking(true)}
        actions={
          value && (
            <IconButton icon="close" label={t('account.profile.clearCity')} onPress={() => onChange(null)} />
          )
        }
      />
      {isPicking && <CityPicker title={field.label} onPick={pick} onClose={() => setPicking(false)} />}
    </Field>
  );
}
