import Voice from '@react-native-voice/voice';
import noop from 'lodash-es/noop';
import { AppState } from 'react-native';
import { createTranscriptBuffer } from './transcriptBuffer';
import { bindVoiceEvents } from './voiceEvents';

export const SILENCE_TIMEOUT_MS = 30000;
export const FINAL_RESULT_TIMEOUT_MS = 2500;

// Apple advises at most 100 contextual strings.
const MAX_HINT_COUNT = 100;

/**
 * One dictation. The recognizer ends at a pause, so the session restarts it
 * until stop(). emit(event, payload) receives the Transcriber events.
 */
export function createSpeechSession({ locale, hints, emit }) {
  const transcript = createTranscriptBuffer();
  // 'pending', 'listening', 'stopping' or 'closed'.
  let status = 'pending';
  let timeoutId;
  let appStateSubscription;
  let releasePromise = Promise.resolve();

  function replaceTimeout(callback, delayMs) {
    clearTimeout(timeoutId);
    timeoutId = setTimeout(callback, delayMs);
  }

  /** Ends the session without an event, and resolves once the microphone is released. */
  function close() {
    if (status === 'listening' || status === 'stopping') {
      clearTimeout(timeoutId);
      appStateSubscription.remove();
      // A failed release has no remedy, and must not hide the transcript.
      releasePromise = Voice.destroy().catch(noop);
    }
    status = 'closed';
    return releasePromise;
  }

  function closeWithEvent(event, payload) {
    if (status !== 'closed') {
      close();
      emit(event, payload);
    }
  }

  function finish() {
    closeWithEvent('final', transcript.getText());
  }

  function fail(code) {
    closeWithEvent('error', { code, text: transcript.getText() });
  }

  function restartSilenceTimeout() {
    replaceTimeout(() => fail('timeout'), SILENCE_TIMEOUT_MS);
  }

  function startRecognizer() {
    return Voice.start(locale, {
      hints: hints.slice(0, MAX_HINT_COUNT),
      REQUEST_PERMISSIONS_AUTO: false,
    }).catch(() => fail('failed'));
  }

  function handleHypothesis(hypothesis) {
    const previousText = transcript.getText();
    transcript.setHypothesis(hypothesis);
    if (status === 'closed' || transcript.getText() === previousText) {
      return;
    }
    if (status === 'listening') {
      restartSilenceTimeout();
    }
    emit('partial', transcript.getText());
  }

  function handleRecognizerEnd() {
    transcript.commitSegment();
    if (status === 'listening') {
      startRecognizer();
    } else {
      finish();
    }
  }

  function handleClientError() {
    // Android raises it when stop() follows the end of speech; the result may still come.
    if (status !== 'stopping') {
      fail('failed');
    }
  }

  function handleLevel(level) {
    if (status === 'listening') {
      emit('level', level);
    }
  }

  function handleAppState(appState) {
    if (appState === 'background') {
      fail('interrupted');
    }
  }

  async function start() {
    if (status !== 'pending') {
      return;
    }
    status = 'listening';
    appStateSubscription = AppState.addEventListener('change', handleAppState);
    bindVoiceEvents({
      onHypothesis: handleHypothesis,
      onPause: transcript.markPause,
      onRecognizerEnd: handleRecognizerEnd,
      onLevel: handleLevel,
      onClientError: handleClientError,
      onError: fail,
    });
    restartSilenceTimeout();
    await startRecognizer();
  }

  async function stop() {
    if (status === 'pending') {
      finish();
    } else if (status === 'listening') {
      status = 'stopping';
      replaceTimeout(finish, FINAL_RESULT_TIMEOUT_MS);
      await Voice.stop().catch(finish);
    }
  }

  return { start, stop, close, fail };
}
