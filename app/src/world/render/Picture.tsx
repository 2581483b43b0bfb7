import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Pixels } from '../pixels/Pixels';
import { useScene } from './Scene';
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

interface PropProps {
  pixels: Pixels;
  x?: number;
  y?: number;
}

/** A still drawing in a scene, with its top left corner at `x`, `y`. */
export function Prop({ pixels, x = 0, y = 0 }: PropProps): ReactElement {
  const { scale } = useScene();
  return (
    <View style={[styles.placed, { left: x * scale, top: y * scale }]}>
      <Picture pixels={pixels} scale={scale} />
    </View>
  );
}

const styles = StyleSheet.create({
  picture: { pointerEvents: 'none', direction: 'ltr' },
  placed: { position: 'absolute', pointerEvents: 'none' },
});
