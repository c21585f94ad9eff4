/** Decides which name candidates stand where a project is named. */
import last from 'lodash-es/last';
import orderBy from 'lodash-es/orderBy';
import sortBy from 'lodash-es/sortBy';
import { getWordKey } from '../names/nameKeys';
import { skipPhraseBackward } from '../phrases';
import { getNextKey, getPreviousKey } from '../tokens';
import {
  COMPOUND_NOUNS,
  MATTER_NOUNS,
  NAME_ARTICLES,
  NAME_LABELS,
  POLITE_LEAD_INS,
  PROJECT_LEAD_INS,
  PROJECT_PREPOSITIONS,
  WORK_LEAD_INS,
} from '../wordLists/connectors';
import {
  DETERMINERS,
  PREPOSITIONS,
  REFERENCE_NOUNS,
  TITLES,
} from '../wordLists/grammarWords';
import { GENERIC_NAME_WORDS } from '../wordLists/nameWords';
import { DOCUMENT_VERBS, WORK_WORDS } from '../wordLists/narrativeWords';
import { EDGE, isField, skipLeadIn } from './layout';
import { STRENGTH, isMisheardWord, isWeakName } from './nameCandidates';
import { isNarrativeOpener, isOrdinaryWord, isVerbForm } from './wordClasses';

const MIN_EMBEDDED_SIMILARITY = 0.85;
const STRENGTH_SCORES = {
  [STRENGTH.ordinaryWord]: 0,
  [STRENGTH.ordinaryWords]: 2,
  [STRENGTH.distinctive]: 3.5,
  [STRENGTH.whole]: 5,
};

/** Returns the start of "matter" in "matter 1042"; "case administration" and "in case" hold no label. */
function skipLabel(tokens, { start, strength, isWhole, isMatterNumber }) {
  const labelStart = skipPhraseBackward(tokens, start, NAME_LABELS);
  const isName = isWhole || strength >= STRENGTH.distinctive;
  const isIdiom =
    !isMatterNumber && getPreviousKey(tokens, labelStart) === 'in';
  return isName && !isIdiom ? labelStart : start;
}

/** Adds the connectors before a name, as in "charge it to the" or "on matter number". */
export function createNameMention(tokens, candidate) {
  const { start } = candidate;
  const labelStart = skipLabel(tokens, candidate);
  const articleStart = tokens[labelStart].followsPause
    ? labelStart
    : skipPhraseBackward(tokens, labelStart, NAME_ARTICLES);
  const leadInStart = skipLeadIn(tokens, articleStart, PROJECT_LEAD_INS);
  const prepositionStart = tokens[articleStart].followsPause
    ? articleStart
    : skipPhraseBackward(tokens, articleStart, PROJECT_PREPOSITIONS);
  const hasLeadIn = leadInStart < articleStart;
  const hasPreposition = prepositionStart < articleStart;
  // Without a preposition, "call with client" and "review file" keep their noun.
  const hasLabel =
    labelStart < start &&
    (hasLeadIn ||
      hasPreposition ||
      getPreviousKey(tokens, labelStart) === undefined ||
      (candidate.isMatterNumber &&
        (tokens[labelStart].key === 'matter' || start - labelStart > 1)));
  let outerStart = hasLabel ? labelStart : start;
  if (hasLeadIn) {
    outerStart = skipPhraseBackward(tokens, leadInStart, POLITE_LEAD_INS);
  } else if (hasPreposition) {
    outerStart = skipPhraseBackward(tokens, prepositionStart, WORK_LEAD_INS);
  }
  const nextKey = getNextKey(tokens, candidate.end);
  const hasSuffix =
    GENERIC_NAME_WORDS.has(nextKey) &&
    !MATTER_NOUNS.has(nextKey) &&
    !TITLES.has(nextKey);
  const end =
    hasSuffix && !tokens[candidate.end + 1]?.isJoined
      ? candidate.end + 1
      : candidate.end;
  return {
    ...candidate,
    type: 'project',
    end,
    outerStart,
    outerEnd: end,
    hasLeadIn,
    hasPreposition,
    hasLabel,
    hasArticle: articleStart < labelStart,
  };
}

/** Returns whether "matter", "case" or "file" after the name belongs to it, unlike "case law" or "file motion". */
function hasMatterNoun(tokens, mention, getSurroundings) {
  const { end, hasArticle } = mention;
  const key = getNextKey(tokens, end);
  const next = tokens[end + 1];
  if (!MATTER_NOUNS.has(key) || next?.isJoined) {
    return false;
  }
  if (key === 'matter' || !next || next.followsPause) {
    return true;
  }
  const { after } = getSurroundings({ ...mention, outerEnd: end + 1 });
  if (after) {
    return true;
  }
  if (!hasArticle) {
    return isVerbForm(next.key) && next.key.endsWith('ed') && key !== 'file';
  }
  return key === 'file'
    ? isNarrativeOpener(next)
    : !COMPOUND_NOUNS.has(next.key);
}

/** Returns whether the word before the name needs it, as in "call with", "Mr." or "revised". */
function continuesSentence(tokens, { outerStart, strength }) {
  const previousKey = getPreviousKey(tokens, outerStart);
  if (previousKey === undefined) {
    return false;
  }
  const isObject =
    DOCUMENT_VERBS.has(previousKey) &&
    [undefined, 'and'].includes(getPreviousKey(tokens, outerStart - 1));
  const isSurname =
    strength < STRENGTH.whole &&
    (/^[a-z]$/.test(previousKey) ||
      (/^[A-Z]/.test(tokens[outerStart - 1].text) &&
        !isOrdinaryWord(previousKey)));
  return (
    PREPOSITIONS.has(previousKey) ||
    (DETERMINERS.has(previousKey) && tokens[outerStart - 1].text !== 'A') ||
    TITLES.has(previousKey) ||
    previousKey === 'and' ||
    isObject ||
    isSurname ||
    PREPOSITIONS.has(
      last(tokens[outerStart - 1].triggerWord?.expansion.split(' ')),
    )
  );
}

/** Describes where the mention stands, in the terms that isNamingPosition uses. */
function describePosition(tokens, mention, surroundings) {
  const { before, after, followsPause, precedesPause } = surroundings;
  const next = tokens[mention.outerEnd];
  const hasMatter = mention.outerEnd > mention.end;
  const precedingKeys = tokens.slice(
    Math.max(0, mention.start - 2),
    mention.start,
  );
  const endsPhrase = after !== null || precedesPause || hasMatter;
  return {
    isLeading: before !== null,
    isTrailing: after !== null,
    startsPhrase: before !== null || followsPause,
    endsPhrase,
    precedesNarrative:
      endsPhrase ||
      isNarrativeOpener(next) ||
      (before !== null && next.key === 'for'),
    precedesVerb: next !== undefined && isVerbForm(next.key),
    isAnnounced:
      mention.hasLeadIn ||
      (mention.hasLabel &&
        (before !== null || followsPause || mention.isMatterNumber)) ||
      (hasMatter && (mention.hasPreposition || before !== null)),
    hasPreposition:
      mention.hasPreposition ||
      (before !== null &&
        precedingKeys.some(
          token => token.key === 'to' || token.key === 'against',
        )),
    isInSentence:
      before === null &&
      !mention.hasPreposition &&
      !mention.hasLeadIn &&
      !mention.hasLabel &&
      continuesSentence(tokens, mention),
  };
}

/** Returns whether the words after a partial name make it another name: "Smith arbitration, drafted", "Smith v. Brown". */
function continuesName(tokens, { end, hasArticle, isClientOnly, similarity }) {
  const { key } = tokens[end];
  if (
    similarity < 1 ||
    getWordKey(tokens[end]) === 'v' ||
    key === 'and' ||
    !isOrdinaryWord(key)
  ) {
    return true;
  }
  const isNameEnd = token =>
    token !== undefined &&
    (token.followsPause ||
      isVerbForm(token.key) ||
      MATTER_NOUNS.has(token.key));
  return (
    hasArticle &&
    !isClientOnly &&
    (isNameEnd(tokens[end + 1]) || isNameEnd(tokens[end + 2]))
  );
}

/** The less a candidate looks like a name, the more its position must say that it is one. */
function isNamingPosition(tokens, mention, position) {
  const { isLeading, isTrailing, startsPhrase, endsPhrase } = position;
  const { precedesNarrative, isAnnounced, hasPreposition } = position;
  if (position.isInSentence) {
    return false;
  }
  if (mention.strength === STRENGTH.whole) {
    const nextKey = tokens[mention.outerEnd]?.key;
    const continuesClause =
      nextKey === 'and' || PREPOSITIONS.has(nextKey) || position.precedesVerb;
    return (
      isLeading ||
      isTrailing ||
      isAnnounced ||
      (startsPhrase && endsPhrase) ||
      (hasPreposition && (endsPhrase || continuesClause))
    );
  }
  if (isMisheardWord(mention) && !isAnnounced && !hasPreposition) {
    return startsPhrase && endsPhrase;
  }
  if (isAnnounced) {
    return precedesNarrative || mention.isMatterNumber;
  }
  if (mention.isMatterNumber) {
    const isReference = REFERENCE_NOUNS.has(
      getPreviousKey(tokens, mention.start),
    );
    const isYear =
      /^(?:19|20)\d\d$/.test(tokens[mention.start].key) &&
      mention.end - mention.start === 1;
    const isLong =
      tokens[mention.end - 1].end - tokens[mention.start].start > 3;
    return isLeading
      ? precedesNarrative || hasPreposition
      : isTrailing && isLong && !isReference && !isYear;
  }
  if (mention.strength === STRENGTH.distinctive) {
    return isLeading
      ? precedesNarrative || !continuesName(tokens, mention)
      : isTrailing || (hasPreposition && endsPhrase);
  }
  if (isLeading && mention.isWhole) {
    return true;
  }
  if (isLeading) {
    return hasPreposition || mention.strength === STRENGTH.ordinaryWords
      ? precedesNarrative
      : isTrailing;
  }
  return (
    mention.strength === STRENGTH.ordinaryWords &&
    isTrailing &&
    (hasPreposition || startsPhrase)
  );
}

/** In "email Harbor Co on the lease dispute" and "deed of trust Ferraro Adversary" only the second name is a field. */
function startsInNarrative({ firstPart, lastPart }, position) {
  if (
    !firstPart ||
    position.startsPhrase ||
    position.hasPreposition ||
    position.isAnnounced
  ) {
    return false;
  }
  const isProjectName =
    firstPart.isWhole && !firstPart.isClientOnly && !firstPart.isMatterNumber;
  return lastPart.start > firstPart.end
    ? !isProjectName || position.isInSentence
    : isWeakName(firstPart) && lastPart.isWhole;
}

/** Returns whether the last word of a partial name is rather the first word of the narrative. */
function takesNarrativeWord(tokens, mention, position) {
  const { lastPart, firstPart } = mention;
  const lastName = lastPart ?? mention;
  if (position.endsPhrase) {
    const isOwnClause =
      lastPart && !lastPart.isWhole && tokens[lastPart.start].followsPause;
    return (
      Boolean(isOwnClause) &&
      lastPart.strength < STRENGTH.distinctive &&
      !position.isTrailing
    );
  }
  if (lastName.isWhole) {
    // After a whole project name, a client's name without a link may be the narrative's subject.
    return Boolean(
      firstPart?.isWhole &&
      !firstPart.isClientOnly &&
      lastPart.start === firstPart.end &&
      !position.precedesNarrative &&
      firstPart.projects.length === 1,
    );
  }
  const lastKey = tokens[lastName.end - 1].key;
  return (
    WORK_WORDS.has(lastKey) ||
    (lastPart !== undefined &&
      (!position.precedesNarrative ||
        tokens[lastPart.start].followsPause ||
        (firstPart.projects.length === 1 &&
          !firstPart.isClientOnly &&
          firstPart.isWhole &&
          lastPart.start === firstPart.end)))
  );
}

function scoreNeighbor(neighbor, hasPause) {
  if (isField(neighbor) && neighbor.type !== 'project') {
    return 3;
  }
  return (neighbor === EDGE ? 1.5 : 0) + (hasPause ? 1 : 0);
}

/** Part of a name outranks a whole name only after "2 hours on" or "charge it to". */
function getMaxScore(mention, position) {
  if (mention.isWhole || position.isAnnounced) {
    return Infinity;
  }
  if (position.isLeading && position.hasPreposition) {
    return position.endsPhrase || position.precedesVerb ? Infinity : 7.5;
  }
  return mention.strength + (position.isLeading ? 1.5 : 0.5);
}

/** A bare "on" after the narrative often gives its topic, as in "hearing on cash collateral". */
function scorePreposition(tokens, mention, { hasPreposition, isLeading }) {
  if (!hasPreposition) {
    return 0;
  }
  if (isLeading) {
    return 3;
  }
  return mention.hasArticle || tokens[mention.start - 1].key === 'for' ? 2 : 0;
}

function scoreName(tokens, mention, surroundings, position) {
  const { before, after, followsPause, precedesPause } = surroundings;
  const score =
    STRENGTH_SCORES[mention.strength] -
    (1 - mention.similarity) * 10 +
    scoreNeighbor(before, followsPause) +
    scoreNeighbor(after, precedesPause) +
    (position.startsPhrase && position.endsPhrase ? 2 : 0) +
    (position.isLeading && position.precedesNarrative ? 2 : 0) +
    (mention.isWhole && !mention.isOrdinary ? 1.5 : 0) +
    (position.isAnnounced ? 3 : 0) +
    scorePreposition(tokens, mention, position);
  return Math.min(score, getMaxScore(mention, position));
}

function judgeName(tokens, candidate, getSurroundings) {
  const mention = hasMatterNoun(tokens, candidate, getSurroundings)
    ? { ...candidate, outerEnd: candidate.end + 1 }
    : candidate;
  const surroundings = getSurroundings(mention);
  const position = describePosition(tokens, mention, surroundings);
  if (
    startsInNarrative(mention, position) ||
    takesNarrativeWord(tokens, mention, position)
  ) {
    return null;
  }
  const isNamed = isNamingPosition(tokens, mention, position);
  const isRecognizable =
    mention.strength > STRENGTH.ordinaryWord &&
    mention.similarity >= MIN_EMBEDDED_SIMILARITY;
  return isNamed || isRecognizable
    ? {
        ...mention,
        ...surroundings,
        position,
        isNamed,
        score: isNamed ? scoreName(tokens, mention, surroundings, position) : 0,
      }
    : null;
}

/**
 * Returns the names in tokens, in order and without overlaps. A name whose
 * isNamed is false is embedded in the narrative, as in "call with Harbor Co".
 */
export function selectNames(tokens, candidates, getSurroundings) {
  const names = candidates
    .map(candidate => judgeName(tokens, candidate, getSurroundings))
    .filter(Boolean);
  const isTaken = tokens.map(() => false);
  const longestFirst = orderBy(
    names,
    [
      name => name.isNamed || name.strength === STRENGTH.whole,
      name => name.end - name.start,
      'score',
    ],
    ['desc', 'desc', 'desc'],
  );
  const selectedNames = longestFirst.filter(({ start, end }) => {
    const isFree = !isTaken.slice(start, end).includes(true);
    if (isFree) {
      isTaken.fill(true, start, end);
    }
    return isFree;
  });
  return sortBy(selectedNames, 'start');
}
