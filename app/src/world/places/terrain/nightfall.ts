import { channels, isGlowing, rgb, type Colour } from '../../pixels/colour';
import { moonlit } from '../../pixels/light';

const RICHNESS = 1.4;
const BRIGHTNESS = 1.1;

/** Land under the moon. Its hues are deepened, or sand, paving and paths would all turn one grey. */
export function nightfall(colour: Colour): Colour {
  if (isGlowing(colour)) return colour;
  const [red, green, blue] = channels(moonlit(colour));
  const grey = (red + green + blue) / 3;
  const spread = Math.max(red, green, blue) - Math.min(red, green, blue);
  const drabness = Math.max(0, 1 - spread / 70);
  const deepened = (level: number): number =>
    level * BRIGHTNESS + (level - grey) * (RICHNESS - 1) * drabness;
  return rgb(
    deepened(red) - 10 * drabness,
    deepened(green) - 2 * drabness,
    deepened(blue) + 16 * drabness,
  );
}
