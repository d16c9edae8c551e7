import { starterTechniques } from '@hub/domain/learn/catalogue';
import type { Technique } from '@hub/domain/learn/technique';
import { UNSPECIFIED_TECHNIQUE_ID } from '@hub/domain/learn/vocabulary';
import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import type { LocalRecordOf } from '@/services/sync/localRecord';
import { useRecords } from '../training/useLog';

export interface Techniques {
  /** What can be picked: the starter techniques and the athlete's own, without "Unspecified". */
  list: readonly Technique[];
  /** Also holds deleted ones, so that old sessions keep their names. */
  byId: ReadonlyMap<string, Technique>;
  titleOf(id: string): string;
}

type OwnRecords = ReadonlyMap<string, LocalRecordOf<'technique'>>;

function gather(records: OwnRecords, t: TFunction): Techniques {
  const starters = starterTechniques(t('catalogue', { returnObjects: true }));
  const own = [...records.values()].flatMap(({ id, heads: [head] }) => (head ? [{ ...head, id }] : []));
  const byId = new Map(
    [...starters, ...own].map((technique): [string, Technique] => [technique.id, technique]),
  );
  return {
    list: [
      ...starters.filter(({ id }) => id !== UNSPECIFIED_TECHNIQUE_ID),
      ...own.filter(({ deleted }) => !deleted),
    ],
    byId,
    titleOf: (id) => byId.get(id)?.title ?? t('names.unknownTechnique'),
  };
}

// Shared by every caller, so that a list of rows does not gather them once a row.
const gathered = new WeakMap<OwnRecords, { language: string; techniques: Techniques }>();

export function useTechniques(): Techniques {
  const records = useRecords('technique');
  const { t, i18n } = useTranslation();
  const known = gathered.get(records);
  if (known?.language === i18n.language) return known.techniques;
  const techniques = gather(records, t);
  gathered.set(records, { language: i18n.language, techniques });
  return techniques;
}
