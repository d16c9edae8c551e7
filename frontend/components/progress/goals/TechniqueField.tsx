import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useTechniques } from '@/hooks/learn/useTechniques';
import { TechniquePicker } from '../../training/TechniquePicker';
import { Field, type FieldProps } from '../../ui/Field';
import { ListRow } from '../../ui/ListRow';

interface Props extends FieldProps {
  value: string | null;
  onChange(techniqueId: string): void;
}

export function TechniqueField({ value, onChange, ...field }: Props) {
  const { t } = useTranslation();
  const { titleOf } = useTechniques();
  const [isPicking, setPicking] = useState(false);
  return (
    <Field {...field}>
      <ListRow
        title={value ? titleOf(value) : t('progress.goals.pickTechnique')}
        onPress={() => setPicking(true)}
      />
      {isPicking && (
        <TechniquePicker title={field.label} onPick={onChange} onClose={() => setPicking(false)} />
      )}
    </Field>
  );
}
