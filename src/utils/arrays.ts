/** Returns `values[index]` where the caller knows that it exists. */
export function getElement<Value>(values: ArrayLike<Value>, index: number): Value {
  const value = values[index];
  if (value === undefined) {
    throw new RangeError(`index ${index} is outside an array of length ${values.length}`);
  }
  return value;
}

/** Splits `values` into consecutive arrays of `chunkLength`. The last one can be shorter. */
export function splitIntoChunks<Value>(values: readonly Value[], chunkLength: number): Value[][] {
  return Array.from({ length: Math.ceil(values.length / chunkLength) }, (_, chunkIndex) =>
    values.slice(chunkIndex * chunkLength, (chunkIndex + 1) * chunkLength),
  );
}
