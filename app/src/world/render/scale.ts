// A scale is the points that one art pixel takes. It always covers whole physical pixels.
import { PixelRatio, type ViewStyle } from 'react-native';
import type { Box } from './slices';

export function nearestScale(points: number): number {
  const ratio = PixelRatio.get();
  return Math.max(1, Math.round(points * ratio)) / ratio;
}

/** The largest scale at which `artPixels` fit into `points`. */
export function scaleToFit(points: number, artPixels: number): number {
  const ratio = PixelRatio.get();
  return Math.max(1, Math.floor((points * ratio) / artPixels)) / ratio;
}

/** The smallest scale at which `artPixels` cover `points`. */
export function scaleToCover(points: number, artPixels: number): number {
  const ratio = PixelRatio.get();
  return Math.ceil((points * ratio) / artPixels) / ratio;
}

type Placed = Pick<ViewStyle, 'position' | 'left' | 'top' | 'width' | 'height'>;

/** The style that puts a view on a box of art pixels. */
export function placed({ x, y, width, height }: Box, scale: number): Placed {
  return {
    position: 'absolute',
    left: x * scale,
    top: y * scale,
    width: width * scale,
    height: height * scale,
  };
}
