// While a take is being made, nothing may lock the screen, make a sound or lead away from it.
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { createStore } from 'zustand';
import { logged } from '../log';

const TAG = 'recording';

/** True from the start of a take until it is kept. */
export const takeUnderWay = createStore<boolean>(() => false);

/** Android can lock its screen after 15 seconds. A browser with no wake lock does without. */
export async function undisturbed(makeTake: () => Promise<void>): Promise<void> {
  takeUnderWay.setState(true);
  const awake = activateKeepAwakeAsync(TAG).then(() => true, logged('keep the screen on', false));
  try {
    await makeTake();
  } finally {
    takeUnderWay.setState(false);
    awake.then((held) => (held ? deactivateKeepAwake(TAG) : null)).catch(logged('free the screen'));
  }
}
