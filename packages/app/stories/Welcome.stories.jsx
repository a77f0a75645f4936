import { WelcomeScreen } from '../src/screens/welcome/WelcomeScreen';
import {
  createStory,
  pressButton,
  serverErrorReply
} from '../testing/createStory';

export default { title: 'Welcome' };

export const Accepted = createStory(WelcomeScreen, {
  isSignedIn: false,
  preferences: { isRiskAccepted: true }
});
export const NotAccepted = createStory(WelcomeScreen, {
  isSignedIn: false,
  play: pressButton('Sign in with e-mail')
});
export const SignedIn = createStory(WelcomeScreen);
export const Failed = createStory(WelcomeScreen, {
  preferences: { isRiskAccepted: true },
  replies: { 'PATCH /me': serverErrorReply },
  play: pressButton(/Continue/)
});
