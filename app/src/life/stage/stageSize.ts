import { scaleToFit } from '@/world/render/scale';

export interface StageSize {
  /** In art pixels. */
  width: number;
  height: number;
  scale: number;
}

/** Holds the largest company. */
const LEAST_WIDTH = 122;

/** Fills a box, given in points. */
export function stageFilling(width: number, height: number): StageSize {
  const scale = scaleToFit(width, LEAST_WIDTH);
  return { width: Math.ceil(width / scale), height: Math.ceil(height / scale), scale };
}
