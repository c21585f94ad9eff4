const YES_PATTERN = /^(?:y|yes|t|true|1)$/i;
const NO_PATTERN = /^(?:n|no|f|false|0)$/i;
const BILLABLE_PATTERN = /^(?:#?b|billable|chargeable)$/i;
const NON_BILLABLE_PATTERN =
  /^(?:#?nb|n\/?c|no charge|(?:non|not|un)[\s_-]?(?:billable|chargeable))$/i;

function matchBoolean(text, truePattern, falsePattern) {
  if (truePattern.test(text)) {
    return true;
  }
  return falsePattern.test(text) ? false : undefined;
}

/** Returns true for a yes, false for a no, and undefined for other text. */
export function readFlag(text) {
  return matchBoolean(text, YES_PATTERN, NO_PATTERN);
}

/**
 * Reads the status from a billable cell, or else from Clio's non_billable
 * cell, where a yes is inverted and an empty cell means billable. Clio's
 * activity list gives a non-billable amount of money instead.
 * @returns true or false, null when the row does not say, or undefined when
 *   the text is not a status.
 */
export function readBillable({ billable, nonBillable, nonBillableAmount }) {
  const text = billable || nonBillable;
  if (!text && nonBillableAmount !== undefined) {
    return !/[1-9]/.test(nonBillableAmount);
  }
  if (!text) {
    return nonBillable === undefined ? null : true;
  }
  const flag = readFlag(text);
  if (flag === undefined) {
    return matchBoolean(text, BILLABLE_PATTERN, NON_BILLABLE_PATTERN);
  }
  return billable ? flag : !flag;
}
