import {
  INITIAL_PROGRESS,
  reduceProgress,
  type Progress,
  type ProgressEvent,
} from '../../../src/services/identifications/progress';

const DONE: Progress = { status: 'done', remoteImageKey: 'img_1' };

test('moves from draft through uploading and matching to done', () => {
  const events: ProgressEvent[] = [
    { type: 'started' },
    { type: 'uploaded', remoteImageKey: 'img_1' },
    { type: 'matched' },
  ];

  const statuses = [1, 2, 3].map(
    (count) => events.slice(0, count).reduce(reduceProgress, INITIAL_PROGRESS).status,
  );

  expect(statuses).toEqual(['uploading', 'matching', 'done']);
});

test.each<Progress>([
  { status: 'uploading', remoteImageKey: null },
  { status: 'matching', remoteImageKey: 'img_1' },
])('a retry resumes at the $status step that failed', (progress) => {
  const events: ProgressEvent[] = [
    { type: 'failed', errorCode: 'timeout' },
    { type: 'queued' },
    { type: 'started' },
  ];

  expect(events.reduce(reduceProgress, progress)).toEqual(progress);
});

test('a new upload replaces the key of a completed identification and keeps it done', () => {
  const progress = reduceProgress(DONE, { type: 'uploaded', remoteImageKey: 'img_2' });

  expect(progress).toEqual({ status: 'done', remoteImageKey: 'img_2' });
});

test.each<[Progress, ProgressEvent]>([
  [INITIAL_PROGRESS, { type: 'matched' }],
  [DONE, { type: 'started' }],
  [DONE, { type: 'failed', errorCode: 'timeout' }],
])('%j ignores %j', (progress, event) => {
  expect(reduceProgress(progress, event)).toBe(progress);
});
