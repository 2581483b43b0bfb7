// The one place where the app's colours are written. LOOK.md says what each is for.
import { MD3DarkTheme, MD3LightTheme, useTheme, type MD3Theme } from 'react-native-paper';

export const PIXEL_FONT = 'Jersey15';
/** On a wide window the app keeps a phone's column. */
export const COLUMN_WIDTH = 480;

const LIGHT = {
  ...MD3LightTheme.colors,
  primary: '#0076ab',
  onPrimary: '#ffffff',
  primaryContainer: '#c4e4ff',
  onPrimaryContainer: '#032135',
  secondary: '#8a5a12',
  onSecondary: '#ffffff',
  // Paper marks whatever is selected with this pair, and selection is blue here.
  secondaryContainer: '#c4e4ff',
  onSecondaryContainer: '#032135',
  tertiaryContainer: '#c4e4ff',
  onTertiaryContainer: '#032135',
  background: '#f9fcff',
  onBackground: '#17212b',
  surface: '#f9fcff',
  onSurface: '#17212b',
  surfaceVariant: '#e2eefa',
  onSurfaceVariant: '#46535f',
  outline: '#6f7d8a',
  outlineVariant: '#c8d4df',
  inverseSurface: '#28323c',
  inverseOnSurface: '#eef3f8',
  inversePrimary: '#93d0ff',
  backdrop: 'rgba(14, 24, 36, 0.5)',
  elevation: {
    level0: 'transparent',
    level1: '#f0f4f9',
    level2: '#ebf0f6',
    level3: '#eef4fa',
    level4: '#e3ebf4',
    level5: '#dfe8f2',
  },
  amberTint: '#fcecd3',
  friendTint: '#e0f3e6',
  flame: '#c9501c',
  recording: '#d13b4f',
  onRecording: '#ffffff',
  /** Text and panels that lie over the pixel world or a video, in either scheme. */
  onScene: '#ffffff',
  sceneAccent: '#ffd23f',
  sceneQuiet: '#dfe2ee',
  sceneInk: '#1b1838',
  sceneShade: 'rgba(18, 16, 44, 0.78)',
  surround: '#d6dde8',
};

const DARK: typeof LIGHT = {
  ...LIGHT,
  ...MD3DarkTheme.colors,
  primary: '#84cbff',
  onPrimary: '#00334d',
  primaryContainer: '#0d4566',
  onPrimaryContainer: '#d0eaff',
  secondary: '#f2bd6e',
  onSecondary: '#432b00',
  secondaryContainer: '#0d4566',
  onSecondaryContainer: '#d0eaff',
  tertiaryContainer: '#0d4566',
  onTertiaryContainer: '#d0eaff',
  background: '#10161f',
  onBackground: '#e2e9f1',
  surface: '#10161f',
  onSurface: '#e2e9f1',
  surfaceVariant: '#26333f',
  onSurfaceVariant: '#b9c6d3',
  outline: '#8896a3',
  outlineVariant: '#394653',
  inverseSurface: '#e2e9f1',
  inverseOnSurface: '#28323c',
  inversePrimary: '#00628f',
  backdrop: 'rgba(0, 0, 0, 0.6)',
  elevation: {
    level0: 'transparent',
    level1: '#19222d',
    level2: '#1c2733',
    level3: '#212d3b',
    level4: '#233040',
    level5: '#273546',
  },
  amberTint: '#40301a',
  friendTint: '#19382a',
  flame: '#ff9660',
  surround: '#070a10',
};

export type JournalTheme = MD3Theme & {
  colors: typeof LIGHT;
  /** What a browser's font size setting multiplies text by. A phone does that itself. */
  textScale: number;
  /** The most that a phone may multiply text by, where there is a limit. */
  mostTextGrowth?: number;
};

export function buildTheme(
  dark: boolean,
  wantedScale: number,
  mostTextGrowth?: number,
): JournalTheme {
  const textScale = Math.min(wantedScale, mostTextGrowth ?? Infinity);
  const base = dark ? MD3DarkTheme : MD3LightTheme;
  const fonts = Object.entries(base.fonts).map(([variant, font]) => [
    variant,
    'fontSize' in font
      ? { ...font, fontSize: font.fontSize * textScale, lineHeight: font.lineHeight * textScale }
      : font,
  ]);
  return {
    ...base,
    colors: dark ? DARK : LIGHT,
    fonts: Object.fromEntries(fonts),
    textScale,
    mostTextGrowth,
  };
}

export const useJournalTheme = (): JournalTheme => useTheme<JournalTheme>();
