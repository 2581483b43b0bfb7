// Moves files to and from the server in native code, so that a long video never sits in memory.
import { File, Paths } from 'expo-file-system';
import { newId } from '../ids';
import { keepMediaFile } from '../storage/mediaFiles';
import { SERVER_URL } from './address';
import { checkStatus } from './client';
import { useConnection } from './connection';
import { ServerFailure } from './failure';

/** Rejects with a `ServerFailure`. */
export async function uploadMedia(route: string, uri: string): Promise<void> {
  const { token } = useConnection.getState();
  const { status, body } = await new File(uri)
    .upload(SERVER_URL + route, {
      httpMethod: 'PUT',
      headers: { Authorization: `Bearer ${token}`, 'Content-Type': 'application/octet-stream' },
      // A background session would wait for the network without end, and never report.
      sessionType: 'foreground',
    })
    .catch(() => {
      throw new ServerFailure('offline');
    });
  checkStatus(status, token, /"error":"([a-z-]+)"/.exec(body)?.[1]);
}

/** Stores the file at a `mediaFiles` path, whole or not at all. */
export async function downloadMedia(route: string, path: string, _mimeType: string): Promise<void> {
  const { token } = useConnection.getState();
  const download = new File(Paths.cache, newId());
  try {
    await File.downloadFileAsync(SERVER_URL + route, download, {
      headers: { Authorization: `Bearer ${token}` },
    }).catch((error: unknown) => {
      // The library gives a refusal's status only in its message.
      const status = /has status:? (\d{3})/.exec(String(error))?.[1];
      if (status) checkStatus(Number(status), token);
      throw /space/i.test(String(error)) ? error : new ServerFailure('offline');
    });
    await keepMediaFile(path, download.uri);
  } finally {
    if (download.exists) download.delete();
  }
}
