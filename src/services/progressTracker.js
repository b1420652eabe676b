const TIME_SLICE_MS = 50;

/**
 * Returns `advanceProgress(count)`, which a long task awaits after each chunk of `totalCount`.
 * It passes the finished fraction (0–1) to `onProgress`, and yields to the event loop once per
 * TIME_SLICE_MS, so that the screen can draw and handle touches.
 */
export function createProgressTracker(totalCount, onProgress) {
  let finishedCount = 0;
  let sliceStartMs = Date.now();

  return async function advanceProgress(count) {
    finishedCount += count;
    onProgress?.(totalCount > 0 ? finishedCount / totalCount : 1);
    if (Date.now() - sliceStartMs >= TIME_SLICE_MS) {
      await new Promise((resolve) => setTimeout(resolve, 0));
      sliceStartMs = Date.now();
    }
  };
}
