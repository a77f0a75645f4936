import { useNavigation } from '@react-navigation/native';

/** Returns `goBack()`, which opens the tabs if no screen precedes this one. */
export const useGoBack = () => {
  const navigation = useNavigation();
  return () =>
    navigation.canGoBack()
      ? navigation.goBack()
      : navigation.reset({ routes: [{ name: 'Tabs' }] });
};
