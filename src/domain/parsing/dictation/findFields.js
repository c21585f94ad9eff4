import { getNextKey, getPreviousKey } from '../tokens';
import { HOUR_UNITS, MINUTE_UNITS } from '../wordLists/timeWords';
import {
  dropCorrected,
  linkCorrections,
  listWithCorrected,
} from './corrections';
import { findDates, selectDates } from './dates/findDates';
import { findDurations } from './durations/findDurations';
import { selectDurations } from './durations/selectDurations';
import { createLayout } from './layout';
import { STRENGTH, isMisheardWord, keepIfAny } from './projects/nameCandidates';
import { findNames } from './projects/findNames';
import { selectNames } from './projects/selectNames';
import { findStatuses, selectStatuses } from './statuses';
import { hasMark, markRanges, maskTokens } from './tokenRanges';

/** The numbers in "Fund Three", "Pier 9" and "matter 3312" belong to the name, unless a unit follows them. */
function ownsItsWords(tokens, name) {
  const nextKey = getNextKey(tokens, name.end);
  if (name.lastPart || HOUR_UNITS.has(nextKey) || MINUTE_UNITS.has(nextKey)) {
    return false;
  }
  if (name.isMatterNumber) {
    return name.hasLabel || name.end - name.start > 2;
  }
  if (name.similarity < 1) {
    return name.isWhole && name.wordCount > 1 && !name.isOrdinary;
  }
  // "Nine easement" in "point nine easement review" is no part of "Pier 9 Easement".
  const startsLabel = name.matches.some(
    match => match.wordEnd === match.wordCount,
  );
  return name.isWhole || (name.wordCount > 1 && startsLabel);
}

function isLikelyName(name) {
  return (
    name.isWhole ||
    name.hasPreposition ||
    (name.strength >= STRENGTH.distinctive && !isMisheardWord(name))
  );
}

/** A name after "with" or "from" is a party in the narrative, so what follows it is narrative too. */
function canConfirmNeighbor(tokens, { strength, outerStart }) {
  return (
    strength === STRENGTH.whole &&
    !['with', 'from'].includes(getPreviousKey(tokens, outerStart))
  );
}

/** Finds what could be a field. Each stage is blind to the tokens that the earlier ones consumed. */
function findMentions(tokens, { nameIndex, today }) {
  const names = findNames(tokens, nameIndex);
  const unnamedTokens = maskTokens(
    tokens,
    names.filter(name => ownsItsWords(tokens, name)),
  );
  const dates = findDates(unnamedTokens, today);
  const undatedTokens = maskTokens(unnamedTokens, dates);
  const durations = findDurations(undatedTokens);
  const statuses = findStatuses(
    maskTokens(
      undatedTokens,
      durations.filter(({ form }) => form !== 'integer'),
    ),
  );
  return { names, dates, durations, statuses, unnamedTokens };
}

function applyCorrections(tokens, mentions) {
  return dropCorrected(linkCorrections(tokens, mentions, () => true));
}

/**
 * Finds the phrases of tokens that state a field: first all possible mentions,
 * then those that their neighbors confirm, from the surest kind to the least sure.
 * @returns {{ durations, names, dates, statuses }} Lists of mentions, each in order.
 */
export function findFields(tokens, context) {
  const possible = findMentions(tokens, context);
  const layOut = (...mentionLists) => createLayout(tokens, mentionLists.flat());
  const likelyNames = possible.names.filter(isLikelyName);
  const datesAndStatuses = [...possible.dates, ...possible.statuses];

  const durations = selectDurations(
    possible.unnamedTokens,
    possible.durations,
    layOut(
      likelyNames,
      datesAndStatuses,
      possible.durations.filter(({ form }) => form === 'unit'),
    ),
  );
  const spokenDurations = durations.flatMap(listWithCorrected);

  function selectDatesAndStatuses(neighborNames) {
    const layout = layOut(spokenDurations, neighborNames, datesAndStatuses);
    return {
      dates: selectDates(tokens, possible.dates, layout),
      statuses: selectStatuses(tokens, possible.statuses, layout),
    };
  }

  // Names and dates confirm each other, so dates are judged before the names and again after them.
  const likely = selectDatesAndStatuses(likelyNames);
  const otherFields = [...spokenDurations, ...likely.dates, ...likely.statuses];
  const isOtherField = markRanges(tokens, otherFields);
  const freeNames = possible.names.filter(name => !hasMark(isOtherField, name));
  const names = selectNames(
    tokens,
    freeNames,
    layOut(
      otherFields,
      freeNames.filter(name => canConfirmNeighbor(tokens, name)),
    ),
  );
  const isName = markRanges(tokens, names);
  const { dates, statuses } = selectDatesAndStatuses(
    keepIfAny(
      names.filter(name => name.isNamed),
      name => name.isWhole || name.position.hasPreposition,
    ).flatMap(listWithCorrected),
  );
  const isFree = mention => !hasMark(isName, mention);
  return {
    durations,
    names,
    dates: applyCorrections(tokens, dates.filter(isFree)),
    statuses: applyCorrections(tokens, statuses.filter(isFree)),
  };
}
