import { DISCIPLINES, GI_TYPES, SESSION_KINDS } from '@hub/domain/training/vocabulary';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { HistoryFilter } from '@/hooks/history/historyFilter';
import type { SessionSearch } from '@/hooks/history/useSessionSearch';
import { useLogSummary } from '@/hooks/training/useLog';
import { Button } from '../ui/Button';
import { ChoiceChips } from '../ui/Choices';
import { Sheet } from '../ui/Sheet';
import { DateBound } from './DateBound';

export function FilterSheet({ search, onClose }: { search: SessionSearch; onClose(): void }) {
  const { t } = useTranslation();
  const { filter, setFilter, listed, calendar } = search;
  const trained = useLogSummary()?.disciplines ?? [];
  const disciplines = DISCIPLINES.filter((name) => trained.includes(name) || name === filter.discipline);
  const change = (part: HistoryFilter) => setFilter({ ...filter, ...part });
  const { from, to } = filter;
  return (
    <Sheet
      title={t('history.filters.title')}
      onClose={onClose}
      dock={<Button label={t('history.filters.show', { count: listed.length })} onPress={onClose} />}
    >
      <View className="gap-5">
        <ChoiceChips
          label={t('history.filters.discipline')}
          options={[undefined, ...disciplines]}
          labelOf={(name) => (name ? t(`names.discipline.${name}`) : t('common.all'))}
          value={filter.discipline}
          onChange={(discipline) => change({ discipline })}
        />
        <ChoiceChips
          label={t('history.filters.giType')}
          options={[undefined, ...GI_TYPES]}
          labelOf={(name) => (name ? t(`names.giType.${name}`) : t('common.all'))}
          value={filter.giType}
          onChange={(giType) => change({ giType })}
        />
        <ChoiceChips
          label={t('history.filters.kind')}
          options={[undefined, ...SESSION_KINDS]}
          labelOf={(name) => (name ? t(`names.kind.${name}`) : t('common.all'))}
          value={filter.kind}
          onChange={(kind) => change({ kind })}
        />
        {!calendar && (
          <>
            <DateBound
              label={t('history.filters.from')}
              value={from}
              onChange={(date) => change({ from: date, range: undefined })}
            />
            <DateBound
              label={t('history.filters.to')}
              value={to}
              onChange={(date) => change({ to: date, range: undefined })}
              error={from && to && to < from ? t('errors.fields.before_start') : undefined}
            />
          </>
        )}
        <Button variant="plain" label={t('history.filters.clear')} onPress={() => setFilter({})} />
      </View>
    </Sheet>
  );
}
