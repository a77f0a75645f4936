import { useNavigation } from '@react-navigation/native';

import { createResetAction } from '../../navigation/actions';
import { usePreferences } from '../../store/preferences';

/** Returns `enterApp(defaultRouteName)`, which prefers the route that the visitor had asked for. */
export const useEnterApp = () => {
  const navigation = useNavigation();
  return defaultRouteName => {
    const { name, params } = usePreferences.getState().routeAfterSignIn ?? {
      name: defaultRouteName
    };
    usePreferences.setState({ routeAfterSignIn: null });
    navigation.dispatch(createResetAction(name, params));
  };
};
