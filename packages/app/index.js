import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { App } from './App';
import { registerBotHost } from './src/platform/host/botHost';
import { showSystemNotification } from './src/platform/push/systemNotifications';
import { createServices } from './src/services';

const services = createServices();

registerBotHost(services);
// Outside the components, so that it also runs in a headless task.
services.pushChannel.onReceive(showSystemNotification);
registerRootComponent(() => createElement(App, { services }));
