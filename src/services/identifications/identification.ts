import { z } from 'zod';
import {
  cropSchema,
  editedPhotoSchema,
  listCropFileNames,
  listPhotoFileNames,
} from '../images/photo';
import { categorySchema } from '../search/category';
import { progressSchema, reduceProgress, type ProgressEvent } from './progress';

const matchQuerySchema = z.object({ category: categorySchema, typedText: z.string().nullable() });

/** What History needs of a completed match. The ranked fonts are files in `directoryName`. */
const matchSummarySchema = z.object({
  directoryName: z.string(),
  query: matchQuerySchema,
  recognizedText: z.string(),
  /** Null when nothing matched. */
  topMatch: z.object({ name: z.string(), score: z.number() }).nullable(),
  /** Null when the service did not report its font counts. */
  searchedFontCount: z.number().nullable(),
  initialPreviewText: z.string(),
  hasStoredSamples: z.boolean(),
});

export const identificationSchema = z.object({
  id: z.string(),
  createdAt: z.iso.datetime(),
  photo: editedPhotoSchema,
  crop: cropSchema.extend({ backgroundColor: z.string(), overlayColor: z.string() }),
  /** The query of the latest attempt. */
  query: matchQuerySchema,
  progress: progressSchema,
  /** The latest completed match. A pending or failed attempt leaves it in place. */
  match: matchSummarySchema.nullable(),
  chosenFont: z.object({ fontId: z.string(), name: z.string() }).nullable(),
  /** The identification whose selection this one changes. */
  replacesId: z.string().nullable(),
});

export type MatchQuery = z.infer<typeof matchQuerySchema>;
export type MatchSummary = z.infer<typeof matchSummarySchema>;
export type Identification = z.infer<typeof identificationSchema>;
export type MatchedIdentification = Identification & { match: MatchSummary };

export function hasResults(
  identification: Identification,
): identification is MatchedIdentification {
  return Boolean(identification.match?.topMatch);
}

/** After a failed attempt, the query of the earlier results applies again. */
export function getEffectiveQuery({ query, progress, match }: Identification): MatchQuery {
  return progress.status === 'failed' && match ? match.query : query;
}

export function applyEvent(identification: Identification, event: ProgressEvent): Identification {
  return { ...identification, progress: reduceProgress(identification.progress, event) };
}

export function listFileNames({ photo, crop, match }: Identification): string[] {
  const imageFileNames = [...listPhotoFileNames(photo), ...listCropFileNames(crop)];
  return match ? [...imageFileNames, match.directoryName] : imageFileNames;
}
