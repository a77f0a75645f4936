export { MAX_DEVICE_NAME_LENGTH } from './HostApi.js';
export { Runner, SIGNED_OUT_STATUS } from './Runner.js';
