/** Runs the patched library's JavaScript over a mock of its native module. */
import Voice from '@react-native-voice/voice';
import {
  AppState,
  DeviceEventEmitter,
  NativeModules,
  Platform,
} from 'react-native';
import { createTranscriber } from './createTranscriber';
import { FINAL_RESULT_TIMEOUT_MS, SILENCE_TIMEOUT_MS } from './speechSession';

jest.mock('@react-native-voice/voice', () => {
  require('react-native').NativeModules.Voice = {
    addListener() {},
    removeListeners() {},
  };
  return jest.requireActual('@react-native-voice/voice');
});

const nativeModule = NativeModules.Voice;
let transcriber;
let events;

function emitNative(eventName, payload) {
  DeviceEventEmitter.emit(eventName, payload);
}

function emitIosResult(text, { isFinal = false, isSegmentEnd = false } = {}) {
  emitNative('onSpeechResults', { value: [text] });
  emitNative('onSpeechPartialResults', { value: [text] });
  emitNative('onSpeechRecognized', { isFinal, isSegmentEnd });
  if (isFinal) {
    emitNative('onSpeechEnd', null);
  }
}

function emitAndroidPartial(text) {
  emitNative('onSpeechStart', { error: false });
  emitNative('onSpeechStart', { error: false });
  emitNative('onSpeechPartialResults', { value: [text] });
}

function emitAndroidResult(...texts) {
  emitNative('onSpeechEnd', { error: false });
  emitNative('onSpeechResults', { value: texts });
}

function emitError(code, message) {
  emitNative('onSpeechError', { error: { code, message } });
}

function startDictation(hints = []) {
  return transcriber.start('en-US', { hints });
}

const listPayloads = name =>
  events.filter(event => event.name === name).map(event => event.payload);

const listOutcomes = () =>
  events.filter(event => event.name === 'final' || event.name === 'error');

beforeEach(() => {
  jest.useFakeTimers();
  const invokeCallback = (...args) => args.at(-1)(false);
  Object.assign(nativeModule, {
    isOnDeviceRecognitionAvailable: jest.fn(async () => true),
    downloadModel: jest.fn(async () => {}),
    startSpeech: jest.fn(invokeCallback),
    stopSpeech: jest.fn(invokeCallback),
    destroySpeech: jest.fn(invokeCallback),
  });
  transcriber = createTranscriber();
  events = [];
  for (const name of ['partial', 'level', 'final', 'error']) {
    transcriber.addListener(name, payload => events.push({ name, payload }));
  }
});

afterEach(() => transcriber.cancel());

describe('availability', () => {
  test('is true with an on-device recognizer', async () => {
    expect(await transcriber.isAvailable()).toBe(true);
  });

  test('is false when the native module is unpatched', async () => {
    delete nativeModule.isOnDeviceRecognitionAvailable;
    expect(await transcriber.isAvailable()).toBe(false);
  });

  test("is false when the library's JavaScript is unpatched", async () => {
    Voice.isOnDeviceRecognitionAvailable = undefined;
    const isAvailable = await transcriber.isAvailable();
    delete Voice.isOnDeviceRecognitionAvailable;
    expect(isAvailable).toBe(false);
  });

  test('never opens the microphone without an on-device recognizer', async () => {
    nativeModule.isOnDeviceRecognitionAvailable.mockResolvedValue(false);
    await startDictation();
    expect(nativeModule.startSpeech).not.toHaveBeenCalled();
    expect(listPayloads('error')).toEqual([{ code: 'failed', text: '' }]);
  });
});

describe('on iOS', () => {
  beforeEach(() => {
    Platform.OS = 'ios';
    return startDictation();
  });

  test('reports each hypothesis once', () => {
    emitIosResult('Point');
    emitIosResult('Point five');
    expect(listPayloads('partial')).toEqual(['Point', 'Point five']);
  });

  test('waits for the final result after stop', async () => {
    emitIosResult('Reviewed the');
    await transcriber.stop();
    emitIosResult('Reviewed the lease', { isFinal: true });
    expect(listPayloads('final')).toEqual(['Reviewed the lease']);
  });

  test.each([
    ['restarts from empty text', 'Drafted', 'Call with the client Drafted'],
    ['continues', 'Call with the client today', 'Call with the client today'],
    ['corrects a word', 'Called with the client', 'Called with the client'],
    ['repeats the utterance', 'Call with the client', 'Call with the client'],
    ['is empty', '', 'Call with the client'],
  ])(
    'keeps each word once when the result after a pause %s',
    async (_, nextHypothesis, expectedText) => {
      emitIosResult('Call with the client', { isSegmentEnd: true });
      await transcriber.stop();
      emitIosResult(nextHypothesis, { isFinal: true });
      expect(listPayloads('final')).toEqual([expectedText]);
    },
  );

  test('restarts the recognizer when it finishes before stop', () => {
    emitIosResult('Two hours', { isFinal: true });
    expect(nativeModule.startSpeech).toHaveBeenCalledTimes(2);
  });

  test('treats "no speech detected" after stop as an empty transcript', async () => {
    await transcriber.stop();
    emitError('recognition_fail', '1110/No speech detected');
    expect(listOutcomes()).toEqual([{ name: 'final', payload: '' }]);
  });

  test.each([
    ['interrupted', 'interrupted'],
    ['audio', 'interrupted'],
    ['permission', 'permission'],
    ['on_device_unavailable', 'unsupportedLocale'],
    ['recognition_fail', 'failed'],
    ['start_recording', 'failed'],
    [undefined, 'failed'],
  ])('reports error %s as %s with the text so far', (nativeCode, code) => {
    emitIosResult('Two hours');
    emitError(nativeCode, '1101/Error');
    expect(listPayloads('error')).toEqual([{ code, text: 'Two hours' }]);
  });

  test('scales the volume from 0 to 1', () => {
    emitNative('onSpeechVolumeChanged', { value: 5 });
    expect(listPayloads('level')).toEqual([0.5]);
  });
});

describe('on Android', () => {
  beforeEach(() => {
    Platform.OS = 'android';
    return startDictation();
  });

  test('takes the result that follows the end of speech', async () => {
    emitAndroidPartial('reviewed the');
    await transcriber.stop();
    emitAndroidResult('reviewed the lease', 'reviewed the least');
    expect(listPayloads('final')).toEqual(['reviewed the lease']);
  });

  test('restarts the recognizer after a pause', () => {
    emitAndroidResult('two hours');
    expect(nativeModule.startSpeech).toHaveBeenCalledTimes(2);
  });

  test('joins the text across pauses', async () => {
    emitAndroidResult('call with the client');
    emitError('7');
    emitAndroidPartial('call with the');
    await transcriber.stop();
    emitAndroidResult('call with the court');
    expect(listPayloads('final')).toEqual([
      'call with the client call with the court',
    ]);
  });

  test('keeps the last partial when the result has no matches', async () => {
    emitAndroidPartial('two hours');
    await transcriber.stop();
    emitAndroidResult();
    expect(listPayloads('final')).toEqual(['two hours']);
  });

  test('still takes the result after the client error that stop can cause', async () => {
    await transcriber.stop();
    emitError('5');
    emitAndroidResult('two hours');
    expect(listOutcomes()).toEqual([{ name: 'final', payload: 'two hours' }]);
  });

  test.each([
    ['3', 'interrupted'],
    ['5', 'failed'],
    ['8', 'failed'],
    ['9', 'permission'],
    ['12', 'unsupportedLocale'],
    ['13', 'modelMissing'],
  ])('reports error %s as %s with the text so far', (nativeCode, code) => {
    emitAndroidPartial('two hours');
    emitError(nativeCode);
    expect(listPayloads('error')).toEqual([{ code, text: 'two hours' }]);
  });

  test('scales decibels from 0 to 1', () => {
    [-120, 4, 15].forEach(value =>
      emitNative('onSpeechVolumeChanged', { value }),
    );
    expect(listPayloads('level')).toEqual([0, 0.5, 1]);
  });

  test('requests the model of the locale', async () => {
    await transcriber.downloadModel('en-GB');
    expect(nativeModule.downloadModel).toHaveBeenCalledWith('en-GB');
  });
});

describe.each([
  ['ios', emitIosResult],
  ['android', emitAndroidPartial],
])('a session on %s', (platform, emitHypothesis) => {
  beforeEach(() => {
    Platform.OS = platform;
  });

  test('passes at most 100 hints', async () => {
    await startDictation(Array(150).fill('Harbor Co'));
    const [, options] = nativeModule.startSpeech.mock.calls[0];
    expect(options.hints).toHaveLength(100);
  });

  test('falls back to the last partial when no result follows stop', async () => {
    await startDictation();
    emitHypothesis('two hours');
    await transcriber.stop();
    jest.advanceTimersByTime(FINAL_RESULT_TIMEOUT_MS);
    expect(listOutcomes()).toEqual([{ name: 'final', payload: 'two hours' }]);
  });

  test('times out after a long silence, counted from the last word', async () => {
    await startDictation();
    jest.advanceTimersByTime(SILENCE_TIMEOUT_MS - 1);
    emitHypothesis('two');
    jest.advanceTimersByTime(SILENCE_TIMEOUT_MS - 1);
    emitHypothesis('two hours');
    jest.advanceTimersByTime(SILENCE_TIMEOUT_MS);
    expect(listPayloads('error')).toEqual([
      { code: 'timeout', text: 'two hours' },
    ]);
  });

  test('is interrupted when the app moves to the background', async () => {
    await startDictation();
    emitHypothesis('two hours');
    const [, handleAppState] = AppState.addEventListener.mock.lastCall;
    handleAppState('background');
    expect(listPayloads('error')).toEqual([
      { code: 'interrupted', text: 'two hours' },
    ]);
  });

  test('reports a refused start as an error event', async () => {
    nativeModule.startSpeech.mockImplementation((locale, options, callback) =>
      callback('Recognizer unavailable'),
    );
    await startDictation();
    expect(listPayloads('error')).toEqual([{ code: 'failed', text: '' }]);
  });

  test('never opens the microphone when stop overtakes start', async () => {
    await Promise.all([startDictation(), transcriber.stop()]);
    expect(nativeModule.startSpeech).not.toHaveBeenCalled();
    expect(listOutcomes()).toEqual([{ name: 'final', payload: '' }]);
  });

  test('emits nothing after cancel', async () => {
    await startDictation();
    await transcriber.cancel();
    emitHypothesis('two hours');
    jest.advanceTimersByTime(SILENCE_TIMEOUT_MS);
    expect(events).toEqual([]);
  });

  test('releases the recognizer after an error', async () => {
    await startDictation();
    emitError('failed');
    expect(nativeModule.destroySpeech).toHaveBeenCalledTimes(1);
  });

  test('hears a dictation that starts while the previous one is being released', async () => {
    nativeModule.destroySpeech.mockImplementationOnce(callback =>
      setTimeout(() => callback(false), 50),
    );
    await startDictation();
    emitHypothesis('first');
    const secondStart = startDictation();
    await jest.advanceTimersByTimeAsync(50);
    await secondStart;
    emitHypothesis('second');
    expect(listPayloads('partial')).toEqual(['first', 'second']);
  });
});
