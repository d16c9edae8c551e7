import { BELTS, LANGUAGES, MAX_STRIPES } from '@hub/domain/account/vocabulary';
import { DISCIPLINES } from '@hub/domain/training/vocabulary';
import { useTranslation } from 'react-i18next';
import type { ProfileForm } from '@/hooks/account/useProfileForm';
import { ChoiceChips, MultiChoiceChips } from '../ui/Choices';
import { Segmented } from '../ui/Segmented';
import { SwitchRow } from '../ui/SwitchRow';
import { TextField } from '../ui/TextField';
import { CityField } from './CityField';

const STRIPES = Array.from({ length: MAX_STRIPES + 1 }, (_, stripes) => stripes);

export function ProfileFields({ form: { field } }: { form: ProfileForm }) {
  const { t } = useTranslation();
  return (
    <>
      <TextField
        label={t('account.profile.name')}
        autoComplete="name"
        autoCapitalize="words"
        {...field('displayName')}
      />
      <MultiChoiceChips
        label={t('account.profile.disciplines')}
        options={DISCIPLINES}
        labelOf={(discipline) => t(`names.discipline.${discipline}`)}
        {...field('disciplines')}
      />
      <ChoiceChips
        label={t('account.profile.belt')}
        options={BELTS}
        labelOf={(belt) => t(`names.belt.${belt}`)}
        {...field('belt')}
      />
      <Segmented
        label={t('account.profile.stripes')}
        options={STRIPES}
        labelOf={String}
        {...field('stripes')}
      />
      <ChoiceChips
        label={t('account.profile.language')}
        options={LANGUAGES}
        labelOf={(language) => t(`names.language.${language}`)}
        {...field('language')}
      />
      <CityField label={t('account.profile.city')} {...field('city')} />
      <SwitchRow
        label={t('account.profile.finder')}
        hint={t('account.profile.finderHint')}
        {...field('partnerOptIn')}
      />
    </>
  );
}
