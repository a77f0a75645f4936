import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';

import { useEnterApp } from './useEnterApp';
import { signIn } from '../../api/account';

/** The mutation that spends a link's token and leaves the sign-in screen. */
export const useSignIn = () => {
  const navigation = useNavigation();
  const enterApp = useEnterApp();

  return useMutation({
    mutationFn: token => signIn(token),
    onSuccess: ({ isNewUser, needsRiskAcceptance }) => {
      if (needsRiskAcceptance)
        navigation.reset({ routes: [{ name: 'Welcome' }] });
      else enterApp(isNewUser ? 'Setup' : 'Trade');
    }
  });
};
