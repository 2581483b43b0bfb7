import { channels, glow, isGlowing, mix, rgb, type Colour, type Ramp } from '../../pixels/colour';

/** Land under the moon: deep blue in its shadows and silver in its lights, with a hint of its hue. */
export function nightfall(colour: Colour): Colour {
  if (isGlowing(colour)) return colour;
  const [red, green, blue] = channels(colour);
  const brightness = 0.3 * red + 0.55 * green + 0.15 * blue;
  const value = (brightness / 255) ** 1.32;
  // Snow, blossom and autumn leaves keep more of themselves, or night would hide the season.
  const snow = Math.max(0, Math.min(red, green, blue) - 200) * (blue >= red ? 0.9 : 0.3);
  const blossom = blue > green ? Math.max(0, Math.min(red - 200, red - green, 50)) : 0;
  const warmth = Math.max(0, red - blue - 96) + Math.max(0, red - green - 40) * 0.6;
  const gold = Math.max(
    0,
    Math.min(red - 10, green) - blue - 30 - Math.min(42, Math.abs(red - green) * 1.2),
  );
  const leaf = Math.max(0, Math.min((green - red) * 4, green - blue));
  // Bark and dark timber stay brown, or they would sink into the blue behind them.
  const bark = Math.max(0, Math.min(red - blue - 14, (red - green) * 2, 56, 165 - brightness));
  return rgb(
    9 +
      value * 88 +
      bark * 0.36 +
      (red - brightness) * 0.36 +
      snow +
      blossom * 0.8 +
      warmth * (0.26 + value * 0.4) +
      gold * 0.42 -
      leaf * 0.15,
    15 +
      value * 124 +
      bark * 0.16 +
      (green - brightness) * 0.62 +
      snow * 0.9 +
      blossom * 0.2 +
      warmth * 0.04 +
      gold * 0.1 +
      leaf * 0.07,
    48 +
      value * 182 -
      bark * 0.16 +
      (blue - brightness) * 0.34 +
      snow * 0.6 +
      blossom * 0.2 -
      warmth * (value * 0.36 - 0.06) -
      gold * 0.42,
  );
}

/**
 * Leaves under the moon, in one rich hue. Left to `nightfall`, their pale lights would turn grey and
 * sink into the tone below.
 */
export function moonlitLeaves({ base }: Ramp): Ramp {
  const [red, green, blue] = channels(nightfall(base));
  const lift = Math.min(1.42, 222 / Math.max(red, green, blue));
  // Gold leaves deepen through copper to wine, or they would be brown.
  const gold = Math.max(0, Math.min(red, green) - blue);
  const middle = rgb(red + gold * 0.2, green - gold * 0.5, blue);
  return {
    light: glow(rgb(red * lift * 0.94 + 10, green * lift + 10, blue * lift * 0.86 + 14)),
    base: glow(middle),
    shade: glow(mix(middle, red > green ? 0x381460 : 0x141a58, 0.46)),
    deep: glow(mix(middle, red > green ? 0x1c0c44 : 0x0a0e38, 0.78)),
  };
}
