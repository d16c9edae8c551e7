import { TextInput, type TextInputProps } from 'react-native';
import { colors } from '@/constants/tokens';
import { Field, type FieldProps } from './Field';

export interface InputProps extends Omit<TextInputProps, 'onChange' | 'onChangeText'> {
  label: string;
  value: string;
  onChange(text: string): void;
  invalid?: boolean;
  /** For a number that is the point of its form. */
  large?: boolean;
}

/** A bare filled input. Under 16 points, Safari would zoom in on it. */
export function Input({ label, onChange, invalid, large, multiline, className = '', ...rest }: InputProps) {
  return (
    <TextInput
      aria-label={label}
      aria-invalid={invalid}
      onChangeText={onChange}
      multiline={multiline}
      textAlignVertical={multiline ? 'top' : 'center'}
      keyboardAppearance="dark"
      placeholderTextColor={colors.muted}
      selectionColor={colors.accent}
      className={`min-w-0 rounded border bg-raised px-3 text-text ${invalid ? 'border-warm' : 'border-transparent'} ${multiline ? 'min-h-[96px] py-3' : 'min-h-[46px]'} ${large ? 'text-[24px] font-bold' : 'text-[16px]'} ${className}`}
      {...rest}
    />
  );
}

export function TextField({ hideLabel, hint, error, ...input }: InputProps & FieldProps) {
  return (
    <Field label={input.label} hideLabel={hideLabel} hint={hint} error={error}>
      <Input invalid={!!error} {...input} />
    </Field>
  );
}
