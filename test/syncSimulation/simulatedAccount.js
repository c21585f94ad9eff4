import attempt from 'lodash-es/attempt';
import {
  createFakeCloudAccount,
  createFakeCloudStore,
} from '../../dev/fakeCloudStore';

/** Returns `{ version, datasetId }` of json; both are undefined for a corrupt file. */
export function readHeader(json) {
  const { version, datasetId } = attempt(JSON.parse, json);
  return { version, datasetId };
}

/**
 * A fake cloud account that remembers its earlier files, for stale reads.
 * firstRevision keeps the etags of different accounts apart.
 */
export function createSimulatedAccount(firstRevision) {
  let state = { files: [], revision: firstRevision };
  let history = [null];
  let filesBeforeNewerVersion = null;

  const account = createFakeCloudAccount({
    get: () => state,
    set(nextState) {
      state = nextState;
      const [json, ...duplicates] = state.files;
      const etag = account.getEtag();
      history.push(etag === null ? null : { json, duplicates, etag });
    },
  });

  // No client can guard against a file whose change it cannot see yet.
  function setFilesVisibly(files) {
    history = [];
    account.setFiles(files);
  }

  return {
    ...account,
    cloudStore: createFakeCloudStore({ account }),
    getHistory: () => history,
    deleteFiles() {
      filesBeforeNewerVersion = null;
      setFilesVisibly([]);
    },
    truncateFile() {
      const [json] = account.getFiles();
      if (json && !filesBeforeNewerVersion) {
        setFilesVisibly([json.slice(0, json.length / 2)]);
      }
    },
    writeNewerVersion() {
      const [json] = account.getFiles();
      if (json && readHeader(json).version === 1) {
        filesBeforeNewerVersion = account.getFiles();
        setFilesVisibly([JSON.stringify({ ...JSON.parse(json), version: 2 })]);
      }
    },
    /** Stands for an app update, after which every device can read the file again. */
    revertNewerVersion() {
      if (filesBeforeNewerVersion) {
        setFilesVisibly(filesBeforeNewerVersion);
        filesBeforeNewerVersion = null;
      }
    },
  };
}
