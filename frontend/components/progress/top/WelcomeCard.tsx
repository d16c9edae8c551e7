import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Text } from '../../ui/Text';

export function WelcomeCard() {
  const { t } = useTranslation();
  return (
    <Card className="pb-2">
      <Text variant="heading" heading={2}>
        {t('progress.welcome.title')}
      </Text>
      <Text tone="muted">{t('progress.welcome.message')}</Text>
      <Button label={t('training.logFirst')} onPress={() => router.push('/log')} />
      <Button
        variant="plain"
        className="-mt-1"
        label={t('progress.welcome.import')}
        onPress={() => router.push('/import')}
      />
    </Card>
  );
}
