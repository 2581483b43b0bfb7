// The fountain before the cloister, whose falls turn to icicles in winter.
import { glow, type Colour } from '../../../pixels/colour';
import { Pixels } from '../../../pixels/Pixels';
import type { Mover } from '../../place';
import { outlined } from '../../terrain/carving';
import { contactShade } from '../../terrain/daylight';
import { flipbook, rowsOf } from '../../terrain/drawing';
import { castLight, ELECTRIC } from '../../terrain/lampLight';
import { UNFROZEN } from '../../terrain/movers';
import { isWinter, SNOW } from '../../terrain/seasonal';
import type { Tile } from '../../Tile';
import { COPPER, joinery } from './stonework';

export const FOUNTAIN = { x: 160, foot: 89 };

const TIERS = rowsOf(`
  ..........s..........
  .........Ssl.........
  .....Sslllllllll.....
  ......DSSsssll.......
  ........DSsl.........
  .........Ssl.........
  .........Ssl.........
  ..SssswwwSslwwwlll...
  SSswwwwwwwwwwwwwwwlll
  SSSssssssllllllllllll
  .DDSSSSSssssssssllls.
  ...DDDSSSSSssssss....
  .......DDSSSS........
  ........DSsl.........
  ........DSsll........
  .......DSSsll........
  .......DSSslll.......
  ......DDSSssll.......`);

const FALLS = rowsOf(`
  ............WWW............
  ..........WW.W.WW..........
  .........W...W...W.........
  ........W....W....W........
  ........W.........W........
  .......Wv.........vW.......
  .......v...........v.......
  ......Wv...........vW......
  ......Wv...........vW......
  ......v.............v......
  ......W.............W......
  ...........................
  ..W.....................W..
  .Wv.....................vW.
  .Wv....v...........v....vW.
  .v.....W...........W.....v.
  Wv.....W...........W.....vW
  Wv.....v...........v.....vW
  vv.....W...........W.....vv
  Wv.....v...........v.....vW
  WWW....v...........v....WWW
  ......WWW.........WWW......`);

const ICICLES = rowsOf(`
  WWWWWWWWWWWWWWWWWWWWW
  vW.vW..vW...vW..vW.vW
  vW..W..vW....W..vW..W
  .W......W........W..W
  .W...............W...`);

const SPRAY = `
  ......W......|....W...W....
  ...W.....W...|......W......
  .............|.W.........W.
  W...........W|.............`;

export function fountain(tile: Tile): void {
  const { x, foot } = FOUNTAIN;
  const stone = joinery(false);
  const isRunning = !isWinter(tile);
  const shining = (colour: Colour): Colour => (tile.night && isRunning ? glow(colour) : colour);
  const [pool, depths] = isRunning ? [0x48b0e0, 0x3080c0].map(shining) : [SNOW.shade, SNOW.deep];
  const foam = { W: shining(0xe8fcff), v: shining(0x90d8ec) };
  const basin = new Pixels(43, 28);
  basin.oval(21, 22, 20, 4, stone.D!).oval(22, 21, 19, 4, stone.S!);
  for (const joint of [8, 16, 26, 34]) basin.rect(joint, 21, 1, 4, stone.D!);
  basin.oval(21, 18, 20, 4, stone.s!).oval(23, 18, 18, 4, isRunning ? stone.l! : SNOW.light);
  basin.oval(21, 17, 17, 2, depths!).oval(21, 18, 16, 2, pool!);
  basin.stamp(11, 1, TIERS, {
    l: COPPER.light,
    s: COPPER.base,
    S: COPPER.shade,
    D: COPPER.deep,
    w: pool!,
  });
  contactShade(tile, x - 2, foot - 2, 21);
  tile.draw(x - 22, foot - 28, outlined(basin));
  if (isRunning) tile.stamp(x - 13, foot - 29, FALLS, foam);
  else tile.stamp(x - 10, foot - 17, ICICLES, foam);
  if (tile.night)
    castLight(tile, { x, y: foot - 13, radiusX: 26, radiusY: 18, strength: 0.7, glare: ELECTRIC });
}

export const fountainSpray: Mover = {
  x: FOUNTAIN.x - 6,
  y: FOUNTAIN.foot - 32,
  frameMs: 260,
  seasons: UNFROZEN,
  frames: () => flipbook(SPRAY, { W: glow(0xe8fcff) }),
};
