import { fireEvent, screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';
import { PLACES } from '@core/looks';
import { scope } from '../scope';
import { openMyLife, pass, PHONE } from './myLife';

jest.mock('expo-notifications', () => require('../../fakes/notifications'));
jest.mock('expo-media-library', () => require('../../fakes/photoLibrary'));
jest.mock('expo-image-picker', () => require('../../fakes/photoLibrary'));
jest.mock('expo-audio', () => ({}));
jest.mock('expo-video', () => ({}));

afterEach(() => {
  scope.end();
  jest.useRealTimers();
});

/** An image is a wrapper and the two views between which it fades. */
const VIEWS_IN_AN_IMAGE = 3;

function census(node, total = { views: 0, megabytes: 0, images: 0 }, parent = undefined) {
  for (const one of [node].flat()) {
    if (!one?.type) continue;
    const isImage = /ExpoImage/.test(one.type);
    total.views += isImage ? VIEWS_IN_AN_IMAGE : 1;
    total.images += Number(isImage);
    // An Svg fills the view around it.
    const held =
      one.type === 'RNSVGSvgView' ? parent : one.props.renderToHardwareTextureAndroid && one;
    if (held) {
      const { width, height } = StyleSheet.flatten(held.props.style);
      total.megabytes += (4 * width * height * PHONE.scale ** 2) / 2 ** 20;
    }
    census(one.children, total, one);
  }
  return total;
}

/** Counts the tree every two seconds, and answers with the counts and the seasons that were seen. */
async function watch(seconds) {
  const counts = [];
  const seen = new Set();
  for (let second = 0; second < seconds; second += 2) {
    await pass(2000);
    counts.push(census(screen.toJSON()));
    for (const { props } of screen.queryAllByTestId(/^season-/)) seen.add(props.testID);
  }
  return { counts, seen };
}

function expectWithinLimits(name, counts) {
  const most = (figure) => Math.max(...counts.map((count) => count[figure]));
  if (process.env.PLACES)
    process.stdout.write(`${name}: ${most('views')} views, ${most('megabytes').toFixed(1)} MB\n`);
  expect(Math.min(...counts.map(({ images }) => images))).toBeGreaterThan(4);
  expect(most('views')).toBeLessThanOrEqual(1200);
  expect(most('megabytes')).toBeLessThanOrEqual(60);
}

const press = (name) => fireEvent.press(screen.getByRole('button', { name }));

/** The places with the most views and the most bitmaps. `PLACES=all` counts every one. */
const HEAVIEST = ['sportsField', 'forest', 'office'];

it.each(process.env.PLACES === 'all' ? PLACES : HEAVIEST)(
  'keeps to 1,200 native views and 60 MB of bitmaps with eight walkers by night in the %s',
  async (place) => {
    const bright = (motif) => ({ body: 'With Walkera and Walkerb.', motif, tone: 'bright' });
    const memories = [
      ['02-20', bright('snow')],
      ['03-02', bright('wedding')],
    ];
    await openMyLife({ place, hour: 23, memories });
    const { counts, seen } = await watch(26);
    // Snow, the turn of a season, a wedding and its dance, with both neighbouring years waiting.
    expect([...seen].slice(0, 2)).toEqual(['season-winter', 'season-spring']);
    expect(screen.getAllByTestId(`stage-${place}`, { includeHiddenElements: true })).toHaveLength(
      3,
    );
    expectWithinLimits(place, counts);
  },
);

// These bring on the night, so for a moment the phone holds the land twice.
const AT_DUSK = ['Dance party', 'Conga line', 'Campfire nap'];

it.each(
  process.env.PLACES === 'all'
    ? PLACES.flatMap((place) => AT_DUSK.map((activity) => [activity, place]))
    : [
        ['Dance party', 'beach'],
        ['Dance party', 'office'],
      ],
)('keeps to those limits through a %s at noon in the %s', async (activity, place) => {
  await openMyLife({ place, hour: 12, memories: [['01-05', { body: 'Written on 01-05.' }]] });
  await pass(3000);
  press('Activities');
  press(activity);
  expectWithinLimits(`${activity}, ${place}`, (await watch(30)).counts);
});

it('resumes the walk where it was after a chosen activity', async () => {
  const memories = ['01-05', '06-05', '10-05'].map((day) => [day, { body: `Written on ${day}.` }]);
  await openMyLife({ place: 'beach', hour: 12, memories });
  const caption = () => screen.queryByTestId('signpost-caption');
  await pass(3000);
  press('Next stop');
  expect(caption()).toHaveTextContent(/Written on 06-05/);

  press('Activities');
  press('Group photo');
  await pass(1000);
  expect(caption()).toBeNull();
  expect(screen.getByTestId('season-summer')).toBeOnTheScreen();
  for (let waited = 0; !caption() && waited < 20_000; waited += 500) await pass(500);
  expect(caption()).toHaveTextContent(/Written on 06-05/);
  expect(screen.getByRole('slider')).toHaveProp('aria-valuenow', 6);
});
