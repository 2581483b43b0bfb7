import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Pixels } from '../pixels/Pixels';
import { slicesOf } from './slices';
import { SliceView } from './SliceView';

interface PictureProps {
  /** Keep the same object between renders: a new one is traced again. */
  pixels: Pixels;
  scale: number;
}

/** A still drawing that takes its place in ordinary layout. */
export const Picture = memo(function Picture({ pixels, scale }: PictureProps): ReactElement {
  return (
    <View
      aria-hidden
      style={[styles.picture, { width: pixels.width * scale, height: pixels.height * scale }]}>
      {slicesOf(pixels).map((slice) => (
        <SliceView key={slice.x} slice={slice} x={slice.x} y={slice.y} scale={scale} />
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  picture: { pointerEvents: 'none', direction: 'ltr' },
});
