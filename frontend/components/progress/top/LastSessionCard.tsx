import type { SessionHeadline } from '@hub/domain/progress/summary';
import { daysBetween } from '@hub/domain/shared/calendar';
import { router } from 'expo-router';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useWording } from '@/hooks/progress/useWording';
import { useFormat } from '@/hooks/shared/useFormat';
import { useToday } from '@/hooks/shared/useToday';
import { Button } from '../../ui/Button';
import { Text } from '../../ui/Text';
import { Touchable } from '../../ui/Touchable';

export const LastSessionCard = memo(function LastSessionCard({ session }: { session: SessionHeadline }) {
  const { t } = useTranslation();
  const format = useFormat();
  const wording = useWording();
  const daysAgo = daysBetween(session.date, useToday());
  const day = daysAgo === 0 || daysAgo === 1 ? wording.ago(daysAgo) : wording.date(session.date);
  const rounds = session.roundCount > 0 ? [t('progress.rounds', { count: session.roundCount })] : [];
  return (
    // Repeat stands on the left, because the floating button opens over this card's right end.
    <View className="flex-row-reverse items-center rounded-md bg-card pl-4">
      <Touchable
        role="link"
        onPress={() => router.push(`/session/${session.id}`)}
        className="flex-1 py-3 pl-4 pr-2"
      >
        <Text variant="label">{t('progress.last.title', { day })}</Text>
        <Text variant="row">{format.sessionTitle(session)}</Text>
        <Text variant="caption">{[format.duration(session.durationMin), ...rounds].join(' · ')}</Text>
      </Touchable>
      <Button
        variant="tonal"
        label={t('progress.last.repeat')}
        aria-label={t('progress.last.repeatLabel')}
        onPress={() => router.push({ pathname: '/log', params: { repeat: session.id } })}
      />
    </View>
  );
});
