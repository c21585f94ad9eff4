import orderBy from 'lodash-es/orderBy';
import sortBy from 'lodash-es/sortBy';
import {
  dropCorrected,
  linkCorrections,
  listWithCorrected,
} from '../corrections';
import { hasMark } from '../tokenRanges';
import { STRENGTH, keepIfAny } from './nameCandidates';
import { locateName } from './namePosition';
import { isNamingPosition, overlapsNarrative } from './namingRules';
import { scoreName } from './scoreName';

const MIN_EMBEDDED_SIMILARITY = 0.85;

function judgeName(tokens, name) {
  const isNamed = isNamingPosition(tokens, name);
  return { ...name, isNamed, score: isNamed ? scoreName(tokens, name) : 0 };
}

function isRecognizable({ isNamed, strength, similarity }) {
  return (
    isNamed ||
    (strength > STRENGTH.ordinaryWord && similarity >= MIN_EMBEDDED_SIMILARITY)
  );
}

/** Among overlapping names, keeps the longest that is named or whole. */
function dropOverlaps(tokens, names) {
  const isTaken = tokens.map(() => false);
  const keptNames = [];
  const rankedNames = orderBy(
    names,
    [
      name => name.isNamed || name.strength === STRENGTH.whole,
      'wordCount',
      name => name.end - name.start,
      'score',
    ],
    ['desc', 'desc', 'desc', 'desc'],
  );
  for (const name of rankedNames) {
    if (!hasMark(isTaken, name)) {
      isTaken.fill(true, name.start, name.end);
      keptNames.push(name);
    }
  }
  return sortBy(keptNames, 'start');
}

/**
 * A correction takes the position of the name that it corrects. It replaces
 * only its own half of "cost reduction for Nordvik, sorry, for 3Rivers".
 */
function applyCorrection(name) {
  if (!name.corrects) {
    return name;
  }
  const { firstPart, lastPart } = name.corrects;
  const keptPart = [firstPart, lastPart].find(
    part => part && part.isClientOnly !== name.isClientOnly,
  );
  const projects = keepIfAny(name.projects, project =>
    keptPart?.projects.includes(project),
  );
  return {
    ...name,
    projects,
    isNamed: true,
    score: Math.max(...listWithCorrected(name).map(other => other.score)),
  };
}

/**
 * Returns the names in tokens, in order and without overlaps. A name whose
 * isNamed is false is embedded in the narrative, as in "call with Harbor Co".
 */
export function selectNames(tokens, mentions, getSurroundings) {
  const names = mentions
    .map(mention => locateName(tokens, mention, getSurroundings))
    .filter(name => !overlapsNarrative(tokens, name))
    .map(name => judgeName(tokens, name))
    .filter(isRecognizable);
  return dropCorrected(
    linkCorrections(tokens, dropOverlaps(tokens, names), name => name.isNamed),
  ).map(applyCorrection);
}
