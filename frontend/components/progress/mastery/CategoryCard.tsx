import { MAX_MASTERY } from '@hub/domain/learn/vocabulary';
import { masteryByCategory } from '@hub/domain/progress/categories';
import type { MasteryMap } from '@hub/domain/progress/mastery';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useTechniques } from '@/hooks/learn/useTechniques';
import { useFormat } from '@/hooks/shared/useFormat';
import { Card } from '../../ui/Card';
import { Text } from '../../ui/Text';
import { BarRow } from '../cards/BarRow';
import { SeeAll } from '../cards/SeeAll';
import { CategoryRadar } from './CategoryRadar';

const SPOKES = { fewest: 3, most: 8 };

export function CategoryCard({ mastery }: { mastery: MasteryMap }) {
  const { t } = useTranslation();
  const format = useFormat();
  const spokes = masteryByCategory(mastery, useTechniques().byId).map(({ category, mean }) => ({
    name: t(`names.category.${category}`),
    mean,
    value: format.number(mean),
  }));
  // A web needs three points to have a shape, and room for its labels. Bars take what it cannot.
  const hasShape = spokes.filter(({ mean }) => mean > 0).length >= SPOKES.fewest;
  const onWeb = hasShape ? SPOKES.most : 0;
  return (
    <Card
      title={t('progress.chart.mastery')}
      aside={<SeeAll title={t('progress.mastery.title')} href="/mastery" />}
    >
      {hasShape && <CategoryRadar spokes={spokes.slice(0, onWeb)} />}
      {spokes.length > onWeb && (
        <View>
          {spokes.slice(onWeb).map(({ name, mean, value }) => (
            <BarRow key={name} title={name} value={value} share={mean / MAX_MASTERY} />
          ))}
        </View>
      )}
      <Text variant="caption">
        {t(spokes.length > 0 ? 'progress.chart.masteryScale' : 'progress.mastery.none')}
      </Text>
    </Card>
  );
}
