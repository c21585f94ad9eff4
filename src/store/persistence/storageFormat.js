/**
 * The layout of device storage, as described in docs/data-formats.md. The state
 * is divided into partitions: one per slice, record collection and month of
 * entries. A partition's JSON is stored in chunks under `<name>/<index>`.
 */
import groupBy from 'lodash-es/groupBy';
import isEmpty from 'lodash-es/isEmpty';
import isPlainObject from 'lodash-es/isPlainObject';
import mapValues from 'lodash-es/mapValues';
import pick from 'lodash-es/pick';
import { shallowEqual } from 'react-redux';
import { EMPTY_RECORD_SET } from '../../domain/records/recordSet';

export const FORMAT_VERSION = 1;
export const FORMAT_VERSION_KEY = 'formatVersion';

const WHOLE_SLICE_NAMES = [
  'drafts',
  'entryField',
  'calculations',
  'settings',
  'sync',
];
export const STORED_SLICE_NAMES = ['records', ...WHOLE_SLICE_NAMES];

const COLLECTION_NAMES = ['clients', 'projects', 'triggerWords'];
const MONTH_PREFIX = 'entries/';
const EMPTY_PARTITION = {};

// Android cannot read a value over about 2 MB. One UTF-16 code unit takes at
// most 3 bytes in UTF-8, so a chunk of this length stays under 1 MB.
const MAX_CHUNK_LENGTH = 333000;
const HIGH_SURROGATE_PATTERN = /[\ud800-\udbff]/;

export class NewerFormatError extends Error {}

/** Throws unless versionText, the value of FORMAT_VERSION_KEY, is the current version. */
export function checkFormatVersion(versionText) {
  const version = Number(versionText);
  if (version > FORMAT_VERSION) {
    throw new NewerFormatError(`Unsupported format version ${version}`);
  }
  if (version !== FORMAT_VERSION) {
    throw new Error(`Invalid format version ${versionText}`);
  }
}

function listChangedKeys(previousPartitions, partitions, keys) {
  return keys.filter(
    key =>
      !shallowEqual(
        previousPartitions[key] ?? EMPTY_PARTITION,
        partitions[key] ?? EMPTY_PARTITION,
      ),
  );
}

function listChangedMonthKeys(previousMonths, months) {
  if (previousMonths === months) {
    return [];
  }
  const removedKeys = Object.keys(previousMonths).filter(key => !months[key]);
  return listChangedKeys(previousMonths, months, [
    ...Object.keys(months),
    ...removedKeys,
  ]);
}

/** Returns `[name, partition]` for each partition that differs from previousState. */
export function listChangedPartitions(previousState, state) {
  const { records: previousRecords } = previousState;
  const { records } = state;
  return [
    ...listChangedKeys(previousState, state, WHOLE_SLICE_NAMES).map(name => [
      name,
      state[name],
    ]),
    ...listChangedKeys(previousRecords, records, COLLECTION_NAMES).map(name => [
      name,
      records[name],
    ]),
    ...listChangedMonthKeys(previousRecords.entries, records.entries).map(
      monthKey => [MONTH_PREFIX + monthKey, records.entries[monthKey]],
    ),
  ];
}

/** Returns the stored slices; a whole slice without a partition is omitted. */
export function joinPartitions(partitionsByName) {
  const months = Object.entries(partitionsByName)
    .filter(([name, month]) => name.startsWith(MONTH_PREFIX) && !isEmpty(month))
    .map(([name, month]) => [name.slice(MONTH_PREFIX.length), month]);
  return {
    ...pick(partitionsByName, WHOLE_SLICE_NAMES),
    records: {
      ...EMPTY_RECORD_SET,
      ...pick(partitionsByName, COLLECTION_NAMES),
      entries: Object.fromEntries(months),
    },
  };
}

export function getChunkKey(partitionName, chunkIndex) {
  return `${partitionName}/${chunkIndex}`;
}

/** Returns the number of chunk keys in keys, by partition name. */
export function countChunks(keys) {
  const keysByPartitionName = groupBy(
    keys.filter(key => key !== FORMAT_VERSION_KEY),
    key => key.slice(0, key.lastIndexOf('/')),
  );
  return mapValues(keysByPartitionName, chunkKeys => chunkKeys.length);
}

/** Returns the chunks of partition; an empty partition has none. */
export function encodePartition(partition) {
  const json = isEmpty(partition) ? '' : JSON.stringify(partition);
  const chunks = [];
  let startIndex = 0;
  while (startIndex < json.length) {
    let endIndex = startIndex + MAX_CHUNK_LENGTH;
    // Half of a surrogate pair would not survive the conversion to UTF-8.
    if (HIGH_SURROGATE_PATTERN.test(json.charAt(endIndex - 1))) {
      endIndex -= 1;
    }
    chunks.push(json.slice(startIndex, endIndex));
    startIndex = endIndex;
  }
  return chunks;
}

/** The inverse of encodePartition. It throws when a chunk is missing or corrupt. */
export function decodePartition(chunks) {
  if (chunks.some(chunk => typeof chunk !== 'string')) {
    throw new Error('A chunk of a stored partition is missing');
  }
  const partition = JSON.parse(chunks.join('') || '{}');
  if (!isPlainObject(partition)) {
    throw new Error('A stored partition is not a JSON object');
  }
  return partition;
}
