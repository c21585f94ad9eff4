import Voice from '@react-native-voice/voice';
import clamp from 'lodash-es/clamp';
import { Platform } from 'react-native';

// Android's codes are the ERROR_ constants of SpeechRecognizer.
const ERROR_CODE_BY_NATIVE_CODE = {
  3: 'interrupted',
  9: 'permission',
  12: 'unsupportedLocale',
  13: 'modelMissing',
  audio: 'interrupted',
  interrupted: 'interrupted',
  permission: 'permission',
  on_device_unavailable: 'unsupportedLocale',
};
const ANDROID_CLIENT_ERROR = '5';
const ANDROID_NO_SPEECH_ERRORS = ['6', '7'];
// iOS puts the NSError code at the start of the message.
const IOS_NO_SPEECH_PATTERN = /^(203|1110)\//;

// Android reports decibels from about -2 to 10.
const ANDROID_VOLUME_RANGE = { min: -2, max: 10 };
const IOS_VOLUME_RANGE = { min: 0, max: 10 };

function normalizeVolume(volume, { min, max }) {
  return clamp((volume - min) / (max - min), 0, 1);
}

function isNoSpeechError({ code, message }) {
  return (
    ANDROID_NO_SPEECH_ERRORS.includes(code) ||
    (code === 'recognition_fail' && IOS_NO_SPEECH_PATTERN.test(message))
  );
}

function bindAndroidEvents(handlers) {
  Voice.onSpeechPartialResults = ({ value }) => handlers.onHypothesis(value[0]);
  Voice.onSpeechResults = ({ value }) => {
    handlers.onHypothesis(value[0]);
    handlers.onRecognizerEnd();
  };
  Voice.onSpeechVolumeChanged = ({ value }) =>
    handlers.onLevel(normalizeVolume(value, ANDROID_VOLUME_RANGE));
}

function bindIosEvents(handlers) {
  Voice.onSpeechResults = ({ value }) => handlers.onHypothesis(value[0]);
  Voice.onSpeechRecognized = ({ isSegmentEnd }) => {
    if (isSegmentEnd) {
      handlers.onPause();
    }
  };
  // Follows the final result, and also a task that ends without one.
  Voice.onSpeechEnd = () => handlers.onRecognizerEnd();
  Voice.onSpeechVolumeChanged = ({ value }) =>
    handlers.onLevel(normalizeVolume(value, IOS_VOLUME_RANGE));
}

/**
 * Translates each platform's events into calls on handlers: onHypothesis(text),
 * onPause(), onRecognizerEnd(), onLevel(level), onClientError() and onError(code).
 * The library reads its handlers at start(), so call this first.
 */
export function bindVoiceEvents(handlers) {
  if (Platform.OS === 'android') {
    bindAndroidEvents(handlers);
  } else {
    bindIosEvents(handlers);
  }
  Voice.onSpeechError = ({ error }) => {
    if (isNoSpeechError(error)) {
      handlers.onRecognizerEnd();
    } else if (error.code === ANDROID_CLIENT_ERROR) {
      handlers.onClientError();
    } else {
      handlers.onError(ERROR_CODE_BY_NATIVE_CODE[error.code] ?? 'failed');
    }
  };
}
