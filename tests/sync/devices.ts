// Several phones in one process: the real journal and sync code on fake disks, against the real server.
import './phoneModules';
import { randomUUID } from 'node:crypto';
import { awaitedMediaSchema, cloudKeyOf, pageSchema, receiptsSchema } from '@core/api/backup';
import { valuesOf } from '@core/entries';
import { readNotices } from '@/journal/backup/notices';
import { sendMedia } from '@/journal/backup/syncMedia';
import { syncRecords } from '@/journal/backup/syncRecords';
import { Journal } from '@/journal/Journal';
import { mediaPath } from '@/journal/mediaPaths';
import { mediaFileUri, writeMediaFile } from '@/platform/storage/mediaFiles';
import { ServerFailure } from '@/platform/server/failure';
import { File } from '../fakes/fileSystem';

export const dropped = () => Promise.reject(new ServerFailure('offline'));

export async function syncInTurn(...devices) {
  for (const device of devices) await device.sync();
}

export async function newPhone(user, id = randomUUID()) {
  async function call(method, url, body?) {
    const answer = await phone.network(() => phone.user.call(method, url, body), method, url);
    if (answer.status >= 300) throw ServerFailure.fromStatus(answer.status, answer.body.error);
    return answer;
  }
  const mediaUrl = (ref) => `/backup/media/${cloudKeyOf(ref)}`;

  const phone = {
    user,
    journal: await Journal.open(id),
    /** Carries one request. Tests replace it to drop, repeat or delay. */
    network: (deliver, _method, _url) => deliver(),
    server: {
      send: async (changes, mark) =>
        receiptsSchema.parse((await call('PUT', '/backup/memories', { changes, mark })).body),
      pageAfter: async (after, mark) =>
        pageSchema.parse(
          (await call('GET', `/backup?after=${after}${mark ? `&mark=${mark}` : ''}`)).body,
        ),
      awaitedMedia: async () =>
        awaitedMediaSchema.parse((await call('GET', '/backup/awaited-media')).body),
      sendMedia: (ref, uri) => call('PUT', mediaUrl(ref), new File(uri).bytesSync()),
      fetchMedia: async (ref) => phone.keepFile(ref, (await call('GET', mediaUrl(ref))).bytes),
    },

    async sync(sending = 'everything') {
      await syncRecords(phone.journal, phone.server, () => sending);
      if (sending === 'everything')
        return sendMedia(
          phone.journal,
          phone.server,
          () => {},
          () => false,
        );
    },
    async relaunch() {
      phone.journal.close();
      phone.journal = await Journal.open(id);
    },
    edit: (recordId, fields, type = 'memory') =>
      phone.journal.update(type, recordId, (current) => current && { ...current, ...fields }),
    notices: async () => (await readNotices(phone.journal)).map(({ notice }) => notice),
    keepFile: (ref, bytes) => writeMediaFile(mediaPath(phone.journal, ref), ref.mimeType, [bytes]),
    async fileText(ref) {
      const uri = await mediaFileUri(mediaPath(phone.journal, ref));
      return uri && new File(uri).text();
    },
    async entries() {
      const all = [];
      for await (const entries of phone.journal.entriesByFile()) all.push(entries);
      return all.flat().sort((one, other) => (one.id < other.id ? -1 : 1));
    },
    values: async (type = 'memory') => valuesOf(await phone.entries(), type),
    bodies: async () => (await phone.values()).map(({ body }) => body).sort(),
    waiting: async () => (await phone.entries()).filter(({ change }) => change).length,
  };
  return phone;
}
