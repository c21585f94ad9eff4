import {
  createContext,
  useContext,
  useEffect,
  useId,
  useMemo,
  useState,
} from 'react';
import { AccessibilityInfo } from 'react-native';

const TOAST_DURATION_MS = 3000;
const ACTION_TOAST_DURATION_MS = 7000;

const ShowToastContext = createContext(null);
const ToastStateContext = createContext(null);

export function ToastProvider({ children }) {
  const [toast, setToast] = useState(null);
  const [hostIds, setHostIds] = useState([]);
  const toastState = useMemo(
    () => ({ toast, hostIds, setHostIds }),
    [toast, hostIds],
  );

  useEffect(() => {
    if (!toast) {
      return undefined;
    }
    AccessibilityInfo.announceForAccessibility(toast.message);
    const durationMs = toast.onAction
      ? ACTION_TOAST_DURATION_MS
      : TOAST_DURATION_MS;
    const timeoutId = setTimeout(() => setToast(null), durationMs);
    return () => clearTimeout(timeoutId);
  }, [toast]);

  return (
    <ShowToastContext value={setToast}>
      <ToastStateContext value={toastState}>{children}</ToastStateContext>
    </ShowToastContext>
  );
}

/** Returns showToast({ message, actionLabel, onAction }). actionLabel defaults to Undo; null hides the toast. */
export function useToast() {
  return useContext(ShowToastContext);
}

/** Returns the toast to the host that mounted last, because an open sheet covers the root host. */
export function useHostedToast() {
  const hostId = useId();
  const { toast, hostIds, setHostIds } = useContext(ToastStateContext);

  useEffect(() => {
    setHostIds(ids => [...ids, hostId]);
    return () => setHostIds(ids => ids.filter(id => id !== hostId));
  }, [hostId, setHostIds]);

  return hostIds.at(-1) === hostId ? toast : null;
}
