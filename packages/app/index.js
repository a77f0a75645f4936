import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { App } from './App';
import { registerBotHost } from './src/platform/host/botHost';
import { createServices } from './src/services';

const services = createServices();

registerBotHost(services);
registerRootComponent(() => createElement(App, { services }));
