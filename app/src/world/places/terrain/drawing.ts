import { Pixels, type Palette } from '../../pixels/Pixels';

/** Rows of palette letters, written one to a line with dots for the clear pixels. */
export const rowsOf = (drawing: string): string[] => drawing.trim().split(/\s+/);

/** Stamps a drawing so that its last row lies on `foot`. */
export function stand(
  tile: Pixels,
  x: number,
  foot: number,
  drawing: string,
  palette: Palette,
): void {
  const rows = rowsOf(drawing);
  tile.stamp(x, foot - rows.length + 1, rows, palette);
}

export const sprite = (drawing: string, palette: Palette): Pixels =>
  Pixels.fromRows(rowsOf(drawing), palette);

/** Cuts a drawing whose frames stand side by side, parted by `|`. */
export function flipbook(drawing: string, palette: Palette): Pixels[] {
  const rows = rowsOf(drawing).map((row) => row.split('|'));
  return rows[0]!.map((_, frame) =>
    Pixels.fromRows(
      rows.map((row) => row[frame]!),
      palette,
    ),
  );
}

export function paintFrames(
  count: number,
  width: number,
  height: number,
  paint: (frame: Pixels, step: number) => void,
): Pixels[] {
  return Array.from({ length: count }, (_, step) => {
    const frame = new Pixels(width, height);
    paint(frame, step);
    return frame;
  });
}
