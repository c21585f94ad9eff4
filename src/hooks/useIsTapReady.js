import { useEffect, useState } from 'react';

// Android's double-tap timeout.
const DOUBLE_TAP_MS = 300;

/** False from mount, and from each change of resetKey, until the second tap of a double tap has passed. */
export function useIsTapReady(resetKey) {
  const [ready, setReady] = useState(null);
  useEffect(() => {
    const timeoutId = setTimeout(() => setReady({ resetKey }), DOUBLE_TAP_MS);
    return () => {
      clearTimeout(timeoutId);
      setReady(null);
    };
  }, [resetKey]);
  return ready !== null && ready.resetKey === resetKey;
}
