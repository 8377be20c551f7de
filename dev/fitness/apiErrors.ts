import type { NextFunction, Request, Response } from 'express';
import { ZodError } from 'zod';

const API_ERRORS = {
  invalidRequest: { code: 400, status: 'INVALID_ARGUMENT' },
  noProfile: { code: 400, status: 'FAILED_PRECONDITION', reason: 'ACCOUNT_NOT_LINKED' },
  expiredAccessToken: { code: 401, status: 'UNAUTHENTICATED' },
  missingScope: { code: 403, status: 'PERMISSION_DENIED', reason: 'MISSING_OAUTH_SCOPE' },
  otherScopes: { code: 403, status: 'PERMISSION_DENIED', reason: 'DISALLOWED_OAUTH_SCOPES' },
  notOwned: { code: 403, status: 'PERMISSION_DENIED', reason: 'DATA_POINT_NOT_OWNED_BY_CLIENT' },
  notFound: { code: 404, status: 'NOT_FOUND' },
  rateLimit: { code: 429, status: 'RESOURCE_EXHAUSTED' },
  outage: { code: 503, status: 'UNAVAILABLE' },
  lostResponse: { code: 504, status: 'DEADLINE_EXCEEDED' },
};

export class ApiError extends Error {
  constructor(readonly kind: keyof typeof API_ERRORS) {
    super(`Simulated error of kind=${kind}`);
  }
}

/** Express error handler that answers in Google's error format. */
export function sendApiError(
  error: Error,
  _request: Request,
  response: Response,
  next: NextFunction,
): void {
  if (!(error instanceof ApiError || error instanceof ZodError)) return next(error);
  const apiError = API_ERRORS[error instanceof ApiError ? error.kind : 'invalidRequest'];
  const { code, status } = apiError;
  const details = 'reason' in apiError ? [{ reason: apiError.reason }] : undefined;
  response.status(code).json({ error: { code, status, message: error.message, details } });
}
