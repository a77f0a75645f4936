import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { View } from 'react-native';

import { mockApi } from './mockApi';
import { createFakePushChannel } from '../dev/fakePushChannel';
import { AppProviders } from '../src/AppProviders';
import { createQueryClient } from '../src/api/queryClient';
import { useIsWide } from '../src/components';
import { Sidebar } from '../src/navigation/Sidebar';
import { TabBar } from '../src/navigation/TabBar';
import { TABS } from '../src/navigation/tabs';
import { useHostStatus } from '../src/platform/host/hostStore';
import { useNetwork } from '../src/store/network';
import { usePreferences } from '../src/store/preferences';
import { useSession } from '../src/store/session';
import { useToast } from '../src/store/toast';

const Stack = createNativeStackNavigator();

const SAFE_AREA_METRICS = {
  frame: { x: 0, y: 0, width: 390, height: 844 },
  insets: { top: 0, right: 0, bottom: 0, left: 0 }
};

const TabFrame = ({ tab, hasSidebar, children }) => {
  const isWide = useIsWide();
  const tabProps = { tabs: TABS, activeName: tab, onSelect: () => {} };
  return (
    <View className={isWide ? 'flex-1 flex-row' : 'flex-1'}>
      {isWide && hasSidebar && <Sidebar {...tabProps} />}
      <View className="flex-1">{children}</View>
      {!isWide && tab && <TabBar {...tabProps} />}
    </View>
  );
};

const describeNavigation = ({ type, payload }) => {
  const route = payload?.routes?.at(-1) ?? payload ?? { name: type };
  if (route.name === 'Tabs' && route.params)
    return { name: route.params.screen, params: route.params.params };
  return { name: route.name, params: route.params };
};

/**
 * Resets the stores and builds `element`: `Component` as the only screen, inside the app's providers.
 *
 * @param {import('react').ComponentType} Component
 * @param {object} [options]
 * @param {object} [options.replies] See `mockApi`.
 * @param {object} [options.params] Route parameters.
 * @param {string} [options.tab] Draws the tab bar with this tab selected.
 * @param {boolean} [options.hasSidebar] False for a screen that fills a wide window.
 * @param {boolean} [options.isSignedIn]
 * @param {boolean} [options.isOffline] Shows the offline state over the data from `replies`.
 * @param {object} [options.preferences] Values for the preferences store.
 * @param {object} [options.hostStatus] This device as a host. By default it is a browser.
 * @param {object} [options.services]
 */
export const createHarness = (
  Component,
  {
    replies = {},
    params,
    tab,
    hasSidebar = true,
    isSignedIn = true,
    isOffline = false,
    preferences,
    hostStatus,
    services
  } = {}
) => {
  useSession.setState({
    token: isSignedIn ? 'session-token' : null,
    signOutReason: null
  });
  usePreferences.setState({
    ...usePreferences.getInitialState(),
    ...preferences
  });
  useHostStatus.setState({ ...useHostStatus.getInitialState(), ...hostStatus });
  useToast.setState(useToast.getInitialState());
  useNetwork.setState({
    ...useNetwork.getInitialState(),
    ...(isOffline && { isReachable: false, setReachable: () => {} })
  });

  const api = mockApi(replies);
  const queryClient = createQueryClient({ retry: false, gcTime: Infinity });
  const navigations = [];

  const element = (
    <AppProviders
      services={{
        apiUrl: '',
        pushChannel: createFakePushChannel(),
        ...services
      }}
      queryClient={queryClient}
      initialMetrics={SAFE_AREA_METRICS}
    >
      <NavigationContainer
        documentTitle={{ enabled: false }}
        onUnhandledAction={action =>
          navigations.push(describeNavigation(action))
        }
      >
        <TabFrame tab={tab} hasSidebar={hasSidebar}>
          <Stack.Navigator screenOptions={{ headerShown: false }}>
            <Stack.Screen
              name="Subject"
              component={Component}
              initialParams={params}
            />
          </Stack.Navigator>
        </TabFrame>
      </NavigationContainer>
    </AppProviders>
  );

  return { element, api, queryClient, navigations };
};
