import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';
import { PIXEL_FONT, useAppTheme } from './theme';

/** Headings are large already, so large text grows them by less. */
const MOST_GROWTH = 1.4;

/** The pixel font, for headings and years only. */
export function PixelText({
  size = 28,
  style,
  ...rest
}: TextProps & { size?: number }): ReactElement {
  const { colors, textScale } = useAppTheme();
  const fontSize = size * Math.min(textScale, MOST_GROWTH);
  return (
    <Text
      maxFontSizeMultiplier={MOST_GROWTH}
      style={[
        { fontFamily: PIXEL_FONT, fontSize, lineHeight: fontSize * 1.05, color: colors.onSurface },
        style,
      ]}
      {...rest}
    />
  );
}
