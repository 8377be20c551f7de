import { DrizzleQueryError } from 'drizzle-orm';

/** Omits the parameters of a failed query, which hold names and weights, from the system log. */
export function logError(error: unknown): void {
  if (error instanceof DrizzleQueryError)
    console.error(`Failed query: ${error.query}`, error.cause);
  else console.error(error);
}
