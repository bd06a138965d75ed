import { FAILURES, type FailureBody, type FailureCode, type FailureKind } from '../contract/failures';

interface Particulars {
  message?: string;
  field?: string;
  retryAfterSeconds?: number;
  cause?: unknown;
}

/** Thrown to answer a request with one of the contract's errors. */
export class Failure extends Error {
  readonly status: number;
  readonly reply: FailureBody;
  readonly retryAfterSeconds?: number;

  constructor(code: FailureCode, { retryAfterSeconds, cause, ...wording }: Particulars = {}) {
    const { status, ...words }: FailureKind = { ...FAILURES[code], ...wording };
    super(words.message, { cause });
    this.status = status;
    this.reply = { code, ...words };
    this.retryAfterSeconds = retryAfterSeconds;
  }
}
