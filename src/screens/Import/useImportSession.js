import uniqueId from 'lodash-es/uniqueId';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { useDispatch } from 'react-redux';
import { useServices } from '../../context/ServicesContext';
import { useToast } from '../../context/ToastContext';
import {
  getErrorText,
  replaceRowText,
} from '../../domain/importing/editImportText';
import { summarizeImport } from '../../domain/importing/summarizeImport';
import { useBlockingTask } from '../../hooks/useBlockingTask';
import { useConfirmDiscard } from '../../hooks/useConfirmDiscard';
import { useFormatter } from '../../hooks/useFormatter';
import { commitImport, undoImport } from '../../store/importing/importThunks';

/**
 * Holds the text and the imports made on this visit, which undo newest first.
 * input.revision changes when the whole text is replaced rather than edited.
 */
export function useImportSession() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { haptics } = useServices();
  const showToast = useToast();
  const confirmDiscard = useConfirmDiscard();
  const { formatCount } = useFormatter();
  const [isImporting, runImport] = useBlockingTask();
  const [isUndoing, runUndo] = useBlockingTask();
  const [imports, setImports] = useState([]);
  const [input, setInput] = useState({
    text: '',
    preferredDateOrder: null,
    revision: null,
  });
  const lastImport = imports.at(-1);
  const hasNewText = input.text !== '' && input.text !== lastImport?.errorText;

  function changeInput(changes) {
    // A toast's Undo restores older text, which would overwrite this change.
    showToast(null);
    setInput(current => ({ ...current, ...changes }));
  }

  function replaceText(text, preferredDateOrder = null) {
    changeInput({ text, preferredDateOrder, revision: uniqueId() });
  }

  function restoreInput({ text, preferredDateOrder }) {
    replaceText(text, preferredDateOrder);
  }

  function clearText() {
    replaceText('');
    showToast({
      message: t('importing.cleared'),
      onAction: () => restoreInput(input),
    });
  }

  function editText(text) {
    if (text === '') {
      replaceText('');
    } else {
      changeInput({ text });
    }
  }

  /** line is a preview row or its header. An empty lineText removes it, with Undo. */
  function editLine(line, lineText) {
    editText(replaceRowText(input.text, line, lineText));
    if (lineText === '') {
      showToast({
        message: t('importing.edit.removed', {
          line: formatCount(line.lineNumber),
        }),
        onAction: () => restoreInput(input),
      });
    }
  }

  function saveValidRows() {
    const { preview, savedRecords } = dispatch(
      commitImport(input.text, input.preferredDateOrder),
    );
    const errorText = getErrorText(preview.rows);
    const summary = summarizeImport(preview);
    setImports([...imports, { input, savedRecords, errorText, summary }]);
    // The imported rows may have been the only evidence of the date order.
    replaceText(errorText, preview.dateOrder?.order);
    haptics.play('save');
  }

  function removeLastImport() {
    dispatch(undoImport(lastImport.savedRecords));
    setImports(imports.slice(0, -1));
    restoreInput(lastImport.input);
    showToast({ message: t('importing.undone') });
  }

  function importRows() {
    Keyboard.dismiss();
    runImport(saveValidRows);
  }

  /** Undo puts the imported text back, so it asks before replacing newer text. */
  async function undoLastImport() {
    if (!hasNewText || (await confirmDiscard())) {
      runUndo(removeLastImport);
    }
  }

  return {
    input,
    isImporting,
    isUndoing,
    summary: lastImport?.summary,
    editText,
    editLine,
    setDateOrder: preferredDateOrder => changeInput({ preferredDateOrder }),
    replaceText,
    clearText,
    importRows,
    undoLastImport,
  };
}
