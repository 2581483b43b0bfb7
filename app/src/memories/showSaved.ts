import { StackActions } from '@react-navigation/native';
import { ignoreSecondTap } from '@/platform/display/quirks';
import { navigator, replaceWith } from '@/ui/navigation';

/** Leaves the editor for the memory's viewer: the one beneath if it came from there. */
export function showSaved(id: string, thenShare: boolean): void {
  // The viewer's Delete appears where the editor's Save was.
  ignoreSecondTap();
  const params = thenShare ? { id, sharing: true } : { id };
  const beneath = navigator.getRootState()?.routes.at(-2);
  if (beneath?.name === 'Memory') navigator.dispatch(StackActions.popTo('Memory', params));
  else replaceWith('Memory', params);
}
