import { isAxiosError } from 'axios';
import { z } from 'zod';

const errorBodySchema = z.object({
  code: z.string(),
  field: z.string().nullish(),
  message: z.string(),
});

/** A failed request. `status` is null when no reply arrived: a network error or a timeout. */
export class ApiError extends Error {
  override readonly name = 'ApiError';

  constructor(
    readonly status: number | null,
    readonly code: string,
    readonly field: string | null,
    message: string,
  ) {
    super(message);
  }
}

/** Converts an axios failure to an ApiError, which holds neither the token nor the payload. */
export function convertRequestError(error: unknown): unknown {
  if (!isAxiosError(error)) return error;
  if (error.response === undefined) return new ApiError(null, 'no_connection', null, error.message);

  const { status } = error.response;
  const body = errorBodySchema.safeParse(error.response.data);
  return body.success
    ? new ApiError(status, body.data.code, body.data.field ?? null, body.data.message)
    : new ApiError(status, 'server_error', null, error.message);
}
