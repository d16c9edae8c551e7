import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Input, type InputProps } from './TextField';

export function SearchField(input: InputProps) {
  const { t } = useTranslation();
  return (
    <View className="justify-center">
      <Input
        placeholder={input.label}
        autoCorrect={false}
        autoCapitalize="none"
        enterKeyHint="search"
        className="pl-10 pr-11"
        {...input}
      />
      <View className="pointer-events-none absolute left-3">
        <Icon name="search" size={18} />
      </View>
      {input.value !== '' && (
        <IconButton
          icon="close-circle"
          label={t('common.clearSearch')}
          onPress={() => input.onChange('')}
          className="absolute right-0"
        />
      )}
    </View>
  );
}
