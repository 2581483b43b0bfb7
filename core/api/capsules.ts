import { z } from 'zod';
import { daySchema } from '../dayInput';

/** The body of `POST /capsules/wrap`, and the answer to `POST /capsules/unwrap`. */
export const capsuleKeySchema = z.object({ key: z.base64().min(24).max(88), openAt: daySchema });

/** The answer to `POST /capsules/wrap`, and the body of `POST /capsules/unwrap`. */
export const wrappedKeySchema = z.object({ wrappedKey: z.string().max(500) });

/** The answer to `GET /capsules/secret`. When it changes, keys have to be wrapped again. */
export const secretIdSchema = z.object({ secretId: z.string().max(64) });

/** A wrapped key is a compact JWE, whose header names the secret as `kid`. Null where it does not. */
export function secretIdOf(wrappedKey: string | null): string | null {
  const header = /^[\w-]{4,}/.exec(wrappedKey ?? '')?.[0] ?? '';
  // Whole groups of four always decode, and only the closing quote and brace can lie beyond them.
  const groups = header.slice(0, header.length - (header.length % 4));
  return /"kid":"(\w+)/.exec(atob(groups.replaceAll('-', '+').replaceAll('_', '/')))?.[1] ?? null;
}
