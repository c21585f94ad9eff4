/** Decides which tokens leave the narrative: the chosen fields and their connectors. */
import range from 'lodash-es/range';
import { skipPhrase, skipPhraseBackward } from '../phrases';
import { getPreviousKey } from '../tokens';
import {
  CLAUSE_STARTERS,
  CONJUNCTIONS,
  GREETINGS,
  NARRATIVE_CONNECTOR_WORDS,
  NARRATIVE_LABELS,
  NARRATIVE_LEAD_INS,
  NARRATIVE_OPENINGS,
  SIGN_OFFS,
} from '../wordLists/connectors';
import { DETERMINERS, PREPOSITIONS } from '../wordLists/grammarWords';
import { DOCUMENT_VERBS } from '../wordLists/narrativeWords';
import { isConnector, skipPhrases } from './layout';
import { listRuns, markMentions, markRanges } from './tokenRanges';
import { isPastTense, isVerbForm } from './wordClasses';

/** Skips the clauses of connectors at the start of a run, as in "okay, so, …". "File, serve and …" has none. */
function skipOpeningClauses(tokens, { start, end }) {
  let clauseEnd = start;
  for (
    let index = start;
    index < end - 1 && isConnector(tokens, index);
    index += 1
  ) {
    const isVerb =
      index === start && NARRATIVE_CONNECTOR_WORDS.has(tokens[index].key);
    if (tokens[index + 1].followsPause && !isVerb) {
      clauseEnd = index + 1;
    }
  }
  return clauseEnd;
}

/** Skips the clauses of connectors that lead into the field after a run, as in "…, and that should go". */
function skipClosingClauses(tokens, { start, end }) {
  const endsOnVerb =
    ['file', 'record'].includes(tokens[end - 1].key) &&
    (tokens[end].followsPause || tokens[end - 2]?.key === 'and');
  let clauseStart = end;
  for (
    let index = end - 1;
    index > start && isConnector(tokens, index);
    index -= 1
  ) {
    const { key, followsPause } = tokens[index];
    if (followsPause || (CLAUSE_STARTERS.has(key) && index < end - 1)) {
      clauseStart = index;
    }
  }
  return endsOnVerb ? end : clauseStart;
}

/** Skips "to" in "2 hours to draft" and "note" in "note, called client". */
function skipNarrativeLabel(tokens, start) {
  const end = skipPhrase(tokens, start, NARRATIVE_LABELS);
  const next = tokens[end];
  return next &&
    (next.followsPause || DOCUMENT_VERBS.has(next.key) || isPastTense(next.key))
    ? end
    : start;
}

/** Skips "for" in "2 hours for drafting". */
function skipNarrativeLeadIn(tokens, start, hasProject) {
  const end = skipPhrase(tokens, start, NARRATIVE_LEAD_INS);
  const isOpening = skipPhrase(tokens, start, NARRATIVE_OPENINGS) > start;
  // Without a project, "on the Vandermeer matter" may be all that says whose work it was.
  const introducesName =
    !hasProject &&
    ['on', 'for'].includes(tokens[start].key) &&
    !isVerbForm(tokens[end]?.key ?? '');
  return isOpening || introducesName
    ? start
    : Math.max(end, skipNarrativeLabel(tokens, start));
}

/** Skips a final "thanks", but not that of "letter of thanks". */
function skipSignOff(tokens, start) {
  const signOffStart = skipPhraseBackward(
    tokens,
    tokens.length,
    SIGN_OFFS,
    start,
  );
  const previousKey = getPreviousKey(tokens, signOffStart);
  return PREPOSITIONS.has(previousKey) || DETERMINERS.has(previousKey)
    ? tokens.length
    : signOffStart;
}

function trimRun(tokens, run, { isFirst, isLast, hasProject }) {
  let start = skipOpeningClauses(tokens, run);
  if (isFirst) {
    const leadInEnd =
      run.start > 0 ? skipNarrativeLeadIn(tokens, start, hasProject) : start;
    start = skipPhrases(tokens, leadInEnd, GREETINGS);
  }
  if (run.end === tokens.length) {
    return { start, end: skipSignOff(tokens, start) };
  }
  const end = skipClosingClauses(tokens, run);
  return {
    start,
    end: isLast ? skipPhraseBackward(tokens, end, CONJUNCTIONS, start) : end,
  };
}

/** Returns the runs of tokens between mentions that say something about the work. */
function listNarrativeRuns(tokens, mentions) {
  const runs = listRuns(markMentions(tokens, mentions), false);
  const narrativeRuns = runs.filter(
    ({ start, end }) =>
      !range(start, end).every(index => isConnector(tokens, index)),
  );
  // A whole narrative can consist of connector words: "mark up", "file work".
  return narrativeRuns.length > 0
    ? narrativeRuns
    : runs.filter(
        ({ start, end }) =>
          end === tokens.length &&
          NARRATIVE_CONNECTOR_WORDS.has(tokens[start].key),
      );
}

/** Returns, per token, whether it stays in the narrative when mentions leave it. */
export function markNarrativeTokens(tokens, mentions) {
  if (mentions.length === 0) {
    return tokens.map(() => true);
  }
  const hasProject = mentions.some(mention => mention.type === 'project');
  const runs = listNarrativeRuns(tokens, mentions);
  return markRanges(
    tokens,
    runs.map((run, index) =>
      trimRun(tokens, run, {
        isFirst: index === 0,
        isLast: index === runs.length - 1,
        hasProject,
      }),
    ),
  );
}
