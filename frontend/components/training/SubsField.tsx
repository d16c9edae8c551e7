import { UNSPECIFIED_TECHNIQUE_ID } from '@hub/domain/learn/vocabulary';
import { tallyIds } from '@hub/domain/training/recentTechniques';
import { SESSION_LIMITS } from '@hub/domain/training/vocabulary';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSubSuggestions } from '@/hooks/training/useSuggestions';
import { Card } from '../ui/Card';
import { Chip } from '../ui/Chip';
import { IconButton } from '../ui/IconButton';
import { Text } from '../ui/Text';
import { useSubsText } from './RoundRow';
import { TechniquePicker } from './TechniquePicker';

const SUGGESTED = 4;
const TONES = { subsFor: 'accent', subsAgainst: 'warm' } as const;

interface Props {
  side: keyof typeof TONES;
  value: string[];
  /** The same side's subs in the other rounds of this session, which are offered first. */
  earlierIds: readonly string[];
  onChange(ids: string[]): void;
}

export function SubsField({ side, value, earlierIds, onChange }: Props) {
  const { t } = useTranslation();
  const subsText = useSubsText();
  const suggested = useSubSuggestions(side, earlierIds, SUGGESTED);
  const [isPicking, setPicking] = useState(false);
  const title = t(`training.round.${side}.title`);

  const add = (id: string) => value.length < SESSION_LIMITS.subsPerRound && onChange([...value, id]);
  const takeOne = (id: string) => onChange(value.filter((_, index) => index !== value.lastIndexOf(id)));

  return (
    <Card
      role="group"
      aria-label={title}
      title={title}
      className="pt-2"
      aside={
        <View className="-mr-2 flex-row items-center">
          <IconButton
            icon="remove-circle-outline"
            label={t(`training.round.${side}.take`)}
            disabled={value.length === 0}
            onPress={() => onChange(value.slice(0, -1))}
          />
          <Text variant="figure" tone={TONES[side]} className="min-w-[28px] text-center">
            {value.length}
          </Text>
          <IconButton
            icon="add-circle-outline"
            tone={TONES[side]}
            label={t(`training.round.${side}.add`)}
            onPress={() => add(UNSPECIFIED_TECHNIQUE_ID)}
          />
        </View>
      }
    >
      <View className="flex-row flex-wrap gap-2">
        {suggested.map(({ id, title: name }) => (
          <Chip
            key={id}
            icon="add"
            label={name}
            aria-label={t('training.fields.addNamed', { name })}
            onPress={() => add(id)}
          />
        ))}
        <Chip
          label={t('training.round.more')}
          aria-label={t(`training.round.${side}.more`)}
          onPress={() => setPicking(true)}
        />
      </View>
      {value.length > 0 && (
        <View className="flex-row flex-wrap gap-2">
          {tallyIds(value).map(([id, count]) => (
            <Chip
              key={id}
              selected
              tone={TONES[side]}
              icon="close"
              label={subsText(id, count)}
              aria-label={t('common.removeItem', { name: subsText(id, count) })}
              onPress={() => takeOne(id)}
            />
          ))}
        </View>
      )}
      {isPicking && (
        <TechniquePicker title={title} use={side} onPick={add} onClose={() => setPicking(false)} />
      )}
    </Card>
  );
}
