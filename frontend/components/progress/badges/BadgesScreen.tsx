import { shelveBadges, type Badge } from '@hub/domain/progress/badges';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useShowsSubs } from '@/hooks/progress/useShowsSubs';
import { useStanding } from '@/hooks/progress/useStanding';
import { useWording } from '@/hooks/progress/useWording';
import { useFormat } from '@/hooks/shared/useFormat';
import { Card } from '../../ui/Card';
import { PageHeader } from '../../ui/Headers';
import { ProgressBar } from '../../ui/ProgressBar';
import { Screen } from '../../ui/Screen';
import { Section } from '../../ui/Section';
import { Text } from '../../ui/Text';
import { BarRow } from '../cards/BarRow';
import { Medal } from './Medal';

const SOURCE_TONES = { sessions: 'accent', checkIns: 'second', goals: 'warm' } as const;
const SHELVES = ['earned', 'locked'] as const;

function BadgeRow({ badge }: { badge: Badge }) {
  const { t } = useTranslation();
  const format = useFormat();
  const name = useWording().badge(badge);
  const { measure, target, value, earnedOn } = badge;
  return (
    <View role="group" aria-label={name} className="flex-row items-center gap-3 rounded-md bg-card px-4 py-3">
      <Medal badge={badge} />
      <View className="flex-1 gap-1">
        <View className="flex-row flex-wrap items-baseline justify-between gap-x-3">
          <Text variant="row">{name}</Text>
          <Text variant="caption">
            {earnedOn
              ? t('progress.badges.earnedOn', { date: format.date(earnedOn) })
              : t('progress.outOf', { value, target })}
          </Text>
        </View>
        <Text variant="caption">{t(`progress.badges.rule.${measure}`, { count: target })}</Text>
        {!earnedOn && <ProgressBar share={value / target} tone="second" />}
      </View>
    </View>
  );
}

export function BadgesScreen() {
  const { t } = useTranslation();
  const format = useFormat();
  const { badges, points, pointSources, summary } = useStanding();
  const shelves = shelveBadges(badges, useShowsSubs(summary.disciplines));
  const earned = shelves.earned.length;
  return (
    <Screen>
      <PageHeader
        back
        overline={t('progress.badges.overline', { earned, total: earned + shelves.locked.length })}
        title={t('progress.badges.title')}
      />
      <Card title={t('progress.points.total')}>
        <Text variant="hero" tone="accent" testID="total-points" className="-my-2">
          {format.number(points)}
        </Text>
        <View>
          {pointSources.map(({ source, count, points: part }) => (
            <BarRow
              key={source}
              title={t(`progress.points.source.${source}`, { count })}
              value={format.number(part)}
              share={part / points}
              tone={SOURCE_TONES[source]}
            />
          ))}
        </View>
      </Card>
      {SHELVES.map(
        (shelf) =>
          shelves[shelf].length > 0 && (
            <Section key={shelf} title={t(`progress.badges.${shelf}`)}>
              {shelves[shelf].map((badge) => (
                <BadgeRow key={badge.code} badge={badge} />
              ))}
            </Section>
          ),
      )}
    </Screen>
  );
}
