// expo-speech-recognition as its native code behaves: one session at a time, events that name no
// session, and a recording that is whole only at `audioend`.
import { disk } from './fileSystem';

const listeners = new Set();
const RECORDING = 'file:///cache/recording.wav';

export const speech = {
  reset() {
    listeners.clear();
    Object.assign(speech, {
      onDevice: true,
      locales: ['en-US'],
      installedLocales: ['en-US'],
      microphone: true,
      /** False is an Android recognizer that has no last result to send. */
      endsOnStop: true,
      onStart: () => {},
      active: null,
      started: [],
    });
  },
  emit(name, body?) {
    for (const listener of [...listeners]) if (listener.name === name) listener.handle(body);
  },
  say: (transcript, isFinal = false) =>
    speech.emit('result', { isFinal, results: [{ transcript }] }),
  end(error?) {
    const persisted = speech.active?.recordingOptions?.persist;
    speech.active = null;
    if (error) speech.emit('error', { error, message: error });
    if (persisted) disk.files.set(RECORDING, Buffer.from('wave'));
    speech.emit('audioend', { uri: persisted ? RECORDING : null });
    speech.emit('end');
  },
};
speech.reset();

export const ExpoSpeechRecognitionModule = {
  supportsOnDeviceRecognition: () => speech.onDevice,
  getSupportedLocales: async () => ({
    locales: speech.locales,
    installedLocales: speech.installedLocales,
  }),
  getMicrophonePermissionsAsync: async () => ({ granted: speech.microphone }),
  addListener(name, handle) {
    const listener = { name, handle };
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  },
  start(options) {
    if (speech.active) throw new Error('A session is still running');
    speech.active = options;
    speech.started.push(options);
    void Promise.resolve().then(() => speech.onStart(options));
  },
  stop: () => void Promise.resolve().then(() => speech.endsOnStop && speech.end()),
  abort: () => void Promise.resolve().then(() => speech.end('aborted')),
};
