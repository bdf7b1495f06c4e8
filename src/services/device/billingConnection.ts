import { initConnection } from 'expo-iap';

export type ConnectedRunner = <Result>(operation: () => Promise<Result>) => Promise<Result>;

async function openConnection(): Promise<void> {
  if (!(await initConnection())) throw new Error('initConnection resolved to false');
}

/**
 * Returns a function that runs store operations on one shared connection. The library reports no
 * disconnection, and on Android it gives every failed query the same error code. Any failure
 * therefore discards the connection, and the next operation connects again.
 */
export function createConnectedRunner(): ConnectedRunner {
  let connection: Promise<void> | null = null;
  return async (operation) => {
    try {
      await (connection ??= openConnection());
      return await operation();
    } catch (error) {
      connection = null;
      throw error;
    }
  };
}
