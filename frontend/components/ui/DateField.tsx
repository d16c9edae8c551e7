import { DateInput, type DateInputProps } from './DateInput';
import { Field, type FieldProps } from './Field';

export function DateField({ hideLabel, hint, error, ...input }: DateInputProps & FieldProps) {
  return (
    <Field label={input.label} hideLabel={hideLabel} hint={hint} error={error}>
      <DateInput {...input} />
    </Field>
  );
}
