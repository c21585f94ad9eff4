import { getControl, getFault } from './controls';

const WORD_INTERVAL_MS = 260;
const LEVEL_INTERVAL_MS = 60;
const WORDS_BEFORE_INTERRUPTION = 5;

/** A Transcriber that plays the panel's dictation word by word. Stopping early still delivers all of it. */
export function createPreviewTranscriber() {
  const eventTarget = new EventTarget();
  let intervalIds = [];

  function emit(event, detail) {
    eventTarget.dispatchEvent(new CustomEvent(event, { detail }));
  }

  function endSession() {
    intervalIds.forEach(clearInterval);
    intervalIds = [];
  }

  function playDictation() {
    const words = getControl('dictation').split(' ');
    const fault = getFault('speechFault');
    let wordCount = 0;

    function playNextWord() {
      if (
        fault &&
        (fault !== 'interrupted' || wordCount === WORDS_BEFORE_INTERRUPTION)
      ) {
        endSession();
        emit('error', {
          code: fault,
          text: words.slice(0, wordCount).join(' '),
        });
        return;
      }
      wordCount += 1;
      emit('partial', words.slice(0, wordCount).join(' '));
    }

    const playLevel = () =>
      emit('level', Math.random() * (wordCount <= words.length ? 1 : 0.1));
    intervalIds = [
      setInterval(playNextWord, WORD_INTERVAL_MS),
      setInterval(playLevel, LEVEL_INTERVAL_MS),
    ];
  }

  return {
    isAvailable: async () => getControl('microphone') !== 'unsupported',
    start: async () => playDictation(),
    async stop() {
      endSession();
      emit('final', getControl('dictation'));
    },
    cancel: async () => endSession(),
    async downloadModel() {},
    addListener(event, listener) {
      const handleEvent = ({ detail }) => listener(detail);
      eventTarget.addEventListener(event, handleEvent);
      return () => eventTarget.removeEventListener(event, handleEvent);
    },
  };
}
