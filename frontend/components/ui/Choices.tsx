import { View } from 'react-native';
import { Chip } from './Chip';
import { Field, type FieldProps } from './Field';

export interface ChoiceProps<Value> extends FieldProps {
  options: readonly Value[];
  labelOf(option: Value): string;
}

interface OneProps<Value> extends ChoiceProps<Value> {
  value: Value | null | undefined;
  onChange(value: Value): void;
}

/** Wrapping chips, of which one is chosen. */
export function ChoiceChips<Value>({ options, labelOf, value, onChange, ...field }: OneProps<Value>) {
  return (
    <Field {...field}>
      <View role="radiogroup" aria-label={field.label} className="flex-row flex-wrap gap-2">
        {options.map((option) => (
          <Chip
            key={String(option)}
            role="radio"
            label={labelOf(option)}
            selected={option === value}
            onPress={() => onChange(option)}
          />
        ))}
      </View>
    </Field>
  );
}

interface ManyProps<Value> extends ChoiceProps<Value> {
  value: readonly Value[];
  onChange(value: Value[]): void;
}

/** Wrapping chips, of which any number are chosen. */
export function MultiChoiceChips<Value>({ options, labelOf, value, onChange, ...field }: ManyProps<Value>) {
  const toggle = (option: Value) =>
    onChange(value.includes(option) ? value.filter((chosen) => chosen !== option) : [...value, option]);
  return (
    <Field {...field}>
      <View role="group" aria-label={field.label} className="flex-row flex-wrap gap-2">
        {options.map((option) => (
          <Chip
            key={String(option)}
            role="checkbox"
            label={labelOf(option)}
            selected={value.includes(option)}
            onPress={() => toggle(option)}
          />
        ))}
      </View>
    </Field>
  );
}
