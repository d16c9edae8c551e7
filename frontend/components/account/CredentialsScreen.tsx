import { PASSWORD_LENGTH, registrationSchema, signInSchema } from '@hub/domain/account/credentials';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { authenticate } from '@/hooks/account/useAccount';
import { useSchemaForm } from '@/hooks/shared/useSchemaForm';
import { Button } from '../ui/Button';
import { SubmitButton } from '../ui/FormScreen';
import { PageHeader } from '../ui/Headers';
import { Screen } from '../ui/Screen';
import { Text } from '../ui/Text';
import { TextField } from '../ui/TextField';

function CredentialsScreen({ mode }: { mode: 'login' | 'register' }) {
  const { t } = useTranslation();
  const isNew = mode === 'register';
  const form = useSchemaForm({
    schema: isNew ? registrationSchema : signInSchema,
    initial: { email: '', password: '' },
    onSubmit: (credentials) => authenticate(mode, credentials),
  });
  return (
    <Screen>
      <View className="grow justify-center gap-4">
        <View className="gap-1 pb-2">
          <PageHeader overline={t('account.brand')} title={t(`account.${mode}.title`)} />
          <Text tone="muted">{t('account.pitch')}</Text>
        </View>
        <TextField
          label={t('account.email')}
          inputMode="email"
          autoComplete="email"
          autoCapitalize="none"
          autoCorrect={false}
          {...form.field('email')}
        />
        <TextField
          label={t('account.password')}
          hint={isNew ? t('account.passwordHint', { count: PASSWORD_LENGTH.min }) : undefined}
          secureTextEntry
          autoCapitalize="none"
          autoComplete={isNew ? 'new-password' : 'current-password'}
          onSubmitEditing={form.submit}
          {...form.field('password')}
        />
        <SubmitButton form={form} label={t(`account.${mode}.submit`)} />
        <Button
          variant="plain"
          label={t(`account.${mode}.switch`)}
          onPress={() => router.replace(isNew ? '/sign-in' : '/sign-up')}
        />
      </View>
    </Screen>
  );
}

export const SignInScreen = () => <CredentialsScreen mode="login" />;
export const SignUpScreen = () => <CredentialsScreen mode="register" />;
