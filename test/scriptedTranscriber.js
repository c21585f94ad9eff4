import { EventEmitter } from 'node:events';

/** A Transcriber whose events the test scripts. stop() ends with the text last passed to hear(). */
export function createScriptedTranscriber() {
  const emitter = new EventEmitter();
  let heardText = '';

  return {
    isAvailable: jest.fn(async () => true),
    start: jest.fn(async () => {
      heardText = '';
    }),
    stop: jest.fn(async () => {
      emitter.emit('final', heardText);
    }),
    cancel: jest.fn(async () => {}),
    downloadModel: jest.fn(async () => {}),
    addListener(event, listener) {
      emitter.on(event, listener);
      return () => emitter.off(event, listener);
    },

    hear(text) {
      heardText = text;
      emitter.emit('partial', text);
    },
    fail: code => emitter.emit('error', { code, text: heardText }),
  };
}
