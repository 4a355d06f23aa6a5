import type { Crop } from '../images/photo';
import type { Category } from './category';
import type { FontMatch } from './fontMatch';

export interface RequestOptions {
  signal: AbortSignal;
}

export interface DeviceRequestOptions extends RequestOptions {
  deviceId: string;
}

export interface UploadRequest {
  image: Blob;
  warp: Crop['warp'];
}

export interface MatchRequest {
  remoteImageKey: string;
  category: Category;
  typedText: string | null;
}

export interface MatchResponse {
  recognizedText: string;
  /** In descending order of score. */
  results: FontMatch[];
}

export interface PreviewRequest {
  fontId: string;
  /** The family name is rendered when this is empty. */
  text: string;
  heightPx: number;
}

export interface OverlayRequest {
  remoteImageKey: string;
  fontId: string;
  text: string;
}

export type FontCounts = Record<Category, number>;

/**
 * The search service. A refused request rejects with a `FontSearchError`. Previews and overlays
 * are black-on-transparent PNGs.
 */
export interface FontSearchClient {
  /** Resolves to the crop's `remoteImageKey`. */
  uploadCrop(request: UploadRequest, options: DeviceRequestOptions): Promise<string>;
  matchFonts(request: MatchRequest, options: DeviceRequestOptions): Promise<MatchResponse>;
  getPreviewUrl(request: PreviewRequest): string;
  downloadPreview(request: PreviewRequest, options: RequestOptions): Promise<Uint8Array>;
  getOverlay(request: OverlayRequest, options: DeviceRequestOptions): Promise<Uint8Array>;
  getFontCounts(options: RequestOptions): Promise<FontCounts>;
  deleteUpload(remoteImageKey: string, options: DeviceRequestOptions): Promise<void>;
  deleteAllUploads(options: DeviceRequestOptions): Promise<void>;
}
