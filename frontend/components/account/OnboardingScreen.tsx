import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { signOut } from '@/hooks/account/useAccount';
import { useProfileForm } from '@/hooks/account/useProfileForm';
import { useAction } from '@/hooks/shared/useAction';
import { SubmitButton } from '../ui/FormScreen';
import { PageHeader } from '../ui/Headers';
import { IconButton } from '../ui/IconButton';
import { Screen } from '../ui/Screen';
import { ProfileFields } from './ProfileFields';

export function OnboardingScreen() {
  const { t } = useTranslation();
  const form = useProfileForm();
  const leave = useAction(signOut);
  return (
    <Screen dock={<SubmitButton form={form} label={t('account.onboarding.submit')} />}>
      <PageHeader
        overline={t('account.onboarding.overline')}
        title={t('account.onboarding.title')}
        actions={
          <IconButton icon="log-out-outline" label={t('account.settings.signOut')} onPress={leave.run} />
        }
      />
      <View className="gap-4">
        <ProfileFields form={form} />
      </View>
    </Screen>
  );
}
