import { z } from 'zod';
import { yearOf } from '../days';
import { daySchema, yearSchema } from '../dayInput';
import { LIMITS } from '../limits';

export const AI_LIMITS = { excerpts: 40, excerptLength: 600, earlierQuestions: 3 } as const;

const excerptSchema = z.object({
  date: daySchema,
  text: z.string().max(AI_LIMITS.excerptLength),
  /** The Daily 20 question that it answers. */
  question: z.string().max(LIMITS.title).optional(),
});
export type Excerpt = z.infer<typeof excerptSchema>;

const messageSchema = z.string().trim().min(1).max(LIMITS.chatMessage);

/** The body of `POST /ai/summary`. */
export const summaryRequestSchema = z
  .object({
    year: yearSchema,
    excerpts: z.array(excerptSchema).max(AI_LIMITS.excerpts).default([]),
  })
  .refine(
    ({ year, excerpts }) => excerpts.every(({ date }) => yearOf(date) === year),
    'Every excerpt is from the chosen year',
  );

/** The body of `POST /ai/chat`. */
export const chatRequestSchema = summaryRequestSchema.safeExtend({
  message: messageSchema,
  earlierQuestions: z.array(messageSchema).max(AI_LIMITS.earlierQuestions).default([]),
});
export type ChatRequest = z.infer<typeof chatRequestSchema>;

/** `used` holds the positions of the excerpts that the text drew on. */
export const aiAnswerSchema = z.object({
  text: z.string().max(LIMITS.chatMessage),
  used: z.array(z.int()),
});
export type AiAnswer = z.infer<typeof aiAnswerSchema>;

/** The answer to `GET /ai`: whether the operator has set a model. */
export const aiStatusSchema = z.object({ model: z.boolean() });
