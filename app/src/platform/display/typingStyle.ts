import { Platform, type TextStyle } from 'react-native';
import { directionOf } from '@core/text';

/**
 * Lets each paragraph of a text input run its own way. To iOS, "auto" alignment means the side of
 * the app's language, so there the text's opening decides it.
 */
export function typingStyle(text = ''): TextStyle {
  const fromRight = Platform.OS === 'ios' && directionOf(text) === 'rtl';
  return { writingDirection: 'auto', textAlign: fromRight ? 'right' : 'auto' };
}
