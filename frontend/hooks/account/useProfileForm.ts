import { profileFieldsSchema } from '@hub/domain/account/profile';
import { parseTypedNumber } from '@hub/domain/shared/numbers';
import { useSchemaForm } from '../shared/useSchemaForm';
import { changeProfile, useProfile } from './useAccount';

export function useProfileForm(onSaved?: () => void) {
  const { displayName, belt, stripes, disciplines, language, city, partnerOptIn, weightKg } = useProfile();
  return useSchemaForm({
    schema: profileFieldsSchema.omit({ visibility: true }),
    initial: {
      displayName: displayName ?? '',
      belt,
      stripes,
      disciplines,
      language,
      city,
      partnerOptIn,
      weightKg: String(weightKg ?? ''),
    },
    toInput: (values) => ({ ...values, weightKg: parseTypedNumber(values.weightKg) }),
    async onSubmit(change) {
      await changeProfile(change);
      onSaved?.();
    },
  });
}

export type ProfileForm = ReturnType<typeof useProfileForm>;
