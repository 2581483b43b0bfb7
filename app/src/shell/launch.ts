import { Jersey15_400Regular } from '@expo-google-fonts/jersey-15/400Regular';
import iconFont from '@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf';
import { loadAsync } from 'expo-font';
import { loadPreferences } from '@/journal/preferences';
import { resumeSession } from '@/journal/session';
import { logged } from '@/platform/log';
import { keepAppOffline } from '@/platform/offlineApp';
import { keepReserve } from '@/platform/storage/reserve';
import { PIXEL_FONT } from '@/ui/theme';

/** Everything that the first screen needs. None of it waits for a server. */
export async function launch(): Promise<void> {
  // A journal in the system's font is better than none.
  const fonts = loadAsync({
    [PIXEL_FONT]: Jersey15_400Regular,
    MaterialDesignIcons: iconFont,
  }).catch(logged('load the fonts'));
  await Promise.all([fonts, loadPreferences(), resumeSession()]);
  keepAppOffline();
  keepReserve().catch(logged('keep room in reserve'));
}
