import { z } from 'zod';

const EXACT_MATCH_MIN_SCORE = 0.85;
/** In floating point, 0.57 × 100 is just under 57. */
const ROUNDING_TOLERANCE = 1e-6;

const licenseSchema = z.enum(['free', 'freemium', 'commercial', 'google']);

const equivalentFontSchema = z.object({
  fontId: z.string(),
  name: z.string(),
  license: licenseSchema,
  sourceUrl: z.string(),
});

/** Validates stored results. `HttpFontSearchClient` type-checks it against the API types. */
export const fontMatchSchema = equivalentFontSchema.extend({
  score: z.number(),
  publisher: z.string(),
  previewImageUrl: z.string(),
  styleTags: z.array(z.string()),
  styleName: z.string(),
  weight: z.number(),
  isItalic: z.boolean(),
  equivalentFonts: z.array(equivalentFontSchema),
  fitParameters: z
    .object({ letterSpacingEm: z.number(), widthScale: z.number(), slantDeg: z.number() })
    .nullable(),
});

export type License = z.infer<typeof licenseSchema>;
export type EquivalentFont = z.infer<typeof equivalentFontSchema>;
export type FontMatch = z.infer<typeof fontMatchSchema>;

export function isExactMatch(topMatch: FontMatch): boolean {
  return topMatch.score >= EXACT_MATCH_MIN_SCORE;
}

/** Rounds down, so that a closest match never reads as the exact-match threshold. */
export function formatScore(score: number): string {
  return `${Math.floor(score * 100 + ROUNDING_TOLERANCE)}%`;
}
