/** Shows that the simulation can fail: each test replaces one rule with the naive design. */
import mapValues from 'lodash-es/mapValues';
import omitBy from 'lodash-es/omitBy';
import * as changes from '../../src/domain/records/applyChanges';
import * as cloudFile from '../../src/domain/sync/cloudFile';
import * as duplicates from '../../src/domain/sync/combineDuplicates';
import * as inspection from '../../src/domain/sync/inspectCloudFile';
import * as merge from '../../src/domain/sync/mergeRecords';
import { VERSION_MERGERS } from '../../src/domain/sync/mergeVersions';
import { isMarker } from '../../src/domain/sync/tombstones';
import * as projectSelectors from '../../src/store/projects/projectSelectors';
import * as exchange from '../../src/store/sync/exchangeCloudFile';
import { runSchedule } from './runSchedule';

const MAX_SCHEDULE_COUNT = 300;

/** Replaces object[name] with replacement, which also receives the original first. */
function wrapFunction(object, name, replacement) {
  const original = object[name];
  jest
    .spyOn(object, name)
    .mockImplementation((...parameters) =>
      replacement(original, ...parameters),
    );
}

function trustDeviceClock() {
  wrapFunction(changes, 'applyChanges', (original, record, fields, nowMs) => ({
    ...original(record, fields, nowMs),
    updatedAt: new Date(nowMs).toISOString(),
  }));
}

function keepLocalOnEqualTimestamps() {
  wrapFunction(VERSION_MERGERS, 'entries', (original, local, remote) =>
    local.updatedAt === remote.updatedAt ? local : original(local, remote),
  );
}

function mergeIntoSnapshot() {
  let snapshot = null;
  wrapFunction(
    exchange,
    'exchangeCloudFile',
    (original, cloudStore, options) => (dispatch, getState) => {
      async function read() {
        const { records } = getState();
        const file = await cloudStore.read();
        snapshot = records;
        setTimeout(() => (snapshot = null));
        return file;
      }
      return dispatch(original({ ...cloudStore, read }, options));
    },
  );
  wrapFunction(merge, 'mergeRecords', (original, recordSet, recordLists) =>
    original(snapshot ?? recordSet, recordLists),
  );
}

function purgeExpiredTombstones() {
  wrapFunction(merge, 'mergeRecords', (original, recordSet, recordLists) => {
    const mergedSet = original(recordSet, recordLists);
    const entries = mapValues(mergedSet.entries, month =>
      omitBy(month, isMarker),
    );
    return { ...mergedSet, entries };
  });
}

function hideDeletedProjects() {
  wrapFunction(projectSelectors, 'selectProjectsById', (original, state) =>
    omitBy(original(state), 'deleted'),
  );
}

function keepDuplicateNames() {
  wrapFunction(
    duplicates,
    'combineDuplicates',
    (original, recordSet) => recordSet,
  );
}

function mergeTimersByTimestamp() {
  jest
    .spyOn(VERSION_MERGERS, 'entries')
    .mockImplementation(VERSION_MERGERS.clients);
}

function ignoreFileVersion() {
  wrapFunction(cloudFile, 'parseCloudFile', (original, json, recordSet) =>
    original(json.replace('"version":2', '"version":1'), recordSet),
  );
}

function overrideInspection(overrides) {
  wrapFunction(inspection, 'inspectCloudFile', (original, file, options) =>
    original(file, { ...options, ...overrides }),
  );
}

const ignoreDatasetId = () => overrideInspection({ datasetId: null });
const replaceInvalidFiles = () =>
  overrideInspection({ canReplaceInvalidFile: true });

async function canProduceViolation(violation) {
  for (let seed = 1; seed <= MAX_SCHEDULE_COUNT; seed++) {
    if ((await runSchedule(seed)).includes(violation)) {
      return true;
    }
  }
  return false;
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.restoreAllMocks());

test.each([
  [1, 'restored deletion', trustDeviceClock],
  [2, 'divergence', keepLocalOnEqualTimestamps],
  [3, 'lost record', mergeIntoSnapshot],
  [4, 'restored deletion', purgeExpiredTombstones],
  [5, 'orphan', hideDeletedProjects],
  [6, 'duplicate name', keepDuplicateNames],
  [7, 'restarted timer', mergeTimersByTimestamp],
  [8, 'newer file overwritten', ignoreFileVersion],
  [9, 'upload to another dataset without asking', ignoreDatasetId],
  [10, 'corrupt file overwritten without asking', replaceInvalidFiles],
])(
  'without rule %i the simulation finds: %s',
  async (rule, violation, removeRule) => {
    removeRule();

    expect(await canProduceViolation(violation)).toBe(true);
  },
);
