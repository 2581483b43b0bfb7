// A scale is the points that one art pixel takes. It always covers whole physical pixels.
import { PixelRatio } from 'react-native';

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
