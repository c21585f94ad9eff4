/** Predicates for values that were read from a file. */
import isPlainObject from 'lodash-es/isPlainObject';
import memoize from 'lodash-es/memoize';
import { isCalendarDate } from '../dates/calendarDate';
import { LIMITS } from '../records/validation';

// Timestamps are compared as strings, so only the form of toISOString() is valid.
const TIMESTAMP_PATTERN =
  /^\d{4}-(0[1-9]|1[0-2])-(0[1-9]|[12]\d|3[01])T([01]\d|2[0-3]):[0-5]\d:[0-5]\d\.\d{3}Z$/;
const DUE_TIME_PATTERN = /^(T([01]\d|2[0-3]):[0-5]\d)?$/;

export const isString = value => typeof value === 'string';
export const isBoolean = value => typeof value === 'boolean';
export const isTimestamp = value =>
  isString(value) && TIMESTAMP_PATTERN.test(value);
export const isOneOf =
  (...values) =>
  value =>
    values.includes(value);
export const isOptional = isValid => value =>
  value === undefined || value === null || isValid(value);
export const isListOf = isValid => value =>
  Array.isArray(value) && value.every(item => isValid(item));

// Ids become object keys, where a name such as `__proto__` would not be data.
export const isId = value =>
  isString(value) && value !== '' && !(value in Object.prototype);

// 50,000 entries share a few thousand dates.
const isCalendarDateString = memoize(isCalendarDate);
export const isDate = value =>
  isString(value) && value.length === 10 && isCalendarDateString(value);

export const isName = value => isString(value) && value !== '';
export const isNonNegative = value => Number.isFinite(value) && value >= 0;
export const isDuration = value =>
  Number.isInteger(value) && value >= 0 && value <= LIMITS.durationMin;
export const isDueAt = value =>
  isString(value) &&
  isDate(value.slice(0, 10)) &&
  DUE_TIME_PATTERN.test(value.slice(10));

/** Returns a predicate for an object whose fields pass validatorsByField. */
export function hasFields(validatorsByField) {
  const validators = Object.entries(validatorsByField);
  return value =>
    isPlainObject(value) &&
    validators.every(([field, isValid]) => isValid(value[field]));
}
