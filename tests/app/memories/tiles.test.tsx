import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { PaperProvider } from 'react-native-paper';
import { AudioPlayer } from '@/ui/media/AudioPlayer';
import { MediaTile } from '@/ui/media/MediaTile';
import { buildTheme } from '@/ui/theme';

let mockFocused = true;
const mockPlayers = new Map();

jest.mock('@react-navigation/native', () => ({ useIsFocused: () => mockFocused }));
jest.mock('@/platform/playback/VideoSurface', () => ({}));
// Like a phone's player, this one stays at the end of its file until it is rewound.
jest.mock('expo-audio', () => {
  const { create } = require('zustand');
  function createPlayer() {
    const useStatus = create(() => ({ playing: false, currentTime: 0, duration: 20 }));
    return {
      useStatus,
      play: () => useStatus.setState(({ currentTime }) => ({ playing: currentTime < 20 })),
      pause: () => useStatus.setState({ playing: false }),
      seekTo: async (currentTime) => useStatus.setState({ currentTime, didJustFinish: false }),
    };
  }
  return {
    setAudioModeAsync: async () => {},
    useAudioPlayer: (uri) => mockPlayers.get(uri) ?? mockPlayers.set(uri, createPlayer()).get(uri),
    useAudioPlayerStatus: (player) => player.useStatus(),
  };
});

const wrapper = ({ children }) => (
  <PaperProvider theme={buildTheme(false, 1)} settings={{ icon: () => null }}>
    {children}
  </PaperProvider>
);
const press = (name) => act(async () => fireEvent.press(screen.getByLabelText(name)));
const playing = () =>
  [...mockPlayers.values()].map(({ useStatus }) => useStatus.getState().playing);

test('a photo that could not be fetched is tried again, and only then called missing', async () => {
  const locate = jest
    .fn()
    .mockRejectedValueOnce(new Error())
    .mockResolvedValue({ problem: 'missing' });
  render(<MediaTile item={{ id: 'a', type: 'photo', durationSec: null }} locate={locate} />, {
    wrapper,
  });
  fireEvent.press(await screen.findByText(/Tap to try again/));
  expect(await screen.findByText('Missing photo')).toBeTruthy();
});

test('one recording plays at a time, again after its end, and not on a covered screen', async () => {
  const both = () =>
    ['one', 'two'].map((name) => <AudioPlayer key={name} uri={name} label={name} />);
  render(<>{both()}</>, { wrapper });
  await press('Play one');
  await press('Play two');
  expect(playing()).toEqual([false, true]);
  await act(async () =>
    mockPlayers
      .get('two')
      .useStatus.setState({ playing: false, currentTime: 20, didJustFinish: true }),
  );
  await press('Play two');
  expect(playing()).toEqual([false, true]);
  mockFocused = false;
  screen.rerender(<>{both()}</>);
  expect(playing()).toEqual([false, false]);
});
