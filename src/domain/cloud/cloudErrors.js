/** The `code` of each error that a CloudStore rejects with. */
export const CLOUD_ERROR_CODES = {
  /** Offline, timed out, rate-limited or a server error. Retry later. */
  unreachable: 'unreachable',
  /** The file exists, but this device has no copy yet. Retry later. */
  notDownloaded: 'notDownloaded',
  /** The file changed since its etag was read. Read and merge again. */
  conflict: 'conflict',
  /** No account is signed in, or the account refuses the app access. */
  signedOut: 'signedOut',
  /** The account has no space left. */
  full: 'full',
  /** Any other failure. */
  failed: 'failed',
};

export class CloudError extends Error {
  constructor(code, message, options) {
    super(message, options);
    this.name = 'CloudError';
    this.code = code;
  }
}
