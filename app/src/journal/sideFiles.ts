// Single values kept beside the records, such as a draft or the backup's position.
import type { ZodType } from 'zod';
import { decodeLines, encodeLines } from '@core/lineFile';
import type { Folder } from '@/platform/storage/folder';

export async function readValue<T>(
  folder: Folder,
  name: string,
  schema: ZodType<T>,
): Promise<T | undefined> {
  const stored = await folder.read(name);
  return stored ? schema.safeParse(decodeLines(stored.text).values.at(-1)).data : undefined;
}

export async function writeValue(folder: Folder, name: string, value: unknown): Promise<void> {
  await folder.write(name, encodeLines([value]));
}
