import { useEffect, useState } from 'react';
import { useSelector, useStore } from 'react-redux';
import { summarizeImport } from '../../domain/importing/summarizeImport';
import {
  selectImportPreview,
  selectImportWorkspace,
} from '../../store/importing/importSelectors';

// Typing goes undisturbed, and the progress indicator is drawn before parsing blocks the thread.
const PREVIEW_DELAY_MS = 200;

/**
 * Parses the input after a pause. While isPending, preview is that of the
 * previous edit, or null when the whole text was replaced.
 * @param input `{ text, preferredDateOrder, revision }`
 * @returns `{ preview, isPending }`; preview joins parseImport and summarizeImport.
 */
export function useImportPreview(input) {
  const store = useStore();
  const workspace = useSelector(selectImportWorkspace);
  const [result, setResult] = useState(null);

  useEffect(() => {
    const timeoutId = setTimeout(() => {
      const { text, preferredDateOrder } = input;
      const preview = selectImportPreview(
        store.getState(),
        text,
        preferredDateOrder,
      );
      setResult({
        input,
        preview: { ...preview, ...summarizeImport(preview) },
      });
    }, PREVIEW_DELAY_MS);
    return () => clearTimeout(timeoutId);
  }, [input, store, workspace]);

  const isSameRevision = result?.input.revision === input.revision;
  return {
    preview:
      input.text && isSameRevision && result.input.text ? result.preview : null,
    isPending: input.text !== '' && result?.input !== input,
  };
}
