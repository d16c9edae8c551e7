import { BELTS, MAX_STRIPES } from '@hub/domain/account/vocabulary';
import type { Promotion } from '@hub/domain/training/logbook';
import { useTranslation } from 'react-i18next';
import { useJourney } from '@/hooks/progress/useJourney';
import { usePromotionForm } from '@/hooks/progress/useJourneyForms';
import { useDeleteAndLeave, useOpenedRecord } from '@/hooks/progress/useRecordActions';
import { useToday } from '@/hooks/shared/useToday';
import { ChoiceChips } from '../../ui/Choices';
import { DateField } from '../../ui/DateField';
import { FormScreen } from '../../ui/FormScreen';
import { IconButton } from '../../ui/IconButton';
import { NotFound } from '../../ui/NotFound';
import { Segmented } from '../../ui/Segmented';

const STRIPES = Array.from({ length: MAX_STRIPES + 1 }, (_, stripes) => stripes);

function PromotionForm({ promotion }: { promotion?: Promotion }) {
  const { t } = useTranslation();
  const today = useToday();
  const form = usePromotionForm(promotion, useJourney().rank);
  const remove = useDeleteAndLeave('promotion', t('progress.journey.deleted'), form);
  return (
    <FormScreen
      title={t('progress.journey.promotion')}
      form={remove.form}
      action={
        promotion && (
          <IconButton
            icon="trash-outline"
            tone="warm"
            label={t('progress.journey.delete')}
            onPress={() => remove.run(promotion.id)}
          />
        )
      }
    >
      <ChoiceChips
        label={t('account.profile.belt')}
        options={BELTS}
        labelOf={(belt) => t(`names.belt.${belt}`)}
        {...form.field('belt')}
      />
      <Segmented
        label={t('account.profile.stripes')}
        options={STRIPES}
        labelOf={String}
        {...form.field('stripes')}
      />
      <DateField label={t('progress.journey.date')} max={today} {...form.field('date')} />
    </FormScreen>
  );
}

export function EditPromotionScreen() {
  const { record, isMissing } = useOpenedRecord('promotion');
  return isMissing ? <NotFound /> : <PromotionForm promotion={record} />;
}
