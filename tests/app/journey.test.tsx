// The whole app as a phone runs it, against the real server on loopback.
import '../fakes/hermes';
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { act, configure, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { t } from '@/strings';
import { goBack, goTo, goToLife, navigator } from '@/ui/navigation';
import { requested, XMLHttpRequest } from '../fakes/network';

jest.mock('expo-notifications', () => require('../fakes/notifications'));
jest.mock('expo-speech-recognition', () => require('../fakes/speechRecognition'));
jest.mock('expo-media-library', () => require('../fakes/photoLibrary'));
jest.mock('expo-image-picker', () => require('../fakes/photoLibrary'));
jest.mock('expo-camera', () => {
  const unasked = async () => ({ granted: false, canAskAgain: true });
  return { Camera: { getCameraPermissionsAsync: unasked, getMicrophonePermissionsAsync: unasked } };
});
// Nothing is played or recorded here.
jest.mock('expo-audio', () => ({}));
jest.mock('expo-video', () => ({}));
jest.mock('expo-localization', () => ({
  getLocales: () => [{ languageTag: 'en-US', languageCode: 'en', languageRegionCode: 'US' }],
}));
require('react-native-gesture-handler/jestSetup');

const WORDS = 'Café by the lake 🌲';
const PHONE = { x: 0, y: 0, width: 390, height: 560 };
const dataDir = mkdtempSync(join(tmpdir(), 'pixel-journal-'));
let App;
let server;
let printed = '';

/** The app reads the server's address as it loads, so it is loaded late. */
const openScope = () => require('@/journal/session').useSession.getState().scope;

configure({ asyncUtilTimeout: 30_000 });

beforeAll(async () => {
  server = spawn(process.execPath, ['--import', 'tsx', 'server/src/main.ts'], {
    env: { PORT: '0', DATA_DIR: dataDir },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  server.stdout.on('data', (chunk) => (printed += chunk));
  while (!printed.includes('Listening on ')) await once(server.stdout, 'data');
  process.env.EXPO_PUBLIC_SERVER_URL = /Listening on (\S+)/.exec(printed)[1];
  globalThis.XMLHttpRequest = XMLHttpRequest;
  // The tabs library logs whenever it has no layout.
  jest.spyOn(console, 'log').mockImplementation(() => {});
  // With an empty cache, this compiles the whole app.
  ({ App } = require('@/shell/App'));
}, 600_000);

afterAll(async () => {
  openScope()?.end();
  server.kill();
  await once(server, 'exit');
  rmSync(dataDir, { recursive: true, force: true });
});

const press = async (name) => fireEvent.press(await screen.findByRole('button', { name }));
const fill = async (label, text) => fireEvent.changeText(await screen.findByLabelText(label), text);
const settle = () => act(() => new Promise((resolve) => setTimeout(resolve, 50)));

/** There is no layout engine, so each view that asks is told its size, once. */
const measured = new WeakSet();
async function layOut() {
  await settle();
  for (const view of screen.root.findAll(({ type, props }) => type === 'View' && props.onLayout)) {
    if (measured.has(view)) continue;
    measured.add(view);
    await act(async () => view.props.onLayout({ nativeEvent: { layout: PHONE }, persist() {} }));
  }
  await settle();
}

/** A phone throws on these, whereas a browser draws them. */
const textOutsideText = () =>
  screen.root
    .findAll(({ type }) => typeof type === 'string' && !/Text/.test(type))
    .flatMap(function bare(node) {
      return node.children.flatMap((child) => {
        if (typeof child === 'string') return child;
        return typeof child.type === 'string' ? [] : bare(child);
      });
    });

async function expectScreen(route) {
  await waitFor(() => expect(navigator.getCurrentRoute().name).toBe(route));
  await layOut();
  expect({
    route,
    failed: screen.queryByText(t('common.screenFailed'), { includeHiddenElements: true }) !== null,
    bare: textOutsideText(),
  }).toEqual({ route, failed: false, bare: [] });
}

test('a new user captures a memory, finds it in its chapter, and opens every screen', async () => {
  render(<App />);
  await press('Skip');
  await fill('Email or phone', 'sample@example.com');
  await press('Send code');
  await waitFor(() => expect(printed).toContain('Sign-in code'));
  await fill('Code', /Sign-in code for \S+ (\d{6})/.exec(printed)[1]);
  await press('Sign in');
  await screen.findByRole('button', { name: 'Shuffle' });
  await expectScreen('Welcome');
  await press('Save');
  await screen.findByText('Where is home?');
  await expectScreen('Welcome');
  await press('Save');

  await expectScreen('Home');
  await press('Type');
  await expectScreen('Daily');
  fireEvent.changeText(screen.getByDisplayValue(''), WORDS);
  await press('Save');
  await expectScreen('Home');
  expect(await screen.findByTestId('memory-card')).toHaveTextContent(WORDS, { exact: false });

  fireEvent.press(screen.getByLabelText(t('common.tabs.Life')));
  await expectScreen('Life');
  fireEvent.press(await screen.findByTestId('signpost'));
  await expectScreen('Memory');
  expect(await screen.findByText(WORDS)).toBeOnTheScreen();
  act(goBack);
  await settle();

  for (const section of ['people', 'chat']) {
    act(() => goToLife(section));
    await expectScreen('Life');
  }
  act(() => goTo('Tabs', { screen: 'Settings' }));
  await expectScreen('Settings');
  await waitFor(() => expect(screen.getByTestId('backup-status')).toHaveTextContent(/Backed up/));

  const [{ id }] = await act(() => openScope().journal.memoriesIn(''));
  const plain =
    'Write Capsule Search Inbox Achievements Avatar Places Person Play Week Plan SignIn';
  for (const [route, params] of [
    ...plain.split(' ').map((name) => [name]),
    ['Write', { id }],
    ['Daily', { mode: 'speak' }],
    ['Daily', { mode: 'film' }],
    ['SharedMemory', { id: 'gone' }],
  ]) {
    act(() => goTo(route, params));
    await expectScreen(route);
    act(goBack);
    await settle();
  }

  const hosts = new Set(requested.map((url) => new URL(url).origin));
  expect([...hosts]).toEqual([process.env.EXPO_PUBLIC_SERVER_URL]);
}, 240_000);
