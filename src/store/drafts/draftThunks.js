import { getProjectChanges } from '../../domain/entries/draft';
import { getNarrativeChanges } from '../../domain/entries/draftNarrative';
import { getNameKey } from '../../domain/text/normalizeText';
import { applyTextEdit } from '../../domain/triggerWords/inlineExpansion';
import { selectSettings } from '../settings/settingsSlice';
import { selectTriggerWords } from '../triggerWords/triggerWordSelectors';
import { draftChanged, selectDraft, selectDrafts } from './draftsSlice';

/** field is the narrative's next `{ text, expandedSpans }`. */
export function changeNarrative(draftId, field) {
  return (dispatch, getState) => {
    const { roundingMin } = selectSettings(getState());
    dispatch(
      draftChanged({
        id: draftId,
        ...getNarrativeChanges(
          selectDraft(getState(), draftId),
          field,
          roundingMin,
        ),
      }),
    );
  };
}

/** Expands a trigger word that the user typed last, as the space after it would have. */
export function expandFinalTriggerWord(draftId) {
  return (dispatch, getState) => {
    const { narrative, expandedSpans, initial } = selectDraft(
      getState(),
      draftId,
    );
    if (narrative !== initial.narrative) {
      const triggerWords = selectTriggerWords(getState());
      const edit = applyTextEdit({
        previousText: narrative,
        text: `${narrative} `,
        expandedSpans,
        triggerWords,
      });
      dispatch(
        changeNarrative(draftId, { ...edit, text: edit.text.trimEnd() }),
      );
    }
  };
}

/** Sets the project of a draft, and of each other draft that waits on the same unmatched name. */
export function chooseProject(draftId, projectId) {
  return (dispatch, getState) => {
    const { unmatchedName } = selectDraft(getState(), draftId);
    const hasSameName = draft =>
      unmatchedName &&
      !draft.projectId &&
      getNameKey(draft.unmatchedName ?? '') === getNameKey(unmatchedName);
    for (const draft of selectDrafts(getState())) {
      if (draft.id === draftId || hasSameName(draft)) {
        dispatch(
          draftChanged({
            id: draft.id,
            ...getProjectChanges(draft, projectId),
          }),
        );
      }
    }
  };
}
