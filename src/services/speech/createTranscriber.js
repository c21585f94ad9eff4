import Voice from '@react-native-voice/voice';
import { SUPPORTED_LOCALES } from '../../domain/settings/locales';
import { createSpeechSession } from './speechSession';

/**
 * The method exists only in the patched library. Without the patch, audio could
 * reach Apple or Google, so dictation counts as unavailable.
 */
async function isAvailable() {
  if (!Voice.isOnDeviceRecognitionAvailable) {
    return false;
  }
  return Voice.isOnDeviceRecognitionAvailable(SUPPORTED_LOCALES).catch(
    () => false,
  );
}

/** Creates the Transcriber service on the phone's on-device recognizer. */
export function createTranscriber() {
  const subscriptions = new Set();
  let activeSession = null;
  // Releasing the recognizer also removes its event handlers, so start() waits for it.
  let releasePromise = Promise.resolve();

  function emit(event, payload) {
    for (const subscription of [...subscriptions]) {
      if (subscription.event === event) {
        subscription.listener(payload);
      }
    }
  }

  function addListener(event, listener) {
    const subscription = { event, listener };
    subscriptions.add(subscription);
    return () => {
      subscriptions.delete(subscription);
    };
  }

  async function cancel() {
    releasePromise = Promise.all([releasePromise, activeSession?.close()]);
    await releasePromise;
  }

  async function start(locale, { hints = [] } = {}) {
    const previousRelease = cancel();
    const session = createSpeechSession({ locale, hints, emit });
    activeSession = session;
    await previousRelease;
    if (await isAvailable()) {
      await session.start();
    } else {
      session.fail('failed');
    }
  }

  async function stop() {
    await activeSession?.stop();
  }

  return {
    isAvailable,
    start,
    stop,
    cancel,
    downloadModel: locale => Voice.downloadModel(locale),
    addListener,
  };
}
