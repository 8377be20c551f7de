import { z } from 'zod';

/** A uid as Firebase Authentication generates it. It becomes part of a document id. */
export const accountIdSchema = z.string().regex(/^[A-Za-z0-9]{1,128}$/);
