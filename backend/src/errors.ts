import { toFieldErrors, type ApiErrorBody } from '@hub/domain/shared/errors';
import type * as z from 'zod';

/** A refusal that the caller may see. Throw it from any layer; `extra` joins the reply's body. */
export class ApiError extends Error {
  readonly body: ApiErrorBody;

  constructor(
    readonly status: number,
    code: string,
    message: string,
    extra: Partial<ApiErrorBody> = {},
  ) {
    super(message);
    this.body = { ...extra, code, message };
  }
}

export const invalidInput = (issues: readonly z.core.$ZodIssue[]) =>
  new ApiError(400, 'invalid_input', 'Some fields are not valid.', { fields: toFieldErrors(issues) });

export const notSignedIn = () =>
  new ApiError(401, 'not_signed_in', 'The token is missing or no longer valid.');

export const notAllowed = () => new ApiError(403, 'not_allowed', 'This account may not do that.');

export const notFound = () => new ApiError(404, 'not_found', 'There is nothing at this address.');

/** Something that the operator can put right. It is printed without a stack. */
export class StartupError extends Error {}
