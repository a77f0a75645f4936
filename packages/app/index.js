import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { z } from 'zod';

import { App } from './App';
import { registerBotHost } from './src/platform/host/botHost';
import { showSystemNotification } from './src/platform/push/systemNotifications';
import { createServices } from './src/services';

// zod would otherwise try `new Function`, which the web's content security policy forbids.
z.config({ jitless: true });

const services = createServices();

registerBotHost(services);
// Outside the components, so that it also runs in a headless task.
services.pushChannel.onReceive(showSystemNotification);
registerRootComponent(() => createElement(App, { services }));
