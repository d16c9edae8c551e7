import { addDays, EARLIEST_DATE, type PlainDate } from '@hub/domain/shared/calendar';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useToday } from '@/hooks/shared/useToday';
import { Chip } from '../ui/Chip';
import { DateInput } from '../ui/DateInput';
import { Field } from '../ui/Field';

interface Props {
  value: PlainDate;
  max: PlainDate;
  error?: string;
  onChange(date: PlainDate): void;
}

export function SessionDateField({ value, max, error, onChange }: Props) {
  const { t } = useTranslation();
  const today = useToday();
  const [wantsPicker, setWantsPicker] = useState(false);
  const shortcuts = [
    { label: t('common.today'), date: today },
    { label: t('common.yesterday'), date: addDays(today, -1) },
  ];
  const showsPicker = wantsPicker || !shortcuts.some(({ date }) => date === value);

  function takeShortcut(date: PlainDate) {
    setWantsPicker(false);
    onChange(date);
  }

  return (
    <Field label={t('training.fields.date')} error={error}>
      <View role="radiogroup" aria-label={t('training.fields.date')} className="flex-row flex-wrap gap-2">
        {shortcuts.map(({ label, date }) => (
          <Chip
            key={date}
            role="radio"
            label={label}
            selected={!showsPicker && date === value}
            onPress={() => takeShortcut(date)}
          />
        ))}
        <Chip
          role="radio"
          label={t('common.pickDate')}
          selected={showsPicker}
          onPress={() => setWantsPicker(true)}
        />
      </View>
      {showsPicker && (
        <DateInput
          label={t('training.fields.otherDate')}
          value={value}
          min={EARLIEST_DATE}
          max={max}
          autoOpen={wantsPicker}
          onChange={onChange}
        />
      )}
    </Field>
  );
}
