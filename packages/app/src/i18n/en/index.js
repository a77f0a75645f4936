export { aiKeys } from './aiKeys';
export { common } from './common';
export { discard } from './discard';
export { exchange } from './exchange';
export { settings } from './settings';
export { setup } from './setup';
export { signIn } from './signIn';
export { welcome } from './welcome';
