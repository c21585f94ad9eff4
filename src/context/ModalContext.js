import { createContext, useContext, useEffect, useState } from 'react';

const ModalCountContext = createContext(0);
const SetModalCountContext = createContext(null);

/** Counts the sheets and dialogs on screen, because iOS refuses to present a modal beside another. */
export function ModalProvider({ children }) {
  const [modalCount, setModalCount] = useState(0);
  return (
    <SetModalCountContext value={setModalCount}>
      <ModalCountContext value={modalCount}>{children}</ModalCountContext>
    </SetModalCountContext>
  );
}

export function useModalCount() {
  return useContext(ModalCountContext);
}

/** Counts the caller as a modal while isPresented. */
export function useModalRegistration(isPresented) {
  const setModalCount = useContext(SetModalCountContext);
  useEffect(() => {
    if (!isPresented) {
      return undefined;
    }
    setModalCount(count => count + 1);
    return () => setModalCount(count => count - 1);
  }, [isPresented, setModalCount]);
}
