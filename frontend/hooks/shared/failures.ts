import type { FieldError } from '@hub/domain/shared/errors';
import { i18n } from '@/services/i18n';
import { showToast } from '@/store/toast';
import { ApiError } from '@/utils/ApiError';

const STORAGE_FAULT =
  /quota|disk is full|SQLITE_FULL|No space|Failed to write|UnknownError|InvalidStateError|AbortError/i;

function codeOf(failure: unknown): string {
  if (!(failure instanceof Error)) return 'unknown';
  if ('code' in failure && typeof failure.code === 'string') return failure.code;
  return STORAGE_FAULT.test(`${failure.name} ${failure.message}`) ? 'storage_failed' : 'unknown';
}

/** Words any thrown value for the athlete. A server's code is looked up under `errors.codes`. */
export function failureText(failure: unknown): string {
  const fallback = failure instanceof ApiError && failure.status === 403 ? 'not_allowed' : 'unknown';
  return i18n.t(`errors.codes.${codeOf(failure)}`, { defaultValue: i18n.t(`errors.codes.${fallback}`) });
}

export const fieldErrorText = ({ code, limit }: FieldError): string =>
  i18n.t(`errors.fields.${code}`, { limit, defaultValue: i18n.t('errors.fields.invalid') });

export const showFailure = (failure: unknown): void =>
  showToast({ message: failureText(failure), isError: true });
