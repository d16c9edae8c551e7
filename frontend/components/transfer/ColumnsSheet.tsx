import type { Layout } from '@hub/domain/transfer/preview';
import { IMPORT_FIELDS, type ImportField } from '@hub/domain/transfer/vocabulary';
import { Fragment, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../ui/Button';
import { ChoiceChips } from '../ui/Choices';
import { ListRow } from '../ui/ListRow';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';

interface Props {
  columns: Layout['columns'];
  onApply(mapping: (ImportField | null)[]): void;
  onClose(): void;
}

const OPTIONS = [null, ...IMPORT_FIELDS];

export function ColumnsSheet({ columns, onApply, onClose }: Props) {
  const { t } = useTranslation();
  const [mapping, setMapping] = useState(() => columns.map(({ field }) => field));
  const [opened, setOpened] = useState<number | null>(null);
  const labelOf = (field?: ImportField | null) => t(`transfer.fields.${field ?? 'none'}`);
  function assign(field: ImportField | null) {
    setMapping(mapping.map((held, index) => (index === opened ? field : held)));
    setOpened(null);
  }
  return (
    <Sheet
      title={t('transfer.columns.title')}
      onClose={onClose}
      dock={<Button label={t('transfer.columns.apply')} onPress={() => onApply(mapping)} />}
    >
      {columns.map(({ header, samples }, index) => (
        <Fragment key={index}>
          <ListRow
            title={header || t('transfer.columns.unnamed', { number: index + 1 })}
            subtitle={samples.join(' · ')}
            trailing={
              <Text variant="strong" tone={mapping[index] ? 'accent' : 'muted'}>
                {labelOf(mapping[index])}
              </Text>
            }
            onPress={() => setOpened(opened === index ? null : index)}
          />
          {opened === index && (
            <ChoiceChips
              label={t('transfer.columns.holds')}
              options={OPTIONS}
              labelOf={labelOf}
              value={mapping[index]}
              onChange={assign}
            />
          )}
        </Fragment>
      ))}
    </Sheet>
  );
}
