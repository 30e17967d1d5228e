import type { AxiosError } from 'axios';
import { z } from 'zod';

import { i18n } from '../locales/i18n';

/** Statuses that a reverse proxy returns when the API behind it does not respond. */
const GATEWAY_STATUSES = [502, 503, 504];

const errorBodySchema = z.object({
  code: z.string(),
  message: z.string(),
  fieldErrors: z.record(z.string(), z.array(z.string())).optional(),
});

type ApiErrorDetails = z.infer<typeof errorBodySchema> & { status: number | null };

/** A failed request. `message` is text for the user, in the app's language. */
export class ApiError extends Error {
  /** Null when no response arrived. */
  readonly status: number | null;
  /** The server's error code, or `unreachable`, or `unexpected`. */
  readonly code: string;
  /** Messages by field path, such as `start.postalCode`. */
  readonly fieldErrors: Record<string, string[]>;

  constructor({ status, code, message, fieldErrors = {} }: ApiErrorDetails) {
    super(message);
    this.name = 'ApiError';
    this.status = status;
    this.code = code;
    this.fieldErrors = fieldErrors;
  }

  get isUnreachable(): boolean {
    return this.code === 'unreachable';
  }

  /** Whether the server may have committed the request although it failed. */
  get isOutcomeUnknown(): boolean {
    return this.isUnreachable || (this.status ?? 0) >= 500;
  }
}

export function convertAxiosError({ response }: AxiosError): ApiError {
  const status = response?.status ?? null;
  const body = errorBodySchema.safeParse(response?.data);
  if (body.success) return new ApiError({ status, ...body.data });
  if (status === null || GATEWAY_STATUSES.includes(status)) {
    return new ApiError({
      status,
      code: 'unreachable',
      message: i18n.t('shell.errors.unreachable'),
    });
  }
  return new ApiError({ status, code: 'unexpected', message: i18n.t('shell.errors.unexpected') });
}

/** Returns text for the user, whatever was thrown. */
export function getErrorMessage(error: unknown): string {
  return error instanceof ApiError ? error.message : i18n.t('shell.errors.unexpected');
}
