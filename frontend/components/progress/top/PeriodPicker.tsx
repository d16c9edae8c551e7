import { RANGES } from '@hub/domain/progress/periods';
import { ROW, type LogSummary } from '@hub/domain/progress/summary';
import { toPlainDate } from '@hub/domain/shared/calendar';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Period } from '@/hooks/progress/usePeriod';
import { useWording } from '@/hooks/progress/useWording';
import { useFormat } from '@/hooks/shared/useFormat';
import { ChoiceChips } from '../../ui/Choices';
import { IconButton } from '../../ui/IconButton';
import { Segmented } from '../../ui/Segmented';
import { Text } from '../../ui/Text';

export function PeriodPicker({ summary, period }: { summary: LogSummary; period: Period }) {
  const { t } = useTranslation();
  const format = useFormat();
  const wording = useWording();
  const { range, stepsBack, span, earlier, choose } = period;

  function name() {
    if (stepsBack === 0) return t(`progress.period.current.${range}`);
    const from = toPlainDate(span.from);
    if (range === 'week') return wording.span(from, toPlainDate(span.to));
    return range === 'month' ? format.date(from, 'monthYear') : from.slice(0, 4);
  }

  function comparison() {
    const firstDay = summary.rows[0]?.[ROW.day] ?? 0;
    if (range === 'all') return t('progress.period.since', { date: format.date(toPlainDate(firstDay)) });
    if (!earlier) return null;
    return t(`progress.period.${stepsBack === 0 ? 'againstSameDays' : 'againstWhole'}.${range}`);
  }

  const note = comparison();
  return (
    <View className="-mb-2 gap-1">
      {period.canFilter && (
        <View className="pb-1">
          <ChoiceChips
            hideLabel
            label={t('progress.period.discipline')}
            options={[null, ...summary.disciplines]}
            labelOf={(art) => (art ? t(`names.discipline.${art}`) : t('progress.period.allDisciplines'))}
            value={period.discipline}
            onChange={(discipline) => choose({ discipline })}
          />
        </View>
      )}
      <Segmented
        hideLabel
        label={t('progress.period.range')}
        options={RANGES}
        labelOf={(option) => t(`progress.period.ranges.${option}`)}
        value={range}
        onChange={(option) => choose({ range: option, stepsBack: 0 })}
      />
      <View className="flex-row items-center">
        <IconButton
          icon="chevron-back"
          label={t('progress.period.earlier')}
          disabled={!period.canStepBack}
          onPress={() => choose({ stepsBack: stepsBack + 1 })}
        />
        <View aria-live="polite" className="flex-1">
          <Text variant="strong" className="text-center">
            {name()}
          </Text>
          {note && (
            <Text variant="caption" className="text-center">
              {note}
            </Text>
          )}
        </View>
        <IconButton
          icon="chevron-forward"
          label={t('progress.period.later')}
          disabled={stepsBack === 0}
          onPress={() => choose({ stepsBack: stepsBack - 1 })}
        />
      </View>
    </View>
  );
}
