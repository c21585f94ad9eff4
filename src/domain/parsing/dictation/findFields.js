import sortBy from 'lodash-es/sortBy';
import {
  dropCorrected,
  linkCorrections,
  listWithCorrected,
} from './corrections';
import { findDates, judgeDate } from './dates';
import {
  CERTAIN_DURATION_SCORE,
  MIN_DURATION_SCORE,
  findDurations,
  scoreDuration,
} from './durations';
import { createLayout } from './layout';
import { STRENGTH, findNameCandidates, isMisheardWord } from './nameCandidates';
import { createNameMention, selectNames } from './names';
import { findStatuses, isStatedStatus } from './statuses';

function markTokens(tokens, ranges) {
  const isMarked = tokens.map(() => false);
  ranges.forEach(({ start, end }) => isMarked.fill(true, start, end));
  return isMarked;
}

/** The numbers in "Fund Three", "Pier 9" and "matter 3312" belong to the name. */
function ownsItsNumbers(name) {
  return (
    !name.lastPart &&
    (name.isMatterNumber
      ? name.hasLabel || name.end - name.start > 2
      : name.isWhole ||
        (name.similarity === 1 &&
          name.strength >= STRENGTH.ordinaryWords &&
          name.matches.some(match => match.wordCount > 1)))
  );
}

/** In "20 minutes, no, 40" the correction has the unit of what it corrects. */
function inheritUnit(duration) {
  const countsMinutes =
    duration.form === 'integer' &&
    duration.minutes >= 5 * 60 &&
    listWithCorrected(duration).some(other => other.countsMinutes);
  return countsMinutes
    ? { ...duration, minutes: duration.minutes / 60 }
    : duration;
}

function selectDurations(tokens, mentions, getSurroundings) {
  const scoredMentions = mentions.map(mention => ({
    ...mention,
    score: scoreDuration(tokens, mention, getSurroundings(mention)),
  }));
  // In "two, no, three hours" the first number has no unit yet.
  const isCorrectable = ({ score, form, end }) =>
    score >= MIN_DURATION_SCORE ||
    (form === 'integer' &&
      /^(?:no|sorry|i|make|actually|wait)$/.test(tokens[end]?.key));
  return dropCorrected(linkCorrections(tokens, scoredMentions, isCorrectable))
    .map(duration =>
      duration.corrects &&
      listWithCorrected(duration).some(
        ({ score }) => score >= MIN_DURATION_SCORE,
      )
        ? inheritUnit({
            ...duration,
            score: Math.max(
              CERTAIN_DURATION_SCORE,
              duration.corrects.score,
              duration.score,
            ),
          })
        : duration,
    )
    .filter(duration => duration.score >= MIN_DURATION_SCORE);
}

/**
 * Finds the phrases of tokens that state a field. Each stage finds its possible
 * mentions, and then judges them by their neighbors from the other stages.
 * @returns {{ durations, names, dates, statuses }} Lists of mentions, each in order.
 */
export function findFields(tokens, { nameIndex, today }) {
  const possibleNames = findNameCandidates(tokens, nameIndex).map(candidate =>
    createNameMention(tokens, candidate),
  );
  const reservedNames = possibleNames.filter(ownsItsNumbers);
  const possibleDates = findDates(
    tokens,
    markTokens(tokens, reservedNames),
    today,
  );
  const numberedDates = possibleDates.filter(
    date => !/^\d+\/\d+$/.test(tokens[date.start].key),
  );
  const possibleDurations = findDurations(
    tokens,
    markTokens(tokens, [...reservedNames, ...numberedDates]),
  );
  const isDurationOrName = markTokens(tokens, [
    ...reservedNames,
    ...possibleDurations.filter(({ form }) => form !== 'integer'),
  ]);
  const possibleStatuses = sortBy(
    findStatuses(tokens, isDurationOrName),
    'start',
  );
  const freeDates = possibleDates.filter(date => !isDurationOrName[date.start]);
  const likelyNames = possibleNames.filter(
    name =>
      (name.strength >= STRENGTH.distinctive && !isMisheardWord(name)) ||
      name.isWhole ||
      name.hasPreposition,
  );

  const durations = selectDurations(
    tokens,
    possibleDurations,
    createLayout(tokens, [
      ...likelyNames,
      ...freeDates,
      ...possibleStatuses,
      ...possibleDurations.filter(({ form }) => form === 'unit'),
    ]),
  );
  const allDurations = durations.flatMap(listWithCorrected);
  const isDuration = markTokens(tokens, allDurations);
  const freeNames = possibleNames.filter(
    ({ start, end }) => !isDuration.slice(start, end).includes(true),
  );
  const names = linkCorrections(
    tokens,
    selectNames(
      tokens,
      freeNames,
      createLayout(tokens, [
        ...allDurations,
        ...freeDates.filter(
          date =>
            date.form === 'relative' ||
            date.form === 'weekday' ||
            date.isRecent,
        ),
        ...possibleStatuses,
        ...freeNames.filter(name => name.strength === STRENGTH.whole),
      ]),
    ),
    name => name.isNamed,
  );
  const getSurroundings = createLayout(tokens, [
    ...allDurations,
    ...names.filter(name => name.isNamed || name.corrects),
    ...freeDates,
    ...possibleStatuses,
  ]);
  const dates = freeDates
    .map(date => ({
      ...date,
      certainty: judgeDate(tokens, date, getSurroundings(date)),
    }))
    .filter(date => date.certainty);
  const statuses = possibleStatuses.filter(status =>
    isStatedStatus(tokens, status, getSurroundings(status)),
  );
  return {
    durations,
    names: dropCorrected(names).map(name =>
      name.corrects
        ? {
            ...name,
            isNamed: true,
            score: Math.max(name.score, name.corrects.score),
          }
        : name,
    ),
    dates: dropCorrected(linkCorrections(tokens, dates, () => true)),
    statuses: dropCorrected(linkCorrections(tokens, statuses, () => true)),
  };
}
