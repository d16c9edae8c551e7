import { partnerKey, type Partner } from '@hub/domain/training/partners';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { usePartnerSuggestions } from '@/hooks/training/useSuggestions';
import { Chip } from '../ui/Chip';
import { Field } from '../ui/Field';
import { Input } from '../ui/TextField';

const SUGGESTED = 6;
const NOBODY: Partner = { partnerUserId: null, partnerName: null };

interface Props {
  value: Partner;
  /** The other rounds of this session, whose partners are offered first. */
  otherRounds: readonly Partner[];
  error?: string;
  onChange(partner: Partner): void;
}

export function PartnerField({ value, otherRounds, error, onChange }: Props) {
  const { t } = useTranslation();
  const [typed, setTyped] = useState('');
  const suggestions = usePartnerSuggestions(otherRounds, typed, SUGGESTED);

  function type(name: string) {
    setTyped(name);
    onChange({ partnerUserId: null, partnerName: name });
  }

  return (
    <Field label={t('training.round.partner')} error={error}>
      <Input
        label={t('training.round.partnerName')}
        placeholder={t('training.round.partnerHint')}
        autoCapitalize="words"
        autoCorrect={false}
        invalid={!!error}
        value={value.partnerName ?? ''}
        onChange={type}
      />
      <View className="flex-row flex-wrap gap-2">
        {suggestions.map((partner) => {
          const isChosen = partnerKey(partner) === partnerKey(value);
          return (
            <Chip
              key={partnerKey(partner)}
              role="radio"
              label={partner.partnerName ?? ''}
              selected={isChosen}
              onPress={() => onChange(isChosen && !typed ? NOBODY : partner)}
            />
          );
        })}
      </View>
    </Field>
  );
}
