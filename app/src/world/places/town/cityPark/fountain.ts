import { glow } from '../../../pixels/colour';
import type { Pixels } from '../../../pixels/Pixels';
import { shadeOval } from '../../terrain/shapes';
import type { Mover } from '../../place';
import { paintFrames } from '../../terrain/drawing';
import { castLight, ELECTRIC } from '../../terrain/lampLight';
import { UNFROZEN } from '../../terrain/movers';
import { isWinter, SNOW } from '../../terrain/seasonal';
import { ICE } from '../../terrain/water';
import type { Tile } from '../../Tile';
import { SANDSTONE } from './paints';

/** Two bowls over a round basin. Its water is the `fountainSpray` mover. */
export function fountain(tile: Tile, night: boolean, x: number, foot: number, size: 2 | 5): void {
  const [stem, reach] = [size >> 1, size * 4 + 1];
  const rim = foot - size - 1;
  shadeOval(tile, [x - 4, foot - 1, reach + 1, stem + 1]);
  for (let row = size - 1; row > 0; row--)
    tile
      .oval(x, rim + row, reach, stem + 1, row === size - 1 ? SANDSTONE.deep : SANDSTONE.shade)
      .oval(x + stem * 2, rim + row - 1, reach - stem * 2, stem + 1, SANDSTONE.base);
  tile.oval(x, rim, reach, stem + 1, SANDSTONE.light);
  tile.oval(
    x,
    rim,
    reach - stem - 1,
    stem,
    isWinter(tile) ? ICE[2]! : night ? glow(0x48b8e0) : 0x48a4dc,
  );
  const { light, base, deep: shade } = SANDSTONE;
  tile
    .rect(x - stem + 1, foot - size * 7, stem * 2 - 1, size * 6 - 1, base)
    .rect(x - stem + 1, foot - size * 7, stem - 1, size * 6 - 1, shade);
  tile.oval(x, rim - 1, stem + 1, stem - 1, shade);
  for (const [height, half] of [
    [size * 6, size],
    [size * 4 - 1, size * 2 + 1],
  ] as const) {
    for (let row = 0; row <= stem + 1; row++) {
      const out = half - Math.round((row * row * half) / (stem + 2) ** 2);
      tile.rect(
        x - out,
        foot - height + row,
        out * 2 + 1,
        1,
        row ? shade : isWinter(tile) ? SNOW.light : light,
      );
      if (row) tile.rect(x - (out >> 2), foot - height + row, out + (out >> 2), 1, base);
    }
    if (size > 2) tile.oval(x, foot - height + 7, 2, 1, base).dot(x + 1, foot - height + 6, light);
    if (isWinter(tile))
      for (const side of [-1, -0.6, 0.7, 1])
        tile.rect(
          x + Math.round(side * half),
          foot - height + 1,
          1,
          size * Math.abs(side),
          SNOW.light,
        );
  }
  if (night)
    castLight(tile, {
      x,
      y: foot - size * 4,
      radiusX: size * 6,
      radiusY: size * 7,
      strength: 1,
      glare: ELECTRIC,
    });
}

export function fountainSpray(x: number, foot: number, size: 2 | 5): Mover {
  const [reach, height] = [size * 4, size * 9];
  // Each stream: where it leaves the stone, how far it reaches, and how it rises and falls.
  const streams = [
    { from: 0, y: size * 2, out: size * 1.6, lift: size * 1.8, drop: size * 3 },
    { from: size * 2 + 1, y: size * 5 + 1, out: size, lift: size * 0.2, drop: size * 2.6 },
  ];
  const frames = (night: boolean): Pixels[] =>
    paintFrames(4, reach * 2 + 1, height, (frame, step) => {
      const [bright, soft] = night ? [glow(0xe8ffff), glow(0x58d8f0)] : [0xffffff, 0x9cdcf8];
      for (const { from, y, out, lift, drop } of streams) {
        const beads = Math.round((lift * 2 + drop) * 1.3);
        for (let bead = 0; bead <= beads; bead++) {
          const [flown, beat] = [bead / beads, (bead + 4 - step) % 4];
          if (beat === 0 && flown > 0.4) continue;
          const across = Math.round(from + out * flown ** 0.8);
          const row = Math.round(y - (lift * 4 + drop * 0.6) * flown * (1 - flown) + drop * flown);
          for (const side of [-1, 1])
            frame.dot(reach + side * across, row, beat === 1 ? soft : bright);
          if (bead === beads && step % 2)
            frame
              .rect(reach - across - 1, y + drop, 3, 1, bright)
              .rect(reach + across - 1, y + drop, 3, 1, bright);
        }
      }
    });
  return { x: x - reach, y: foot - height, frameMs: 130, seasons: UNFROZEN, frames };
}
