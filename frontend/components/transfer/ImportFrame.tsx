import { useTranslation } from 'react-i18next';
import { PageHeader } from '../ui/Headers';
import { Screen, type ScreenProps } from '../ui/Screen';

export function ImportFrame(screen: Pick<ScreenProps, 'dock' | 'children'>) {
  const { t } = useTranslation();
  return (
    <Screen
      header={<PageHeader back overline={t('transfer.overline')} title={t('transfer.title')} />}
      {...screen}
    />
  );
}
