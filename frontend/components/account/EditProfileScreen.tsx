import { useTranslation } from 'react-i18next';
import { useProfileForm } from '@/hooks/account/useProfileForm';
import { goBack } from '@/utils/goBack';
import { FormScreen } from '../ui/FormScreen';
import { TextField } from '../ui/TextField';
import { ProfileFields } from './ProfileFields';

export function EditProfileScreen() {
  const { t } = useTranslation();
  const form = useProfileForm(goBack);
  return (
    <FormScreen title={t('account.profile.title')} form={form}>
      <ProfileFields form={form} />
      <TextField label={t('account.profile.weight')} inputMode="decimal" {...form.field('weightKg')} />
    </FormScreen>
  );
}
