import {
  ActionSheetProvider,
  useActionSheet
} from '@expo/react-native-action-sheet';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon } from './Icon';
import tokens from '../theme/tokens.json';
import { useTheme } from '../theme/useTheme';

export const ActionMenuProvider = ActionSheetProvider;

/**
 * Returns `showMenu({title, message, options})`, which resolves to the chosen option, or to null
 * on Cancel. An option is `{label, icon?, isDestructive?, onPress?}`.
 */
export const useActionMenu = () => {
  const { t } = useTranslation();
  const { showActionSheetWithOptions } = useActionSheet();
  const { scheme, colors } = useTheme();
  const { bottom } = useSafeAreaInsets();

  const renderIcon = ({ icon, isDestructive }) =>
    icon && (
      <Icon name={icon} size={22} tone={isDestructive ? 'loss' : 'secondary'} />
    );

  return ({ title, message, options }) =>
    new Promise(resolve => {
      const hasIcons = options.some(({ icon }) => icon);
      showActionSheetWithOptions(
        {
          title,
          message,
          options: [...options.map(({ label }) => label), t('common.cancel')],
          icons: hasIcons
            ? [...options, { icon: 'x' }].map(renderIcon)
            : undefined,
          cancelButtonIndex: options.length,
          destructiveButtonIndex: options.flatMap(({ isDestructive }, index) =>
            isDestructive ? [index] : []
          ),
          userInterfaceStyle: scheme,
          useModal: true,
          destructiveColor: colors.loss,
          containerStyle: {
            backgroundColor: colors.surface,
            borderTopLeftRadius: 20,
            borderTopRightRadius: 20,
            paddingBottom: bottom
          },
          textStyle: {
            color: colors.foreground,
            fontFamily: tokens.fonts.medium
          },
          titleTextStyle: {
            color: colors.foreground,
            fontFamily: tokens.fonts.semibold,
            fontSize: tokens.typeScale.heading.size
          },
          messageTextStyle: {
            color: colors.secondary,
            fontFamily: tokens.fonts.normal
          }
        },
        index => {
          options[index]?.onPress?.();
          resolve(options[index] ?? null);
        }
      );
    });
};
