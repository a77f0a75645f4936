import { cleanupAsync, screen } from '@testing-library/react-native/pure';
import { format } from 'node:util';

// A test that expects console output replaces the method: `jest.spyOn(console, 'error').mockImplementation()`.
const messages = [];
const recordMessage = (...args) =>
  messages.push(new Error(format(...args)).stack);
console.error = recordMessage;
console.warn = recordMessage;

// A phone logs this error, but the test renderer accepts a string anywhere.
const reportStringsOutsideText = nodes => {
  for (const node of nodes ?? []) {
    if (typeof node === 'string')
      recordMessage('The string "%s" is outside Text.', node);
    else if (node && node.type !== 'Text')
      reportStringsOutsideText(node.children);
  }
};

afterEach(async () => {
  if (!screen.isDetached) reportStringsOutsideText([screen.toJSON()].flat());
  // The library's own cleanup first lets timers run, and their updates would be outside `act`.
  await cleanupAsync();
  const output = messages.splice(0).join('\n\n');
  if (output) throw new Error(`Unexpected console output:\n\n${output}`);
});
