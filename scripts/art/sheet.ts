import { mkdirSync, writeFileSync } from 'node:fs';
import { dirname } from 'node:path';
import { PNG } from 'pngjs';
import { channels, CLEAR, type Colour } from '@/world/pixels/colour';
import { Pixels } from '@/world/pixels/Pixels';

const GAP = 2;

export function contactSheet(rows: Pixels[][], paper: Colour = 0xd6dde8): Pixels {
  const heights = rows.map((row) => Math.max(...row.map((picture) => picture.height)));
  const widths = rows.map((row) => row.reduce((sum, picture) => sum + picture.width + GAP, GAP));
  const sheet = new Pixels(
    Math.max(...widths),
    heights.reduce((sum, height) => sum + height + GAP, GAP),
  );
  sheet.cells.fill(paper);
  let y = GAP;
  rows.forEach((row, rowNumber) => {
    let x = GAP;
    for (const picture of row) {
      sheet.draw(x, y, picture);
      x += picture.width + GAP;
    }
    y += heights[rowNumber]! + GAP;
  });
  return sheet;
}

export function encodePng(picture: Pixels, scale: number): Buffer {
  const png = new PNG({ width: picture.width * scale, height: picture.height * scale });
  for (let y = 0; y < png.height; y++) {
    for (let x = 0; x < png.width; x++) {
      const colour = picture.at(x / scale, y / scale);
      if (colour !== CLEAR) png.data.set([...channels(colour), 255], (y * png.width + x) * 4);
    }
  }
  return PNG.sync.write(png);
}

export function writePng(path: string, picture: Pixels, scale: number): void {
  mkdirSync(dirname(path), { recursive: true });
  writeFileSync(path, encodePng(picture, scale));
}
