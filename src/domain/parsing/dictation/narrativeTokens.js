/** Decides which tokens leave the narrative: the chosen fields and their connectors. */
import { skipPhrase, skipPhraseBackward } from '../phrases';
import {
  CONJUNCTIONS,
  GREETINGS,
  SIGN_OFFS,
  NARRATIVE_LEAD_INS,
  NARRATIVE_OPENINGS,
} from '../wordLists/connectors';
import { isConnector, skipPhrases } from './layout';

/** Returns the maximal ranges of tokens for which isMarked equals value. */
export function listRuns(isMarked, value) {
  const runs = [];
  isMarked.forEach((mark, index) => {
    if (mark !== value) {
      return;
    }
    if (isMarked[index - 1] === value) {
      runs[runs.length - 1].end = index + 1;
    } else {
      runs.push({ start: index, end: index + 1 });
    }
  });
  return runs;
}

export function markMentions(tokens, mentions) {
  const isMarked = tokens.map(() => false);
  mentions.forEach(({ outerStart, outerEnd }) =>
    isMarked.fill(true, outerStart, outerEnd),
  );
  return isMarked;
}

/** Skips clauses of connectors at the start of a run: "okay, so, …" or "… matter, …". */
function skipOpeningClauses(tokens, { start, end }) {
  let clauseEnd = start;
  for (
    let index = start;
    index < end && isConnector(tokens, index);
    index += 1
  ) {
    // A lone verb, as in "file, serve and calendar", is part of the narrative.
    const isVerb =
      index === start &&
      /^(?:file|record|log|mark|work|post)$/.test(tokens[index].key);
    if (tokens[index + 1].followsPause && !isVerb) {
      clauseEnd = index + 1;
    }
  }
  return clauseEnd;
}

/** Skips clauses of connectors that lead into the field after a run: "…, and that should go". */
function skipClosingClauses(tokens, { start, end }) {
  let clauseStart = end;
  for (
    let index = end - 1;
    index > start && isConnector(tokens, index);
    index -= 1
  ) {
    const isVerb =
      tokens[end].followsPause && /^(?:file|record)$/.test(tokens[end - 1].key);
    const startsClause =
      tokens[index].followsPause ||
      (/^(?:i|ive|id|im|lets|please|thats|okay|ok)$/.test(tokens[index].key) &&
        index < end - 1);
    if (startsClause && !isVerb) {
      clauseStart = index;
    }
  }
  return clauseStart;
}

/** Returns the start of the narrative in its first run, after "for" in "2 hours for drafting". */
function skipNarrativeLeadIn(tokens, start, hasProject) {
  const end = skipPhrase(tokens, start, NARRATIVE_LEAD_INS);
  const isOpening = skipPhrase(tokens, start, NARRATIVE_OPENINGS) > start;
  // Without a project, "on the Vandermeer matter" may be all that says whose work it was.
  const introducesName =
    !hasProject &&
    /^(?:on|for)$/.test(tokens[start].key) &&
    !/ing$/.test(tokens[end]?.key);
  return isOpening || introducesName ? start : end;
}

/** Returns, per token, whether it leaves the narrative along with mentions. */
export function markRemovedTokens(tokens, mentions) {
  const isRemoved = markMentions(tokens, mentions);
  if (mentions.length === 0) {
    return isRemoved;
  }
  const hasProject = mentions.some(mention => mention.type === 'project');
  const keptRuns = listRuns(isRemoved, false).filter(({ start, end }) =>
    tokens
      .slice(start, end)
      .some((_, offset) => !isConnector(tokens, start + offset)),
  );
  isRemoved.fill(true);
  keptRuns.forEach((run, runIndex) => {
    let start = skipOpeningClauses(tokens, run);
    let end =
      run.end < tokens.length ? skipClosingClauses(tokens, run) : run.end;
    if (runIndex === 0 && run.start > 0) {
      start = skipNarrativeLeadIn(tokens, start, hasProject);
    }
    if (runIndex === 0) {
      start = skipPhrases(tokens, start, GREETINGS);
    }
    if (
      end === tokens.length &&
      !/^(?:of|with|a|say|to)$/.test(tokens[end - 2]?.key)
    ) {
      end = skipPhraseBackward(tokens, end, SIGN_OFFS, start);
    }
    if (runIndex === keptRuns.length - 1 && run.end < tokens.length) {
      end = skipPhraseBackward(tokens, end, CONJUNCTIONS, start);
    }
    isRemoved.fill(false, start, end);
  });
  return isRemoved;
}
