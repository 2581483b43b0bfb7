import { execFileSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { AppState } from 'react-native';
import { captureDraftsOf, loadCaptureDrafts, unsavedIn } from '@/capture/captureDrafts';
import { blankDraft } from '@/capture/draft';
import { moveOutOfCache, takeKeeper } from '@/capture/takes';
import { runRecording } from '@/recording/runRecording';
import { saveCapture } from '@/capture/saveCapture';
import { changeJobs, queueTranscription, transcriptionsOf } from '@/recording/transcription/queue';
import { runJob } from '@/recording/transcription/runJob';
import { newId } from '@/platform/ids';
import { recordVoice } from '@/platform/recording/voice';
import { disk } from '../fakes/fileSystem';
import { speech } from '../fakes/speechRecognition';
import { openTestScope, scope } from './scope';

jest.mock('expo-speech-recognition', () => require('../fakes/speechRecognition'));
jest.mock('expo-localization', () => ({
  getLocales: () => [{ languageTag: 'en-US', languageCode: 'en', languageRegionCode: 'US' }],
}));
jest.mock('@/platform/library/mediaLibrary', () => ({}));
jest.mock('expo-audio', () => require('../fakes/audio'));

const scratch = mkdtempSync(join(tmpdir(), 'clips-'));
const never = new AbortController().signal;
const ignore = () => {};
const listeners = { onLevel: ignore, onWords: ignore, onSoFar: ignore };
const cached = () => [...disk.files.keys()].filter((uri) => uri.startsWith('file:///cache/'));
const draftOf = (mode) =>
  unsavedIn(captureDraftsOf(scope).getState()).find((draft) => draft.mode === mode) ?? null;
const draftKeeper = (scope, mode) => takeKeeper(scope, blankDraft(mode), () => true);

/** Two seconds with the picture as track 0, as a phone's camera writes it. */
function film(name, sound = '-f lavfi -i sine=r=48000 -ac 2 -c:a aac') {
  const path = join(scratch, name);
  execFileSync('ffmpeg', [
    ...`-v error -y -f lavfi -i testsrc=s=64x64 ${sound} -c:v libx264 -preset ultrafast -t 2`.split(
      / +/,
    ),
    path,
  ]);
  disk.files.set(`file:///cache/${name}`, readFileSync(path));
  return `file:///cache/${name}`;
}

let journalId;

async function relaunch() {
  await openTestScope(journalId);
  await loadCaptureDrafts(scope);
}

const hears = (words) =>
  (speech.onStart = () => {
    speech.say(words, true);
    speech.end();
  });

beforeEach(async () => {
  disk.reset();
  speech.reset();
  journalId = newId();
  await relaunch();
});
afterEach(() => {
  scope.end();
  jest.useRealTimers();
});
afterAll(() => rmSync(scratch, { recursive: true }));

describe('speaking', () => {
  async function speak() {
    jest.useFakeTimers();
    const done = runRecording(
      () => recordVoice(listeners),
      draftKeeper(scope, 'speak'),
      never,
      ignore,
    );
    await jest.advanceTimersByTimeAsync(0);
    return { done };
  }

  test('stops at 20 s, even where the recognizer sends no last result', async () => {
    speech.endsOnStop = false;
    const { done } = await speak();
    speech.say('We lit', false);
    speech.say('We lit the fire.', true);
    speech.say(' The cat', false);
    await jest.advanceTimersByTimeAsync(19_900);
    expect(draftOf('speak')).toBeNull();
    await jest.advanceTimersByTimeAsync(4000);
    await done;
    await relaunch();
    expect(draftOf('speak')).toMatchObject({
      words: 'We lit the fire. The cat',
      recording: { type: 'audio', durationSec: 20 },
    });
    expect(cached()).toEqual([]);
  });

  test.each([
    ['a call', () => speech.end('interrupted')],
    ['leaving the app', () => AppState.addEventListener.mock.lastCall[1]('background')],
  ])('keeps what was said before %s', async (_, interrupt) => {
    const { done } = await speak();
    speech.say('Half a thought');
    await jest.advanceTimersByTimeAsync(5000);
    interrupt();
    await done;
    expect(draftOf('speak')).toMatchObject({
      words: 'Half a thought',
      recording: { durationSec: 5 },
    });
  });

  test.each([
    ['is absent', { installedLocales: [] }],
    ['fails at once', { onStart: () => setTimeout(() => speech.end('service-not-allowed'), 200) }],
  ])('is still recorded where recognition %s', async (_, phone) => {
    Object.assign(speech, phone);
    const { done } = await speak();
    await jest.advanceTimersByTimeAsync(20_000);
    await done;
    expect(draftOf('speak')).toMatchObject({ words: null, recording: { mimeType: 'audio/mp4' } });
    expect(cached()).toEqual([]);
  });
});

describe('a filmed memory', () => {
  const keepFilm = () =>
    draftKeeper(scope, 'film')(
      { uri: film('take.mp4'), mimeType: 'video/mp4', words: null },
      2,
      true,
    );
  const transcriptOf = async (id) => (await scope.journal.memory(id)).transcript;
  const jobs = () => transcriptionsOf(scope).getState().jobs;

  async function saveFilm() {
    await keepFilm();
    const draft = draftOf('film');
    await saveCapture(scope.journal, draft);
    await queueTranscription(scope, draft.id);
    return draft;
  }

  test('survives a full disk, and a kill before its draft is erased', async () => {
    disk.beforeStep = () => {
      throw new Error('ENOSPC');
    };
    await expect(keepFilm()).rejects.toThrow('ENOSPC');
    disk.beforeStep = ignore;
    await moveOutOfCache(scope, draftOf('film'));
    const draft = draftOf('film');
    await saveCapture(scope.journal, draft);
    await saveCapture(scope.journal, draft);
    await relaunch();
    expect(draftOf('film')).toBeNull();
    expect(await scope.journal.memoriesIn(draft.began.day)).toHaveLength(1);
    expect(jobs()).toMatchObject([{ id: draft.id }]);
    hears('First snow');
    await runJob(scope, draft.id, never);
    expect([await transcriptOf(draft.id), jobs()]).toEqual(['First snow', []]);
  });

  test('keeps words that were typed while it was being transcribed', async () => {
    const { id } = await saveFilm();
    speech.onStart = async () => {
      await scope.journal.update('memory', id, (memory) => ({ ...memory, transcript: 'Mine' }));
      hears('Misheard')();
    };
    await runJob(scope, id, never);
    expect(await transcriptOf(id)).toBe('Mine');
  });

  test('gains the words of an added clip once', async () => {
    const { id, recording } = await saveFilm();
    await scope.journal.update('memory', id, (memory) => ({ ...memory, transcript: 'Mine' }));
    hears('More');
    for (let time = 0; time < 2; time++) {
      await queueTranscription(scope, id, [recording.id]);
      await runJob(scope, id, never);
    }
    expect(await transcriptOf(id)).toBe('Mine\n\nMore');
  });

  test('waits its turn when the microphone is wanted', async () => {
    const { id } = await saveFilm();
    const stop = new AbortController();
    speech.onStart = () => {
      speech.say('Only half');
      stop.abort();
    };
    await runJob(scope, id, stop.signal);
    expect([await transcriptOf(id), jobs()]).toMatchObject([null, [{ id, attempts: 0 }]]);
  });

  test('is given up on after crashing the app three times', async () => {
    const { id } = await saveFilm();
    await changeJobs(scope, ([job]) => [{ ...job, attempts: 3 }]);
    await runJob(scope, id, never);
    expect([speech.started, jobs()]).toEqual([[], []]);
    expect(transcriptionsOf(scope).getState().outcomes[id]).toBe('failed');
  });
});
