import type { Session } from '@hub/domain/training/logbook';
import { partnerKey } from '@hub/domain/training/partners';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useTechniques } from '../learn/useTechniques';
import { useFormat } from '../shared/useFormat';
import { useCurrent } from '../training/useLog';
import type { HistoryFilter } from './historyFilter';

export interface FilterChip {
  id: string;
  label: string;
  /** The filter once this chip is removed. */
  without: HistoryFilter;
}

function latestNameOf(partner: string, sessions: readonly Session[]): string | undefined {
  for (const { rounds } of sessions) {
    const name = rounds.find((round) => partnerKey(round) === partner)?.partnerName;
    if (name) return name;
  }
  return undefined;
}

/** One chip for each part of the filter that is in force. */
export function useFilterChips(filter: HistoryFilter, withDates: boolean): FilterChip[] {
  const { t } = useTranslation();
  const format = useFormat();
  const { titleOf } = useTechniques();
  const sessions = useCurrent('session');
  return useMemo(() => {
    const { from, to, discipline, giType, kind, technique, partner } = filter;
    const chips: FilterChip[] = [];
    const add = (label: string, ...parts: (keyof HistoryFilter)[]) => {
      const without = { ...filter };
      for (const part of parts) delete without[part];
      chips.push({ id: parts.join(), label, without });
    };
    if (withDates) {
      const [first, last] = [from && format.date(from), to && format.date(to)];
      if (first && last) {
        add(from === to ? first : t('history.filters.between', { from: first, to: last }), 'from', 'to');
      } else if (first) add(t('history.filters.fromDate', { date: first }), 'from');
      else if (last) add(t('history.filters.toDate', { date: last }), 'to');
    }
    if (discipline) add(t(`names.discipline.${discipline}`), 'discipline');
    if (giType) add(t(`names.giType.${giType}`), 'giType');
    if (kind) add(t(`names.kind.${kind}`), 'kind');
    if (technique) add(titleOf(technique), 'technique');
    if (partner) {
      const name = latestNameOf(partner, sessions);
      add(name ? t('history.filters.withPartner', { name }) : t('history.filters.unknownPartner'), 'partner');
    }
    return chips;
  }, [filter, withDates, sessions, titleOf, format, t]);
}
