import type { Rank } from '@hub/domain/account/profile';
import type { SessionContent } from '@hub/domain/training/session';
import { getLocales } from 'expo-localization';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { formattersFor } from '@/utils/formatters';

const locales = new Map<string, string>();

/** The device's own variant of the language, so that a British phone writes "6 Jan". */
function localeOf(language: string): string {
  const base = language.split('-')[0];
  const locale =
    locales.get(language) ??
    getLocales().find(({ languageCode }) => languageCode === base)?.languageTag ??
    language;
  locales.set(language, locale);
  return locale;
}

/** Dates, numbers and common phrases in the athlete's language. */
export function useFormat() {
  const { t, i18n } = useTranslation();
  return useMemo(
    () => ({
      ...formattersFor(localeOf(i18n.language)),
      /** "45 min", "2 h" or "1 h 30 min". */
      duration(totalMinutes: number) {
        const rounded = Math.round(totalMinutes);
        const [hours, minutes] = [Math.floor(rounded / 60), rounded % 60];
        if (hours === 0) return t('common.minutes', { minutes });
        return minutes === 0 ? t('common.hours', { hours }) : t('common.hoursMinutes', { hours, minutes });
      },
      /** "No-gi open mat" or "Judo class". */
      sessionTitle({ discipline, giType, kind }: Pick<SessionContent, 'discipline' | 'giType' | 'kind'>) {
        const style =
          discipline === 'bjj' && giType ? t(`names.giType.${giType}`) : t(`names.discipline.${discipline}`);
        return t(`names.sessionTitle.${kind}`, { style });
      },
      /** "Blue belt · 2 stripes". */
      rank(rank: Rank) {
        const belt = t(`names.belt.${rank.belt}`);
        return rank.stripes > 0
          ? t('names.rank.stripes', { belt, count: rank.stripes })
          : t('names.rank.belt', { belt });
      },
    }),
    [t, i18n.language],
  );
}
