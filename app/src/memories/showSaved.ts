import { StackActions } from '@react-navigation/native';
import { create } from 'zustand';
import { navigator, replaceWith } from '@/ui/navigation';

/** The memory whose viewer should open with the choice of a friend. */
export const useShareRequest = create<{ id: string | null }>(() => ({ id: null }));

/** Leaves the editor for the memory's viewer: the one beneath if it came from there. */
export function showSaved(id: string, thenShare: boolean): void {
  useShareRequest.setState({ id: thenShare ? id : null });
  const beneath = navigator.getRootState()?.routes.at(-2);
  if (beneath?.name === 'Memory') navigator.dispatch(StackActions.popTo('Memory', { id }));
  else replaceWith('Memory', { id });
}
