import { NotFoundScreen } from './NotFoundScreen';

/**
 * Every screen, with its URL. `access` is 'public' or 'signedIn'.
 * A route named in tabs.js is a tab; the others open on the stack.
 */
export const ROUTES = [
  { name: 'NotFound', path: '*', component: NotFoundScreen, access: 'public' }
];
