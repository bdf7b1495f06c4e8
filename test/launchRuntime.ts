import { setImmediate } from 'node:timers/promises';
import { launchApp } from '../src/services/launchApp';
import type { Services } from '../src/services/services';

/** The fake storage resolves in microtasks, so one turn of the event loop completes all its I/O. */
export async function flushStorage() {
  await setImmediate();
}

/** Launches the services layer without the UI, and waits for the call log to load. */
export async function launchRuntime(services: Services) {
  const runtime = await launchApp(services);
  await flushStorage();
  return runtime;
}
