import { App } from '../App';
import { services } from './services';

export const DevApp = () => <App services={services} />;
