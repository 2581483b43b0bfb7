import type { View } from 'react-native';

/** Keeps a view's styles, layout and scroll position, while it is not painted or reached by Tab. */
export const coveredStyle = { contentVisibility: 'hidden' };

/** The tabs library sets `accessibilityState`, which react-native-web drops. Its tabs come first. */
export function markCurrentTab(tabs: View, count: number, current: number): void {
  const buttons = [...(tabs as unknown as HTMLElement).querySelectorAll('[role=button]')];
  for (const [at, button] of buttons.slice(0, count).entries())
    button.setAttribute('aria-current', String(at === current));
}

const DOUBLE_TAP_MS = 500;

/** A browser changes screens at once, so a double tap would end on whatever lies beneath. */
export function ignoreSecondTap(): void {
  addEventListener('click', (click) => click.detail > 1 && click.stopPropagation(), {
    capture: true,
    signal: AbortSignal.timeout(DOUBLE_TAP_MS),
  });
}

/** react-native-web sets text in pixels, which would ignore the browser's font size setting. */
export const textScale = (): number =>
  parseFloat(getComputedStyle(document.documentElement).fontSize) / 16;

/** "initial" is CSS's "start", which react-native-web would turn into "left". */
const EACH_PARAGRAPH_ITS_WAY = { unicodeBidi: 'plaintext', textAlign: 'initial' };

export const typingStyle = (): object => EACH_PARAGRAPH_ITS_WAY;
