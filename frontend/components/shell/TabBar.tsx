import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

const TABS = [
  { route: 'index', name: 'train', icon: 'flame' },
  { route: 'learn', name: 'learn', icon: 'book' },
  { route: 'coach', name: 'coach', icon: 'chatbubbles' },
  { route: 'community', name: 'community', icon: 'people' },
  { route: 'academy', name: 'academy', icon: 'business' },
] as const;

/** A tab appears once its route exists. */
export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const { t } = useTranslation();
  const active = state.routes[state.index]?.name;
  const toneOf = (route: string) => (route === active ? 'accent' : 'muted');
  return (
    <View
      role="navigation"
      aria-label={t('common.tabs.label')}
      className="bg-page"
      style={{ paddingBottom: insets.bottom }}
    >
      <View role="tablist" className="w-full max-w-column flex-row self-center">
        {TABS.filter(({ route }) => state.routeNames.includes(route)).map(({ route, name, icon }) => {
          const tone = toneOf(route);
          return (
            <Touchable
              key={route}
              role="tab"
              aria-selected={route === active}
              onPress={() => navigation.navigate(route)}
              className="grow items-center gap-1 py-2"
            >
              <Icon name={icon} size={22} tone={tone} />
              <Text variant="tab" tone={tone}>
                {t(`common.tabs.${name}`)}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}
