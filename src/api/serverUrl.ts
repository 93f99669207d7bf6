import { z } from 'zod';

const httpsUrlSchema = z.url({ protocol: /^https$/ });

/** Returns null unless `text` is an HTTPS URL, so that a release sends no token in clear text. */
export function parseProductionUrl(text: unknown): string | null {
  return httpsUrlSchema.safeParse(text).data ?? null;
}
