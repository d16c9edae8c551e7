import type { Session } from '@hub/domain/training/logbook';
import { noteExcerpt, type SearchTerm } from '@hub/domain/training/search';
import { SESSION_LIMITS } from '@hub/domain/training/vocabulary';
import { router } from 'expo-router';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { namesLine, subsScore } from '@/hooks/history/sessionFacts';
import { useTechniques } from '@/hooks/learn/useTechniques';
import { useFormat } from '@/hooks/shared/useFormat';
import { useSyncState } from '@/hooks/training/useSync';
import { IconButton } from '../ui/IconButton';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { SwipeToDelete } from './SwipeToDelete';
import { SyncMark } from './SyncMark';

const Figure = memo(function Figure({ label, value }: { label: string; value: string | number | null }) {
  return (
    <View className="grow items-center px-1">
      <Text variant="strong" tone={value ? 'text' : 'muted'}>
        {value || '–'}
      </Text>
      <Text variant="tab" tone="muted">
        {label}
      </Text>
    </View>
  );
});

interface Props {
  session: Session;
  terms: readonly SearchTerm[];
  onDelete(id: string): void;
}

export const SessionCard = memo(function SessionCard({ session, terms, onDelete }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const { titleOf } = useTechniques();
  const state = useSyncState('session', session.id);
  const { id, date, giType, intensity } = session;
  const title = format.sessionTitle(session);
  const { found, rest } = namesLine(session, terms, titleOf);
  const note = noteExcerpt(session.notes, terms);

  const card = (isSwiped: boolean) => (
    <View className="rounded-md bg-card">
      <Touchable onPress={() => !isSwiped && router.push(`/session/${id}`)} className="gap-2 px-4 py-3">
        <View className="pr-8">
          <Text variant="row">{title}</Text>
          <View className="flex-row flex-wrap items-center gap-x-3">
            <Text variant="label" tone={giType === 'nogi' ? 'second' : 'accent'}>
              {format.date(date, 'day')}
            </Text>
            {state && <SyncMark state={state} />}
          </View>
        </View>
        <View className="flex-row flex-wrap rounded bg-page py-2">
          <Figure label={t('history.figures.minutes')} value={session.durationMin} />
          <Figure label={t('history.figures.rounds')} value={session.rounds.length} />
          <Figure label={t('history.figures.subs')} value={subsScore(session)} />
          <Figure
            label={t('history.figures.intensity')}
            value={intensity && `${intensity}/${SESSION_LIMITS.intensity}`}
          />
        </View>
        {!!(found || rest) && (
          <Text variant="caption" tone="text" numberOfLines={2}>
            {!!found && (
              <Text variant="caption" tone="accent" className="font-bold">
                {rest ? `${found} · ` : found}
              </Text>
            )}
            {rest}
          </Text>
        )}
        {!!note && (
          <Text variant="caption" numberOfLines={2} className="italic">
            {note}
          </Text>
        )}
      </Touchable>
      <IconButton
        icon="trash-outline"
        label={t('history.deleteNamed', { title, date: format.date(date) })}
        onPress={() => !isSwiped && onDelete(id)}
        className="absolute right-1 top-1"
      />
    </View>
  );
  return (
    <View className="px-4 pb-2">
      <SwipeToDelete id={id} onDelete={onDelete}>
        {card}
      </SwipeToDelete>
    </View>
  );
});
