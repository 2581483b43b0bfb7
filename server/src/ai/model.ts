// The relay to any server that speaks the chat-completions protocol. There is no default.
import { z } from 'zod';
import { LIMITS } from '@core/limits';
import { Refusal } from '../http/Refusal';
import { readEnv, type Env } from '../settings';

const MOST_REPLY_BYTES = 1024 ** 2;

const settingsSchema = z
  .object({
    AI_URL: z.url({ protocol: /^https?$/ }).optional(),
    AI_MODEL: z.string().optional(),
    AI_KEY: z.string().optional(),
    AI_TIMEOUT_MS: z.coerce.number().int().positive().max(40_000).default(25_000),
  })
  .refine(({ AI_URL, AI_MODEL }) => !AI_URL || AI_MODEL, 'AI_URL needs AI_MODEL');

/**
 * A reasoning model thinks aloud before its reply. Its server may have put the opening tag in the
 * prompt, and a reply that was cut short lacks the closing one.
 */
const withoutThinking = (text: string): string =>
  text.replace(/^.*<\/think(ing)?>/is, '').replace(/<think(ing)?>.*/is, '');

const replySchema = z.string().overwrite(withoutThinking).trim().min(1);

const completionSchema = z.object({
  choices: z.tuple([z.object({ message: z.object({ content: replySchema }) })], z.unknown()),
});

/** The instructions are ours alone. Whatever the user wrote travels as JSON in a message of its own. */
export type Model = (instructions: string, data: object) => Promise<string>;

async function readJson(response: Response): Promise<unknown> {
  const pieces: Uint8Array[] = [];
  let size = 0;
  for await (const piece of response.body as unknown as AsyncIterable<Uint8Array>) {
    if ((size += piece.length) > MOST_REPLY_BYTES) throw new RangeError('The reply is too long');
    pieces.push(piece);
  }
  return JSON.parse(Buffer.concat(pieces).toString());
}

export function modelFrom(env: Env): Model | null {
  const { AI_URL, AI_MODEL, AI_KEY, AI_TIMEOUT_MS } = readEnv(settingsSchema, env);
  if (!AI_URL) return null;
  const url = new URL(AI_URL);
  url.pathname = url.pathname.replace(/(\/chat\/completions)?\/?$/, '/chat/completions');
  return async (instructions, data) => {
    const signal = AbortSignal.timeout(AI_TIMEOUT_MS);
    const messages = [
      { role: 'system', content: instructions },
      { role: 'user', content: JSON.stringify(data) },
    ];
    try {
      const response = await fetch(url, {
        method: 'POST',
        headers: {
          'Content-Type': 'application/json',
          ...(AI_KEY && { Authorization: `Bearer ${AI_KEY}` }),
        },
        body: JSON.stringify({ model: AI_MODEL, messages }),
        redirect: 'error',
        signal,
      });
      if (!response.ok)
        throw Object.assign(new Error('Refused'), { code: `HTTP ${response.status}` });
      const [{ message }] = completionSchema.parse(await readJson(response)).choices;
      return message.content.slice(0, LIMITS.chatMessage);
    } catch (error) {
      if (signal.aborted) throw new Refusal(504, 'ai-timeout', 'The model took too long.');
      throw new Refusal(502, 'ai-failed', 'The model gave no usable reply.', error);
    }
  };
}
