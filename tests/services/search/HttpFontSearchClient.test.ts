import type { Quad } from '../../../src/services/images/geometry/types';
import { HttpFontSearchClient } from '../../../src/services/search/HttpFontSearchClient';

const OPTIONS = { deviceId: 'device-1', signal: new AbortController().signal };
const MATCH_REQUEST = { remoteImageKey: 'img_1', category: 'google', typedText: null } as const;
const URL_SENSITIVE_TEXT = 'A&B=C + 50% #1? ../é';

function createClient(response: Response) {
  const fetchMock = jest.fn(async (_request: Request) => response);
  Object.assign(globalThis, { fetch: fetchMock });
  return {
    client: new HttpFontSearchClient('https://search.example/'),
    getRequest: () => fetchMock.mock.calls[0]![0],
  };
}

test('uploads the crop and its warp as a multipart form', async () => {
  const { client } = createClient(Response.json({ remoteImageKey: 'img_1' }, { status: 201 }));
  const append = jest.spyOn(FormData.prototype, 'append');
  const image = new Blob(['png']);
  const corners: Quad = [
    { x: 0, y: 1 },
    { x: 9, y: 0 },
    { x: 9, y: 4 },
    { x: 0, y: 5 },
  ];

  const key = await client.uploadCrop(
    { image, warp: { corners, outputWidthPx: 90, outputHeightPx: 40 } },
    OPTIONS,
  );

  expect(key).toBe('img_1');
  expect(append.mock.calls).toEqual([
    ['image', image, 'crop.png'],
    ['corners', JSON.stringify(corners)],
    ['outputWidthPx', '90'],
    ['outputHeightPx', '40'],
  ]);
});

test('sends the query and the device id with a match', async () => {
  const { client, getRequest } = createClient(Response.json({ recognizedText: '', results: [] }));

  await client.matchFonts(MATCH_REQUEST, OPTIONS);

  expect(getRequest().url).toBe('https://search.example/matches');
  expect(getRequest().headers.get('X-Device-Id')).toBe('device-1');
  expect(await getRequest().json()).toEqual(MATCH_REQUEST);
});

test.each([
  { status: 422, body: '{"code":"no_latin_glyphs","message":""}', code: 'no_latin_glyphs' },
  { status: 413, body: '<html>Too large</html>', code: 'http_413' },
  { status: 503, body: '{"code":"overloaded","message":""}', code: 'unavailable' },
  { status: 502, body: '<html>Bad gateway</html>', code: 'unavailable' },
])('status $status with $body rejects with $code', async ({ status, body, code }) => {
  const { client } = createClient(new Response(body, { status }));

  await expect(client.matchFonts(MATCH_REQUEST, OPTIONS)).rejects.toMatchObject({ code });
});

test('accepts the empty response to a deletion', async () => {
  const { client, getRequest } = createClient(new Response(null, { status: 204 }));

  await client.deleteUpload('img_1', OPTIONS);

  expect(getRequest()).toMatchObject({
    method: 'DELETE',
    url: 'https://search.example/uploads/img_1',
  });
});

test('keeps the preview text intact in the URL', () => {
  const { client } = createClient(new Response());

  const url = new URL(
    client.getPreviewUrl({ fontId: 'f_1', text: URL_SENSITIVE_TEXT, heightPx: 96 }),
  );

  expect(url.pathname).toBe('/fonts/f_1/preview');
  expect(Object.fromEntries(url.searchParams)).toEqual({
    text: URL_SENSITIVE_TEXT,
    heightPx: '96',
  });
});

test('returns the bytes of the overlay for the given text', async () => {
  const { client, getRequest } = createClient(new Response(new Uint8Array([1, 2, 3])));

  const png = await client.getOverlay(
    { remoteImageKey: 'img_1', fontId: 'f_1', text: URL_SENSITIVE_TEXT },
    OPTIONS,
  );

  expect([...png]).toEqual([1, 2, 3]);
  expect(new URL(getRequest().url).searchParams.get('text')).toBe(URL_SENSITIVE_TEXT);
});
