import { addDays } from '@hub/domain/shared/calendar';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { signOut, useProfile } from '@/hooks/account/useAccount';
import { useAction } from '@/hooks/shared/useAction';
import { useFormat } from '@/hooks/shared/useFormat';
import { changeTrainingSettings, useWeekStart } from '@/hooks/training/useLog';
import { useUnsentCount } from '@/hooks/training/useSync';
import { ChoiceChips } from '../ui/Choices';
import { ConfirmButton } from '../ui/Confirm';
import { PageHeader } from '../ui/Headers';
import { ListRow } from '../ui/ListRow';
import { Screen } from '../ui/Screen';
import { Section } from '../ui/Section';

const A_SUNDAY = '2023-01-01';
const USUAL_WEEK_STARTS = [6, 0, 1];

const LOG_LINKS = [
  { name: 'import', href: '/import', icon: 'download-outline' },
  { name: 'export', href: '/export', icon: 'share-outline' },
  { name: 'partners', href: '/partners', icon: 'people-outline' },
  { name: 'techniques', href: '/tidy-techniques', icon: 'git-merge-outline' },
] as const;

export function SettingsScreen() {
  const { t } = useTranslation();
  const format = useFormat();
  const profile = useProfile();
  const weekStart = useWeekStart();
  const unsent = useUnsentCount();
  const changeSettings = useAction(changeTrainingSettings);
  const leave = useAction(signOut);
  return (
    <Screen>
      <PageHeader back overline={t('account.brand')} title={t('account.settings.title')} />
      <Section title={t('account.profile.title')}>
        <ListRow
          icon="person-outline"
          title={profile.displayName ?? ''}
          subtitle={profile.email}
          onPress={() => router.push('/edit-profile')}
        />
      </Section>
      <ChoiceChips
        label={t('account.settings.weekStart')}
        options={[...new Set([...USUAL_WEEK_STARTS, weekStart])]}
        labelOf={(weekday) => format.date(addDays(A_SUNDAY, weekday), 'weekday')}
        value={weekStart}
        onChange={(weekday) => changeSettings.run({ weekStart: weekday })}
      />
      <Section title={t('account.settings.data')}>
        {LOG_LINKS.map(({ name, href, icon }) => (
          <ListRow
            key={name}
            icon={icon}
            title={t(`account.settings.${name}`)}
            subtitle={t(`account.settings.${name}Hint`)}
            onPress={() => router.push(href)}
          />
        ))}
      </Section>
      <ConfirmButton
        label={t('account.settings.signOut')}
        icon="log-out-outline"
        className="mt-3"
        onPress={leave.run}
        question={{
          title: t('account.settings.signOutTitle'),
          message:
            unsent > 0 ? t('account.settings.unsynced', { count: unsent }) : t('account.settings.allSynced'),
          confirmLabel: t('account.settings.signOut'),
        }}
      />
    </Screen>
  );
}
