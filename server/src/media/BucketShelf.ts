// A bucket in the operator's S3-compatible store.
import { createReadStream } from 'node:fs';
import type { Readable } from 'node:stream';
import {
  CreateBucketCommand,
  DeleteObjectCommand,
  GetObjectCommand,
  HeadBucketCommand,
  ListObjectsV2Command,
  PutObjectCommand,
  S3Client,
  S3ServiceException,
} from '@aws-sdk/client-s3';
import type { Settings } from '../settings';
import { isStoredName, nameFromStored, storedName, type Draft, type Shelf } from './Shelf';

// package.json pins a release that runs on Node 20, so its warning about later ones does not apply.
process.env.AWS_SDK_JS_NODE_VERSION_SUPPORT_WARNING_DISABLED ??= 'true';

const ANSWER_MS = 10_000;
const SILENT_TRANSFER_MS = 120_000;
const DELETIONS_AT_ONCE = 32;
const PUT_TRIES = 3;
const WORTH_ANOTHER_TRY = [500, 502, 503, 504];

/** Its failures are thrown, and reported by whoever catches them. */
const quiet = (): void => undefined;

const promptly = (): { abortSignal: AbortSignal } => ({
  abortSignal: AbortSignal.timeout(ANSWER_MS),
});

const statusOf = (error: unknown): number | undefined =>
  error instanceof S3ServiceException ? error.$metadata.httpStatusCode : undefined;

export class BucketShelf implements Shelf {
  private readonly client: S3Client;
  private readonly bucket: string;

  constructor({ MEDIA_S3_URL, MEDIA_S3_KEY, MEDIA_S3_SECRET, MEDIA_S3_REGION }: Settings) {
    const { origin, pathname } = new URL(MEDIA_S3_URL!);
    const path = pathname.split('/').filter(Boolean);
    this.bucket = path.pop()!;
    // Given its credentials, region and mode, the client asks no metadata service for them.
    this.client = new S3Client({
      endpoint: [origin, ...path].join('/'),
      credentials: { accessKeyId: MEDIA_S3_KEY!, secretAccessKey: MEDIA_S3_SECRET! },
      region: MEDIA_S3_REGION,
      defaultsMode: 'legacy',
      forcePathStyle: true,
      logger: { debug: quiet, info: quiet, warn: quiet, error: quiet },
      useFipsEndpoint: false,
      useDualstackEndpoint: false,
      // Many stores refuse the newer checksums.
      requestChecksumCalculation: 'WHEN_REQUIRED',
      responseChecksumValidation: 'WHEN_REQUIRED',
      requestHandler: {
        connectionTimeout: ANSWER_MS,
        socketTimeout: SILENT_TRANSFER_MS,
        // A slow download holds its socket, and must not keep others waiting.
        httpAgent: { maxSockets: Infinity },
        httpsAgent: { maxSockets: Infinity },
      },
    });
  }

  private object(folder: string, key: string): { Bucket: string; Key: string } {
    return { Bucket: this.bucket, Key: `${storedName(folder)}/${storedName(key)}` };
  }

  /** Makes the bucket if need be. A store that is only out of reach stops no start. */
  async prepare(onUnreachable: (error: unknown) => void): Promise<void> {
    try {
      await this.check().catch(async (error: unknown) => {
        if (statusOf(error) !== 404) throw error;
        await this.client.send(new CreateBucketCommand({ Bucket: this.bucket }), promptly());
      });
    } catch (error) {
      const status = statusOf(error) ?? 503;
      // Another server has just made it.
      if (status === 409) return;
      if (status >= 500) return onUnreachable(error);
      throw new Error(
        `The object store answered ${status} for the bucket "${this.bucket}". ` +
          'Check MEDIA_S3_URL, MEDIA_S3_KEY, MEDIA_S3_SECRET and MEDIA_S3_REGION.',
        { cause: error },
      );
    }
  }

  async check(): Promise<void> {
    await this.client.send(new HeadBucketCommand({ Bucket: this.bucket }), promptly());
  }

  // One request holds the largest file, so a broken one leaves no parts behind.
  async put(folder: string, key: string, { path, bytes }: Draft): Promise<void> {
    // The client cannot send a stream twice, and a store's hiccup should not cost a phone its upload.
    for (let tries = 1; ; tries++) {
      const stream = createReadStream(path);
      const input = { ...this.object(folder, key), Body: stream, ContentLength: bytes };
      try {
        return void (await this.client.send(new PutObjectCommand(input)));
      } catch (error) {
        if (tries === PUT_TRIES || !WORTH_ANOTHER_TRY.includes(statusOf(error) ?? 500)) throw error;
      } finally {
        stream.destroy();
      }
    }
  }

  async read(folder: string, key: string): ReturnType<Shelf['read']> {
    try {
      const object = await this.client.send(new GetObjectCommand(this.object(folder, key)));
      return { stream: object.Body as Readable, bytes: object.ContentLength! };
    } catch (error) {
      if ((error as Error).name === 'NoSuchKey') return null;
      throw error;
    }
  }

  async list(folder: string): Promise<Map<string, number>> {
    const { Bucket, Key: Prefix } = this.object(folder, '');
    const sizes = new Map<string, number>();
    let next: string | undefined;
    do {
      const command = new ListObjectsV2Command({ Bucket, Prefix, ContinuationToken: next });
      const page = await this.client.send(command, promptly());
      for (const { Key, Size } of page.Contents ?? []) {
        const name = Key!.slice(Prefix.length);
        if (name && isStoredName(name)) sizes.set(nameFromStored(name), Size!);
      }
      next = page.NextContinuationToken;
    } while (next);
    return sizes;
  }

  // One by one, since stores disagree on the checksum that a bulk deletion needs.
  async remove(folder: string, keys: string[]): Promise<void> {
    const remove = (key: string): Promise<unknown> =>
      this.client.send(new DeleteObjectCommand(this.object(folder, key)), promptly());
    for (let at = 0; at < keys.length; at += DELETIONS_AT_ONCE) {
      await Promise.all(keys.slice(at, at + DELETIONS_AT_ONCE).map(remove));
    }
  }

  close(): void {
    this.client.destroy();
  }
}
