import type { ComponentProps, ReactElement } from 'react';
import { View } from 'react-native';
import { PixelText } from '@/ui/PixelText';
import { useJournalTheme } from '@/ui/theme';

type Props = ComponentProps<typeof PixelText> & { size: number };

/** A heading on a dark plate, which can be read against any sky. */
export function SceneTitle({ size, style, ...text }: Props): ReactElement {
  const { colors } = useJournalTheme();
  return (
    <View
      style={{ paddingHorizontal: size / 4, borderRadius: 6, backgroundColor: colors.sceneShade }}>
      <PixelText role="heading" size={size} style={[{ color: colors.onScene }, style]} {...text} />
    </View>
  );
}
