import type { DraftRound } from '@hub/domain/training/draft';
import { parseTypedMinutes } from '@hub/domain/training/typedMinutes';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useRounds } from '@/hooks/training/useRounds';
import { Button } from '../ui/Button';
import { ErrorText } from '../ui/Field';
import { Section } from '../ui/Section';
import { RoundRow } from './RoundRow';
import { RoundSheet } from './RoundSheet';

interface Props {
  value: DraftRound[];
  offersSubs: boolean;
  errorAt(path: string): string | undefined;
  onChange(rounds: DraftRound[]): void;
}

export function RoundsField({ value, offersSubs, errorAt, onChange }: Props) {
  const { t } = useTranslation();
  const editor = useRounds(value, onChange);
  const errors = value.map((_, index) => errorAt(`rounds.${index}`));
  return (
    <Section
      title={
        value.length > 0
          ? t('training.round.sectionCount', { count: value.length })
          : t('training.round.section')
      }
      aside={
        <Button
          variant="tonal"
          icon="add"
          label={t('training.round.add')}
          aria-label={t('training.round.addLabel')}
          disabled={!editor.canAdd}
          onPress={editor.add}
        />
      }
    >
      {value.map((round, index) => (
        <View key={index} className="gap-1">
          <RoundRow
            number={index + 1}
            round={{ ...round, minutes: parseTypedMinutes(round.minutes) }}
            onPress={() => editor.open(index)}
          />
          {!!errors[index] && <ErrorText>{errors[index]}</ErrorText>}
        </View>
      ))}
      {editor.round && (
        <RoundSheet editor={editor} round={editor.round} offersSubs={offersSubs} errorAt={errorAt} />
      )}
    </Section>
  );
}
