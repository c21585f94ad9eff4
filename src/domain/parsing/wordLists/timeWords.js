import { createPhraseSet, createWordSet } from '../phrases';

export const HOUR_UNITS = createWordSet('hour hours hr hrs h our ours');
export const MINUTE_UNITS = createWordSet('minute minutes min mins m');

/** Can stand between an amount and its unit, as in "two more hours". */
export const UNIT_ADJECTIVES = createPhraseSet([
  'more|full|solid|good|whole|additional|extra|further',
]);

/** An amount of time after one of these is something the work is about. */
export const WORDS_BEFORE_NARRATIVE_TIME = createWordSet(`
  the its his their than within every each per of after before by first last
  next past exceed exceeds exceeding exceeded least only between to from with
  re regarding concerning requiring requires required allowing allows additional
`);

/** The same, for the word after it. */
export const WORDS_AFTER_NARRATIVE_TIME = createWordSet(`
  per each every notice notices advance before after prior late early earlier
  later ago away overtime weekly daily limit limits rule requirement period window
  deadline break breaks shift shifts increments
  million billion thousand percent times mile miles acre acres megawatt gigabytes
  days weeks months years
`);

/** "A 30 minute call" states the time worked. */
export const TIMED_ACTIVITIES = createWordSet(`
  call phone telephone teleconference conference video zoom meeting consult
  consultation hearing deposition mediation interview session chat discussion
  review drive workshop training prep strategy status client team site
`);

/** After one of these, "two hour hearing" is an event that the work is about. */
export const WORDS_BEFORE_OTHER_ACTIVITY = createWordSet(
  'for the of re regarding about schedule scheduled request requested',
);

export const CALENDAR_UNITS = createWordSet('day week month year');

/** A date before one of these describes it, as in "January 5 letter". */
export const DATED_NOUNS = new Set([
  ...TIMED_ACTIVITIES,
  ...createWordSet('letter email memo draft filing'),
]);

/** After one of these, "from 10 to 11" is a change of schedule. */
export const RESCHEDULING_WORDS = createWordSet(`
  move moved moving reschedule rescheduled rescheduling change changed changing
  push pushed extend extended extending continued scheduled schedule scheduling
`);

export const RANGE_OPENERS = createPhraseSet([
  'from|between',
  '[i|we] started|starting|began at',
]);

export const RANGE_LINKS = createPhraseSet([
  'to|until|till|til|through|thru',
  '[and] finished|finishing|ended|ending|stopped|wrapped_up at',
  '[and] went until|till',
]);

export const MORNING_PHRASES = createPhraseSet(['am|a_m', 'in the morning']);
export const AFTERNOON_PHRASES = createPhraseSet([
  'pm|p_m',
  'in the afternoon|evening',
  'at night',
]);

export const WEEKDAYS =
  'sunday monday tuesday wednesday thursday friday saturday'.split(' ');

const MONTH_NAMES = `january february march april may june july august september
  october november december`.split(/\s+/);

export const MONTHS = new Map([
  ...MONTH_NAMES.flatMap((name, index) => [
    [name, index + 1],
    [name.slice(0, 3), index + 1],
  ]),
  ['sept', 9],
]);

export const TIMES_OF_DAY = createPhraseSet([
  '[in_the] morning|afternoon|evening|night',
]);

/** Each row is the phrases for a day and the number of days before today. */
export const RELATIVE_DAYS = [
  [createPhraseSet(['[the] day before yesterday']), 2],
  [
    createPhraseSet([
      '[late|earlier|early] yesterday',
      '[late] last night|evening',
    ]),
    1,
  ],
  [
    createPhraseSet([
      '[earlier] today',
      'tonight',
      '[earlier|early] this morning|afternoon|evening',
    ]),
    0,
  ],
];

/** A date after one of these is the date of something else, not of the work. */
export const WORDS_BEFORE_NARRATIVE_DATE = createWordSet(`
  the a an of from for by to since until till through before after between than
  about re regarding and or next is are was were due dated filed entered issued
  served signed executed received sent produced held set scheduled noticed
  effective expiring ending ended starting beginning occurred raised made am pm noon
`);

/** "Prepare for the hearing on Monday" does not say when the work was done. */
export const WORDS_ABOUT_OTHER_EVENTS = createWordSet(`
  prepare prepared preparing preparation prep upcoming schedule scheduled
  scheduling reschedule rescheduled confirm confirmed confirming calendar
  calendared deadline due agenda notice re regarding about
`);
