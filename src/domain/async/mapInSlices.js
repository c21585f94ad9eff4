const TIME_SLICE_MS = 30;

/** Maps items, and lets input and rendering run after each TIME_SLICE_MS of work. */
export async function mapInSlices(items, mapItem) {
  const results = [];
  let sliceStartMs = Date.now();
  for (const item of items) {
    results.push(mapItem(item));
    if (Date.now() - sliceStartMs >= TIME_SLICE_MS) {
      await new Promise(resolve => setTimeout(resolve, 0));
      sliceStartMs = Date.now();
    }
  }
  return results;
}
