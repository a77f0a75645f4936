import { createContext, useContext } from 'react';
import { TextInput as NativeTextInput } from 'react-native';

import tokens from '../theme/tokens.json';
import { useTheme } from '../theme/useTheme';

/** A Sheet supplies its own input component, which keeps it above the keyboard. */
export const InputComponentContext = createContext(NativeTextInput);

/** A themed input without a frame. */
export const TextInput = ({ weight = 'normal', style, ...props }) => {
  const Input = useContext(InputComponentContext);
  const { scheme, colors } = useTheme();
  const themeStyle = {
    color: colors.foreground,
    fontFamily: tokens.fonts[weight],
    // Mobile Safari zooms the page into an input with smaller text.
    fontSize: 16,
    outlineStyle: 'solid',
    outlineWidth: 0
  };

  return (
    <Input
      placeholderTextColor={colors.secondary}
      cursorColor={colors.primary}
      keyboardAppearance={scheme}
      maxFontSizeMultiplier={2}
      style={[themeStyle, style]}
      {...props}
    />
  );
};
