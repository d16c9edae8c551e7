import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Chip } from '../ui/Chip';
import { Field, type FieldProps } from '../ui/Field';
import { Input } from '../ui/TextField';

interface Props extends FieldProps {
  presets: readonly number[];
  value: string;
  onChange(typed: string): void;
}

export function MinutesField({ presets, value, onChange, ...field }: Props) {
  const { t } = useTranslation();
  return (
    <Field {...field}>
      <View className="flex-row gap-2">
        <Input
          large
          selectTextOnFocus
          inputMode="numeric"
          label={field.label}
          invalid={!!field.error}
          value={value}
          onChange={onChange}
          className="flex-1"
        />
        {presets.map((minutes) => (
          <Chip
            key={minutes}
            role="radio"
            label={String(minutes)}
            aria-label={t('common.minutes', { minutes })}
            selected={value === String(minutes)}
            onPress={() => onChange(String(minutes))}
          />
        ))}
      </View>
    </Field>
  );
}
