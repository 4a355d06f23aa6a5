import { z } from 'zod';

/** A `remoteImageKey` outside `matching` lets the next attempt skip the upload. */
export const progressSchema = z.discriminatedUnion('status', [
  z.object({ status: z.literal('draft'), remoteImageKey: z.string().nullable() }),
  z.object({ status: z.literal('uploading'), remoteImageKey: z.null() }),
  z.object({ status: z.literal('matching'), remoteImageKey: z.string() }),
  z.object({ status: z.literal('done'), remoteImageKey: z.string() }),
  z.object({
    status: z.literal('failed'),
    remoteImageKey: z.string().nullable(),
    errorCode: z.string(),
  }),
]);

export type Progress = z.infer<typeof progressSchema>;

export type ProgressEvent =
  | { type: 'queued' }
  | { type: 'started' }
  | { type: 'uploaded'; remoteImageKey: string }
  | { type: 'matched' }
  | { type: 'failed'; errorCode: string };

export const INITIAL_PROGRESS: Progress = { status: 'draft', remoteImageKey: null };

export function isPending({ status }: Progress): boolean {
  return status !== 'done' && status !== 'failed';
}

/** Returns `progress` itself for an event that does not apply to its status. */
export function reduceProgress(progress: Progress, event: ProgressEvent): Progress {
  const { remoteImageKey } = progress;
  switch (event.type) {
    case 'queued':
      return { status: 'draft', remoteImageKey };
    case 'started':
      if (progress.status !== 'draft') return progress;
      return remoteImageKey === null
        ? { status: 'uploading', remoteImageKey }
        : { status: 'matching', remoteImageKey };
    case 'uploaded':
      // In any other status, the new key replaces an expired one.
      return progress.status === 'uploading'
        ? { status: 'matching', remoteImageKey: event.remoteImageKey }
        : { ...progress, remoteImageKey: event.remoteImageKey };
    case 'matched':
      return progress.status === 'matching' ? { ...progress, status: 'done' } : progress;
    case 'failed':
      if (!isPending(progress)) return progress;
      return { status: 'failed', remoteImageKey, errorCode: event.errorCode };
  }
}
