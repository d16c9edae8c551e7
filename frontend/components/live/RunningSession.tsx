import { replayEntries } from '@hub/domain/training/live/entries';
import { toMinutes } from '@hub/domain/training/live/finish';
import type { LiveSession } from '@hub/domain/training/live/liveSession';
import { roundsBegun, type Timer } from '@hub/domain/training/live/timer';
import { isStriking } from '@hub/domain/training/vocabulary';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScrollView } from 'react-native';
import { useScreenAwake } from '@/hooks/live/useScreenAwake';
import { RoundRow } from '../training/RoundRow';
import { Screen } from '../ui/Screen';
import { Section } from '../ui/Section';
import { Text } from '../ui/Text';
import { LiveDock } from './LiveDock';
import { LiveHeader } from './LiveHeader';
import { LiveOptions } from './LiveOptions';
import { LivePartner } from './LivePartner';
import { RoundClock } from './RoundClock';
import { SubButtons } from './SubButtons';
import { SubTechnique } from './SubTechnique';

export function RunningSession({ live, timer }: { live: LiveSession; timer: Timer }) {
  const { t } = useTranslation();
  useScreenAwake();
  const scroller = useRef<ScrollView>(null);
  const [showsOptions, setShowsOptions] = useState(false);
  // Taps go to the latest round, through its rest too, unless an earlier one was opened since it began.
  const [opened, setOpened] = useState<{ round: number; begun: number }>();
  const begun = roundsBegun(timer);
  const round = opened?.begun === begun ? opened.round : begun - 1;
  const { rounds, latestSub } = replayEntries(live.entries, begun);
  const notes = rounds[round];

  function open(index: number) {
    setOpened({ round: index, begun });
    scroller.current?.scrollTo({ y: 0 });
  }

  const otherRows = rounds.flatMap((other, index) => {
    const playedMs = timer.finishedMs[index];
    const minutes = playedMs === undefined ? null : toMinutes(playedMs);
    return index === round ? (
      []
    ) : (
      <RoundRow key={index} number={index + 1} round={{ ...other, minutes }} onPress={() => open(index)} />
    );
  });

  return (
    <Screen
      header={<LiveHeader live={live} onOptions={() => setShowsOptions(true)} />}
      dock={<LiveDock live={live} timer={timer} />}
      scrollProps={{ ref: scroller }}
    >
      <RoundClock timer={timer} />
      {notes ? (
        <LivePartner round={round} rounds={rounds} />
      ) : (
        <Text tone="muted">{t('live.beforeRounds')}</Text>
      )}
      {notes && !isStriking(live.discipline) && <SubButtons round={round} notes={notes} />}
      {latestSub && (
        <SubTechnique key={`${latestSub.round} ${latestSub.side}`} rounds={rounds} sub={latestSub} />
      )}
      {otherRows.length > 0 && <Section title={t('live.otherRounds')}>{otherRows.reverse()}</Section>}
      {showsOptions && <LiveOptions timing={timer.timing} onClose={() => setShowsOptions(false)} />}
    </Screen>
  );
}
