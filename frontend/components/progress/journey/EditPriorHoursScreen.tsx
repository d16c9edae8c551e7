import { useTranslation } from 'react-i18next';
import { usePriorHoursForm } from '@/hooks/progress/useJourneyForms';
import { FormScreen } from '../../ui/FormScreen';
import { TextField } from '../../ui/TextField';

export function EditPriorHoursScreen() {
  const { t } = useTranslation();
  const form = usePriorHoursForm();
  return (
    <FormScreen title={t('progress.journey.title')} form={form}>
      <TextField
        large
        label={t('progress.journey.prior')}
        hint={t('progress.journey.priorHint')}
        inputMode="decimal"
        onSubmitEditing={form.submit}
        {...form.field('priorHours')}
      />
    </FormScreen>
  );
}
