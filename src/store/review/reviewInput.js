import { getParsedFields } from '../../domain/entries/draft';
import { selectToday } from '../device/deviceSlice';
import { selectEntryParser } from '../drafts/entryParserSelectors';
import { reviewNewDrafts } from './openReview';

/** defaultDate is the day shown on Log. It applies when the text names no date and starts no timer. */
function reviewParsedText({ text, source, defaultDate }, parseText) {
  return (dispatch, getState) => {
    const today = selectToday(getState());
    const parsedDrafts = parseText(selectEntryParser(getState()), today);
    const hasDateSpan = parsedDrafts.some(({ spans }) =>
      spans.some(span => span.type === 'date'),
    );
    const fieldsList = parsedDrafts.map(parsedDraft => ({
      ...getParsedFields(parsedDraft, text),
      source,
      date:
        hasDateSpan || parsedDraft.startsTimer
          ? parsedDraft.date
          : (defaultDate ?? today),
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

/**
 * Parses the text of the entry field. Text without any shorthand is read as a
 * dictation, since it may be the rest of an interrupted one or a plain sentence.
 */
export function reviewFieldText({ text, expandedSpans, defaultDate }) {
  return reviewParsedText(
    { text, source: 'text', defaultDate },
    (parser, today) => {
      const typedDrafts = parser.parseTypedEntry(text, {
        today,
        expandedSpans,
      });
      const [{ spans, warnings }] = typedDrafts;
      const hasShorthand =
        spans.length > 0 || warnings.length > 0 || expandedSpans.length > 0;
      return hasShorthand
        ? typedDrafts
        : parser.parseTranscript(text, { today });
    },
  );
}
