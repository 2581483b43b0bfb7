import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { PictureProps } from './projection';
import { slicesOf } from './slices';
import { SliceView } from './SliceView';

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
