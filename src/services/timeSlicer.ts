// A yield costs about a frame in React Native, so shorter slices would lengthen the work itself.
const SLICE_DURATION_MS = 30;

export interface TimeSlicer {
  isSliceOver(): boolean;
  /** Yields to the event loop, then starts the next slice. */
  startNextSlice(): Promise<void>;
}

/** Divides long work into slices between which the JS thread handles input and renders. */
export function createTimeSlicer(): TimeSlicer {
  let deadlineMs = performance.now() + SLICE_DURATION_MS;
  return {
    isSliceOver: () => performance.now() >= deadlineMs,
    async startNextSlice() {
      await new Promise((resolve) => setTimeout(resolve, 0));
      deadlineMs = performance.now() + SLICE_DURATION_MS;
    },
  };
}
