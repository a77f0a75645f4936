import { useTranslation } from 'react-i18next';

import { IconButton } from './IconButton';
import { TextField } from './TextField';

export const SearchField = ({ value, onChangeText, placeholder, ...props }) => {
  const { t } = useTranslation();
  return (
    <TextField
      aria-label={placeholder}
      icon="search"
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      placeholder={placeholder}
      value={value}
      onChangeText={onChangeText}
      right={
        Boolean(value) && (
          <IconButton
            icon="x"
            label={t('common.clear')}
            tone="secondary"
            iconSize={16}
            className="-mr-3"
            onPress={() => onChangeText('')}
          />
        )
      }
      {...props}
    />
  );
};
