// Prints how the app reads the `body` of each line of a JSON Lines file.
import { readFileSync } from 'node:fs';
import { resolve } from 'node:path';
import { z } from 'zod';
import { gistOf } from '@core/story/gist';
import { parse } from '@core/story/words';

const lineSchema = z.object({ body: z.string() });

function readingOf(line: string, number: number): string {
  try {
    const { tone, motif } = gistOf(parse(lineSchema.parse(JSON.parse(line)).body));
    return `${JSON.stringify({ tone, motif })}\n`;
  } catch (cause) {
    throw new Error(`Line ${number} is not a JSON object with a "body" text.`, { cause });
  }
}

try {
  const [path] = process.argv.slice(2);
  if (!path) throw new Error('Usage: npm run read -- <file.jsonl>');
  // npm runs scripts in the project's folder, and says in INIT_CWD where it was called from.
  const text = new TextDecoder().decode(readFileSync(resolve(process.env.INIT_CWD ?? '', path)));
  const readings = text.split('\n').map((line, at) => (line.trim() ? readingOf(line, at + 1) : ''));
  process.stdout.write(readings.join(''));
} catch (error) {
  console.error((error as Error).message);
  process.exitCode = 1;
}
