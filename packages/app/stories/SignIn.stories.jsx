import { SignInScreen } from '../src/screens/signIn/SignInScreen';
import {
  createStory,
  errorReply,
  networkErrorReply,
  pendingReply,
  pressButton,
  serverErrorReply
} from '../testing/createStory';
import { LONG_EMAIL } from '../testing/longContent';

export default { title: 'Sign-in' };

const createRequestStory = (reply, email = 'mira@example.com') =>
  createStory(SignInScreen, {
    isSignedIn: false,
    replies: { 'POST /auth/request': reply },
    play: async ({ canvas, userEvent }) =>
      userEvent.type(await canvas.findByLabelText('E-mail'), `${email}{Enter}`)
  });

export const Email = createStory(SignInScreen, { isSignedIn: false });
export const InvalidEmail = createRequestStory({}, 'mira');
export const Sending = createRequestStory(pendingReply);
export const Offline = createRequestStory(networkErrorReply);
export const Failed = createRequestStory(serverErrorReply);
export const Inbox = createRequestStory({});
export const LongContent = createRequestStory({}, LONG_EMAIL);
export const Link = createStory(SignInScreen, {
  isSignedIn: false,
  params: { token: 'abc' }
});
export const ExpiredLink = createStory(SignInScreen, {
  isSignedIn: false,
  params: { token: 'abc' },
  replies: {
    'POST /auth/verify': errorReply(
      401,
      'This sign-in link has expired. Request a new one.'
    )
  },
  play: pressButton('Continue to Tickwell')
});
