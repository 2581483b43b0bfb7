// What the phone's code hands to the system's recognizer.
import '../fakes/hermes';
import { execFileSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { extname, join } from 'node:path';
import { AppState, Platform } from 'react-native';
import { speakIn } from '@/permissions/useSpeechSupport';
import { checkSpeech, chooseLanguage } from '@/platform/recording/speechSupport';
import { transcriber } from '@/platform/recording/transcriber';
import { recordVoice } from '@/platform/recording/voice';
import { disk, File } from '../fakes/fileSystem';
import { speech } from '../fakes/speechRecognition';
import { SPEECH_INPUT, SPOKEN, startSphinx } from '../fakes/sphinx';

let mockLanguage;
jest.mock('expo-localization', () => ({ getLocales: () => [{ languageTag: mockLanguage }] }));
jest.mock('expo-speech-recognition', () => require('../fakes/speechRecognition'));
jest.mock('expo-audio', () => require('../fakes/audio'));
jest.mock('@/permissions/usePermission', () => ({}));

const scratch = mkdtempSync(join(tmpdir(), 'speech-'));
const never = new AbortController().signal;
const ignore = () => {};
const listeners = { onLevel: ignore, onWords: ignore, onSoFar: ignore };
const cached = () => [...disk.files.keys()].filter((uri) => uri.startsWith('file:///cache/'));
const tool = (name, options, input?) =>
  execFileSync(name, ['-v', 'error', ...options.split(/ +/)], { input, maxBuffer: 2 ** 28 });

function runOn(system, version = 34) {
  jest.replaceProperty(Platform, 'OS', system);
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(version);
}

function make(name, options) {
  tool('ffmpeg', `-y ${options} ${join(scratch, name)}`);
  disk.files.set(`file:///cache/${name}`, readFileSync(join(scratch, name)));
  return `file:///cache/${name}`;
}

const SPEECH = SPEECH_INPUT.join(' ');
/** With the picture as track 0, as a phone's camera writes it. */
const film = (name, sound) =>
  make(name, `-f lavfi -i testsrc=s=64x64:r=5:d=3 ${sound} -c:v libx264 -preset ultrafast`);

/** As Android does: decodes track 0, and believes what it was told about the samples. */
async function recognizeFile({ audioSource: { uri, sampleRate, audioChannels } }) {
  const path = join(scratch, `given${extname(uri)}`);
  writeFileSync(path, disk.files.get(uri));
  const [first] = JSON.parse(tool('ffprobe', `-show_streams -of json ${path}`)).streams;
  given.push(first.codec_name);
  const decoded = tool('ffmpeg', `-i ${path} -map 0:0 -f s16le -`);
  const shape = `-f s16le -ar ${sampleRate} -ac ${audioChannels}`;
  const sphinx = startSphinx((phrase) => speech.say(phrase, true));
  sphinx.input.end(tool('ffmpeg', `${shape} -i - -f s16le -ar 16000 -ac 1 -`, decoded));
  await sphinx.ended;
  speech.end();
}

let given;
beforeEach(async () => {
  [mockLanguage, given] = ['en-US', []];
  disk.reset();
  speech.reset();
  await chooseLanguage(null);
});
afterEach(() => {
  expect(speech.sentToApple).toEqual([]);
  jest.restoreAllMocks();
  jest.useRealTimers();
});
afterAll(() => rmSync(scratch, { recursive: true }));

describe('recorded speech gives its words to an independent recognizer', () => {
  beforeEach(() => {
    speech.onStart = (options) => options.audioSource && recognizeFile(options);
  });

  test.each([
    ['android', 'camera.mp4', '-ar 48000 -ac 2 -c:a aac', 'aac'],
    ['ios', 'camera.mov', '-ar 44100 -c:a aac', 'aac'],
    ['ios', 'long.mov', '-af apad=whole_dur=301 -c:a aac', 'aac'],
    ['android', 'uncompressed.mov', '-ar 48000 -ac 2 -c:a pcm_s24be', 'pcm_s16le'],
    ['android', 'browser.mp4', '-c:a libopus', 'opus'],
    ['ios', 'two-tracks.mp4', '-map 0 -map 1 -map 1 -ar 48000 -c:a:0 ac3 -c:a:1 aac', 'aac'],
  ])('on %s, from %s', async (system, name, sound, codec) => {
    runOn(system);
    const uri = film(name, `${SPEECH} ${sound}`);
    expect(await transcriber.transcribe(uri, never)).toBe(SPOKEN);
    expect([given, cached()]).toEqual([[codec], [uri]]);
  });

  test.each([
    ['the recognizer', ['en-US'], 'voice.wav', ''],
    ['the plain recorder, before the model was there', [], 'voice.m4a', '-ar 44100 -b:a 64k'],
  ])('from a voice that %s kept', async (_, installedLocales, name, options) => {
    runOn('android');
    const recording = new File(make(name, `${SPEECH} ${options}`)).bytesSync();
    Object.assign(speech, { installedLocales, recording });
    const { stop, finished } = await recordVoice(listeners);
    stop();
    const take = await finished;
    expect(extname(take.uri)).toBe(extname(name));
    speech.installedLocales = ['en-US'];
    expect(await transcriber.transcribe(take.uri, never)).toBe(SPOKEN);
  });
});

describe('a file', () => {
  test('with no sound, or with sound that might crash the recognizer, never reaches it', async () => {
    jest.spyOn(console, 'warn').mockImplementation(ignore);
    expect(await transcriber.transcribe(film('mute.mp4', ''), never)).toBe('');
    disk.files.set('file:///cache/bad.mp4', Buffer.from('not a video at all'));
    const unreadable = [
      'file:///cache/bad.mp4',
      film('dolby.mp4', `${SPEECH} -ar 48000 -c:a ac3`),
      film('lossless.mov', `${SPEECH} -c:a alac`),
    ];
    for (const uri of unreadable)
      await expect(transcriber.transcribe(uri, never)).rejects.toThrow();
    expect(speech.started).toEqual([]);
  });

  test('that is long is copied in small pieces, between which it can be stopped', async () => {
    const uri = make('long.mov', '-f lavfi -i anullsrc=r=48000:cl=stereo:d=60 -c:a pcm_s16le');
    const stop = new AbortController();
    const sizes = [];
    disk.beforeStep = () => {
      sizes.push(disk.files.get('file:///cache/speech/sound.wav')?.length ?? 0);
      if (sizes.at(-1) > 0) setTimeout(() => stop.abort());
    };
    await expect(transcriber.transcribe(uri, stop.signal)).rejects.toThrow('aborted');
    expect(Math.max(...sizes)).toBeLessThan(disk.files.get(uri).length / 2);
    expect([speech.started, cached()]).toEqual([[], [uri]]);
  });
});

describe('the language', () => {
  const ANDROID = 'cmn-Hans-CN cmn-Hant-TW de-DE en-AU en-GB en-US es-ES es-US yue-Hant-HK';

  test.each([
    ['zh-Hans-CN', 'cmn-Hans-CN'],
    ['zh-Hant-US', 'cmn-Hant-TW'],
    ['zh-Hant-HK', 'yue-Hant-HK'],
    ['es-MX', 'es-US'],
    ['en-NZ', 'en-AU'],
    ['en-NL', 'en-US'],
    ['de-CH', 'de-DE'],
    ['de', 'de-DE'],
  ])('%s is heard as %s', async (device, language) => {
    runOn('android');
    mockLanguage = device;
    speech.locales = speech.installedLocales = ANDROID.split(' ');
    const { stop, finished } = await recordVoice(listeners);
    stop();
    await finished;
    expect(speech.started).toMatchObject([{ lang: language, requiresOnDeviceRecognition: true }]);
  });

  test.each([
    ['android', { installedLocales: ['en-GB'] }, 'ready', 'en-GB'],
    ['android', { installedLocales: ['de-DE'] }, 'downloadable', 'en-US'],
    ['android', { locales: ['de-DE'] }, 'absent', null],
    ['ios', { installedLocales: ['en-GB'] }, 'ready', 'en-GB'],
    ['ios', { installedLocales: ['de-DE'] }, 'absent', null],
    ['ios', { microphone: false }, 'needsMicrophone', 'en-US'],
  ])('on %s with %j is %s', async (system, phone, support, language) => {
    runOn(system);
    Object.assign(speech, { locales: ANDROID.split(' ') }, phone);
    expect(await checkSpeech()).toEqual({ support, language });
  });

  test('that the user chooses is downloaded, even beside another accent', async () => {
    runOn('android');
    speech.locales = ['en-IN', 'en-US'];
    await speakIn('en-IN');
    expect(await checkSpeech()).toEqual({ support: 'ready', language: 'en-IN' });
    await speakIn(null);
    expect(await checkSpeech()).toEqual({ support: 'ready', language: 'en-US' });
  });

  test.each([
    ['a language that iOS hears only on a server', () => chooseLanguage('fi-FI')],
    ['Android 12', () => runOn('android', 32)],
    [
      'a build without the on-device check',
      () => jest.replaceProperty(globalThis.expo.modules, 'OnDeviceSpeech', undefined),
    ],
  ])('with %s, the recognizer is never started', async (_, arrange) => {
    speech.locales = ['en-US', 'fi-FI'];
    await arrange();
    const { stop, finished } = await recordVoice(listeners);
    stop();
    expect(await finished).toMatchObject({ mimeType: 'audio/mp4', words: null });
    const uri = film('private.mp4', `${SPEECH} -c:a aac`);
    await expect(transcriber.transcribe(uri, never)).rejects.toThrow('No speech model');
    expect(speech.started).toEqual([]);
  });
});

test('iOS records at an ordinary level, and gets its audio session back', async () => {
  const before = speech.audioSession;
  const { stop, finished } = await recordVoice(listeners);
  expect(speech.audioSession).toMatchObject({ category: 'playAndRecord', mode: 'default' });
  stop();
  await finished;
  expect([speech.audioSession, speech.holdsAudio]).toEqual([before, false]);
});

test.each(['before', 'after'])(
  "Android's take is finished with no timer when the app is left %s the stop",
  async (order) => {
    runOn('android');
    jest.useFakeTimers();
    speech.endsOnStop = false;
    const { stop, finished } = await recordVoice(listeners);
    speech.say('Half a thought');
    const leave = () => AppState.addEventListener.mock.lastCall[1]('background');
    for (const step of order === 'before' ? [leave, stop] : [stop, leave]) step();
    const { uri, words } = await finished;
    expect([disk.files.has(uri), words]).toEqual([true, 'Half a thought']);
  },
);
