/**
 * An expected failure. Screens map `code` to a sentence in the user's language and interpolate
 * `details` into it; `message` is for developers.
 */
export class AppError extends Error {
  constructor(code, message, { details = {}, cause } = {}) {
    super(message, { cause });
    this.name = 'AppError';
    this.code = code;
    this.details = details;
  }
}

export function getErrorCode(error) {
  return error instanceof AppError ? error.code : 'unknown';
}
