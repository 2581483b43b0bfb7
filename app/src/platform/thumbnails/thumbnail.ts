// What a thumbnail is on every platform: a small JPEG that lies beside its media.

/** Pixels. A card's tile stays sharp at three pixels to a point. */
const SHORT_SIDE = 320;
export const LONGEST_SIDE = 640;
export const JPEG_QUALITY = 0.7;

export interface Size {
  width: number;
  height: number;
}

export interface Original {
  uri: string;
  /** For a video, the second whose frame to take. Null for a photo. */
  second: number | null;
}

export const thumbnailPath = (mediaPath: string): string => `${mediaPath}.small.jpg`;

/** Keeps the shape, and never enlarges. */
export function thumbnailSize({ width, height }: Size): Size {
  const scale = Math.min(
    1,
    SHORT_SIDE / Math.min(width, height),
    LONGEST_SIDE / Math.max(width, height),
  );
  const scaled = (side: number): number => Math.max(1, Math.round(side * scale));
  return { width: scaled(width), height: scaled(height) };
}
