import { shelveBadges, type Badge } from '@hub/domain/progress/badges';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useWording } from '@/hooks/progress/useWording';
import { Card } from '../../ui/Card';
import { Text } from '../../ui/Text';
import { SeeAll } from '../cards/SeeAll';
import { Medal } from './Medal';

const PLACES = 4;

export function RecentBadgesCard({ badges, showsSubs }: { badges: readonly Badge[]; showsSubs: boolean }) {
  const { t } = useTranslation();
  const wording = useWording();
  const { earned, locked } = shelveBadges(badges, showsSubs);
  // The last place is kept for the badge that is nearest.
  const shown = [...earned.slice(0, PLACES - Math.sign(locked.length)), ...locked].slice(0, PLACES);
  return (
    <Card
      title={t('progress.badges.recent')}
      aside={<SeeAll title={t('progress.badges.title')} href="/badges" />}
    >
      <View className="-mx-2 flex-row gap-1">
        {shown.map((badge) => {
          const name = wording.badge(badge);
          return (
            <View
              key={badge.code}
              accessible
              role="img"
              aria-label={badge.earnedOn ? name : t('progress.badges.lockedName', { name })}
              className="flex-1 items-center gap-1.5"
            >
              <Medal badge={badge} />
              <Text variant="caption" tone={badge.earnedOn ? 'text' : 'muted'} className="text-center">
                {name}
              </Text>
            </View>
          );
        })}
      </View>
    </Card>
  );
}
