import { STAGE } from '@/world/places/place';
import { scaleToFit } from '@/world/render/scale';

export interface StageSize {
  /** In art pixels. */
  width: number;
  height: number;
  scale: number;
}

/** The least that holds the largest company, and the least that shows a caption above it. */
const SMALLEST = { width: 122, height: 100 };

/** Fills a box, given in points. */
export function stageFilling(width: number, height: number): StageSize {
  const scale = scaleToFit(width, SMALLEST.width);
  return { width: Math.ceil(width / scale), height: Math.ceil(height / scale), scale };
}

/** A chapter's stage, which gives up some sky on a short screen. */
export function stageWithin(width: number, height: number): StageSize {
  const size = stageFilling(width, height);
  return { ...size, height: Math.max(SMALLEST.height, Math.min(STAGE.height, size.height)) };
}
