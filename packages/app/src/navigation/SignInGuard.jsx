import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import { usePreferences } from '../store/preferences';
import { useIsSignedIn, useSession } from '../store/session';

/** Sends a visitor to Welcome or Sign-in, and remembers `route` for afterwards. */
export const SignInGuard = ({ route: { name, params }, children }) => {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const isSignedIn = useIsSignedIn();

  useEffect(() => {
    if (isSignedIn || !isFocused) return;

    const isHome = name === 'Trade';
    if (!isHome)
      usePreferences.setState({ routeAfterSignIn: { name, params } });

    const skipsWelcome =
      useSession.getState().signOutReason ||
      (!isHome && usePreferences.getState().isRiskAccepted);
    navigation.reset({
      routes: skipsWelcome
        ? [{ name: 'Welcome' }, { name: 'SignIn' }]
        : [{ name: 'Welcome' }]
    });
  }, [isSignedIn, isFocused, navigation, name, params]);

  return isSignedIn ? children : null;
};
