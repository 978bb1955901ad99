import type { Schemas } from '@vieiro/common/api/types';

type ErrorResponse = Schemas['ErrorResponse'];

/** The request got no response. */
export class NetworkError extends Error {}

/** The server responded with a status of 400 or above. */
export class ApiError extends Error {
  readonly code: string;
  readonly detail: string;
  readonly fields: NonNullable<ErrorResponse['fields']>;

  constructor(
    readonly status: number,
    { code = 'unknown', detail = `status=${status}`, fields }: Partial<ErrorResponse>,
  ) {
    super(detail);
    this.code = code;
    this.detail = detail;
    this.fields = fields ?? [];
  }
}

/** A reverse proxy's error page has no ErrorResponse body, so only its status is kept. */
export async function readApiError(response: Response): Promise<ApiError> {
  const isJson = response.headers.get('Content-Type')?.includes('application/json');
  return new ApiError(response.status, isJson ? ((await response.json()) as ErrorResponse) : {});
}

export function hasErrorStatus(error: unknown, ...statuses: number[]): boolean {
  return error instanceof ApiError && statuses.includes(error.status);
}

export function hasErrorCode(error: unknown, code: string): boolean {
  return error instanceof ApiError && error.code === code;
}
