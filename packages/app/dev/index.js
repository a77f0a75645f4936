import { registerRootComponent } from 'expo';

import { DevApp } from './DevApp';
import { services } from './services';
import { registerBotHost } from '../src/platform/host/botHost';

registerBotHost(services);
registerRootComponent(DevApp);
