// Files travel as blobs, which the browser keeps outside the page's heap.
import { logFailure, logged } from '../log';
import { keepMediaFile } from '../storage/mediaFiles';
import { SERVER_URL } from './address';
import { checkStatus, type Credentials } from './connection';
import { ServerFailure } from './failure';

function lostConnection(error: unknown): never {
  logFailure('move a file', error);
  throw new ServerFailure('offline');
}

async function request(
  { token, signal }: Credentials,
  method: 'GET' | 'PUT',
  route: string,
  body?: Blob,
): Promise<Response> {
  const headers = { Authorization: `Bearer ${token}`, 'Content-Type': 'application/octet-stream' };
  const response = await fetch(SERVER_URL + route, { method, headers, body, signal }).catch(
    lostConnection,
  );
  const refusal = response.ok ? null : await response.json().catch(logged('read a refusal'));
  checkStatus(response.status, refusal?.error);
  return response;
}

export async function uploadMedia(
  credentials: Credentials,
  route: string,
  uri: string,
): Promise<void> {
  await request(credentials, 'PUT', route, await (await fetch(uri)).blob());
}

export async function downloadMedia(
  credentials: Credentials,
  route: string,
  path: string,
  mimeType: string,
): Promise<void> {
  const bytes = await (await request(credentials, 'GET', route)).blob().catch(lostConnection);
  const uri = URL.createObjectURL(new Blob([bytes], { type: mimeType }));
  await keepMediaFile(path, uri).finally(() => URL.revokeObjectURL(uri));
}
