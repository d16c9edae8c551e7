import type { DraftRound } from '@hub/domain/training/draft';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { RoundsEditor } from '@/hooks/training/useRounds';
import { Button } from '../ui/Button';
import { IconButton } from '../ui/IconButton';
import { Sheet } from '../ui/Sheet';
import { MinutesField } from './MinutesField';
import { PartnerField } from './PartnerField';
import { SubsField } from './SubsField';

const ROUND_PRESETS = [3, 5, 6, 10];
const SIDES = ['subsFor', 'subsAgainst'] as const;

interface Props {
  editor: RoundsEditor;
  round: DraftRound;
  offersSubs: boolean;
  errorAt(path: string): string | undefined;
}

/** Every change goes straight into the draft, so closing it any way loses nothing. */
export function RoundSheet({ editor, round, offersSubs, errorAt }: Props) {
  const { t } = useTranslation();
  const { rounds, index, change } = editor;
  const others = rounds.filter((other) => other !== round);
  const errors = {
    partner: errorAt(`rounds.${index}.partnerName`),
    minutes: errorAt(`rounds.${index}.minutes`),
  };
  const close = () => editor.open(null);
  return (
    <Sheet
      title={t('training.round.title', { number: index + 1, total: rounds.length })}
      onClose={close}
      action={
        <IconButton
          icon="trash-outline"
          tone="warm"
          label={t('training.round.remove')}
          onPress={editor.remove}
        />
      }
      dock={
        <View className="flex-row gap-2">
          <Button
            variant="secondary"
            label={t('training.round.next')}
            disabled={!editor.canAdd}
            onPress={editor.add}
            className="flex-1"
          />
          <Button label={t('common.done')} onPress={close} className="flex-1" />
        </View>
      }
    >
      <PartnerField
        key={round.id}
        value={round}
        otherRounds={others}
        error={errors.partner}
        onChange={change}
      />
      {SIDES.filter((side) => offersSubs || round[side].length > 0).map((side) => (
        <SubsField
          key={side}
          side={side}
          value={round[side]}
          earlierIds={others.flatMap((other) => other[side])}
          onChange={(ids) => change({ [side]: ids })}
        />
      ))}
      <MinutesField
        label={t('training.round.minutes')}
        presets={ROUND_PRESETS}
        value={round.minutes}
        error={errors.minutes}
        onChange={(minutes) => change({ minutes })}
      />
      <View className="flex-row gap-2">
        <Button
          variant="secondary"
          icon="copy-outline"
          label={t('training.round.duplicate')}
          disabled={!editor.canAdd}
          onPress={editor.duplicate}
          className="flex-1"
        />
        <IconButton
          icon="arrow-up"
          label={t('training.round.moveUp')}
          disabled={index === 0}
          onPress={() => editor.move(-1)}
          className="bg-raised"
        />
        <IconButton
          icon="arrow-down"
          label={t('training.round.moveDown')}
          disabled={index === rounds.length - 1}
          onPress={() => editor.move(1)}
          className="bg-raised"
        />
      </View>
    </Sheet>
  );
}
