import isPlainObject from 'lodash-es/isPlainObject';
import isString from 'lodash-es/isString';
import { isCalendarDate } from '../dates/calendarDate';
import { hasErrors } from '../records/validation';
import { isCourtTime } from './courtClock';
import { validatePeriod } from './period';

function isResultAt(value) {
  return isCalendarDate(value) || isCourtTime(value);
}

function isArrayOf(value, isItem) {
  return Array.isArray(value) && value.every(isItem);
}

function isWarning(value) {
  return value?.code === 'uncertainHoliday'
    ? isCalendarDate(value.date)
    : value?.code === 'incompleteHolidays';
}

/** Returns whether value, read from a file, is a saved calculation that the app can show. */
export function isValidCalculation(value) {
  return (
    isPlainObject(value) &&
    [value.id, value.title, value.createdAt].every(isString) &&
    !hasErrors(validatePeriod(value)) &&
    isResultAt(value.resultAt) &&
    isArrayOf(value.closures, isCalendarDate) &&
    isArrayOf(value.steps, isString) &&
    isArrayOf(value.warnings, isWarning) &&
    (value.cautious === null || isResultAt(value.cautious?.resultAt))
  );
}
