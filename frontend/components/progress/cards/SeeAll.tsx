import { router, type Href } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { Touchable } from '../../ui/Touchable';

/** Stands opposite a card's title. Its target overlaps the card's padding, so the title row stays thin. */
export function SeeAll({ title, href }: { title: string; href: Href }) {
  const { t } = useTranslation();
  return (
    <Touchable
      role="link"
      aria-label={t('progress.seeAllOf', { title })}
      onPress={() => router.push(href)}
      className="-my-3.5 flex-row items-center gap-0.5 pl-2"
    >
      <Text variant="caption" tone="accent">
        {t('progress.seeAll')}
      </Text>
      <Icon name="chevron-forward" size={12} tone="accent" />
    </Touchable>
  );
}
