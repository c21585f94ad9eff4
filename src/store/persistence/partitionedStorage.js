import chunk from 'lodash-es/chunk';
import isEmpty from 'lodash-es/isEmpty';
import mapValues from 'lodash-es/mapValues';
import times from 'lodash-es/times';
import {
  checkFormatVersion,
  countChunks,
  decodePartition,
  encodePartition,
  FORMAT_VERSION,
  FORMAT_VERSION_KEY,
  getChunkKey,
  joinPartitions,
  listChangedPartitions,
} from './storageFormat';

// SQLite limits the number of parameters in one query.
const READ_BATCH_SIZE = 500;

async function readValues(storage, keys) {
  const valuesByKey = {};
  for (const batchKeys of chunk(keys, READ_BATCH_SIZE)) {
    Object.assign(valuesByKey, await storage.getMany(batchKeys));
  }
  return valuesByKey;
}

/**
 * Reads and writes the stored slices, writing only the partitions that
 * changed. The caller reads first and never overlaps two calls.
 * @param initialState The state that empty storage stands for.
 */
export function createPartitionedStorage(storage, initialState) {
  // The snapshot of what storage holds. It advances only after a successful call.
  let storedState = initialState;
  let chunkCounts = {};

  /** Resolves the stored slices. Rejects when any part is unreadable. */
  async function readState() {
    const keys = await storage.getAllKeys();
    const valuesByKey = await readValues(storage, keys);
    if (keys.length > 0) {
      checkFormatVersion(valuesByKey[FORMAT_VERSION_KEY]);
    }
    const storedChunkCounts = countChunks(keys);
    const partitions = mapValues(storedChunkCounts, (chunkCount, name) =>
      decodePartition(
        times(chunkCount, index => valuesByKey[getChunkKey(name, index)]),
      ),
    );
    const state = joinPartitions(partitions);
    storedState = { ...initialState, ...state };
    chunkCounts = storedChunkCounts;
    return state;
  }

  async function writeState(state) {
    const changedChunkCounts = {};
    const valuesByKey = {};
    for (const [name, partition] of listChangedPartitions(storedState, state)) {
      const chunks = encodePartition(partition);
      // A surplus key is blanked, because removing it would take a second transaction.
      const keyCount = Math.max(chunks.length, chunkCounts[name] ?? 0);
      for (let index = 0; index < keyCount; index += 1) {
        valuesByKey[getChunkKey(name, index)] = chunks[index] ?? '';
      }
      changedChunkCounts[name] = chunks.length;
    }
    if (!isEmpty(valuesByKey)) {
      if (isEmpty(chunkCounts)) {
        valuesByKey[FORMAT_VERSION_KEY] = String(FORMAT_VERSION);
      }
      await storage.setMany(valuesByKey);
      Object.assign(chunkCounts, changedChunkCounts);
    }
    storedState = state;
  }

  async function clear() {
    await storage.clear();
    storedState = initialState;
    chunkCounts = {};
  }

  return { readState, writeState, clear };
}
