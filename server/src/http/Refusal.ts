/** Thrown to answer a request with `{ error, message }` and this status. */
export class Refusal extends Error {
  constructor(
    readonly statusCode: number,
    readonly code: string,
    message: string,
    cause?: unknown,
  ) {
    super(message, { cause });
  }
}

/** Says how long to wait, in its message and in a Retry-After header. */
export class TooMany extends Refusal {
  readonly waitSeconds: number;

  constructor(waitMs: number) {
    const minutes = Math.max(1, Math.ceil(waitMs / 60_000));
    super(429, 'too-many-requests', `Too many requests. Try again in ${minutes} min.`);
    this.waitSeconds = Math.max(1, Math.ceil(waitMs / 1000));
  }
}
