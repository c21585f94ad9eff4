import { useEffect, useMemo, useRef, useState } from 'react';
import { useSelector, useStore } from 'react-redux';
import { applySuggestion, getSuggestions } from '../domain/parsing/suggestions';
import { applyTextEdit } from '../domain/triggerWords/inlineExpansion';
import { selectClientsById } from '../store/projects/projectSelectors';
import { selectOpenProjectsByRecency } from '../store/projects/selectRecentProjects';
import { selectTriggerWords } from '../store/triggerWords/triggerWordSelectors';

/**
 * Expands trigger words in a TextInput and suggests completions at its cursor.
 * onChange receives the next `{ text, expandedSpans }`.
 */
export function useShorthandInput({
  text,
  expandedSpans,
  startsAtEnd = false,
  onChange,
}) {
  const store = useStore();
  const triggerWords = useSelector(selectTriggerWords);
  const [reportedCursorIndex, setReportedCursorIndex] = useState(Infinity);
  const [selection, setSelection] = useState(
    startsAtEnd ? { start: text.length, end: text.length } : undefined,
  );
  const staleCursorIndexRef = useRef(null);
  const cursorIndex = Math.min(reportedCursorIndex, text.length);

  // The selection is set for one render only, so that the user can move the cursor afterwards.
  useEffect(() => setSelection(undefined), [selection]);

  const suggestions = useMemo(() => {
    const state = store.getState();
    return text === ''
      ? []
      : getSuggestions({
          text,
          cursorIndex,
          triggerWords,
          projects: selectOpenProjectsByRecency(state),
          clientsById: selectClientsById(state),
        });
  }, [text, cursorIndex, triggerWords, store]);

  function commitEdit(edit) {
    onChange({ text: edit.text, expandedSpans: edit.expandedSpans });
    if (edit.cursorIndex !== null) {
      setReportedCursorIndex(edit.cursorIndex);
      setSelection({ start: edit.cursorIndex, end: edit.cursorIndex });
    }
  }

  const editText = nextText =>
    applyTextEdit({
      previousText: text,
      text: nextText,
      expandedSpans,
      triggerWords,
    });

  function handleChangeText(nextText) {
    const edit = editText(nextText);
    const addedLength = edit.text.length - nextText.length;
    staleCursorIndexRef.current =
      edit.cursorIndex === null ? null : edit.cursorIndex - addedLength;
    commitEdit(edit);
  }

  // After an expansion, iOS still reports the cursor of the text before it.
  function handleSelectionChange({ nativeEvent }) {
    if (nativeEvent.selection.end !== staleCursorIndexRef.current) {
      setReportedCursorIndex(nativeEvent.selection.end);
    }
    staleCursorIndexRef.current = null;
  }

  /** Types `;`, `@` or `#` at the cursor, after a space when it would touch a word. */
  function insertPrefix(prefix) {
    const textBefore = text.slice(0, cursorIndex);
    const textAfter = text.slice(cursorIndex);
    const edit = editText(
      textBefore + (/\S$/.test(textBefore) ? ' ' : '') + prefix + textAfter,
    );
    commitEdit({ ...edit, cursorIndex: edit.text.length - textAfter.length });
  }

  return {
    suggestions,
    insertPrefix,
    selectSuggestion: suggestion =>
      commitEdit(
        applySuggestion({ text, suggestion, expandedSpans, triggerWords }),
      ),
    inputProps: {
      value: text,
      selection,
      onChangeText: handleChangeText,
      onSelectionChange: handleSelectionChange,
    },
  };
}
