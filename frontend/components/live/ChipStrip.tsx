import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { Field } from '../ui/Field';

/** One row of chips that never wraps, so that the buttons below it stay where the thumb left them. */
export function ChipStrip({
  label,
  more,
  children,
}: {
  label: string;
  more: ReactNode;
  children: ReactNode;
}) {
  return (
    <Field label={label}>
      <View role="group" aria-label={label} className="flex-row gap-2">
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          className="shrink grow-0"
          contentContainerClassName="gap-2"
        >
          {children}
        </ScrollView>
        {more}
      </View>
    </Field>
  );
}
