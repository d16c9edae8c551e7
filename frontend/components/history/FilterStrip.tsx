import { RANGES, type Range } from '@hub/domain/progress/periods';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { HistoryFilter } from '@/hooks/history/historyFilter';
import type { FilterChip } from '@/hooks/history/useFilterChips';
import { Chip } from '../ui/Chip';
import { Segmented } from '../ui/Segmented';

interface Props {
  filter: HistoryFilter;
  chips: readonly FilterChip[];
  withRange: boolean;
  onChange(filter: HistoryFilter): void;
}

/** The range, and a removable chip for every other filter in force. */
export const FilterStrip = memo(function FilterStrip({ filter, chips, withRange, onChange }: Props) {
  const { t } = useTranslation();
  const { range, from, to, ...undated } = filter;
  return (
    <>
      {withRange && (
        <Segmented<Range>
          label={t('history.range.label')}
          hideLabel
          options={RANGES}
          labelOf={(option) => t(`history.range.${option}`)}
          value={from || to ? null : (range ?? 'all')}
          onChange={(option) => onChange(option === 'all' ? undated : { ...undated, range: option })}
        />
      )}
      {chips.length > 0 && (
        <View className="flex-row flex-wrap gap-2">
          {chips.map(({ id, label, without }) => (
            <Chip
              key={id}
              label={label}
              icon="close"
              aria-label={t('common.removeItem', { name: label })}
              onPress={() => onChange(without)}
            />
          ))}
        </View>
      )}
    </>
  );
});
