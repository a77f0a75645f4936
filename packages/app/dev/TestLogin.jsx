import { useMutation } from '@tanstack/react-query';
import axios from 'axios';

import { requestSignInLink } from '../src/api/account';
import { Banner, Button, Card, Text } from '../src/components';
import { useSignIn } from '../src/screens/signIn/useSignIn';
import { useServices } from '../src/services';

const TEST_EMAIL = 'owner@tickwell.test';

/** Requests a real sign-in link and reads it from the stand-in's inbox. */
const fetchSignInToken = async standInUrl => {
  await requestSignInLink(TEST_EMAIL);
  const { data } = await axios.get(`${standInUrl}/control/mail`, {
    params: { to: TEST_EMAIL }
  });
  return data.items[0].text.match(/token=(\w+)/)[1];
};

export const TestLogin = () => {
  const { standInUrl } = useServices();
  const signIn = useSignIn();
  const testLogin = useMutation({
    mutationFn: async () =>
      signIn.mutateAsync(await fetchSignInToken(standInUrl))
  });

  return (
    <Card className="gap-2.5 border-dashed">
      <Text variant="small" tone="secondary">
        Development only. {TEST_EMAIL} has a funded account, an AI key and bots.
      </Text>
      <Button
        variant="secondary"
        icon="zap"
        label="Use the test login"
        isLoading={testLogin.isPending}
        onPress={testLogin.mutate}
      />
      {testLogin.error && (
        <Banner tone="loss" message={testLogin.error.message} />
      )}
    </Card>
  );
};
