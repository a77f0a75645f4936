import Feather from '@expo/vector-icons/Feather';
import { useFonts } from 'expo-font';

import tokens from './tokens.json';
import bold from '../../assets/fonts/RobotoFlex-Bold.ttf';
import medium from '../../assets/fonts/RobotoFlex-Medium.ttf';
import regular from '../../assets/fonts/RobotoFlex-Regular.ttf';
import semibold from '../../assets/fonts/RobotoFlex-SemiBold.ttf';

const FONT_SOURCES = {
  ...Feather.font,
  [tokens.fonts.normal]: regular,
  [tokens.fonts.medium]: medium,
  [tokens.fonts.semibold]: semibold,
  [tokens.fonts.bold]: bold
};

/** True once loading has ended. After a failure the system font takes over. */
export const useAppFonts = () => {
  const [isLoaded, error] = useFonts(FONT_SOURCES);
  return isLoaded || Boolean(error);
};
