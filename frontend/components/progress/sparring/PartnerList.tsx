import type { PartnerRecord } from '@hub/domain/progress/sparring';
import { daysBetween, type PlainDate } from '@hub/domain/shared/calendar';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { openHistory } from '@/hooks/progress/openHistory';
import { useWording } from '@/hooks/progress/useWording';
import { useFormat } from '@/hooks/shared/useFormat';
import { useToday } from '@/hooks/shared/useToday';
import { Button } from '../../ui/Button';
import { ListRow } from '../../ui/ListRow';
import { Section } from '../../ui/Section';
import { Text } from '../../ui/Text';

const PAGE = 20;

export function PartnerList({
  partners,
  from,
  showsSubs,
}: {
  partners: readonly PartnerRecord[];
  from?: PlainDate;
  showsSubs: boolean;
}) {
  const { t } = useTranslation();
  const format = useFormat();
  const { ago } = useWording();
  const today = useToday();
  const [shown, setShown] = useState(PAGE);
  if (partners.length === 0) return null;
  return (
    <Section
      title={t('progress.sparring.partners')}
      aside={showsSubs && <Text variant="caption">{t('progress.figures.subs')}</Text>}
    >
      {partners.slice(0, shown).map(({ key, partnerName, rounds, lastMet, subsFor, subsAgainst }) => (
        <ListRow
          key={key}
          title={partnerName ?? t('progress.sparring.member')}
          subtitle={t('progress.sparring.partnerLine', {
            rounds: t('progress.rounds', { count: rounds }),
            ago: ago(daysBetween(lastMet, today)),
          })}
          trailing={
            showsSubs ? (
              <Text
                role="img"
                aria-label={t('progress.chart.forAgainst', { subsFor, subsAgainst })}
                variant="row"
                tone="muted"
              >
                <Text variant="row" tone="accent">
                  {format.number(subsFor)}
                </Text>
                {' : '}
                <Text variant="row" tone="warm">
                  {format.number(subsAgainst)}
                </Text>
              </Text>
            ) : undefined
          }
          onPress={() => openHistory({ from, partner: key })}
        />
      ))}
      {partners.length > shown && (
        <Button
          variant="plain"
          label={t('progress.sparring.showMore')}
          onPress={() => setShown(shown + PAGE)}
        />
      )}
    </Section>
  );
}
