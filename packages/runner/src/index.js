export { Runner } from './Runner.js';
