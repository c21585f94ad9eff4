/** Ranks the names of one entry. Only the differences between scores matter. */
import { EDGE, isField } from '../layout';
import { STRENGTH } from './nameCandidates';

const STRENGTH_SCORES = {
  [STRENGTH.ordinaryWord]: 0,
  [STRENGTH.ordinaryWords]: 2,
  [STRENGTH.distinctive]: 3.5,
  [STRENGTH.whole]: 5,
};

const SCORES = {
  wholeProperName: 1.5,
  perSimilarity: 10,
  besideField: 3,
  besideEdge: 1.5,
  besidePause: 1,
  ownPhrase: 2,
  leadsNarrative: 2,
  announced: 3,
  leadingPreposition: 3,
  trailingPreposition: 2,
  topicPreposition: -1,
};

// Above a bare whole name at the end of the entry, and below one after "for".
const MAX_OPEN_ENDED_SCORE = 7.5;

function scoreSide(neighbor, hasPause) {
  if (isField(neighbor) && neighbor.type !== 'project') {
    return SCORES.besideField;
  }
  return (
    (neighbor === EDGE ? SCORES.besideEdge : 0) +
    (hasPause ? SCORES.besidePause : 0)
  );
}

/** A bare "on" after the narrative often gives its topic, as in "hearing on cash collateral". */
function scorePreposition(tokens, { start, hasArticle, position }) {
  if (!position.hasPreposition) {
    return 0;
  }
  if (position.isLeading) {
    return SCORES.leadingPreposition;
  }
  return hasArticle || position.isAnnounced || tokens[start - 1].key === 'for'
    ? SCORES.trailingPreposition
    : SCORES.topicPreposition;
}

/** Part of a name outranks a whole name only after "2 hours on" or "charge it to". */
function getMaxScore({ isWhole, strength, position, surroundings }) {
  if (isWhole || position.isAnnounced) {
    return Infinity;
  }
  const followsName = surroundings.before?.type === 'project';
  if (position.isLeading && position.hasPreposition && !followsName) {
    return position.endsPhrase || position.precedesVerb
      ? Infinity
      : MAX_OPEN_ENDED_SCORE;
  }
  // Both results are below the lowest score of a whole name.
  return strength + (position.isLeading ? 1.5 : 0.5);
}

export function scoreName(tokens, name) {
  const { position, surroundings } = name;
  const score =
    STRENGTH_SCORES[name.strength] +
    (name.isWhole && !name.isOrdinary ? SCORES.wholeProperName : 0) -
    (1 - name.similarity) * SCORES.perSimilarity +
    scoreSide(surroundings.before, surroundings.followsPause) +
    scoreSide(surroundings.after, surroundings.precedesPause) +
    (position.startsPhrase && position.endsPhrase ? SCORES.ownPhrase : 0) +
    (position.isLeading && position.precedesNarrative
      ? SCORES.leadsNarrative
      : 0) +
    (position.isAnnounced ? SCORES.announced : 0) +
    scorePreposition(tokens, name);
  return Math.min(score, getMaxScore(name));
}
