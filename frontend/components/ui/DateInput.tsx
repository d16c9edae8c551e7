import { localDateOf, type PlainDate } from '@hub/domain/shared/calendar';
import DateTimePicker, { type DateTimePickerEvent } from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { Platform, View } from 'react-native';
import { colors } from '@/constants/tokens';
import { useFormat } from '@/hooks/shared/useFormat';
import { Chip } from './Chip';

export interface DateInputProps {
  label: string;
  value: PlainDate;
  /** On the web this is '' while the typed date is incomplete or impossible. */
  onChange(date: PlainDate): void;
  min?: PlainDate;
  max?: PlainDate;
  /** Opens the picker as soon as it appears. */
  autoOpen?: boolean;
}

// Noon exists on every day in every zone, which midnight does not.
const noonOf = (date: PlainDate) => new Date(`${date}T12:00:00`);

export function DateInput({ label, value, onChange, min, max, autoOpen = false }: DateInputProps) {
  const format = useFormat();
  const [isOpen, setOpen] = useState(autoOpen);

  function onPicked(event: DateTimePickerEvent, picked?: Date) {
    // Android shows a dialog, which closes by itself. iOS shows a calendar in the page.
    if (Platform.OS === 'android') setOpen(false);
    if (event.type === 'set' && picked) onChange(localDateOf(picked));
  }

  const shown = format.date(value, 'long');
  return (
    <View className="gap-2">
      <Chip
        label={shown}
        aria-label={`${label}: ${shown}`}
        icon="calendar-outline"
        onPress={() => setOpen(!isOpen)}
      />
      {isOpen && (
        <DateTimePicker
          mode="date"
          display={Platform.OS === 'ios' ? 'inline' : 'default'}
          themeVariant="dark"
          accentColor={colors.accent}
          value={noonOf(value)}
          minimumDate={min ? noonOf(min) : undefined}
          maximumDate={max ? noonOf(max) : undefined}
          onChange={onPicked}
        />
      )}
    </View>
  );
}
