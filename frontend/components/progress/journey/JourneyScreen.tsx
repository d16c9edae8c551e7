import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useJourney } from '@/hooks/progress/useJourney';
import { useWording } from '@/hooks/progress/useWording';
import { useFormat } from '@/hooks/shared/useFormat';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { PageHeader } from '../../ui/Headers';
import { ListRow } from '../../ui/ListRow';
import { Screen } from '../../ui/Screen';
import { Section } from '../../ui/Section';
import { Text } from '../../ui/Text';
import { BarRow } from '../cards/BarRow';
import { BeltMark } from './BeltMark';

export function JourneyScreen() {
  const { t } = useTranslation();
  const format = useFormat();
  const { hours } = useWording();
  const { rank, lifetimeMinutes, loggedMinutes, belts, promotions } = useJourney();
  const priorMinutes = lifetimeMinutes - loggedMinutes;
  const longest = Math.max(...belts.map(({ minutes }) => minutes));
  return (
    <Screen
      dock={
        <Button icon="add" label={t('progress.journey.add')} onPress={() => router.push('/edit-promotion')} />
      }
    >
      <PageHeader back overline={format.rank(rank)} title={t('progress.journey.title')} />
      <Card title={t('progress.journey.lifetime')} aside={<BeltMark {...rank} />}>
        <Text variant="hero" tone="accent" testID="lifetime-hours" className="-my-2">
          {hours(lifetimeMinutes)}
        </Text>
        <Text variant="caption">
          {t('progress.journey.split', { logged: hours(loggedMinutes), prior: hours(priorMinutes) })}
        </Text>
      </Card>
      <ListRow
        icon="hourglass-outline"
        title={t('progress.journey.prior')}
        subtitle={t('progress.hours', { hours: hours(priorMinutes) })}
        onPress={() => router.push('/edit-prior-hours')}
      />
      <Card title={t('progress.journey.belts')}>
        <View className="-mt-1">
          {belts.map(({ belt, minutes }) => (
            <BarRow
              key={belt}
              title={t(`names.belt.${belt}`)}
              value={t('progress.hours', { hours: hours(minutes) })}
              share={minutes / longest}
              tone={belt === rank.belt ? 'accent' : 'muted'}
            />
          ))}
        </View>
      </Card>
      <Section title={t('progress.journey.promotions')}>
        {promotions.length === 0 && <Text tone="muted">{t('progress.journey.noPromotions')}</Text>}
        {promotions.map(({ promotion, minutes }) => (
          <ListRow
            key={promotion.id}
            leading={<BeltMark {...promotion} />}
            title={format.rank(promotion)}
            subtitle={t('progress.journey.atRank', {
              date: format.date(promotion.date),
              hours: hours(minutes),
            })}
            onPress={() => router.push({ pathname: '/edit-promotion', params: { id: promotion.id } })}
          />
        ))}
      </Section>
    </Screen>
  );
}
