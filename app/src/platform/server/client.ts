import { AxiosError, create, type AxiosResponse } from 'axios';
import type { ZodType } from 'zod';
import { SERVER_URL } from './address';
import { useConnection } from './connection';
import { ServerFailure } from './failure';

interface Call<T> {
  body?: unknown;
  query?: Record<string, string | number | undefined>;
  /** The shape of the answer. Without it, the answer is ignored. */
  answer?: ZodType<T>;
  timeoutMs?: number;
}

const http = create({ baseURL: SERVER_URL, validateStatus: null });

/** Records what a response says about the connection and the session, and throws if it is a refusal. */
export function checkStatus(status: number, token: string | null, code?: string): void {
  useConnection.setState({ online: true });
  if (status >= 200 && status < 300) return;
  if (status === 401 && token === useConnection.getState().token) {
    useConnection.setState({ token: null });
  }
  throw ServerFailure.fromStatus(status, code);
}

/** The one way to the server's JSON routes. Rejects with a `ServerFailure`. */
export async function callServer<T = void>(
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE',
  path: string,
  { body, query, answer, timeoutMs = 30_000 }: Call<T> = {},
): Promise<T> {
  const { token } = useConnection.getState();
  let response: AxiosResponse;
  try {
    response = await http.request({
      method,
      url: path,
      params: query,
      data: body,
      timeout: timeoutMs,
      headers: {
        Authorization: token && `Bearer ${token}`,
        'Content-Type': body !== undefined && 'application/json',
      },
    });
  } catch (error) {
    if ((error as AxiosError).code === AxiosError.ECONNABORTED) throw new ServerFailure('timeout');
    useConnection.setState({ online: false });
    throw new ServerFailure('offline');
  }
  checkStatus(response.status, token, response.data?.error);
  const parsed = answer?.safeParse(response.data);
  if (parsed?.error) throw new ServerFailure('server', 'unreadable-answer');
  return parsed?.data as T;
}
