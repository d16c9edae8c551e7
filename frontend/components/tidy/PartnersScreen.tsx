import { foldText } from '@hub/domain/shared/text';
import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '@/hooks/shared/useFormat';
import { useNamedPartners, type NamedPartner } from '@/hooks/tidy/usePartners';
import { PageHeader } from '../ui/Headers';
import { ListRow } from '../ui/ListRow';
import { Screen } from '../ui/Screen';
import { SearchField } from '../ui/SearchField';
import { EmptyState } from '../ui/States';
import { RenamePartnerSheet } from './RenamePartnerSheet';
import { RowList } from './RowList';

export function PartnersScreen() {
  const { t } = useTranslation();
  const format = useFormat();
  const partners = useNamedPartners();
  const [query, setQuery] = useState('');
  const [chosen, setChosen] = useState<NamedPartner | null>(null);
  const typed = foldText(query);
  return (
    <Screen
      scroll={false}
      header={
        <>
          <PageHeader back overline={t('tidy.partners.overline')} title={t('tidy.partners.title')} />
          {partners.length > 0 && (
            <SearchField label={t('tidy.partners.search')} value={query} onChange={setQuery} />
          )}
        </>
      }
    >
      {partners.length === 0 ? (
        <EmptyState
          icon="people-outline"
          title={t('tidy.partners.emptyTitle')}
          message={t('tidy.partners.emptyMessage')}
          action={{ label: t('tidy.logSession'), onPress: () => router.push('/log') }}
        />
      ) : (
        <RowList
          items={partners.filter(({ folded }) => folded.includes(typed))}
          keyOf={({ key }) => key}
          rowOf={(partner) => (
            <ListRow
              title={partner.name}
              subtitle={t('tidy.partners.use', {
                count: partner.rounds,
                date: format.date(partner.lastDate),
              })}
              onPress={() => setChosen(partner)}
            />
          )}
        />
      )}
      {chosen && (
        <RenamePartnerSheet
          partner={chosen}
          others={partners.filter(({ key }) => key !== chosen.key)}
          onClose={() => setChosen(null)}
        />
      )}
    </Screen>
  );
}
