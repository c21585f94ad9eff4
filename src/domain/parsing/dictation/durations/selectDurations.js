import { skipPhrase } from '../../phrases';
import { APPROXIMATORS } from '../../wordLists/connectors';
import { CORRECTION_MARKERS } from '../../wordLists/grammarWords';
import {
  dropCorrected,
  linkCorrections,
  listWithCorrected,
} from '../corrections';
import {
  CERTAIN_DURATION_SCORE,
  MIN_DURATION_SCORE,
  scoreDuration,
} from './scoreDuration';

// "30 minutes, no, 2" means hours.
const MIN_CORRECTED_MINUTES = 5;

/** A correction is as sure as what it corrects, and has its unit: "20 minutes, no, 40". */
function applyCorrection(duration) {
  const mentions = listWithCorrected(duration);
  const score = Math.max(...mentions.map(mention => mention.score));
  if (!duration.corrects || score < MIN_DURATION_SCORE) {
    return duration;
  }
  const hours = duration.minutes / 60;
  const countsMinutes =
    duration.form === 'integer' &&
    hours >= MIN_CORRECTED_MINUTES &&
    mentions.some(mention => mention.countsMinutes);
  return {
    ...duration,
    minutes: countsMinutes ? hours : duration.minutes,
    score: Math.max(score, CERTAIN_DURATION_SCORE),
  };
}

/** Keeps the mentions that can be the time worked, each with its score. */
export function selectDurations(tokens, mentions, getSurroundings) {
  const scoredMentions = mentions.map(mention => ({
    ...mention,
    score: scoreDuration(tokens, mention, getSurroundings(mention)),
  }));
  // In "two, no, three hours" the first number has no unit yet; "Form 410, call it an hour" corrects nothing.
  const isCorrectable = ({ score, form, end }) =>
    score >= MIN_DURATION_SCORE ||
    (form === 'integer' &&
      skipPhrase(tokens, end, CORRECTION_MARKERS) >
        skipPhrase(tokens, end, APPROXIMATORS));
  return dropCorrected(linkCorrections(tokens, scoredMentions, isCorrectable))
    .map(applyCorrection)
    .filter(duration => duration.score >= MIN_DURATION_SCORE);
}
