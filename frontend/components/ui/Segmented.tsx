import { View } from 'react-native';
import type { ChoiceProps } from './Choices';
import { Field } from './Field';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props<Value> extends ChoiceProps<Value> {
  value: Value | null;
  onChange(value: Value): void;
}

/** One row of equal parts, for up to six short options. */
export function Segmented<Value>({ options, labelOf, value, onChange, ...field }: Props<Value>) {
  return (
    <Field {...field}>
      <View role="radiogroup" aria-label={field.label} className="flex-row rounded-md bg-card p-1">
        {options.map((option) => (
          <Touchable
            key={String(option)}
            role="radio"
            aria-checked={option === value}
            onPress={() => onChange(option)}
            className={`flex-1 items-center justify-center rounded px-0.5 ${option === value ? 'bg-accent' : ''}`}
          >
            <Text
              variant="label"
              tone={option === value ? 'page' : 'muted'}
              className="text-center font-bold"
            >
              {labelOf(option)}
            </Text>
          </Touchable>
        ))}
      </View>
    </Field>
  );
}
