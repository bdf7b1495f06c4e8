import * as fc from 'fast-check';
import { createDailyCandles } from '../../dev/demoData';
import { selectCurrentSet } from '../../src/services/appState';
import { deleteFile } from '../../src/services/deleteFile';
import {
  openSource,
  openTimeframe,
  restartSet,
  showNextCandle,
  shuffleSet,
} from '../../src/services/drill';
import { importPickedFile } from '../../src/services/importFile';
import { makeCall } from '../../src/services/makeCall';
import { buyUnlock } from '../../src/services/purchase';
import { resetScore } from '../../src/services/resetScore';
import { TIMEFRAMES } from '../../src/utils/candle';
import { FREE_CALL_LIMIT } from '../../src/utils/entitlement';
import { DIRECTIONS } from '../../src/utils/grading';
import { listSources } from '../../src/utils/sources';

/** What the user has been shown as theirs. */
export interface Model {
  calls: { id: string; sourceId: string }[];
  files: { id: string; candleCount: number }[];
  unlocked: boolean;
  freeCallsUsed: number;
}

export function createFileCandles(candleCount: number) {
  return createDailyCandles(candleCount, (index) => ({
    o: 100 + index,
    h: 104 + index,
    l: 99 + index,
    c: 101 + index,
  }));
}

function createPickedFile(candleCount: number) {
  const rows = createFileCandles(candleCount).map(({ t, o, h, l, c }) => [t, o, h, l, c].join());
  const bytes = new Uint8Array(Buffer.from(['time,open,high,low,close', ...rows].join('\n')));
  return {
    name: 'prices.csv',
    sizeInBytes: bytes.length,
    modifiedAtMs: null,
    readBytes: async () => bytes,
    release() {},
  };
}

/** Each command performs one user action and returns the expected model. */
const COMMANDS = {
  async call(runtime, model, choice) {
    const set = selectCurrentSet(runtime.store.getState());
    makeCall(runtime, DIRECTIONS[choice % DIRECTIONS.length]);
    const isAllowed = model.unlocked || model.freeCallsUsed < FREE_CALL_LIMIT;
    if (!isAllowed || set.revealedCall || set.cursor === set.candleCount) return model;
    return {
      ...model,
      calls: [...model.calls, { id: `${set.id}:${set.cursor}`, sourceId: set.sourceId }],
      freeCallsUsed: model.freeCallsUsed + (model.unlocked ? 0 : 1),
    };
  },
  async next(runtime, model) {
    await showNextCandle(runtime);
    return model;
  },
  async shuffle(runtime, model, choice) {
    await (choice % 4 === 0 ? restartSet(runtime) : shuffleSet(runtime));
    return model;
  },
  async switchTimeframe(runtime, model, choice) {
    await openTimeframe(runtime, TIMEFRAMES[choice % TIMEFRAMES.length]);
    return model;
  },
  async switchSource(runtime, model, choice) {
    const sources = listSources(runtime.store.getState().files).slice(-4);
    const source = sources[choice % sources.length];
    await openSource(runtime, source.id, source.timeframes[0]);
    return model;
  },
  async import(runtime, model, choice) {
    const candleCount = choice % 2 === 0 ? 28 : 1100;
    await importPickedFile(runtime, createPickedFile(candleCount));
    // An import that meets a failed write is refused, and the model stays the same.
    const file = runtime.store.getState().files[model.files.length];
    return file ? { ...model, files: [...model.files, { id: file.id, candleCount }] } : model;
  },
  async delete(runtime, model, choice) {
    const file = model.files[choice % model.files.length];
    if (file) await deleteFile(runtime, file.id);
    return { ...model, files: model.files.filter((otherFile) => otherFile !== file) };
  },
  async reset(runtime, model, choice) {
    const sourceId = choice % 3 === 0 ? null : runtime.store.getState().settings.currentSourceId;
    await resetScore(runtime, sourceId);
    return {
      ...model,
      calls: model.calls.filter((call) => sourceId !== null && call.sourceId !== sourceId),
    };
  },
  async purchase(runtime, model) {
    await buyUnlock(runtime);
    return { ...model, unlocked: true };
  },
};

const COMMAND_WEIGHTS = {
  call: 8,
  next: 6,
  shuffle: 2,
  switchTimeframe: 1,
  switchSource: 3,
  import: 2,
  delete: 1,
  reset: 1,
  purchase: 1,
};

const commandNameArbitrary = fc.oneof(
  ...Object.entries(COMMAND_WEIGHTS).map(([name, weight]) => ({
    arbitrary: fc.constant(name),
    weight,
  })),
);

export function createCommandsArbitrary(length: number) {
  return fc.array(fc.record({ name: commandNameArbitrary, choice: fc.nat(11) }), {
    minLength: length,
    maxLength: length,
  });
}

export function runCommand(runtime, model: Model, { name, choice }): Promise<Model> {
  return COMMANDS[name](runtime, model, choice);
}
