import {
  createContext,
  useContext,
  useEffect,
  useMemo,
  useRef,
  useState,
} from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'react-redux';
import { textAppended } from '../store/drafts/entryFieldSlice';
import { selectRecognizerHints } from '../store/drafts/entryParserSelectors';
import { selectLocale } from '../store/settings/settingsSlice';
import { useServices } from './ServicesContext';
import { useToast } from './ToastContext';

const DictationContext = createContext(null);

/**
 * Shares one dictation between the mic on Log and the listening panel, which
 * is rendered above the tab bar. A modal would end the touch that holds the mic.
 */
export function DictationProvider({ children }) {
  const { t } = useTranslation();
  const store = useStore();
  const showToast = useToast();
  const { transcriber, haptics } = useServices();
  const [session, setSession] = useState(null);

  // Touch events can arrive faster than renders, so the controls read the session from a ref.
  const sessionRef = useRef(null);
  const heardTextRef = useRef('');

  const controls = useMemo(() => {
    function updateSession(nextSession) {
      sessionRef.current = nextSession;
      setSession(nextSession);
    }

    return {
      end: () => updateSession(null),
      start({ isHeld }) {
        if (!sessionRef.current) {
          updateSession({ status: isHeld ? 'held' : 'handsFree' });
          heardTextRef.current = '';
          haptics.play('micStart');
          transcriber.start(selectLocale(store.getState()), {
            hints: selectRecognizerHints(store.getState()),
          });
        }
      },
      continueHandsFree() {
        if (sessionRef.current?.status === 'held') {
          updateSession({ status: 'handsFree' });
        }
      },
      stop() {
        if (sessionRef.current && sessionRef.current.status !== 'finishing') {
          updateSession({ status: 'finishing' });
          haptics.play('micStop');
          transcriber.stop();
        }
      },
      cancel() {
        if (sessionRef.current) {
          updateSession(null);
          haptics.play('micStop');
          transcriber.cancel();
          const text = heardTextRef.current;
          if (text !== '') {
            showToast({
              message: t('log.dictation.cancelled'),
              onAction: () => store.dispatch(textAppended(text)),
            });
          }
        }
      },
    };
  }, [haptics, showToast, store, t, transcriber]);

  useEffect(() => {
    const removeListeners = [
      transcriber.addListener('partial', text => {
        heardTextRef.current = text;
      }),
      transcriber.addListener('final', controls.end),
      transcriber.addListener('error', controls.end),
    ];
    return () => {
      removeListeners.forEach(removeListener => removeListener());
      controls.cancel();
    };
  }, [controls, transcriber]);

  const dictation = useMemo(
    () => ({ session, ...controls }),
    [session, controls],
  );
  return <DictationContext value={dictation}>{children}</DictationContext>;
}

/** session is null, or `{ status }` with status 'held', 'handsFree' or 'finishing'. */
export function useDictation() {
  return useContext(DictationContext);
}
