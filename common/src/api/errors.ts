import { isAxiosError } from 'axios';
import type { Schemas } from './types';

/** Returns the `code` of the API's error schema, or undefined for any other failure. */
export function getErrorCode(error: unknown): string | undefined {
  return isAxiosError<Schemas['ErrorResponse'] | undefined>(error)
    ? error.response?.data?.code
    : undefined;
}

export function getErrorStatus(error: unknown): number | undefined {
  return isAxiosError(error) ? error.response?.status : undefined;
}
