import { UNSPECIFIED_TECHNIQUE_ID } from '@hub/domain/learn/vocabulary';
import type { NotedRounds } from '@hub/domain/training/live/entries';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useTechniques } from '@/hooks/learn/useTechniques';
import { tapLive } from '@/hooks/live/liveActions';
import { useSubSuggestions } from '@/hooks/training/useSuggestions';
import { TechniquePicker } from '../training/TechniquePicker';
import { Chip } from '../ui/Chip';
import { Field } from '../ui/Field';

const SUGGESTED = 4;

const name = (techniqueId: string) => tapLive({ kind: 'technique', techniqueId });

interface Props {
  rounds: NotedRounds['rounds'];
  sub: NonNullable<NotedRounds['latestSub']>;
}

/** Names the latest submission. */
export function SubTechnique({ rounds, sub: { round, side, techniqueId } }: Props) {
  const { t } = useTranslation();
  const { titleOf } = useTechniques();
  const [isPicking, setPicking] = useState(false);
  // Without this submission, so that a chip does not move as it is tapped.
  const earlier = rounds.flatMap((notes, index) =>
    index === round ? notes[side].slice(0, -1) : notes[side],
  );
  const suggested = useSubSuggestions(side, earlier, SUGGESTED).map(({ id }) => id);
  const isListed = techniqueId === UNSPECIFIED_TECHNIQUE_ID || suggested.includes(techniqueId);
  const label = t(`live.${side}.withWhat`, { round: round + 1 });
  return (
    <>
      <Field label={label}>
        <View role="group" aria-label={label} className="flex-row flex-wrap gap-2">
          {(isListed ? suggested : [techniqueId, ...suggested]).map((id) => (
            <Chip
              key={id}
              role="radio"
              label={titleOf(id)}
              tone={side === 'subsFor' ? 'accent' : 'warm'}
              selected={id === techniqueId}
              onPress={() => name(id === techniqueId ? UNSPECIFIED_TECHNIQUE_ID : id)}
            />
          ))}
          <Chip label={t('live.moreTechniques')} onPress={() => setPicking(true)} />
        </View>
      </Field>
      {isPicking && (
        <TechniquePicker title={label} use={side} onPick={name} onClose={() => setPicking(false)} />
      )}
    </>
  );
}
