// expo-speech-recognition as its native code behaves: one session at a time, events that name no
// session, and a recording that is whole only at `audioend`. iOS calls every language installed, and
// sends one with no model to Apple whatever it was told.
import { Platform } from 'react-native';
import { disk } from './fileSystem';

const listeners = new Set();
const RECORDING = 'file:///cache/recording.wav';
const MEASUREMENT = { category: 'playAndRecord', categoryOptions: [], mode: 'measurement' };

export const speech = {
  reset() {
    listeners.clear();
    Object.assign(speech, {
      locales: ['en-US'],
      installedLocales: ['en-US'],
      microphone: true,
      /** False is an Android recognizer that has no last result to send. */
      endsOnStop: true,
      /** What the microphone hears, as the file that it is kept in. */
      recording: Buffer.from('wave'),
      audioSession: { category: 'soloAmbient', categoryOptions: [], mode: 'default' },
      holdsAudio: false,
      onStart: () => {},
      active: null,
      started: [],
      sentToApple: [],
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
    if (persisted) disk.files.set(RECORDING, speech.recording);
    speech.emit('audioend', { uri: persisted ? RECORDING : null });
    speech.emit('end');
  },
};
speech.reset();

// The app's own module, in app/modules.
globalThis.expo.modules.OnDeviceSpeech = {
  supportedAmong: async (tags) => tags.filter((tag) => speech.installedLocales.includes(tag)),
};

export const ExpoSpeechRecognitionModule = {
  getSupportedLocales: async () => ({
    locales: speech.locales,
    installedLocales: Platform.OS === 'ios' ? speech.locales : speech.installedLocales,
  }),
  androidTriggerOfflineModelDownload: async ({ locale }) => speech.installedLocales.push(locale),
  getMicrophonePermissionsAsync: async () => ({ granted: speech.microphone }),
  getAudioSessionCategoryAndOptionsIOS: () => speech.audioSession,
  setCategoryIOS: (session) => (speech.audioSession = session),
  setAudioSessionActiveIOS(active, options) {
    if (options && Platform.OS === 'android') throw new Error('Received 2 arguments, not 1');
    speech.holdsAudio = active;
  },
  addListener(name, handle) {
    const listener = { name, handle };
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  },
  start(options) {
    if (speech.active) throw new Error('A session is still running');
    speech.active = options;
    speech.started.push(options);
    const isLocal = speech.installedLocales.includes(options.lang);
    if (Platform.OS === 'ios' && !(isLocal && options.requiresOnDeviceRecognition))
      speech.sentToApple.push(options);
    if (Platform.OS === 'ios' && !options.audioSource)
      Object.assign(speech, { audioSession: options.iosCategory ?? MEASUREMENT, holdsAudio: true });
    void Promise.resolve().then(() => speech.onStart(options));
  },
  stop: () => void Promise.resolve().then(() => speech.endsOnStop && speech.end()),
  abort: () => void Promise.resolve().then(() => speech.end('aborted')),
};
