import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { VirtualList } from '../ui/VirtualList';
import { EmptyState } from '../ui/States';

interface Props<Item> {
  items: readonly Item[];
  keyOf(item: Item): string;
  rowOf(item: Item): ReactElement;
}

/** The results of a search, however many. */
export function RowList<Item>({ items, keyOf, rowOf }: Props<Item>) {
  const { t } = useTranslation();
  if (items.length === 0)
    return <EmptyState icon="search" title={t('common.noResults')} message={t('tidy.tryOther')} />;
  return (
    <VirtualList
      data={items}
      keyExtractor={keyOf}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={{ disabled: true }}
      renderItem={({ item }) => <View className="px-4 pb-2">{rowOf(item)}</View>}
    />
  );
}
