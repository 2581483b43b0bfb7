// Turns a tile that was painted in day colours to night: bloom, lamplight, moonlit edges and haze.
import { channels, CLEAR, glow, isGlowing, mix, rgb, type Colour } from '../../pixels/colour';
import { Pixels } from '../../pixels/Pixels';
import { STRIP, type Layer } from '../place';
import type { Tile } from '../Tile';
import { ELECTRIC, NEON, WARM, type Glare } from './glares';
import { nightfall } from './nightfall';

/** How far each depth fades into the horizon, and how brightly the moon catches its edges. */
const DEPTHS: Record<Layer['speed'], { haze: number; rim: number }> = {
  0.125: { haze: 0.16, rim: 0.32 },
  0.25: { haze: 0.14, rim: 0.32 },
  0.5: { haze: 0.06, rim: 0.4 },
  1: { haze: 0, rim: 0.42 },
};
const MOONLIGHT = 0xa8c4ff;
/** A beam has one opacity, so its fringe fades by coming nearer to the colour of the night. */
const NIGHT_AIR = 0x68487c;
const STEPS = 6;
/** A dimmer glowing colour is something moonlit, which a lamp warms without flattening it. */
const DIMMEST_SOURCE = 240;
/** A longer run of a bright colour is a lit surface, and not a lamp. */
const WIDEST_SOURCE = 20;

function glareOfSource(colour: Colour): Glare | undefined {
  const [red, green, blue] = channels(colour);
  if (red < DIMMEST_SOURCE) return green >= DIMMEST_SOURCE && blue > 200 ? ELECTRIC : undefined;
  return blue > green + 20 ? NEON : WARM;
}

/** Every bright glowing pixel lights what is round it. */
function bloom({ cells, width, light }: Tile, reach: number): void {
  // A glowing colour's top byte is 1, which the engine's own search finds faster than a loop would.
  const bytes = new Uint8Array(cells.buffer);
  const glares = new Map<Colour, Glare | undefined>();
  for (let at = bytes.indexOf(1); at >= 0;) {
    const start = at >> 2;
    const colour = cells[start]!;
    let end = start + 1;
    while (cells[end] === colour) end++;
    const length = end - start;
    if (!glares.has(colour))
      glares.set(colour, isGlowing(colour) ? glareOfSource(colour) : undefined);
    const glare = length <= WIDEST_SOURCE && glares.get(colour);
    const y = Math.floor(start / width);
    // Every third row of a pane is enough.
    if (glare && (cells[start - width] !== colour || y % 3 === 0)) {
      const x = (start % width) + (length - 1) / 2;
      light.addOval(x, y, reach + length / 2, reach, Math.min(0.24, 0.1 + length * 0.04), glare);
    }
    at = bytes.indexOf(1, end * 4);
  }
}

/** `colour` at each step of a light, from its fringe to its heart. */
function stepsUnder({ white, shares, stain = 0 }: Glare, colour: Colour): Colour[] {
  const [red, green, blue] = channels(colour);
  const dark = nightfall(colour);
  return Array.from({ length: STEPS }, (_, step) => {
    const out = Math.min(2, (STEPS - 1 - step) / 2);
    const [inner, outer] = [Math.floor(out), Math.ceil(out)];
    const tint = mix(white[inner]!, white[outer]!, out % 1);
    const share =
      (shares[inner]! + (shares[outer]! - shares[inner]!) * (out % 1)) * (step ? 1 : 0.5);
    const [r, g, b] = channels(tint);
    if (isGlowing(colour) && Math.max(red, green, blue) < DIMMEST_SOURCE) {
      // A pale coat has little room to brighten, and must keep its markings.
      const gain = 1.5 - Math.max(red, green, blue) / 560;
      const warmed = (own: number, lamp: number): number => own * gain * (0.55 + lamp / 570);
      return glow(mix(colour, rgb(warmed(red, r), warmed(green, g), warmed(blue, b)), share));
    }
    if (isGlowing(colour)) {
      // A source can only grow brighter.
      const lift = (own: number, added: number): number =>
        own + Math.max(0, added - own) * share * 0.4;
      return glow(rgb(lift(red, r), lift(green, g), lift(blue, b)));
    }
    // Dark things take less light and less stain, so that posts, joints and iron stay crisp.
    const paleness = Math.min(1, (red + green + blue) / 520);
    const gain = 0.8 + paleness * 0.2;
    const full = rgb((red * r * gain) / 228, (green * g * gain) / 235, (blue * b) / 235);
    return glow(mix(dark, mix(full, tint, stain * paleness * paleness), share));
  });
}

/** What each colour becomes under each light. There are only as many as the places have paints. */
const litUnder = new WeakMap<Glare, Map<Colour, Colour[]>>();

function layLamplight({ cells, light }: Tile): void {
  const { reached, strengths, glares, glareIndexes } = light;
  const known = glares.map((glare) => {
    if (!litUnder.has(glare)) litUnder.set(glare, new Map());
    return litUnder.get(glare)!;
  });
  const clear = CLEAR;
  for (let at = 0; at < reached.length; at++) {
    const offset = reached[at]!;
    const colour = cells[offset]!;
    if (colour === clear) continue;
    // Pale pixels catch light from farther off, so each step's edge follows the texture under it.
    const catches = 0.54 + ((colour >> 8) & 255) / 370;
    const step = Math.floor(strengths[offset]! * catches * STEPS - 0.4);
    if (step < 0) continue;
    const index = glareIndexes[offset]!;
    let steps = known[index]!.get(colour);
    if (!steps) known[index]!.set(colour, (steps = stepsUnder(glares[index]!, colour)));
    cells[offset] = steps[step < STEPS ? step : STEPS - 1]!;
  }
}

function layMoonlight(tile: Tile, horizon: Colour, haze: number, rim: number): void {
  const { cells, width } = tile;
  const known = new Map<Colour, readonly [body: Colour, edge: Colour]>();
  const [clear, glowing] = [CLEAR, glow(0)];
  let [previous, body, edge] = [clear, clear, clear];
  let wasSolid = false;
  for (
    let start = Math.floor(tile.firstPainted() / width) * width;
    start < cells.length;
    start += width
  ) {
    // A solid row under another has no edges, and most rows of the ground are such.
    const isSolid = !cells.subarray(start, start + width).includes(clear);
    const hasEdges = !isSolid || !wasSolid;
    wasSolid = isSolid;
    for (let offset = start, end = start + width; offset < end; offset++) {
      const colour = cells[offset]!;
      if (colour === clear || colour >= glowing) continue;
      if (colour !== previous) {
        let tones = known.get(colour);
        if (!tones) {
          const dark = mix(nightfall(colour), horizon, haze);
          known.set(colour, (tones = [dark, mix(dark, MOONLIGHT, rim)]));
        }
        previous = colour;
        body = tones[0];
        edge = tones[1];
      }
      const isEdge =
        hasEdges &&
        ((cells[offset - width] === clear && cells[offset + width] !== clear) ||
          (cells[offset + 1] === clear && cells[offset - 1] !== clear));
      cells[offset] = isEdge ? edge : body;
    }
  }
}

/** Close to a lamp the air outshines whatever lies behind it. */
function layHalos({ cells, air }: Tile): void {
  const tones = air.glares.map(({ air: [heart, edge] }) =>
    [mix(NIGHT_AIR, edge, 0.25), mix(NIGHT_AIR, edge, 0.55), mix(edge, heart, 0.3)].map(glow),
  );
  for (const offset of air.reached) {
    const step = Math.min(2, Math.floor((air.strengths[offset]! - 0.85) / 0.15));
    if (step >= 0 && cells[offset] === CLEAR)
      cells[offset] = tones[air.glareIndexes[offset]!]![step]!;
  }
}

export function fallNight(tile: Tile, { speed, indoors }: Layer, horizon: Colour): void {
  if (!indoors) bloom(tile, speed >= 0.5 && tile.height > STRIP.height ? 5 : 2.5);
  layLamplight(tile);
  const { haze, rim } = indoors ? { haze: 0, rim: 0 } : DEPTHS[speed];
  layMoonlight(tile, horizon, haze, rim);
  layHalos(tile);
}

/** The light in a tile's air, as a picture. */
export function beamsOf({ air, cells, width, height }: Tile): Pixels | undefined {
  if (air.reached.length === 0) return undefined;
  const beams = new Pixels(width, height, true);
  const tones = air.glares.map(({ air: [heart, edge] }) =>
    [mix(NIGHT_AIR, edge, 0.7), edge, mix(edge, heart, 0.5), heart, mix(heart, 0xffffff, 0.4)].map(
      glow,
    ),
  );
  for (const offset of air.reached) {
    const strength = air.strengths[offset]!;
    // A beam would only dull the lamp that it comes from.
    if (
      strength < 0.14 ||
      (strength > 0.9 && cells[offset] !== CLEAR && glareOfSource(cells[offset]!))
    )
      continue;
    beams.cells[offset] =
      tones[air.glareIndexes[offset]!]![Math.min(4, Math.floor((strength - 0.14) * 6))]!;
  }
  return beams;
}
