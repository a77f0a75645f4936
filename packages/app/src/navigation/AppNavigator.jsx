import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import {
  createNavigationContainerRef,
  getFocusedRouteNameFromRoute,
  NavigationContainer
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useState } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Sidebar } from './Sidebar';
import { SignInGuard } from './SignInGuard';
import { TabBar } from './TabBar';
import { createOpenAction } from './actions';
import { createLinking } from './linking';
import { joinDetails } from '../format';
import { ROUTES } from './routes';
import { isTab, TABS } from './tabs';
import { useNavigationTheme } from './useNavigationTheme';
import { RecoveryScreen, useIsWide } from '../components';
import { usePushNotifications } from '../screens/notifications/usePushNotifications';

const Stack = createNativeStackNavigator();
const Tab = createBottomTabNavigator();

const SCREEN_OPTIONS = { headerShown: false };
const ROUTES_WITHOUT_SIDEBAR = ['Welcome', 'SignIn'];

const findRoute = name => ROUTES.find(route => route.name === name);
const tabs = TABS.filter(({ name }) => findRoute(name));

/** For navigation from outside a screen: `navigationRef.dispatch(createOpenAction(name, params))`. */
export const navigationRef = createNavigationContainerRef();

const renderScreenLayout = ({ route, navigation, children }) => (
  <ErrorBoundary
    fallbackRender={props => (
      <RecoveryScreen
        {...props}
        onBack={navigation.canGoBack() ? navigation.goBack : null}
      />
    )}
  >
    {findRoute(route.name).access === 'public' ? (
      children
    ) : (
      <SignInGuard route={route}>{children}</SignInGuard>
    )}
  </ErrorBoundary>
);

const TabNavigator = () => {
  const isWide = useIsWide();
  return (
    <Tab.Navigator
      screenOptions={SCREEN_OPTIONS}
      screenLayout={renderScreenLayout}
      backBehavior="history"
      tabBar={({ state, navigation }) =>
        !isWide && (
          <TabBar
            tabs={tabs}
            activeName={state.routes[state.index].name}
            onSelect={navigation.navigate}
          />
        )
      }
    >
      {tabs.map(({ name }) => (
        <Tab.Screen
          key={name}
          name={name}
          component={findRoute(name).component}
        />
      ))}
    </Tab.Navigator>
  );
};

const SidebarLayout = ({ state, navigation, children }) => {
  const hasSidebar =
    useIsWide() &&
    !ROUTES_WITHOUT_SIDEBAR.includes(state.routes[state.index].name);
  const tabsRoute = state.routes.find(({ name }) => name === 'Tabs');
  const activeName =
    (tabsRoute && getFocusedRouteNameFromRoute(tabsRoute)) ?? 'Trade';

  return (
    <View className="flex-1 flex-row">
      {hasSidebar && (
        <Sidebar
          tabs={tabs}
          activeName={activeName}
          onSelect={name => navigation.dispatch(createOpenAction(name))}
        />
      )}
      <View className="flex-1">{children}</View>
    </View>
  );
};

export const AppNavigator = () => {
  const { t } = useTranslation();
  const theme = useNavigationTheme();
  const [linking] = useState(() => createLinking(ROUTES));
  usePushNotifications(navigationRef);

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={theme}
      linking={linking}
      documentTitle={{
        formatter: options => joinDetails([options?.title, t('common.appName')])
      }}
    >
      <Stack.Navigator
        screenOptions={SCREEN_OPTIONS}
        layout={props => <SidebarLayout {...props} />}
      >
        <Stack.Screen name="Tabs" component={TabNavigator} />
        <Stack.Group screenLayout={renderScreenLayout}>
          {ROUTES.filter(({ name }) => !isTab(name)).map(
            ({ name, component }) => (
              <Stack.Screen key={name} name={name} component={component} />
            )
          )}
        </Stack.Group>
      </Stack.Navigator>
    </NavigationContainer>
  );
};
