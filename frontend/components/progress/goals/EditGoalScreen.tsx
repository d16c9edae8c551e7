import { MAX_MASTERY } from '@hub/domain/learn/vocabulary';
import { GOAL_METRICS, type GoalMetric } from '@hub/domain/progress/vocabulary';
import type { Goal } from '@hub/domain/training/logbook';
import { useTranslation } from 'react-i18next';
import { useGoalForm } from '@/hooks/progress/useGoalForm';
import { useDeleteAndLeave, useOpenedRecord } from '@/hooks/progress/useRecordActions';
import { ChoiceChips } from '../../ui/Choices';
import { DateField } from '../../ui/DateField';
import { FormScreen } from '../../ui/FormScreen';
import { IconButton } from '../../ui/IconButton';
import { NotFound } from '../../ui/NotFound';
import { Segmented } from '../../ui/Segmented';
import { TextField } from '../../ui/TextField';
import { TechniqueField } from './TechniqueField';

const LEVELS = Array.from({ length: MAX_MASTERY }, (_, below) => String(below + 1));
const USUAL_LEVEL = '3';

function GoalForm({ goal }: { goal?: Goal }) {
  const { t } = useTranslation();
  const form = useGoalForm(goal);
  const remove = useDeleteAndLeave('goal', t('progress.goals.deleted'), form);
  const { field, values } = form;

  function chooseMetric(metric: GoalMetric) {
    field('metric').onChange(metric);
    if (metric === 'technique_mastery' && !LEVELS.includes(values.target))
      field('target').onChange(USUAL_LEVEL);
  }

  return (
    <FormScreen
      title={t(goal ? 'progress.goals.edit' : 'progress.goals.new')}
      form={remove.form}
      action={
        goal && (
          <IconButton
            icon="trash-outline"
            tone="warm"
            label={t('progress.goals.delete')}
            onPress={() => remove.run(goal.id)}
          />
        )
      }
    >
      <ChoiceChips
        label={t('progress.goals.metric')}
        options={GOAL_METRICS}
        labelOf={(metric) => t(`progress.goals.metrics.${metric}`)}
        value={values.metric}
        onChange={chooseMetric}
      />
      {values.metric === 'technique_mastery' ? (
        <>
          <TechniqueField label={t('progress.goals.technique')} {...field('techniqueId')} />
          <Segmented
            label={t('progress.goals.level')}
            options={LEVELS}
            labelOf={String}
            {...field('target')}
          />
        </>
      ) : (
        <TextField
          large
          label={t('progress.goals.target')}
          inputMode="numeric"
          onSubmitEditing={form.submit}
          {...field('target')}
        />
      )}
      <DateField label={t('progress.goals.start')} {...field('startDate')} />
      <DateField
        label={t('progress.goals.deadline')}
        min={values.startDate || undefined}
        {...field('deadline')}
      />
    </FormScreen>
  );
}

export function EditGoalScreen() {
  const { record, isMissing } = useOpenedRecord('goal');
  return isMissing ? <NotFound /> : <GoalForm goal={record} />;
}
