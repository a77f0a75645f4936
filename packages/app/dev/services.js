import { TestLogin } from './TestLogin';
import { devUrls } from './devUrls';
import { createServices } from '../src/services';

export const services = {
  ...createServices(),
  ...devUrls,
  AlternativeSignIn: TestLogin
};
