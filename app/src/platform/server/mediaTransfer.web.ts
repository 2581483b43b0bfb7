// Files travel as blobs, which the browser keeps outside the page's heap.
import { keepMediaFile } from '../storage/mediaFiles';
import { SERVER_URL } from './address';
import { checkStatus } from './client';
import { useConnection } from './connection';
import { ServerFailure } from './failure';

function lostConnection(): never {
  throw new ServerFailure('offline');
}

async function request(method: 'GET' | 'PUT', route: string, body?: Blob): Promise<Response> {
  const { token } = useConnection.getState();
  const headers = { Authorization: `Bearer ${token}`, 'Content-Type': 'application/octet-stream' };
  const response = await fetch(SERVER_URL + route, { method, headers, body }).catch(lostConnection);
  const refusal = response.ok ? null : await response.json().catch(() => null);
  checkStatus(response.status, token, refusal?.error);
  return response;
}

export async function uploadMedia(route: string, uri: string): Promise<void> {
  await request('PUT', route, await (await fetch(uri)).blob());
}

export async function downloadMedia(route: string, path: string, mimeType: string): Promise<void> {
  const bytes = await (await request('GET', route)).blob().catch(lostConnection);
  const uri = URL.createObjectURL(new Blob([bytes], { type: mimeType }));
  await keepMediaFile(path, uri).finally(() => URL.revokeObjectURL(uri));
}
