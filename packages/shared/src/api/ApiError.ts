import type { ErrorResponse, MatchResponse } from './schema.generated';

/** A `stale_version` conflict also carries the current match. */
type ErrorBody = ErrorResponse & { match?: MatchResponse };

const NETWORK_ERROR: ErrorBody = { code: 'network_error', message: 'Check your connection and try again.' };
const UNEXPECTED_ERROR: ErrorBody = { code: 'unexpected_error', message: 'Something went wrong. Try again.' };

/** Every failed request throws this. `message` is fit to show; `status` is 0 when no response arrived. */
export class ApiError extends Error {
  readonly code: string;
  readonly fields: Record<string, string>;
  readonly match: MatchResponse | undefined;

  constructor(
    readonly status: number,
    body: ErrorBody,
  ) {
    super(body.message);
    this.name = 'ApiError';
    this.code = body.code;
    this.fields = body.fields ?? {};
    this.match = body.match;
  }

  static fromNetworkFailure(): ApiError {
    return new ApiError(0, NETWORK_ERROR);
  }

  static async fromResponse(response: Response): Promise<ApiError> {
    // A proxy in front of the API answers with HTML.
    const isJson = response.headers.get('Content-Type')?.includes('application/json');
    return new ApiError(response.status, { ...UNEXPECTED_ERROR, ...(isJson && (await response.json())) });
  }

  /** Whether the same request can succeed later. */
  get isTransient(): boolean {
    return this.status === 0 || this.status >= 500;
  }
}

export function getErrorMessage(error: unknown): string {
  return error instanceof ApiError ? error.message : UNEXPECTED_ERROR.message;
}

export function hasErrorStatus(error: unknown, status: number): error is ApiError {
  return error instanceof ApiError && error.status === status;
}
