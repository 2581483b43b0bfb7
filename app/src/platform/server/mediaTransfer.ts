// Moves files to and from the server in native code, so that a long video never sits in memory.
import { File, Paths } from 'expo-file-system';
import { newId } from '../ids';
import { logFailure } from '../log';
import { keepMediaFile } from '../storage/mediaFiles';
import { SERVER_URL } from './address';
import { checkStatus, type Credentials } from './connection';
import { ServerFailure } from './failure';

/** Rejects with a `ServerFailure`. */
export async function uploadMedia(
  { token, signal }: Credentials,
  route: string,
  uri: string,
): Promise<void> {
  const { status, body } = await new File(uri)
    .upload(SERVER_URL + route, {
      httpMethod: 'PUT',
      headers: { Authorization: `Bearer ${token}`, 'Content-Type': 'application/octet-stream' },
      // A background session would wait for the network without end, and never report.
      sessionType: 'foreground',
      signal,
    })
    .catch((error: unknown) => {
      logFailure('upload a file', error);
      throw new ServerFailure('offline');
    });
  checkStatus(status, /"error":"([a-z-]+)"/.exec(body)?.[1]);
}

/** Stores the file at a `mediaFiles` path, whole or not at all. */
export async function downloadMedia(
  { token, signal }: Credentials,
  route: string,
  path: string,
  _mimeType: string,
): Promise<void> {
  const download = new File(Paths.cache, newId());
  try {
    await File.downloadFileAsync(SERVER_URL + route, download, {
      headers: { Authorization: `Bearer ${token}` },
      signal,
    }).catch((error: unknown) => {
      // The library gives a refusal's status only in its message.
      const status = /has status:? (\d{3})/.exec(String(error))?.[1];
      if (status) checkStatus(Number(status));
      throw /space/i.test(String(error)) ? error : new ServerFailure('offline');
    });
    await keepMediaFile(path, download.uri);
  } finally {
    if (download.exists) download.delete();
  }
}
