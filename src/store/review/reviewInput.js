import { getParsedFields } from '../../domain/entries/draft';
import { selectToday } from '../device/deviceSlice';
import { selectEntryParser } from '../drafts/entryParserSelectors';
import { reviewNewDrafts } from './openReview';

function hasDateSpan({ spans }) {
  return spans.some(span => span.type === 'date');
}

/** defaultDate is the day shown on Log. It applies when the text names no date and starts no timer. */
function reviewParsedText({ text, source, defaultDate }, parseText) {
  return (dispatch, getState) => {
    const today = selectToday(getState());
    const parsedDrafts = parseText(selectEntryParser(getState()), today);
    // A spoken "today" covers the entries that follow it.
    const isTodayNamed = parsedDrafts.some(
      draft => draft.date === today && hasDateSpan(draft),
    );
    const usesDefaultDate = draft =>
      draft.date === today && !isTodayNamed && !draft.startsTimer;
    const fieldsList = parsedDrafts.map(parsedDraft => ({
      ...getParsedFields(parsedDraft, text),
      source,
      date: usesDefaultDate(parsedDraft)
        ? (defaultDate ?? today)
        : parsedDraft.date,
    }));
    dispatch(reviewNewDrafts(fieldsList));
  };
}

export function reviewTranscript({ text, defaultDate }) {
  return reviewParsedText(
    { text, source: 'voice', defaultDate },
    (parser, today) => parser.parseTranscript(text, { today }),
  );
}

export function reviewFieldText({ text, expandedSpans, defaultDate }) {
  return reviewParsedText(
    { text, source: 'text', defaultDate },
    (parser, today) => parser.parseFieldText(text, { today, expandedSpans }),
  );
}
