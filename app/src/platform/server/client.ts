import { create, type AxiosResponse } from 'axios';
import type { ZodType } from 'zod';
import { createStore, type StoreApi } from 'zustand';
import { SERVER_URL } from './address';
import { checkStatus, useConnection, type Credentials } from './connection';
import { failedWith, ServerFailure } from './failure';
import { downloadMedia, uploadMedia } from './mediaTransfer';

type Method = 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';

interface Call<T> {
  body?: unknown;
  query?: Record<string, string | number | undefined>;
  /** The shape of the answer. Without it, the answer is ignored. */
  answer?: ZodType<T>;
  timeoutMs?: number;
}

const http = create({ baseURL: SERVER_URL, validateStatus: null });

/** For signing in and out. All else goes through a scope's `ServerClient`. */
export async function callServer<T = void>(
  method: Method,
  path: string,
  { body, query, answer, timeoutMs = 30_000, token, signal }: Call<T> & Partial<Credentials> = {},
): Promise<T> {
  // React Native on Android reports the library's own timeout as a lost connection.
  const request = new AbortController();
  const stop = (): void => request.abort();
  const timer = setTimeout(stop, timeoutMs);
  signal?.addEventListener('abort', stop);
  let response: AxiosResponse;
  try {
    response = await http.request({
      method,
      url: path,
      params: query,
      data: body,
      signal: request.signal,
      headers: {
        Authorization: token && `Bearer ${token}`,
        'Content-Type': body !== undefined && 'application/json',
      },
    });
  } catch (error) {
    if (signal?.aborted) throw error;
    if (request.signal.aborted) throw new ServerFailure('timeout');
    useConnection.setState({ online: false });
    throw new ServerFailure('offline');
  } finally {
    clearTimeout(timer);
    signal?.removeEventListener('abort', stop);
  }
  const waitSeconds = Number(response.headers['retry-after']) || undefined;
  checkStatus(response.status, response.data?.error, waitSeconds);
  const parsed = answer?.safeParse(response.data);
  if (parsed?.error) throw new ServerFailure('server', 'unreadable-answer');
  return parsed?.data as T;
}

/** One account's way to the server, until `signal`. Its calls reject with a `ServerFailure`. */
export class ServerClient {
  /** Null once the server has refused the session. */
  readonly token: StoreApi<string | null>;
  private readonly downloads = new Map<string, Promise<void>>();

  constructor(
    token: string | null,
    private readonly signal: AbortSignal,
  ) {
    this.token = createStore(() => token);
  }

  call<T = void>(method: Method, path: string, call?: Call<T>): Promise<T> {
    return this.asAccount((credentials) => callServer(method, path, { ...call, ...credentials }));
  }

  upload(route: string, uri: string): Promise<void> {
    return this.asAccount((credentials) => uploadMedia(credentials, route, uri));
  }

  /** Stores the file at a `mediaFiles` path. Callers who want the same path share one download. */
  download(route: string, path: string, mimeType: string): Promise<void> {
    const download =
      this.downloads.get(path) ??
      this.asAccount((credentials) => downloadMedia(credentials, route, path, mimeType)).finally(
        () => this.downloads.delete(path),
      );
    this.downloads.set(path, download);
    return download;
  }

  private async asAccount<T>(request: (credentials: Credentials) => Promise<T>): Promise<T> {
    const [token, signal] = [this.token.getState(), this.signal];
    if (!token || signal.aborted) throw new ServerFailure('signedOut');
    try {
      return await request({ token, signal });
    } catch (error) {
      if (failedWith(error, 'signedOut') && this.token.getState() === token)
        this.token.setState(null, true);
      throw signal.aborted ? new ServerFailure('signedOut') : error;
    }
  }
}
