import {
  CommonActions,
  StackActions,
  useNavigation
} from '@react-navigation/native';
import { useCallback } from 'react';

import { isTab } from './tabs';
import { usePreferences } from '../store/preferences';

export const createOpenAction = (name, params) =>
  isTab(name)
    ? StackActions.popTo('Tabs', { screen: name, params })
    : CommonActions.navigate(name, params);

/** Replaces the whole history with the route, above the tabs. */
export const createResetAction = (name, params) =>
  CommonActions.reset({
    routes: isTab(name)
      ? [{ name: 'Tabs', params: { screen: name, params } }]
      : [{ name: 'Tabs' }, { name, params }]
  });

/** Returns `openRoute(name, params)`, which reaches tabs and stack screens from anywhere. */
export const useOpenRoute = () => {
  const navigation = useNavigation();
  return useCallback(
    (name, params) => navigation.dispatch(createOpenAction(name, params)),
    [navigation]
  );
};

/** Returns `requestSignIn(name, params)`, which opens that route once the visitor has signed in. */
export const useRequestSignIn = () => {
  const openRoute = useOpenRoute();
  return (name, params) => {
    usePreferences.setState({
      routeAfterSignIn: name ? { name, params } : null
    });
    openRoute(usePreferences.getState().isRiskAccepted ? 'SignIn' : 'Welcome');
  };
};
