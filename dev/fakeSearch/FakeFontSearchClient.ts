import { z } from 'zod';
import type { Size } from '../../src/services/images/geometry/types';
import type {
  DeviceRequestOptions,
  FontSearchClient,
  MatchRequest,
  MatchResponse,
  OverlayRequest,
  PreviewRequest,
  UploadRequest,
} from '../../src/services/search/FontSearchClient';
import { FontSearchError } from '../../src/services/search/FontSearchError';
import type { TextRenderer } from './createTextRenderer';
import { listFakeFonts, type FakeFont } from './fakeCatalog';

export const scenarioSchema = z.enum([
  'success',
  'closest_match',
  'delay',
  'timeout',
  'refusal',
  'unavailable',
  'no_latin_glyphs',
  'no_match',
  'render_error',
]);

export type Scenario = z.infer<typeof scenarioSchema>;

const MAX_RESULT_COUNT = 31;
const RECOGNIZED_TEXT = 'Harbor Bakery';
const CLOSEST_MATCH_SCORE_SCALE = 0.8;
const MATCH_DELAYS_MS: Partial<Record<Scenario, number>> = { delay: 5_000, timeout: 600_000 };
const MATCH_ERROR_CODES: Partial<Record<Scenario, string>> = {
  refusal: 'invalid_request',
  unavailable: 'unavailable',
  no_latin_glyphs: 'no_latin_glyphs',
};

/** Answers every crop with the same canned fonts, or as `scenario` directs. */
export class FakeFontSearchClient implements FontSearchClient {
  readonly uploadsByKey = new Map<string, { deviceId: string; size: Size }>();

  constructor(
    private readonly renderer: TextRenderer,
    public scenario: Scenario = 'success',
  ) {}

  async uploadCrop({ image, warp }: UploadRequest, { deviceId }: DeviceRequestOptions) {
    const size = warp
      ? { width: warp.outputWidthPx, height: warp.outputHeightPx }
      : readPngSize(await image.arrayBuffer());
    const remoteImageKey = `img_${Math.random().toString(16).slice(2)}`;
    this.uploadsByKey.set(remoteImageKey, { deviceId, size });
    return remoteImageKey;
  }

  async matchFonts(request: MatchRequest, options: DeviceRequestOptions): Promise<MatchResponse> {
    this.getUpload(request.remoteImageKey, options);
    const delayMs = MATCH_DELAYS_MS[this.scenario];
    if (delayMs) await waitUnlessAborted(delayMs, options.signal);
    const errorCode = MATCH_ERROR_CODES[this.scenario];
    if (errorCode) throw new FontSearchError(errorCode, `The scenario is ${this.scenario}.`);
    if (this.scenario === 'no_match') return { recognizedText: '', results: [] };

    const scoreScale = this.scenario === 'closest_match' ? CLOSEST_MATCH_SCORE_SCALE : 1;
    const results = listFakeFonts(request.category)
      .slice(0, MAX_RESULT_COUNT)
      .map((font) => ({ ...font, score: font.score * scoreScale }));
    return { recognizedText: request.typedText ?? RECOGNIZED_TEXT, results };
  }

  getPreviewUrl(request: PreviewRequest) {
    if (this.scenario === 'render_error') throw new Error('The scenario is render_error.');
    const characters = Array.from(this.renderPreview(request), (byte) => String.fromCharCode(byte));
    return `data:image/png;base64,${btoa(characters.join(''))}`;
  }

  async downloadPreview(request: PreviewRequest) {
    return this.renderPreview(request);
  }

  async getOverlay(
    { remoteImageKey, fontId, text }: OverlayRequest,
    options: DeviceRequestOptions,
  ) {
    const { size } = this.getUpload(remoteImageKey, options);
    return this.renderer.renderOverlay(getFont(fontId), text, size);
  }

  async getFontCounts() {
    return {
      all: listFakeFonts('all').length,
      freemium: listFakeFonts('freemium').length,
      commercial: listFakeFonts('commercial').length,
      google: listFakeFonts('google').length,
    };
  }

  async deleteUpload(remoteImageKey: string, { deviceId }: DeviceRequestOptions) {
    if (this.uploadsByKey.get(remoteImageKey)?.deviceId !== deviceId) return;
    this.uploadsByKey.delete(remoteImageKey);
  }

  async deleteAllUploads({ deviceId }: DeviceRequestOptions) {
    for (const [remoteImageKey, upload] of this.uploadsByKey) {
      if (upload.deviceId === deviceId) this.uploadsByKey.delete(remoteImageKey);
    }
  }

  private renderPreview({ fontId, text, heightPx }: PreviewRequest): Uint8Array {
    const font = getFont(fontId);
    return this.renderer.renderPreview(font, text || font.name, heightPx);
  }

  private getUpload(remoteImageKey: string, { deviceId }: DeviceRequestOptions) {
    const upload = this.uploadsByKey.get(remoteImageKey);
    if (upload?.deviceId === deviceId) return upload;
    throw new FontSearchError('upload_not_found', `No upload has the key ${remoteImageKey}.`);
  }
}

function getFont(fontId: string): FakeFont {
  const font = listFakeFonts('all').find((candidate) => candidate.fontId === fontId);
  if (!font) throw new FontSearchError('font_not_found', `No font has the id ${fontId}.`);
  return font;
}

/** The IHDR chunk holds the width and height at fixed offsets. */
function readPngSize(png: ArrayBuffer): Size {
  const view = new DataView(png);
  return { width: view.getUint32(16), height: view.getUint32(20) };
}

function waitUnlessAborted(delayMs: number, signal: AbortSignal): Promise<void> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(resolve, delayMs);
    signal.addEventListener('abort', () => {
      clearTimeout(timer);
      reject(new Error('The request was aborted.'));
    });
  });
}
