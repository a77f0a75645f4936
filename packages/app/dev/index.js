import { registerRootComponent } from 'expo';

import { DevApp } from './DevApp';
import { services } from './services';
import { registerBotHost } from '../src/platform/host/botHost';
import { showSystemNotification } from '../src/platform/push/systemNotifications';

registerBotHost(services);
services.pushChannel.onReceive(showSystemNotification);
registerRootComponent(DevApp);
