// About one frame, so that touches and typing are handled between slices.
const SLICE_MS = 12;

function yieldToEventLoop() {
  return new Promise(resolve => setTimeout(resolve));
}

/**
 * Resolves `items.map(mapItem)` without blocking the thread for much longer
 * than SLICE_MS, or null once signal is aborted. onProgress receives the
 * finished fraction between slices.
 */
export async function mapInSlices(items, mapItem, { signal, onProgress } = {}) {
  const results = [];
  let sliceStartMs = Date.now();
  for (const item of items) {
    if (Date.now() - sliceStartMs >= SLICE_MS) {
      onProgress?.(results.length / items.length);
      await yieldToEventLoop();
      sliceStartMs = Date.now();
    }
    if (signal?.aborted) {
      return null;
    }
    results.push(mapItem(item, results.length));
  }
  return results;
}
