// Small things that a phone's views and a browser's do differently.
import { Platform, type TextStyle, type View, type ViewStyle } from 'react-native';
import { directionOf } from '@core/text';

/** A phone neither paints nor focuses what is covered or folded away. */
export const coveredStyle: ViewStyle = {};

/** On a phone the tabs library says this itself. */
export function markCurrentTab(_tabs: View, _count: number, _current: number): void {}

/** On a phone the screen that slides away still takes the second half of a double tap. */
export function ignoreSecondTap(): void {}

/** A phone scales text by itself. */
export const textScale = (): number => 1;

/**
 * Lets each paragraph of a text input run its own way. To iOS, "auto" alignment means the side of
 * the app's language, so there the text's opening decides it.
 */
export function typingStyle(text = ''): TextStyle {
  const fromRight = Platform.OS === 'ios' && directionOf(text) === 'rtl';
  return { writingDirection: 'auto', textAlign: fromRight ? 'right' : 'auto' };
}
