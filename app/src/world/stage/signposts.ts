import type { Memory } from '@core/records';
import type { Signpost } from '../chapter/plan';
import { drawMemorySignpost, PHOTO_WINDOW, signpostKey } from '../motifs/signpost';
import type { Cutout } from '../render/film';
import { DEPTHS } from './depths';
import { lit, standing } from './lit';
import type { Post } from './onStage';

/** The row that signposts stand on. */
export const SIGNPOST_ROW = 100;

/** The addresses of photos, by the id of their memory. */
export type Photos = ReadonlyMap<string, string>;

/** The memory that a signpost shows, of those that it stands for. */
export const leadOf = ({ told, memories }: Signpost): Memory => told?.memory ?? memories[0]!;

export function signpostCutouts(
  { signpost, index, x }: Post,
  top: number,
  night: boolean,
  photos?: Photos,
): Cutout[] {
  const { kind, told } = signpost;
  const face = { kind, motif: told?.motif ?? null, quiet: told?.tone === 'heavy' };
  const [pixels] = lit(`signpost ${signpostKey(face)}`, night, () => [drawMemorySignpost(face)]);
  const post = standing(`post ${index}`, pixels!, x, top + SIGNPOST_ROW, DEPTHS.signposts);
  const photo = photos?.get(leadOf(signpost).id);
  if (!photo) return [post];

  const { x: left, y: down, width, height } = PHOTO_WINDOW;
  const [under] = lit(photo, false, () => [pixels!.crop(left, down, width, height)]);
  const id = `${post.id} photo`;
  return [
    post,
    { id, pixels: under!, photo, x: post.x + left, y: post.y + down, depth: post.depth },
  ];
}
