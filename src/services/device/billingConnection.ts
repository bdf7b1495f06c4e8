import { initConnection } from 'expo-iap';

interface StoreConnection {
  /** Connects if necessary. If `request` fails on a reused connection, retries it on a new one. */
  run<Result>(request: () => Promise<Result>): Promise<Result>;
}

async function openConnection(): Promise<void> {
  if (!(await initConnection())) throw new Error('initConnection resolved to false');
}

/**
 * The library reports no disconnection, and on Android it gives every failed purchase query the
 * same error code. Any failure therefore discards the connection.
 */
export function createStoreConnection(): StoreConnection {
  let connection: Promise<void> | null = null;

  async function runOnce<Result>(request: () => Promise<Result>): Promise<Result> {
    try {
      await (connection ??= openConnection());
      return await request();
    } catch (error) {
      connection = null;
      throw error;
    }
  }

  return {
    run: (request) =>
      connection ? runOnce(request).catch(() => runOnce(request)) : runOnce(request),
  };
}
