import type { View } from 'react-native';

/** The tabs library sets `accessibilityState`, which react-native-web drops. Its tabs come first. */
export function markCurrentTab(tabs: View, count: number, current: number): void {
  const buttons = [...(tabs as unknown as HTMLElement).querySelectorAll('[role=button]')];
  for (const [at, button] of buttons.slice(0, count).entries())
    button.setAttribute('aria-current', String(at === current));
}
