import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Difference } from '@/hooks/review/compareCopies';
import { Text } from '../ui/Text';

/** Longer than this, a value is easier to read across the card than in half of it. */
const MOST_IN_A_COLUMN = 40;

/** One field in every copy. `names` are the copies' letters. */
export function DifferenceRow({
  difference: { label, copies },
  names,
}: {
  difference: Difference;
  names: string[];
}) {
  const { t } = useTranslation();
  const isStacked =
    copies.length > 2 ||
    copies.flat().some(({ before, changed, after }) => (before + changed + after).length > MOST_IN_A_COLUMN);
  return (
    <View className="gap-1.5">
      <Text variant="label" heading={3}>
        {t('review.differs', { field: label })}
      </Text>
      <View className={isStacked ? 'gap-1' : 'flex-row gap-2'}>
        {copies.map((lines, copy) => (
          <View key={copy} className={`flex-row gap-2 rounded bg-page p-2 ${isStacked ? '' : 'flex-1'}`}>
            <Text variant="strong" tone="muted">
              {names[copy]}
            </Text>
            <View className="flex-1 gap-1.5">
              {lines.length === 0 && (
                <Text tone="muted" className="italic">
                  {t('review.none')}
                </Text>
              )}
              {lines.map(({ before, changed, after }, index) => (
                <Text key={index} selectable>
                  {before}
                  <Text tone="second" className="underline">
                    {changed}
                  </Text>
                  {after}
                </Text>
              ))}
            </View>
          </View>
        ))}
      </View>
    </View>
  );
}
