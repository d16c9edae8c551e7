import { UNSPECIFIED_TECHNIQUE_ID } from '@hub/domain/learn/vocabulary';
import { tallyIds } from '@hub/domain/training/recentTechniques';
import type { Round } from '@hub/domain/training/session';
import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { useTechniques } from '@/hooks/learn/useTechniques';
import { ListRow } from '../ui/ListRow';
import { Text } from '../ui/Text';

const SIDES = [
  { side: 'subsFor', mark: '▲', tone: 'accent' },
  { side: 'subsAgainst', mark: '▼', tone: 'warm' },
] as const;

/** Words one technique's subs in a round: "Triangle ×2", or "2 subs" for a bare count. */
export function useSubsText() {
  const { t } = useTranslation();
  const { titleOf } = useTechniques();
  return (id: string, count: number) => {
    if (id === UNSPECIFIED_TECHNIQUE_ID) return t('training.round.bare', { count });
    return count > 1 ? t('training.round.times', { name: titleOf(id), count }) : titleOf(id);
  };
}

interface Props {
  number: number;
  round: Pick<Round, 'partnerName' | 'subsFor' | 'subsAgainst'> & { minutes: number | null };
  onPress?(): void;
}

export function RoundRow({ number, round, onPress }: Props) {
  const { t } = useTranslation();
  const subsText = useSubsText();
  const parts = [
    ...(round.minutes
      ? [{ text: t('common.minutes', { minutes: round.minutes }), tone: 'muted' as const }]
      : []),
    ...SIDES.filter(({ side }) => round[side].length > 0).map(({ side, mark, tone }) => ({
      text: `${mark} ${tallyIds(round[side])
        .map(([id, count]) => subsText(id, count))
        .join(', ')}`,
      tone,
    })),
  ];
  return (
    <ListRow
      leading={<Text variant="caption">{String(number).padStart(2, '0')}</Text>}
      title={round.partnerName?.trim() || t('training.round.unnamed', { number })}
      subtitle={
        parts.length > 0 &&
        parts.map(({ text, tone }, index) => (
          <Fragment key={tone}>
            {index > 0 && ' · '}
            <Text variant="caption" tone={tone}>
              {text}
            </Text>
          </Fragment>
        ))
      }
      onPress={onPress}
    />
  );
}
