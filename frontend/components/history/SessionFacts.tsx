import { sessionPoints } from '@hub/domain/progress/points';
import type { SessionContent } from '@hub/domain/training/session';
import { SESSION_LIMITS } from '@hub/domain/training/vocabulary';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { subsScore } from '@/hooks/history/sessionFacts';
import { useTechniques } from '@/hooks/learn/useTechniques';
import { RoundRow } from '../training/RoundRow';
import { Card } from '../ui/Card';
import { Chip } from '../ui/Chip';
import { Section } from '../ui/Section';
import { Text, type TextTone } from '../ui/Text';

function Tile({ label, value, tone }: { label: string; value: string; tone: TextTone }) {
  return (
    <View className="grow basis-[40%] gap-1 rounded-md bg-card p-4">
      <Text variant="figure" tone={tone}>
        {value}
      </Text>
      <Text variant="label">{label}</Text>
    </View>
  );
}

export function SessionFacts({ session }: { session: SessionContent }) {
  const { t } = useTranslation();
  const { titleOf } = useTechniques();
  const { discipline, giType, kind, durationMin, intensity, techniqueIds, rounds, notes } = session;
  const subs = subsScore(session);
  const traits = [
    t(`names.discipline.${discipline}`),
    giType && t(`names.giType.${giType}`),
    t(`names.kind.${kind}`),
  ];
  return (
    <View className="gap-4">
      <Text tone="muted" className="-mt-2">
        {traits.filter(Boolean).join(' · ')}
      </Text>
      <View className="flex-row flex-wrap gap-2">
        <Tile label={t('history.session.minutes')} value={String(durationMin)} tone="text" />
        <Tile label={t('history.figures.points')} value={`+${sessionPoints(durationMin)}`} tone="accent" />
        {intensity !== null && (
          <Tile
            label={t('history.figures.intensity')}
            value={`${intensity}/${SESSION_LIMITS.intensity}`}
            tone="second"
          />
        )}
        {subs && <Tile label={t('history.figures.subsForAgainst')} value={subs} tone="warm" />}
      </View>
      {techniqueIds.length > 0 && (
        <Section title={t('history.session.drilled')}>
          <View className="flex-row flex-wrap gap-2">
            {techniqueIds.map((id) => (
              <Chip
                key={id}
                label={titleOf(id)}
                icon="chevron-forward"
                aria-label={t('history.session.sessionsWith', { name: titleOf(id) })}
                onPress={() => router.push(`/history?technique=${id}`)}
              />
            ))}
          </View>
        </Section>
      )}
      {rounds.length > 0 && (
        <Section title={t('history.session.rounds', { count: rounds.length })}>
          {rounds.map((round, index) => (
            <RoundRow key={index} round={round} number={index + 1} />
          ))}
        </Section>
      )}
      {notes !== '' && (
        <Section title={t('history.session.notes')}>
          <Card>
            <Text selectable>{notes}</Text>
          </Card>
        </Section>
      )}
      {techniqueIds.length + rounds.length + notes.length === 0 && (
        <Text tone="muted">{t('history.session.bare')}</Text>
      )}
    </View>
  );
}
