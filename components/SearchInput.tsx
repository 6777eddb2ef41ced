import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';

import { IconButton } from './IconButton';
import { Input } from './Input';

interface SearchInputProps {
  label: string;
  value: string;
  onChangeText(text: string): void;
}

export function SearchInput({ label, value, onChangeText }: SearchInputProps) {
  const { t } = useTranslation();
  return (
    <Input
      label={label}
      placeholder={label}
      icon={Search}
      value={value}
      onChangeText={onChangeText}
      autoCorrect={false}
      autoCapitalize="none"
      returnKeyType="search"
      trailing={
        value !== '' && (
          <IconButton
            variant="plain"
            icon={X}
            label={t('common.clear')}
            onPress={() => onChangeText('')}
          />
        )
      }
    />
  );
}
