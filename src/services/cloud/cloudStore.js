/**
 * One JSON file in the app-data area of the user's cloud drive. This file
 * documents the interface and exports nothing.
 *
 * Every failure is a CloudError (`domain/cloud/cloudErrors.js`). No drive has
 * an atomic conditional write: write() compares the etag just before it
 * uploads, so another device can still overwrite it unnoticed.
 *
 * @typedef {object} CloudStore
 * @property {() => CloudAvailability} getAvailability
 *   Synchronous. It makes no request and initializes no library.
 * @property {() => Promise<boolean>} connect
 *   Signs in, showing the provider's screens if needed. Resolves false when the
 *   user cancels. The other methods resume the session after a launch.
 * @property {() => Promise<void>} disconnect
 *   Signs this device out and leaves the file in place. It never rejects.
 * @property {() => Promise<CloudFile | null>} read
 *   Resolves null when there is no file.
 * @property {() => Promise<string | null>} readEtag
 *   Resolves the etag that read() would return, or null when there is no file,
 *   without transferring the file.
 * @property {(json: string, etag: string | null) => Promise<void>} write
 *   Replaces the file and removes its duplicates. etag is that of the last
 *   read, or null when it found no file; any other state is a `conflict`.
 * @property {() => Promise<void>} delete
 *   Removes the file and its duplicates. A missing file is not an error.
 */

/**
 * `notConfigured` means that the build has no Google client id.
 *
 * @typedef {'available' | 'unsupportedPlatform' | 'notConfigured'} CloudAvailability
 */

/**
 * @typedef {object} CloudFile
 * @property {string} json The content, not validated.
 * @property {string[]} duplicates
 *   The content of other files with the same name, which appear when two
 *   devices create the file at once. Merge them, because write() removes them.
 * @property {string} etag Changes when the file or any duplicate changes.
 */
