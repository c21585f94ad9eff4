import { createContext, useContext, useEffect } from 'react';

export const SheetEditsContext = createContext(null);

/** Makes the enclosing Sheet ask before it closes while a page has unsaved edits. */
export function useSheetEdits(hasEdits) {
  const setHasEdits = useContext(SheetEditsContext);
  useEffect(() => {
    setHasEdits(hasEdits);
    return () => setHasEdits(false);
  }, [hasEdits, setHasEdits]);
}
