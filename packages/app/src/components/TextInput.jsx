import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { createContext, useContext } from 'react';
import { TextInput as NativeTextInput, Platform } from 'react-native';

import { MAX_FONT_SCALE } from './FixedArea';
import tokens from '../theme/tokens.json';
import { useTheme } from '../theme/useTheme';

export const InSheetContext = createContext(false);

// BottomSheetTextInput lifts its sheet above the keyboard, with a focus API that react-native-web lacks.
const SheetTextInput =
  Platform.OS === 'web' ? NativeTextInput : BottomSheetTextInput;

/** A themed input without a frame. */
export const TextInput = ({ weight = 'normal', style, ...props }) => {
  const Input = useContext(InSheetContext) ? SheetTextInput : NativeTextInput;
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
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[themeStyle, style]}
      {...props}
    />
  );
};
