import { Skia } from '@shopify/react-native-skia';
import type { Size } from '../../src/services/images/geometry/types';
import { renderImage } from '../../src/services/images/skiaImages';
import type { FakeFont } from './fakeCatalog';
import type { Typefaces } from './loadTypefaces';

// Shares of the image's height.
const FONT_SIZE = 0.7;
const BASELINE_POSITION = 0.72;
// Share of the image's width.
const OVERLAY_MARGIN = 0.022;

/** Each method returns a black-on-transparent PNG. */
export interface TextRenderer {
  renderPreview(font: FakeFont, text: string, heightPx: number): Uint8Array;
  renderOverlay(font: FakeFont, text: string, size: Size): Uint8Array;
}

export function createTextRenderer(typefaces: Typefaces): TextRenderer {
  function layOutLine({ appearance }: FakeFont, text: string, height: number) {
    const skiaFont = Skia.Font(typefaces[appearance.typefaceName], FONT_SIZE * height);
    const advances = skiaFont.getGlyphWidths(skiaFont.getGlyphIDs(text));

    function encodeLine(width: number, left: number, scaleX: number): Uint8Array {
      return renderImage({ width: Math.ceil(width), height }, (canvas) => {
        canvas.translate(left, BASELINE_POSITION * height);
        canvas.scale(scaleX, 1);
        canvas.drawText(text, 0, 0, Skia.Paint(), skiaFont);
      }).encodeToBytes();
    }

    return { lineWidth: advances.reduce((sum, advance) => sum + advance, 0), encodeLine };
  }

  return {
    renderPreview(font, text, heightPx) {
      const { lineWidth, encodeLine } = layOutLine(font, text, heightPx);
      const { scaleX } = font.appearance;
      const swashMargin = heightPx / 16;
      return encodeLine(lineWidth * scaleX + 3 * swashMargin, swashMargin, scaleX);
    },
    renderOverlay(font, text, { width, height }) {
      const { lineWidth, encodeLine } = layOutLine(font, text, height);
      const margin = OVERLAY_MARGIN * width;
      return encodeLine(width, margin, (width - 2 * margin) / lineWidth);
    },
  };
}
