import { z } from 'zod';

const FORMAT_VERSION = 1;

const envelopeSchema = z.object({ formatVersion: z.literal(FORMAT_VERSION), value: z.unknown() });

export function serializeRecord(value: unknown): string {
  return JSON.stringify({ formatVersion: FORMAT_VERSION, value });
}

/** Returns null when `text` is not JSON, has another format version, or does not fit `schema`. */
export function parseRecord<T>(schema: z.ZodType<T>, text: string): T | null {
  try {
    return schema.parse(envelopeSchema.parse(JSON.parse(text)).value);
  } catch {
    return null;
  }
}
