import { useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { FixedArea } from './FixedArea';
import { Icon } from './Icon';
import { Text } from './Text';
import { useKeyboardHeight } from './useKeyboardHeight';
import { hideToast, useToast } from '../store/toast';

const DURATION_MS = 3500;
const ERROR_DURATION_MS = 7000;
// Clears the tab bar and the action bar.
const BOTTOM_OFFSET = 84;

/** Shows the message passed to `showToast` or `showErrorToast`. */
export const ToastHost = () => {
  const toast = useToast(state => state.toast);
  const { bottom } = useSafeAreaInsets();
  const keyboardHeight = useKeyboardHeight();

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(
      hideToast,
      toast.isError ? ERROR_DURATION_MS : DURATION_MS
    );
    return () => clearTimeout(timer);
  }, [toast]);

  if (!toast) return null;

  return (
    <View
      testID="toast"
      className="absolute inset-x-4 items-center"
      style={{
        bottom: keyboardHeight + bottom + BOTTOM_OFFSET,
        pointerEvents: 'none'
      }}
    >
      <FixedArea
        role="alert"
        className="max-w-full flex-row items-center gap-2.5 rounded-card bg-foreground px-4 py-3"
      >
        <Icon
          name={toast.isError ? 'alert-circle' : 'check-circle'}
          tone="surface"
        />
        <Text
          variant="small"
          weight="medium"
          tone="surface"
          className="max-w-md shrink"
        >
          {toast.message}
        </Text>
      </FixedArea>
    </View>
  );
};
