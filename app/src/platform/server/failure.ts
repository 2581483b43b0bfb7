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
  ) {
    super(code ?? kind);
  }

  static fromStatus(status: number, code?: string): ServerFailure {
    return new ServerFailure(KIND_BY_STATUS[status] ?? 'server', code);
  }
}

export function failedWith(error: unknown, kind: FailureKind): boolean {
  return error instanceof ServerFailure && error.kind === kind;
}
