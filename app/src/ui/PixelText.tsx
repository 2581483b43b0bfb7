import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';
import { PIXEL_FONT, useJournalTheme } from './theme';

/** Headings are large already, so large text grows them by less. */
const MOST_GROWTH = 1.4;

/** The pixel font, for headings and years only. */
export function PixelText({
  size = 28,
  maxFontSizeMultiplier,
  style,
  ...rest
}: TextProps & { size?: number }): ReactElement {
  const { colors, textScale } = useJournalTheme();
  const growth = maxFontSizeMultiplier ?? MOST_GROWTH;
  const fontSize = size * Math.min(textScale, growth);
  return (
    <Text
      maxFontSizeMultiplier={growth}
      style={[
        { fontFamily: PIXEL_FONT, fontSize, lineHeight: fontSize * 1.05, color: colors.onSurface },
        style,
      ]}
      {...rest}
    />
  );
}
