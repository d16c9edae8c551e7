import { usualGiType, type Choices } from '@hub/domain/training/usual';
import {
  DISCIPLINES,
  GI_TYPES,
  isStriking,
  SESSION_KINDS,
  type Discipline,
} from '@hub/domain/training/vocabulary';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useProfile } from '@/hooks/account/useAccount';
import { Chip } from '../ui/Chip';
import { ChoiceChips } from '../ui/Choices';

type Style = Omit<Choices, 'durationMin'>;

/** Discipline, gi or no-gi, and the kind of session. */
export function StyleFields({ value, onChange }: { value: Style; onChange(change: Partial<Style>): void }) {
  const { t } = useTranslation();
  const ownDisciplines = useProfile().disciplines;
  const [isChoosing, setChoosing] = useState(false);
  const { discipline, giType, kind } = value;
  const name = t(`names.discipline.${discipline}`);

  function choose(chosen: Discipline) {
    setChoosing(false);
    if (chosen !== discipline) onChange({ discipline: chosen, giType: usualGiType(chosen) });
  }

  return (
    <View className="gap-2">
      {isChoosing ? (
        <ChoiceChips
          label={t('training.fields.discipline')}
          options={[...new Set([...ownDisciplines, ...DISCIPLINES])]}
          labelOf={(option) => t(`names.discipline.${option}`)}
          value={discipline}
          onChange={choose}
        />
      ) : (
        <View className="flex-row flex-wrap gap-2">
          <Chip
            label={name}
            aria-label={t('training.fields.changeDiscipline', { name })}
            icon="chevron-down"
            onPress={() => setChoosing(true)}
          />
          {(!isStriking(discipline) || giType !== null) && (
            <ChoiceChips
              hideLabel
              label={t('training.fields.giType')}
              options={GI_TYPES}
              labelOf={(option) => t(`names.giType.${option}`)}
              value={giType}
              onChange={(chosen) => onChange({ giType: chosen })}
            />
          )}
        </View>
      )}
      <ChoiceChips
        hideLabel={!isChoosing}
        label={t('training.fields.kind')}
        options={SESSION_KINDS}
        labelOf={(option) => t(`names.kind.${option}`)}
        value={kind}
        onChange={(chosen) => onChange({ kind: chosen })}
      />
    </View>
  );
}
