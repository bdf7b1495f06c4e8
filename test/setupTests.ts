import { format } from 'node:util';
import * as fc from 'fast-check';

fc.configureGlobal({ seed: 20_270_110 });

const consoleMessages: string[] = [];

beforeEach(() => {
  for (const method of ['warn', 'error'] as const) {
    jest
      .spyOn(console, method)
      .mockImplementation((...values) => consoleMessages.push(format(...values)));
  }
});

afterEach(() => {
  const messages = consoleMessages.splice(0);
  if (messages.length > 0) throw new Error(`Unexpected console output:\n${messages.join('\n')}`);
});
