import { App } from '../App';
import { TestLogin } from './TestLogin';
import { devUrls } from './devUrls';
import { createServices } from '../src/services';

const services = {
  ...createServices(),
  ...devUrls,
  AlternativeSignIn: TestLogin
};

export const DevApp = () => <App services={services} />;
