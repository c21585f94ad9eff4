import words from 'lodash-es/words';

/**
 * After a pause, iOS either restarts from empty text or repeats the utterance,
 * possibly with corrections. A repetition contains most of its words.
 */
function repeatsUtterance(hypothesis, utterance) {
  const hypothesisWords = new Set(words(hypothesis.toLowerCase()));
  const utteranceWords = words(utterance.toLowerCase());
  const sharedWords = utteranceWords.filter(word => hypothesisWords.has(word));
  return sharedWords.length > utteranceWords.length / 2;
}

/** Joins the recognizer's hypotheses into one transcript across pauses and restarts. */
export function createTranscriptBuffer() {
  const segments = [];
  let currentText = '';
  let hasPaused = false;

  /** Makes the current text permanent; the next hypothesis is appended to it. */
  function commitSegment() {
    segments.push(currentText);
    currentText = '';
    hasPaused = false;
  }

  /** Replaces the current text. Both platforms can end a segment with an empty hypothesis. */
  function setHypothesis(hypothesis = '') {
    if (hypothesis.trim() === '') {
      return;
    }
    if (hasPaused && !repeatsUtterance(hypothesis, currentText)) {
      commitSegment();
    }
    currentText = hypothesis.trim();
    hasPaused = false;
  }

  function markPause() {
    hasPaused = true;
  }

  function getText() {
    return [...segments, currentText].filter(Boolean).join(' ');
  }

  return { setHypothesis, markPause, commitSegment, getText };
}
