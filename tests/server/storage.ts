// What a test's server keeps its data in: SQLite and a folder, or with TEST_ON_SERVICES set, a
// schema and a bucket of its own in the PostgreSQL and the object store that .ci/run starts.
import { randomUUID } from 'node:crypto';
import { mkdtempSync, readdirSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, relative } from 'node:path';
import { env as environment } from 'node:process';
import pg from 'pg';

const { TEST_POSTGRES_URL, TEST_S3_ENDPOINT, TEST_S3_KEY, TEST_S3_SECRET, TEST_ON_SERVICES } =
  environment;
export const ON_SERVICES = Boolean(TEST_ON_SERVICES);

export async function onPostgres(statement, values?) {
  const client = new pg.Client(TEST_POSTGRES_URL);
  await client.connect();
  return client.query(statement, values).finally(() => client.end());
}

/** Runs commands of the S3 client by name. The client is loaded only where a bucket is used. */
async function onStore(command, input) {
  const s3 = await import('@aws-sdk/client-s3');
  const client = new s3.S3Client({
    endpoint: TEST_S3_ENDPOINT,
    credentials: { accessKeyId: TEST_S3_KEY, secretAccessKey: TEST_S3_SECRET },
    region: 'us-east-1',
    defaultsMode: 'legacy',
    forcePathStyle: true,
  });
  return client.send(new s3[`${command}Command`](input)).finally(() => client.destroy());
}

export const temporaryFolder = () => mkdtempSync(join(tmpdir(), 'pixel-journal-'));

/** Answers the settings for empty storage, and ways to look into it, damage it and remove it. */
export async function temporaryStorage(onServices = ON_SERVICES) {
  const env = { DATA_DIR: temporaryFolder() };
  const name = `test${randomUUID().replaceAll('-', '')}`;
  const media = join(env.DATA_DIR, 'media');
  if (onServices) {
    await onPostgres(`create schema ${name}`);
    const url = new URL(TEST_POSTGRES_URL);
    url.searchParams.set('options', `-c search_path=${name}`);
    url.searchParams.set('application_name', name);
    Object.assign(env, {
      DATABASE_URL: url.href,
      MEDIA_S3_URL: `${TEST_S3_ENDPOINT}/${name}`,
      MEDIA_S3_KEY: TEST_S3_KEY,
      MEDIA_S3_SECRET: TEST_S3_SECRET,
    });
  }

  async function objects() {
    if (!onServices) return [];
    const { Contents = [] } = await onStore('ListObjectsV2', { Bucket: name });
    return Contents.map(({ Key }) => Key);
  }

  async function loseMedia() {
    rmSync(media, { recursive: true, force: true });
    for (const Key of await objects()) await onStore('DeleteObject', { Bucket: name, Key });
  }

  return {
    env,
    name,
    loseMedia,
    /** Every media file and half-done upload, on the disk or in the bucket. */
    files: async () => [
      ...readdirSync(media, { recursive: true, withFileTypes: true })
        .filter((entry) => entry.isFile())
        .map((entry) => relative(media, join(entry.parentPath, entry.name))),
      ...(await objects()),
    ],
    // A bucket goes with its store when the run ends.
    async remove() {
      if (onServices) await onPostgres(`drop schema ${name} cascade`);
      rmSync(env.DATA_DIR, { recursive: true, force: true });
    },
  };
}
