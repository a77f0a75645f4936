import { getStringAsync } from 'expo-clipboard';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from './Button';
import { Field } from './Field';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Text } from './Text';
import { TextInput } from './TextInput';
import { showErrorToast } from '../store/toast';
import { mergeClasses } from '../theme/classes';

const INPUT_STYLE = {
  flex: 1,
  minWidth: 0,
  minHeight: 44,
  paddingVertical: 10,
  paddingHorizontal: 0
};
const MULTILINE_STYLE = { minHeight: 96, textAlignVertical: 'top' };
const SECURE_PROPS = {
  autoCapitalize: 'none',
  autoCorrect: false,
  autoComplete: 'off'
};

const PasteButton = ({ onPaste }) => {
  const { t } = useTranslation();
  const pasteText = () =>
    getStringAsync().then(
      text => text && onPaste(text.trim()),
      () => showErrorToast(new Error(t('common.pasteFailed')))
    );
  return (
    <Button
      variant="link"
      size="small"
      label={t('common.paste')}
      className="min-h-11 min-w-11"
      onPress={pasteText}
    />
  );
};

/** Takes the props of Field and of React Native's TextInput. */
export const TextField = ({
  label,
  hint,
  help,
  error,
  isCompact,
  icon,
  suffix,
  right,
  isSecure = false,
  canPaste = false,
  className,
  style,
  onFocus,
  onBlur,
  ...inputProps
}) => {
  const { t } = useTranslation();
  const [isFocused, setIsFocused] = useState(false);
  const [isRevealed, setIsRevealed] = useState(false);

  return (
    <Field {...{ label, hint, help, error, isCompact, className }}>
      <View
        className={mergeClasses(
          'flex-row items-center gap-2 rounded-control border border-border bg-surface px-3',
          isFocused && 'border-primary',
          error && 'border-loss'
        )}
      >
        {icon && <Icon name={icon} size={16} tone="secondary" />}
        <TextInput
          aria-label={label}
          aria-invalid={Boolean(error)}
          weight={isCompact ? 'semibold' : 'normal'}
          secureTextEntry={isSecure && !isRevealed}
          style={[INPUT_STYLE, inputProps.multiline && MULTILINE_STYLE, style]}
          onFocus={event => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={event => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          {...(isSecure && SECURE_PROPS)}
          {...inputProps}
        />
        {Boolean(suffix) && (
          <Text variant="small" tone="secondary" className="-ml-1">
            {suffix}
          </Text>
        )}
        {canPaste && <PasteButton onPaste={inputProps.onChangeText} />}
        {isSecure && (
          <IconButton
            icon={isRevealed ? 'eye-off' : 'eye'}
            label={t(isRevealed ? 'common.hide' : 'common.show', { label })}
            tone="secondary"
            iconSize={17}
            className="-ml-2 -mr-3"
            onPress={() => setIsRevealed(!isRevealed)}
          />
        )}
        {right}
      </View>
    </Field>
  );
};
