export type FailureKind =
  | 'offline'
  | 'timeout'
  | 'invalid'
  | 'signedOut'
  | 'lapsed'
  | 'forbidden'
  | 'notFound'
  | 'conflict'
  | 'tooLarge'
  | 'tooMany'
  | 'server';

const KIND_BY_STATUS: Record<number, FailureKind> = {
  400: 'invalid',
  401: 'signedOut',
  402: 'lapsed',
  403: 'forbidden',
  404: 'notFound',
  409: 'conflict',
  413: 'tooLarge',
  429: 'tooMany',
  504: 'timeout',
};

/** Every way in which a call to the server can fail. */
export class ServerFailure extends Error {
  constructor(
    readonly kind: FailureKind,
    /** The server's own `error` code, where it sent one. */
    readonly code?: string,
    /** How long the server asks to be left alone. */
    readonly waitSeconds?: number,
  ) {
    super(code ?? kind);
  }

  static fromStatus(status: number, code?: string, waitSeconds?: number): ServerFailure {
    return new ServerFailure(KIND_BY_STATUS[status] ?? 'server', code, waitSeconds);
  }
}

export function failedWith(error: unknown, kind: FailureKind): boolean {
  return error instanceof ServerFailure && error.kind === kind;
}

/** For `.catch`, where something that is no longer there needs nothing more done. */
export function unlessGone(error: unknown): void {
  if (!failedWith(error, 'notFound')) throw error;
}
