import { CATEGORIES, POSITIONS, type Category } from '@hub/domain/learn/vocabulary';
import { useTranslation } from 'react-i18next';
import { useNewTechnique } from '@/hooks/learn/useNewTechnique';
import { ChoiceChips } from '../ui/Choices';
import { SubmitButton } from '../ui/FormScreen';
import { Sheet } from '../ui/Sheet';
import { TextField } from '../ui/TextField';

interface Props {
  name: string;
  category: Category;
  onCreated(id: string): void;
  onClose(): void;
}

export function NewTechniqueSheet({ name, category, onCreated, onClose }: Props) {
  const { t } = useTranslation();
  const form = useNewTechnique({ title: name, category, position: 'any' }, onCreated);
  return (
    <Sheet
      title={t('training.picker.newTitle')}
      onClose={onClose}
      dock={<SubmitButton form={form} label={t('training.picker.createSubmit')} />}
    >
      <TextField label={t('training.picker.name')} {...form.field('title')} />
      <ChoiceChips
        label={t('training.picker.category')}
        options={CATEGORIES}
        labelOf={(option) => t(`names.category.${option}`)}
        {...form.field('category')}
      />
      <ChoiceChips
        label={t('training.picker.position')}
        options={POSITIONS}
        labelOf={(option) => t(`names.position.${option}`)}
        {...form.field('position')}
      />
    </Sheet>
  );
}
