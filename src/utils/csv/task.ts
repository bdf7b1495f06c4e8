/** A computation that yields its progress, from 0 to 1, after each few milliseconds of work. */
export type Task<Result> = Generator<number, Result, void>;

export const BATCH_LENGTH = 500;

/** Calls `visit` for each of `values`, and yields after each BATCH_LENGTH of them. */
export function* visitInBatches<Value>(
  values: readonly Value[],
  visit: (value: Value) => void,
): Task<void> {
  for (let startIndex = 0; startIndex < values.length; startIndex += BATCH_LENGTH) {
    values.slice(startIndex, startIndex + BATCH_LENGTH).forEach(visit);
    yield startIndex / values.length;
  }
}

/** Runs `task`, and maps its progress to the range from `start` to `end`. */
export function* scaleProgress<Result>(
  task: Task<Result>,
  start: number,
  end: number,
): Task<Result> {
  let step = task.next();
  while (!step.done) {
    yield start + step.value * (end - start);
    step = task.next();
  }
  return step.value;
}

/** Runs `task` to its end without pausing. */
export function completeTask<Result>(task: Task<Result>): Result {
  let step = task.next();
  while (!step.done) step = task.next();
  return step.value;
}
