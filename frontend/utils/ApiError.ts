import type { ApiErrorBody } from '@hub/domain/shared/errors';

/** A failed request. `status` is null when no answer came. */
export class ApiError extends Error {
  readonly code: string;

  constructor(
    readonly status: number | null,
    readonly body: ApiErrorBody,
  ) {
    super(body.message);
    this.code = body.code;
  }
}
