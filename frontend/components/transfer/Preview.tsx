import type { ImportPlan, PlannedRow } from '@hub/domain/transfer/planImport';
import type { ImportPreview } from '@hub/domain/transfer/preview';
import { useTranslation } from 'react-i18next';
import { useFormat } from '@/hooks/shared/useFormat';
import type { ImportFile } from '@/hooks/transfer/useImportFile';
import { useImportPlan } from '@/hooks/transfer/useImportPlan';
import { Button } from '../ui/Button';
import { MultiChoiceChips } from '../ui/Choices';
import { Text } from '../ui/Text';
import { FileCard } from './FileCard';
import { ImportFrame } from './ImportFrame';
import { RowsCard } from './RowsCard';

interface Props {
  file: ImportFile;
  preview: ImportPreview;
  onSave(plan: ImportPlan): void;
}

export function Preview({ file, preview, onSave }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const { plan, activities, setActivities, problems, warnings } = useImportPlan(preview);
  const count = plan.fresh.length;
  const counts = new Map(preview.activities.map((activity) => [activity.name, activity.count]));
  const summary = ({ session }: PlannedRow) =>
    [format.date(session.date), format.sessionTitle(session), format.duration(session.durationMin)].join(
      ' · ',
    );
  return (
    <ImportFrame
      dock={
        <Button label={t('transfer.save', { count })} disabled={count === 0} onPress={() => onSave(plan)} />
      }
    >
      {preview.activities.some(({ name }) => name) && (
        <MultiChoiceChips
          label={t('transfer.activities')}
          options={[...counts.keys()]}
          labelOf={(name) =>
            t('transfer.activity', { name: name || t('transfer.noActivity'), rows: counts.get(name) })
          }
          value={activities}
          onChange={setActivities}
        />
      )}
      <RowsCard title={t('transfer.fresh', { count })} rows={plan.fresh} describe={summary} />
      {plan.techniques.length > 0 && (
        <Text variant="caption">{t('transfer.newTechniques', { count: plan.techniques.length })}</Text>
      )}
      <RowsCard
        title={t('transfer.refused', { count: problems.length })}
        rows={problems}
        describe={({ code, value }) => t(`transfer.problems.${code}`, { value })}
      />
      <RowsCard
        title={t('transfer.skipped', { count: plan.skipped.length })}
        rows={plan.skipped}
        describe={(row) => t(`transfer.skips.${row.reason}`, { session: summary(row) })}
      />
      <RowsCard
        title={t('transfer.noted', { count: warnings.length })}
        rows={warnings}
        describe={({ code, value }) => t(`transfer.warnings.${code}`, { value })}
      />
      <FileCard file={file} />
    </ImportFrame>
  );
}
