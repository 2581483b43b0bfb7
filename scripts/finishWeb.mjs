// Readies an exported browser build to be served compressed and to open offline.
import { createHash } from 'node:crypto';
import { readdirSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import { join, sep } from 'node:path';
import { brotliCompressSync, constants, gzipSync } from 'node:zlib';

const BROTLI = { params: { [constants.BROTLI_PARAM_QUALITY]: 9 } };

export function finishWeb(folder) {
  const files = readdirSync(folder, { recursive: true }).filter((file) =>
    statSync(join(folder, file)).isFile(),
  );
  const urls = files
    .filter((file) => !['sw.js', 'metadata.json', 'index.html'].includes(file))
    .map((file) => `/${file.split(sep).join('/')}`);
  const version = createHash('sha256')
    .update(readFileSync(join(folder, 'index.html')))
    .update(urls.join())
    .digest('hex')
    .slice(0, 16);
  const worker = join(folder, 'sw.js');
  writeFileSync(
    worker,
    `self.BUILD = ${JSON.stringify({ version, urls })};\n${readFileSync(worker, 'utf8')}`,
  );

  for (const path of files
    .filter((file) => /\.(js|ttf|html)$/.test(file))
    .map((file) => join(folder, file))) {
    const content = readFileSync(path);
    writeFileSync(`${path}.br`, brotliCompressSync(content, BROTLI));
    writeFileSync(`${path}.gz`, gzipSync(content));
  }
}
