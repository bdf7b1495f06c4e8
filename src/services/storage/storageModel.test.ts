import * as fc from 'fast-check';
import { createDemoCall } from '../../../dev/demoData';
import { createFakeSecureRandom } from '../../../dev/secureRandom.fake';
import { createFakeStorage } from '../../../dev/storage.fake';
import { createFakeServices } from '../../../test/fakeServices';
import { flushStorage, launchRuntime } from '../../../test/launchRuntime';
import {
  createCommandsArbitrary,
  createFileCandles,
  runCommand,
} from '../../../test/storageModel/commands';
import { listStoredKeys, readStoredCalls, readStoredRecord } from '../../../test/storedData';
import { makeCall } from '../makeCall';

// The sequences start just before a chunk boundary and the free limit.
const INITIAL_CALLS = Array.from({ length: 97 }, (_, index) =>
  createDemoCall(index, { sourceId: index % 2 ? 'nq' : 'wti' }),
);
const INITIAL_MODEL = { calls: INITIAL_CALLS, files: [], unlocked: false, freeCallsUsed: 26 };

/** Runs `commands`, and calls `beforeWrite` with the storage and the command index at each write. */
async function runCommands(commands, beforeWrite) {
  const services = createFakeServices({
    calls: INITIAL_CALLS,
    entitlement: { freeCallsUsed: INITIAL_MODEL.freeCallsUsed },
  });
  const { storage } = services;
  const models = [INITIAL_MODEL];
  for (const method of ['setItem', 'removeItem']) {
    const write = storage[method];
    storage[method] = async (...parameters) => {
      beforeWrite(storage, models.length - 1);
      await write(...parameters);
    };
  }
  const runtime = await launchRuntime(services);
  for (const command of commands) {
    const model = await runCommand(runtime, models.at(-1), command);
    await flushStorage();
    models.push(model);
  }
  await runtime.records.retryPendingWrites();
  return { storage, models };
}

/** Expects `actualIds` to have every id of both lists, no id of neither, and no duplicate. */
function expectIdsBetween(actualIds, recordsBefore, recordsAfter) {
  const [idsBefore, idsAfter] = [recordsBefore, recordsAfter].map((records) =>
    records.map(({ id }) => id),
  );
  const requiredIds = idsBefore.filter((id) => idsAfter.includes(id));
  expect(actualIds.filter((id) => requiredIds.includes(id))).toEqual(requiredIds);
  expect(actualIds.filter((id) => !idsBefore.includes(id) && !idsAfter.includes(id))).toEqual([]);
  expect(new Set(actualIds).size).toBe(actualIds.length);
}

/** Launches on `entries`, and expects a usable app whose data lies between the two models. */
async function expectRestartBetween(entries, before, after) {
  const storage = createFakeStorage(Object.fromEntries(entries));
  const runtime = await launchRuntime({
    ...createFakeServices(),
    storage,
    secureRandom: createFakeSecureRandom(2),
  });
  const { callChunks, files, entitlement, candleWindow, toast } = runtime.store.getState();

  expect(toast).toBeNull();
  expect(candleWindow).not.toBeNull();
  expectIdsBetween(
    callChunks.flatMap(({ calls }) => calls.map(({ id }) => id)),
    before.calls,
    after.calls,
  );
  expectIdsBetween(
    files.map(({ id }) => id).sort(),
    ...[before, after].map((model) =>
      [...model.files].sort((left, right) => (left.id < right.id ? -1 : 1)),
    ),
  );
  expect([before.unlocked, after.unlocked]).toContain(entitlement.unlocked);
  expect([before.freeCallsUsed, after.freeCallsUsed]).toContain(entitlement.freeCallsUsed);

  const storedOpens = listStoredKeys(storage, 'file-candles/').flatMap((key) =>
    readStoredRecord(storage, key).map(([, open]) => open),
  );
  const expectedOpens = files.flatMap(({ candleCount }) =>
    createFileCandles(candleCount).map(({ o }) => o),
  );
  expect(storedOpens.sort().join()).toBe(expectedOpens.sort().join());

  // A candle whose call was stored cannot be graded again.
  makeCall(runtime, 'flat');
  await flushStorage();
  const callIds = readStoredCalls(storage).map(({ id }) => id);
  expect(new Set(callIds).size).toBe(callIds.length);
}

test('termination before any write loses and duplicates nothing', async () => {
  await fc.assert(
    fc.asyncProperty(createCommandsArbitrary(30), async (commands) => {
      const snapshots = [];
      const { models } = await runCommands(commands, (storage, commandIndex) => {
        snapshots.push({ entries: new Map(storage.entries), commandIndex });
      });
      for (const { entries, commandIndex } of snapshots) {
        await expectRestartBetween(entries, models[commandIndex], models[commandIndex + 1]);
      }
    }),
    { numRuns: 12, endOnFailure: true },
  );
});

test('a failure of any write loses and duplicates nothing once it has been retried', async () => {
  await fc.assert(
    fc.asyncProperty(createCommandsArbitrary(16), async (commands) => {
      let writeCount = 0;
      await runCommands(commands, () => (writeCount += 1));
      for (let failingIndex = 0; failingIndex < writeCount; failingIndex += 1) {
        let writeIndex = -1;
        const { storage, models } = await runCommands(commands, () => {
          writeIndex += 1;
          if (writeIndex === failingIndex) throw new Error(`write ${failingIndex} failed`);
        });
        await expectRestartBetween(storage.entries, models.at(-1), models.at(-1));
      }
    }),
    { numRuns: 6, endOnFailure: true },
  );
});
