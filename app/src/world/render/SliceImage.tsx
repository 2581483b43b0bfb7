// In react-native-svg each colour is a native view and each picture a bitmap, which a screenful of
// land and snow cannot afford. expo-image takes the same paths as one view, and needs no bitmap.
import { memo, type ReactElement } from 'react';
import { Image } from 'expo-image';
import { placed } from './scale';
import type { Slice } from './slices';
import type { SliceProps } from './SliceView';

/** With more rectangles than this, keeping a texture costs less than drawing them in every frame. */
const MANY_RECTANGLES = 200;

const addresses = new WeakMap<Slice, string>();

function addressOf(slice: Slice): string {
  if (!addresses.has(slice)) {
    const { x, y, width, height, paths } = slice;
    const box = `viewBox="${x} ${y} ${width} ${height}" width="${width}" height="${height}"`;
    const drawn = paths.map(({ fill, outline }) => `<path fill="${fill}" d="M0 0${outline}"/>`);
    const markup = `<svg xmlns="http://www.w3.org/2000/svg" ${box} preserveAspectRatio="none" shape-rendering="crispEdges">${drawn.join('')}</svg>`;
    addresses.set(slice, `data:image/svg+xml;base64,${btoa(markup)}`);
  }
  return addresses.get(slice)!;
}

/** `glanced` is for a picture that is seen too briefly to be worth a texture. */
export const SliceImage = memo(function SliceImage(
  props: SliceProps & { glanced?: boolean },
): ReactElement {
  const { slice, x, y, scale, glanced } = props;
  return (
    <Image
      source={addressOf(slice)}
      contentFit="fill"
      cachePolicy="none"
      renderToHardwareTextureAndroid={!glanced && slice.rectangles > MANY_RECTANGLES}
      style={placed({ x, y, width: slice.width, height: slice.height }, scale)}
    />
  );
});
