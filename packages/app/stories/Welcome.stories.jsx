import { WelcomeScreen } from '../src/screens/welcome/WelcomeScreen';
import {
  createStory,
  pressButton,
  serverErrorReply
} from '../testing/createStory';

export default { title: 'Welcome' };

const createWelcomeStory = options =>
  createStory(WelcomeScreen, { hasSidebar: false, ...options });

export const Accepted = createWelcomeStory({
  isSignedIn: false,
  preferences: { isRiskAccepted: true }
});
export const NotAccepted = createWelcomeStory({
  isSignedIn: false,
  play: pressButton('Sign in with e-mail')
});
export const SignedIn = createWelcomeStory();
export const Failed = createWelcomeStory({
  preferences: { isRiskAccepted: true },
  replies: { 'PATCH /me': serverErrorReply },
  play: pressButton(/Continue/)
});
