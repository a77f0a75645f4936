import { cleanupAsync } from '@testing-library/react-native/pure';
import { format } from 'node:util';

// A test that expects console output replaces the method: `jest.spyOn(console, 'error').mockImplementation()`.
const messages = [];
const recordMessage = (...args) =>
  messages.push(new Error(format(...args)).stack);
console.error = recordMessage;
console.warn = recordMessage;

afterEach(async () => {
  // The library's own cleanup first lets timers run, and their updates would be outside `act`.
  await cleanupAsync();
  const output = messages.splice(0).join('\n\n');
  if (output) throw new Error(`Unexpected console output:\n\n${output}`);
});
