import type { Memory } from '@core/records';
import type { Signpost } from '../chapter/plan';
import { drawMemorySignpost, PHOTO_WINDOW, signpostKey } from '../motifs/signpost';
import { Pixels } from '../pixels/Pixels';
import type { Cutout } from '../render/film';
import { DEPTHS } from './depths';
import { lit, standing } from './lit';
import type { Post } from './onStage';

/** The row that signposts stand on. */
export const SIGNPOST_ROW = 100;

/** A photo for a signpost's board. Its picture is clear, so the emblem shows until it has loaded. */
export type Photo = Required<Pick<Cutout, 'photo' | 'pixels'>>;
/** By the id of their memory. */
export type Photos = ReadonlyMap<string, Photo>;

export const photoAt = (address: string): Photo => ({
  photo: address,
  pixels: new Pixels(PHOTO_WINDOW.width, PHOTO_WINDOW.height),
});

/** The memory that a signpost shows, of those that it stands for. */
export const leadOf = ({ told, memories }: Signpost): Memory => told?.memory ?? memories[0]!;

export function signpostCutouts(
  { signpost, index, x }: Post,
  top: number,
  night: boolean,
  photos?: Photos,
): Cutout[] {
  const { kind, told } = signpost;
  const face = {
    kind,
    motif: told?.motif ?? null,
    quiet: told?.tone === 'heavy',
    starred: told?.memory.starred,
  };
  const [pixels] = lit(`signpost ${signpostKey(face)}`, night, () => [drawMemorySignpost(face)]);
  const post = standing(`post ${index}`, pixels!, x, top + SIGNPOST_ROW, DEPTHS.signposts);
  const photo = photos?.size ? photos.get(leadOf(signpost).id) : undefined;
  if (!photo) return [post];
  const place = { x: post.x + PHOTO_WINDOW.x, y: post.y + PHOTO_WINDOW.y, depth: post.depth };
  return [post, { id: `${post.id} photo`, ...photo, ...place }];
}
