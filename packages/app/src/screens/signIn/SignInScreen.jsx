import { useState } from 'react';

import { CodeStep } from './CodeStep';
import { EmailStep } from './EmailStep';
import { LinkStep } from './LinkStep';
import { useSignInFromOtherTab } from './useSignInFromOtherTab';

export const SignInScreen = ({ route, navigation }) => {
  const [step, setStep] = useState('email');
  const [email, setEmail] = useState('');
  const token = route.params?.token;
  useSignInFromOtherTab();

  const showEmailStep = () => {
    navigation.setParams({ token: undefined });
    setStep('email');
  };
  const showInboxStep = sentEmail => {
    setEmail(sentEmail);
    setStep('inbox');
  };

  if (token)
    return <LinkStep key={token} token={token} onRequestNew={showEmailStep} />;
  if (step === 'email')
    return (
      <EmailStep
        initialEmail={email}
        onSent={showInboxStep}
        onHasCode={() => setStep('code')}
      />
    );
  return (
    <CodeStep email={step === 'inbox' ? email : null} onBack={showEmailStep} />
  );
};
