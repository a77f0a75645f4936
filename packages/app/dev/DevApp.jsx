import { App } from '../App';
import { getDevApiUrl } from './devApiUrl';
import { createServices } from '../src/services';

const services = { ...createServices(), apiUrl: getDevApiUrl() };

export const DevApp = () => <App services={services} />;
