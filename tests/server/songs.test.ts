import { spawnSync } from 'node:child_process';
import { TUNES } from '@server/songs/catalogue';
import { notesOf } from '@server/songs/tune';
import { startTestServer } from './testServer';

let server, user;
beforeAll(async () => {
  server = await startTestServer();
  user = await server.signIn();
});
afterAll(() => server.stop());

const search = async (q) =>
  (await user.call('GET', `/songs?q=${encodeURIComponent(q)}`)).body.songs;

/** Seconds and mean loudness in decibels, as ffmpeg hears them. */
function listenTo(input) {
  const { stderr } = spawnSync('ffmpeg', ['-i', '-', '-af', 'volumedetect', '-f', 'null', '-'], {
    input,
  });
  const last = (pattern) => Number([...String(stderr).matchAll(pattern)].at(-1)[1]);
  return { seconds: last(/n_samples: (\d+)/g) / 22_050, loudness: last(/mean_volume: (\S+)/g) };
}

test.each([
  ['  SÚNNY  da', ['Sunny Day']],
  ['night train', ['Night Train']],
  ['party', ['Picnic Parade', 'Kitchen Dance']],
  ['polka (.*', []],
])('searching for %j', async (query, titles) => {
  expect((await search(query)).map(({ title }) => title)).toEqual(titles);
});

test('everyone hears ten seconds, and only a music subscriber the rest', async () => {
  const songs = await search('');
  expect(songs).toHaveLength(12);
  const [{ previewUrl, fullUrl }] = songs;
  expect(listenTo((await user.call('GET', previewUrl)).bytes).seconds).toBe(10);
  expect((await user.call('GET', fullUrl)).body.error).toBe('music-subscribers-only');

  await server.operate(user.account.contact, '--music', 'on');
  const whole = listenTo((await user.call('GET', fullUrl)).bytes);
  expect(whole.seconds).toBe(41);
  expect(whole.loudness).toBeGreaterThan(-24);
  expect((await user.call('GET', '/songs/unknown/full')).status).toBe(404);
});

test.each(TUNES)('$title is well written down, with a melody above its bass', (tune) => {
  const notes = notesOf(tune);
  const pitches = (keep) => notes.filter(keep).map(({ pitch }) => pitch);
  const melody = pitches(({ loudness }) => loudness === 1);
  expect(notes.every(({ pitch }) => Number.isInteger(pitch))).toBe(true);
  expect(Math.min(...melody)).toBeGreaterThan(
    Math.max(...pitches((note) => note.instrument === 'bass')),
  );
  expect(notes.at(-1).start).toBeGreaterThan(20);
});
