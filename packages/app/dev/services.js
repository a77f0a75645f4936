import { TestLogin } from './TestLogin';
import { devUrls } from './devUrls';
import { createFakePushChannel } from './fakePushChannel';
import { createServices } from '../src/services';

const productionServices = createServices();
const pushChannel = createFakePushChannel({
  serverChannel: productionServices.pushChannel
});

// For the debugger's console and end-to-end tests.
globalThis.triggerPush = pushChannel.trigger;

export const services = {
  ...productionServices,
  ...devUrls,
  pushChannel,
  AlternativeSignIn: TestLogin
};
