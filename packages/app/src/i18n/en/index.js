export { aiKeys } from './aiKeys';
export { common } from './common';
export { discard } from './discard';
export { exchange } from './exchange';
