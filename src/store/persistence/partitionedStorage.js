import chunk from 'lodash-es/chunk';
import isEmpty from 'lodash-es/isEmpty';
import mapValues from 'lodash-es/mapValues';
import times from 'lodash-es/times';
import { shallowEqual } from 'react-redux';
import {
  checkFormatVersion,
  countChunks,
  decodePartition,
  encodePartition,
  FORMAT_VERSION,
  FORMAT_VERSION_KEY,
  getChunkKey,
  joinPartitions,
  splitState,
} from './storageFormat';

// SQLite limits the number of parameters in one query.
const READ_BATCH_SIZE = 500;
const EMPTY_PARTITION = {};

async function readValues(storage, keys) {
  const valuesByKey = {};
  for (const batchKeys of chunk(keys, READ_BATCH_SIZE)) {
    Object.assign(valuesByKey, await storage.getMany(batchKeys));
  }
  return valuesByKey;
}

function listChangedNames(previousPartitions, partitions) {
  return Object.keys({ ...previousPartitions, ...partitions }).filter(
    name =>
      !shallowEqual(
        previousPartitions[name] ?? EMPTY_PARTITION,
        partitions[name] ?? EMPTY_PARTITION,
      ),
  );
}

/**
 * Reads and writes the stored slices, writing only the partitions that
 * changed. The caller reads first and never overlaps two calls.
 * @param initialState The state that empty storage stands for.
 */
export function createPartitionedStorage(storage, initialState) {
  const initialPartitions = splitState(initialState);
  // The snapshot of what storage holds. It advances only after a successful call.
  let storedPartitions = initialPartitions;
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
    storedPartitions = { ...initialPartitions, ...splitState(state) };
    chunkCounts = storedChunkCounts;
    return state;
  }

  async function writeState(state) {
    const partitions = splitState(state);
    const changedNames = listChangedNames(storedPartitions, partitions);
    const nextChunkCounts = { ...chunkCounts };
    const valuesByKey = {};
    for (const name of changedNames) {
      const chunks = encodePartition(partitions[name]);
      // A surplus key is blanked, because removing it would take a second transaction.
      const keyCount = Math.max(chunks.length, chunkCounts[name] ?? 0);
      for (let index = 0; index < keyCount; index += 1) {
        valuesByKey[getChunkKey(name, index)] = chunks[index] ?? '';
      }
      nextChunkCounts[name] = chunks.length;
    }
    if (!isEmpty(valuesByKey)) {
      if (isEmpty(chunkCounts)) {
        valuesByKey[FORMAT_VERSION_KEY] = String(FORMAT_VERSION);
      }
      await storage.setMany(valuesByKey);
      chunkCounts = nextChunkCounts;
    }
    storedPartitions = partitions;
  }

  async function clear() {
    await storage.clear();
    storedPartitions = initialPartitions;
    chunkCounts = {};
  }

  return { readState, writeState, clear };
}
