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

const createSignInStory = options =>
  createStory(SignInScreen, {
    hasSidebar: false,
    isSignedIn: false,
    ...options
  });

const createRequestStory = (reply, email = 'mira@example.com') =>
  createSignInStory({
    replies: { 'POST /auth/request': reply },
    play: async ({ canvas, userEvent }) =>
      userEvent.type(await canvas.findByLabelText('E-mail'), `${email}{Enter}`)
  });

export const Email = createSignInStory();
export const InvalidEmail = createRequestStory({}, 'mira');
export const Sending = createRequestStory(pendingReply);
export const Offline = createRequestStory(networkErrorReply);
export const Failed = createRequestStory(serverErrorReply);
export const Inbox = createRequestStory({});
export const LongContent = createRequestStory({}, LONG_EMAIL);
export const Link = createSignInStory({
  params: { token: 'abc' }
});
export const ExpiredLink = createSignInStory({
  params: { token: 'abc' },
  replies: {
    'POST /auth/verify': errorReply(
      401,
      'This sign-in link has expired. Request a new one.'
    )
  },
  play: pressButton('Continue to Tickwell')
});
