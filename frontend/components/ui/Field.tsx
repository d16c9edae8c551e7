import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from './Text';

export interface FieldProps {
  label: string;
  /** Keeps the label for screen readers only. */
  hideLabel?: boolean;
  hint?: string;
  error?: string;
}

export function ErrorText({ children }: { children: string }) {
  return (
    <Text role="alert" variant="caption" tone="warm">
      {children}
    </Text>
  );
}

/** A label above any input, and its hint or error below. */
export function Field({ label, hideLabel, hint, error, children }: FieldProps & { children: ReactNode }) {
  return (
    <View className="gap-1.5">
      {!hideLabel && <Text variant="label">{label}</Text>}
      {children}
      {error ? <ErrorText>{error}</ErrorText> : !!hint && <Text variant="caption">{hint}</Text>}
    </View>
  );
}
