import type { PlainDate } from '@hub/domain/shared/calendar';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { dateIn } from '@/hooks/history/historyFilter';
import { useToday } from '@/hooks/shared/useToday';
import { Chip } from '../ui/Chip';
import { DateField } from '../ui/DateField';
import { Field } from '../ui/Field';

interface Props {
  label: string;
  value: PlainDate | undefined;
  onChange(date: PlainDate): void;
  error?: string;
}

/** One end of a range of dates, which stays open until it is picked. */
export function DateBound({ label, value, onChange, error }: Props) {
  const { t } = useTranslation();
  const today = useToday();
  // On the web a date is typed, and is no date until it is whole.
  const [typed, setTyped] = useState<string | null>(null);
  function change(text: string) {
    setTyped(text);
    const date = dateIn(text);
    if (date) onChange(date);
  }

  if (value)
    return (
      <DateField
        label={label}
        value={typed ?? value}
        onChange={change}
        error={error}
        autoOpen={typed !== null}
      />
    );
  return (
    <Field label={label}>
      <Chip
        label={t('common.pickDate')}
        aria-label={`${label}: ${t('common.pickDate')}`}
        icon="calendar-outline"
        onPress={() => change(today)}
        className="self-start"
      />
    </Field>
  );
}
