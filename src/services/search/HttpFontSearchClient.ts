import createClient, { type Client } from 'openapi-fetch';
import type { components, paths } from './apiSchema';
import type {
  DeviceRequestOptions,
  FontSearchClient,
  MatchRequest,
  OverlayRequest,
  PreviewRequest,
  RequestOptions,
  UploadRequest,
} from './FontSearchClient';
import { FontSearchError } from './FontSearchError';

interface ApiResult<T> {
  data?: T;
  /** A proxy's error page has neither field. */
  error?: Partial<components['schemas']['ErrorResponse']>;
  response: Response;
}

export class HttpFontSearchClient implements FontSearchClient {
  private readonly baseUrl: string;
  private readonly api: Client<paths>;

  constructor(baseUrl: string) {
    this.baseUrl = baseUrl.replace(/\/$/, '');
    this.api = createClient<paths>({ baseUrl });
  }

  async uploadCrop({ image, warp }: UploadRequest, { deviceId, signal }: DeviceRequestOptions) {
    const result = await this.api.POST('/uploads', {
      params: { header: { 'X-Device-Id': deviceId } },
      // The generated type of a file field is `string`, so `image` carries the file's name.
      body: { image: 'crop.png', ...warp },
      bodySerializer({ image: fileName, ...fields }) {
        const form = new FormData();
        form.append('image', image, fileName);
        for (const [name, value] of Object.entries(fields))
          form.append(name, JSON.stringify(value));
        return form;
      },
      signal,
    });
    return getData(result).remoteImageKey;
  }

  async matchFonts(body: MatchRequest, { deviceId, signal }: DeviceRequestOptions) {
    const params = { header: { 'X-Device-Id': deviceId } };
    return getData(await this.api.POST('/matches', { params, body, signal }));
  }

  getPreviewUrl({ fontId, text, heightPx }: PreviewRequest) {
    const query = new URLSearchParams({ text, heightPx: String(heightPx) });
    return `${this.baseUrl}/fonts/${encodeURIComponent(fontId)}/preview?${query}`;
  }

  async downloadPreview({ fontId, ...query }: PreviewRequest, { signal }: RequestOptions) {
    const result = await this.api.GET('/fonts/{fontId}/preview', {
      params: { path: { fontId }, query },
      // The app stores this copy itself, and cannot clear the system's HTTP cache on deletion.
      headers: { 'Cache-Control': 'no-store' },
      parseAs: 'arrayBuffer',
      signal,
    });
    return new Uint8Array(getData(result));
  }

  async getOverlay({ text, ...path }: OverlayRequest, { deviceId, signal }: DeviceRequestOptions) {
    const result = await this.api.GET('/uploads/{remoteImageKey}/overlays/{fontId}', {
      params: { header: { 'X-Device-Id': deviceId }, path, query: { text } },
      parseAs: 'arrayBuffer',
      signal,
    });
    return new Uint8Array(getData(result));
  }

  async getFontCounts({ signal }: RequestOptions) {
    return getData(await this.api.GET('/catalog', { signal })).fontCounts;
  }

  async deleteUpload(remoteImageKey: string, { deviceId, signal }: DeviceRequestOptions) {
    const params = { header: { 'X-Device-Id': deviceId }, path: { remoteImageKey } };
    assertSuccess(await this.api.DELETE('/uploads/{remoteImageKey}', { params, signal }));
  }

  async deleteAllUploads({ deviceId, signal }: DeviceRequestOptions) {
    const params = { header: { 'X-Device-Id': deviceId } };
    assertSuccess(await this.api.DELETE('/uploads', { params, signal }));
  }
}

function assertSuccess({ error, response }: ApiResult<unknown>): void {
  if (response.ok) return;
  const code = response.status >= 500 ? 'unavailable' : (error?.code ?? `http_${response.status}`);
  throw new FontSearchError(code, error?.message ?? `HTTP status ${response.status}.`);
}

function getData<T>(result: ApiResult<T>): T {
  assertSuccess(result);
  if (result.data === undefined) throw new FontSearchError('unavailable', 'Empty response body.');
  return result.data;
}
