import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useTechniques } from '@/hooks/learn/useTechniques';
import { useRecentTechniques } from '@/hooks/training/useSuggestions';
import { Chip } from '../ui/Chip';
import { Field } from '../ui/Field';
import { TechniquePicker } from './TechniquePicker';

const SUGGESTED = 2;

export function DrilledField({
  value,
  error,
  onChange,
}: {
  value: string[];
  error?: string;
  onChange(ids: string[]): void;
}) {
  const { t } = useTranslation();
  const { titleOf } = useTechniques();
  const suggested = useRecentTechniques('drilled')
    .slice(0, SUGGESTED)
    .filter(({ id }) => !value.includes(id));
  const [isPicking, setPicking] = useState(false);
  const toggle = (id: string) =>
    onChange(value.includes(id) ? value.filter((held) => held !== id) : [...value, id]);
  return (
    <Field label={t('training.fields.drilled')} error={error}>
      <View className="flex-row flex-wrap gap-2">
        {value.map((id) => (
          <Chip
            key={id}
            selected
            icon="close"
            label={titleOf(id)}
            aria-label={t('common.removeItem', { name: titleOf(id) })}
            onPress={() => toggle(id)}
          />
        ))}
        {suggested.map(({ id, title }) => (
          <Chip
            key={id}
            icon="add"
            label={title}
            aria-label={t('training.fields.addNamed', { name: title })}
            onPress={() => toggle(id)}
          />
        ))}
        <Chip
          icon="search"
          label={t('common.add')}
          aria-label={t('training.fields.addDrilled')}
          onPress={() => setPicking(true)}
        />
      </View>
      {isPicking && (
        <TechniquePicker
          title={t('training.fields.drilled')}
          chosenIds={value}
          onPick={toggle}
          onClose={() => setPicking(false)}
        />
      )}
    </Field>
  );
}
