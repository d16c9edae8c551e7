import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ListRow } from '../../ui/ListRow';

const LINKS = [
  { name: 'sparring', icon: 'people-outline' },
  { name: 'mastery', icon: 'school-outline' },
  { name: 'journey', icon: 'ribbon-outline' },
] as const;

export function MoreLinks() {
  const { t } = useTranslation();
  return (
    <View className="gap-2">
      {LINKS.map(({ name, icon }) => (
        <ListRow
          key={name}
          icon={icon}
          title={t(`progress.${name}.title`)}
          subtitle={t(`progress.${name}.summary`)}
          onPress={() => router.push(`/${name}`)}
        />
      ))}
    </View>
  );
}
