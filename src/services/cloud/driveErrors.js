import attempt from 'lodash-es/attempt';
import { CLOUD_ERROR_CODES, CloudError } from '../../domain/cloud/cloudErrors';

const { unreachable, signedOut, full, failed } = CLOUD_ERROR_CODES;

const RATE_LIMIT_REASONS = ['rateLimitExceeded', 'userRateLimitExceeded'];
const CODES_BY_REASON = {
  dailyLimitExceeded: unreachable,
  storageQuotaExceeded: full,
  insufficientPermissions: signedOut,
  insufficientScopes: signedOut,
  domainPolicy: signedOut,
};

/** Returns undefined for a body that is not Drive's JSON, such as a proxy's HTML page. */
function parseReason(bodyText) {
  return attempt(JSON.parse, bodyText)?.error?.errors?.[0]?.reason;
}

/** A 404 is transient because the next attempt lists the files again. */
function isTransientFailure(status, reason) {
  return (
    [404, 408, 429].includes(status) ||
    status >= 500 ||
    RATE_LIMIT_REASONS.includes(reason)
  );
}

function getErrorCode(status, reason) {
  if (isTransientFailure(status, reason) || reason === undefined) {
    return unreachable;
  }
  return status === 401 ? signedOut : (CODES_BY_REASON[reason] ?? failed);
}

/** The CloudError for an unsuccessful HTTP response. */
export class DriveResponseError extends CloudError {
  constructor(status, bodyText) {
    const reason = parseReason(bodyText);
    super(
      getErrorCode(status, reason),
      `Drive responded with status ${status} and reason ${reason}`,
    );
    this.status = status;
    this.isTransient = isTransientFailure(status, reason);
  }
}
