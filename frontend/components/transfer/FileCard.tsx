import { DISCIPLINES } from '@hub/domain/training/vocabulary';
import { DATE_ORDERS, DURATION_UNITS } from '@hub/domain/transfer/vocabulary';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { ImportFile } from '@/hooks/transfer/useImportFile';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { ChoiceChips } from '../ui/Choices';
import { Text } from '../ui/Text';
import { ColumnsSheet } from './ColumnsSheet';

/** How the file is read, and the controls that correct it. */
export function FileCard({ file }: { file: ImportFile }) {
  const { t } = useTranslation();
  const [isMapping, setMapping] = useState(false);
  const { preview, options, answer } = file;
  const layout = preview?.layout ?? file.refusal?.layout;
  const dateOrder = options.dateOrder ?? preview?.dateOrder;
  const durationUnit = options.durationUnit ?? preview?.durationUnit;
  return (
    <Card title={t('transfer.file')}>
      <Text variant="row">{file.fileName}</Text>
      {layout && layout.sheets.length > 1 && (
        <ChoiceChips
          label={t('transfer.sheet')}
          options={layout.sheets}
          labelOf={String}
          value={layout.sheet}
          onChange={file.openSheet}
        />
      )}
      {dateOrder && (
        <ChoiceChips
          label={t('transfer.dateOrder')}
          options={DATE_ORDERS}
          labelOf={(order) => t(`transfer.answers.${order}`)}
          value={dateOrder}
          onChange={(order) => answer({ dateOrder: order })}
        />
      )}
      {durationUnit && (
        <ChoiceChips
          label={t('transfer.durationUnit')}
          options={DURATION_UNITS}
          labelOf={(unit) => t(`transfer.answers.${unit}`)}
          value={durationUnit}
          onChange={(unit) => answer({ durationUnit: unit })}
        />
      )}
      {preview && !preview.namesDisciplines && (
        <ChoiceChips
          label={t('transfer.discipline')}
          options={DISCIPLINES}
          labelOf={(name) => t(`names.discipline.${name}`)}
          value={options.discipline ?? 'bjj'}
          onChange={(discipline) => answer({ discipline })}
        />
      )}
      {layout && (
        <Button variant="tonal" label={t('transfer.columns.open')} onPress={() => setMapping(true)} />
      )}
      <Button variant="secondary" label={t('transfer.pickAnother')} onPress={file.pick} />
      {layout && isMapping && (
        <ColumnsSheet
          columns={layout.columns}
          onClose={() => setMapping(false)}
          onApply={(mapping) => {
            setMapping(false);
            answer({ mapping, dateOrder: undefined, durationUnit: undefined });
          }}
        />
      )}
    </Card>
  );
}
