// A client leaves out the fields that it does not know, and that must not erase them.
import { z } from 'zod';

type Fields = Record<string, unknown>;

/** `arriving`, with every optional field that it lacks and `stored` has, at any depth. */
export function keepAbsentFields<T>(schema: z.core.$ZodType, stored: T, arriving: T): T {
  if (arriving === undefined) return stored;
  if (!stored || !arriving) return arriving;
  if (schema instanceof z.ZodOptional || schema instanceof z.ZodNullable) {
    return keepAbsentFields(schema.unwrap(), stored, arriving);
  }
  if (schema instanceof z.ZodUnion) {
    const option = schema.options.find((one) => z.safeParse(one, arriving).success)!;
    return keepAbsentFields(option, stored, arriving);
  }
  if (schema instanceof z.ZodArray) {
    const byId = new Map((stored as Fields[]).map((item) => [item.id, item]));
    return (arriving as Fields[]).map((item) =>
      item.id ? keepAbsentFields(schema.element, byId.get(item.id), item) : item,
    ) as T;
  }
  if (!(schema instanceof z.ZodObject)) return arriving;
  return Object.fromEntries(
    Object.entries(schema.shape)
      .map(([key, field]) => [
        key,
        keepAbsentFields(field, (stored as Fields)[key], (arriving as Fields)[key]),
      ])
      .filter(([, value]) => value !== undefined),
  );
}
