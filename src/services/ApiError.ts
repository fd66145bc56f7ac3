import {isAxiosError} from 'axios';
import {t} from '../utils/i18n';
import type {Schemas} from './types';

/** A failed request. `message` is fit to display to the member. */
export class ApiError extends Error {
  constructor(
    message: string,
    readonly code: string,
    /** Undefined when the server did not reply. */
    readonly status?: number,
    readonly fieldErrors: Schemas['Error']['fieldErrors'] = {},
  ) {
    super(message);
  }
}

export function createOfflineError(): ApiError {
  return new ApiError(t('errors.offline'), 'offline');
}

export function toApiError(error: unknown): ApiError {
  if (error instanceof ApiError) {
    return error;
  }
  if (!isAxiosError<Partial<Schemas['Error']> | undefined>(error)) {
    return new ApiError(t('errors.unexpected'), 'unexpected');
  }
  if (!error.response) {
    const isTimeout =
      error.code === 'ECONNABORTED' ||
      error.code === 'ETIMEDOUT' ||
      // Android reports OkHttp's call timeout as a network error with this text.
      error.request?.response === 'timeout';
    return isTimeout
      ? new ApiError(t('errors.timeout'), 'timeout')
      : createOfflineError();
  }
  const {status, data} = error.response;
  // A proxy's error page has no message. The API's own 503 names what is down and asks to retry.
  const hasMessage = status < 500 || status === 503;
  const message = (hasMessage && data?.message) || t('errors.server');
  return new ApiError(
    message,
    data?.code ?? 'server_error',
    status,
    data?.fieldErrors,
  );
}

export function getErrorMessage(error: unknown): string {
  return toApiError(error).message;
}
