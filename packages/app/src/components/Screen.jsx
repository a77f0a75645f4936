import { useState } from 'react';
import {
  FlatList,
  KeyboardAvoidingView,
  Platform,
  RefreshControl,
  ScrollView,
  View
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { FixedArea } from './FixedArea';
import { NetworkBanner } from './NetworkBanner';
import { ScreenHeader } from './ScreenHeader';
import { useIsWide } from './useIsWide';
import { useKeyboardHeight } from './useKeyboardHeight';
import { useTheme } from '../theme/useTheme';

const MARGIN = 16;
const GAP = 12;
// Lets a browser's keyboard scroll content that has no control.
const SCROLL_TAB_INDEX = Platform.select({ web: 0 });

const useRefreshControl = onRefresh => {
  const { colors } = useTheme();
  const [isRefreshing, setIsRefreshing] = useState(false);

  const refreshContent = async () => {
    setIsRefreshing(true);
    await Promise.allSettled([onRefresh()]);
    setIsRefreshing(false);
  };

  return (
    onRefresh && (
      <RefreshControl
        refreshing={isRefreshing}
        tintColor={colors.secondary}
        colors={[colors.primary]}
        progressBackgroundColor={colors.surface}
        onRefresh={refreshContent}
      />
    )
  );
};

const ScreenBody = ({
  list,
  isScrollable,
  onRefresh,
  scrollRef,
  style,
  children
}) => {
  const refreshControl = useRefreshControl(onRefresh);
  const scrollProps = {
    ref: scrollRef,
    refreshControl,
    keyboardShouldPersistTaps: 'handled'
  };

  if (list) {
    const listHeader = children ? (
      <View className="gap-3 pb-3">{children}</View>
    ) : null;
    return (
      <FlatList
        {...scrollProps}
        contentContainerStyle={[style, { flexGrow: 1 }]}
        ListHeaderComponent={listHeader}
        {...list}
      />
    );
  }
  if (!isScrollable)
    return <View style={[style, { flex: 1, gap: GAP }]}>{children}</View>;

  return (
    <ScrollView
      {...scrollProps}
      tabIndex={SCROLL_TAB_INDEX}
      contentContainerStyle={[style, { flexGrow: 1, gap: GAP }]}
    >
      {children}
    </ScrollView>
  );
};

/**
 * The frame of every screen. Other props go to ScreenHeader: `title`, `subtitle`, `left`, `right`,
 * `hasBack`, `onBack`, and `isLarge` for a tab's screen.
 *
 * @param {object} props
 * @param {import('react').ReactNode} [props.header] Stays in view under the title, such as Tabs.
 * @param {import('react').ReactNode} [props.footer] The bottom action bar: a row, so give buttons `flex-1`.
 * @param {object} [props.list] FlatList props; `children` then become the list's header.
 * @param {() => Promise<unknown>} [props.onRefresh] Enables pull to refresh.
 */
export const Screen = ({
  header,
  footer,
  list,
  isScrollable = true,
  onRefresh,
  scrollRef,
  maxWidth = 720,
  showsNetworkBanner = true,
  children,
  ...headerProps
}) => {
  const insets = useSafeAreaInsets();
  const isWide = useIsWide();
  const columnStyle = {
    width: '100%',
    maxWidth,
    alignSelf: 'center',
    paddingHorizontal: MARGIN
  };
  const hasHeader = Boolean(headerProps.title || headerProps.hasBack);
  // An open keyboard covers the home indicator.
  const bottomInset = useKeyboardHeight() > 0 ? 0 : insets.bottom;
  // The tab bar or the action bar already clears it.
  const bodyInset = footer || headerProps.isLarge ? 0 : bottomInset;

  return (
    <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
      <View
        className="flex-1 bg-background"
        style={{
          paddingTop: insets.top + (isWide ? MARGIN : 0),
          paddingLeft: insets.left,
          paddingRight: insets.right
        }}
      >
        <FixedArea style={columnStyle}>
          {hasHeader && <ScreenHeader {...headerProps} />}
          {showsNetworkBanner && (
            <NetworkBanner className={hasHeader ? 'mb-2' : 'my-2'} />
          )}
          {Boolean(header) && <View className="pb-2">{header}</View>}
        </FixedArea>
        <ScreenBody
          {...{ list, isScrollable, onRefresh, scrollRef }}
          style={[
            columnStyle,
            { paddingTop: 4, paddingBottom: MARGIN + bodyInset }
          ]}
        >
          {children}
        </ScreenBody>
        {Boolean(footer) && (
          <View
            className="border-t border-border bg-surface pt-2.5"
            style={{ paddingBottom: Math.max(bottomInset, GAP) }}
          >
            <FixedArea className="flex-row gap-2.5" style={columnStyle}>
              {footer}
            </FixedArea>
          </View>
        )}
      </View>
    </KeyboardAvoidingView>
  );
};
