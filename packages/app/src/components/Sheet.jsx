import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { useTranslation } from 'react-i18next';
import { Pressable, useWindowDimensions, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { FixedArea } from './FixedArea';
import { FullScreenModal } from './FullScreenModal';
import { IconButton } from './IconButton';
import { Text } from './Text';
import { InSheetContext } from './TextInput';
import { ToastHost } from './Toast';
import { useTheme } from '../theme/useTheme';

const MAX_WIDTH = 560;
const TOP_GAP = 24;
const TALL_SNAP_POINTS = ['100%'];

/**
 * A bottom sheet as high as its content, or at full height with `isTall` (for a searchable list).
 * `header` stays in view under the title. The Modal supplies Android back, Escape and a focus trap.
 */
export const Sheet = ({
  isOpen,
  onClose,
  title,
  subtitle,
  header,
  isTall = false,
  children
}) => {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { width } = useWindowDimensions();
  const insets = useSafeAreaInsets();

  return (
    <FullScreenModal
      transparent
      aria-label={title}
      visible={isOpen}
      onRequestClose={onClose}
    >
      <GestureHandlerRootView style={{ flex: 1 }}>
        <Pressable
          aria-hidden
          tabIndex={-1}
          className="absolute inset-0 bg-scrim"
          onPress={onClose}
        />
        <BottomSheet
          accessible={false}
          accessibilityRole="none"
          enablePanDownToClose
          enableDynamicSizing={!isTall}
          snapPoints={isTall ? TALL_SNAP_POINTS : undefined}
          topInset={insets.top + TOP_GAP}
          keyboardBlurBehavior="restore"
          containerStyle={{
            marginHorizontal: Math.max((width - MAX_WIDTH) / 2, 0)
          }}
          backgroundComponent={SheetBackground}
          handleComponent={SheetHandle}
          backgroundStyle={{
            backgroundColor: colors.background,
            borderTopLeftRadius: 20,
            borderTopRightRadius: 20
          }}
          onClose={onClose}
        >
          <InSheetContext value>
            <BottomSheetScrollView
              stickyHeaderIndices={[0]}
              keyboardShouldPersistTaps="handled"
            >
              <FixedArea className="gap-2 bg-background px-4 pb-2">
                <View className="flex-row items-center gap-2">
                  <View className="flex-1">
                    <Text role="heading" aria-level={2} variant="heading">
                      {title}
                    </Text>
                    {Boolean(subtitle) && (
                      <Text variant="small" tone="secondary">
                        {subtitle}
                      </Text>
                    )}
                  </View>
                  <IconButton
                    icon="x"
                    label={t('common.close')}
                    tone="secondary"
                    className="-mr-2.5"
                    onPress={onClose}
                  />
                </View>
                {header}
              </FixedArea>
              <View
                className="gap-3 px-4"
                style={{ paddingBottom: insets.bottom + 16 }}
              >
                {children}
              </View>
            </BottomSheetScrollView>
          </InSheetContext>
        </BottomSheet>
        <ToastHost />
      </GestureHandlerRootView>
    </FullScreenModal>
  );
};

// The library's own background and handle announce themselves as sliders.
const SheetBackground = ({ style }) => <View style={style} />;

const SheetHandle = () => (
  <View className="items-center pb-1 pt-2">
    <View className="h-1 w-9 rounded-full bg-secondary opacity-40" />
  </View>
);
