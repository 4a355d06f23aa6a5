import { z } from 'zod';

const httpsUrlSchema = z.url({ protocol: /^https$/ });
const webUrlSchema = z.url({ protocol: /^https?$/ });

/** Returns `value`, or throws an error that names the setting when it is not an HTTPS URL. */
export function requireHttpsUrl(settingName: string, value: string | undefined): string {
  const result = httpsUrlSchema.safeParse(value);
  if (!result.success) throw new Error(`${settingName} must be an https URL, got "${value}".`);
  return result.data;
}

/** Other schemes, such as `tel:` or `intent:`, would let a catalog entry launch another app. */
export function isWebUrl(value: string): boolean {
  return webUrlSchema.safeParse(value).success;
}
