import mapValues from 'lodash-es/mapValues';

/**
 * The header names of each field, best first: a table with both "Notes" and
 * "Task" takes its narrative from "Notes". Case, spaces and punctuation are
 * ignored, and so is a remark in brackets.
 */
const NAME_LISTS = {
  date: `date, entry date, work date, date worked, date of work, service date,
    date of service, activity date, spent date, transaction date, start date,
    date time, start, start time, started, day, when`,
  client: `client, client name, customer, customer name, company, account`,
  clientCode: `client code, client number, client no, client id, code`,
  project: `project, project name, matter name, case name, file name, job name,
    project matter, matter project, client matter, client project, matter,
    case, file, job, engagement`,
  matterNumber: `matter number, matter no, matter id, matter ref, matter code,
    project code, project number, project no, case number, case no, file number,
    file no, file ref, job number, matter`,
  dueDate: `due date, due, deadline, next deadline`,
  hours: `hours, hrs, hour, hr, h, hours worked, hours spent, decimal hours,
    duration, duration decimal, duration hours, time hours, time in hours,
    time spent, time worked, time taken, tracked time, time tracked, elapsed,
    quantity, qty, total hours, total time, billable hours, billed hours,
    hours billed, billable time, time`,
  minutes: `minutes, mins, min, duration minutes, duration mins, duration min,
    duration in minutes, time in minutes, minutes spent, minutes worked,
    total minutes`,
  seconds: `seconds, secs, sec, duration seconds, duration in seconds`,
  billable: `billable, is billable, billable yn, billable status, chargeable,
    bill, billing status`,
  nonBillable: `non billable, not billable, no charge, non chargeable`,
  nonBillableAmount: `non billable amount`,
  narrative: `narrative, description, notes, note, work description,
    description of work, description of services, task description,
    work performed, work done, details, detail, desc, comments, comment, memo,
    summary, activity description, services, service, work, activity, task,
    what`,
  activityType: `type, entry type, activity type`,
  word: `trigger, trigger word, word, shortcut, abbreviation`,
  expansion: `expansion, expands to`,
};

/** These are read only from a table that has no duration column. */
const TIME_RANGE_NAME_LISTS = {
  startTime: `start time, time started, time in, start, started, begin, from`,
  endTime: `end time, stop time, finish time, time ended, time out, end, ended,
    stop, finish, finished, to, until`,
  endDate: `end date, stop date`,
};

/** For a field that no name above matched: a word that its header may contain. */
export const COLUMN_KEYWORDS = {
  date: /\bdate\b/,
  minutes: /\b(?:minutes|mins)\b/,
  hours: /\b(?:hours|hrs|duration)\b/,
  billable: /^(?:billable|chargeable)\b/,
  narrative:
    /\b(?:narrative|description|notes?|details?|comments?|work|tasks?|what)\b/,
  project: /\b(?:project|matter|case)\b/,
  client: /\b(?:client|customer)\b/,
};

/** Words that make a header mean something else, as in "Billable rate" or "End date". */
export const OTHER_MEANING_PATTERN =
  /\b(?:rate|amount|value|fee|cost|total|id|code|number|no|non|type|status|end|stop|due|invoiced?|break|budget|estimated?|rounded|email|address|contact|manager|owner|open(?:ed)?|closed?|created)\b/;

export function getColumnKey(name) {
  return name
    .toLowerCase()
    .replace(/#/g, 'no')
    .replace(/[^a-z0-9]/g, '');
}

function splitNameList(nameList) {
  return nameList.split(',').map(getColumnKey);
}

export const COLUMN_KEYS = mapValues(NAME_LISTS, splitNameList);
export const TIME_RANGE_KEYS = mapValues(TIME_RANGE_NAME_LISTS, splitNameList);
