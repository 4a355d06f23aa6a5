import {
  createSvgPicture,
  drawText,
  type Picture,
  type TextStyle,
} from '../../dev/artwork/picture';
import { drawBakerySign, drawWoodenWall } from '../../dev/artwork/signs';
import { createPhotoRotation } from '../../src/services/images/geometry/correction';
import {
  createRectification,
  invertMatrix,
  transformQuad,
} from '../../src/services/images/geometry/matrix';
import type { Quad } from '../../src/services/images/geometry/types';

/** The size of the pictures in dev/artwork/signs.ts, and the regions of their lines. */
export const SIGN_SIZE = { width: 1200, height: 900 };
export const HEADLINE_REGION = { x: 180, y: 360, w: 840, h: 180 };
export const CAPTION_REGION = { x: 300, y: 592, w: 600, h: 96 };

/** Where the corners of the tilted sign lie once the photo is rotated to level. */
export const TILTED_SIGN_CORNERS: Quad = [
  { x: 190, y: 360 },
  { x: 1000, y: 440 },
  { x: 1020, y: 950 },
  { x: 210, y: 1050 },
];

/** A picture that is already cropped to one line, so the app selects all of it. */
export function drawLine(
  text: string,
  style: Omit<TextStyle, 'size'>,
  background: string,
): Picture {
  const backdrop = `<rect width="800" height="200" fill="${background}" />`;
  return createSvgPicture(800, 200, backdrop + drawText(text, 400, 136, { ...style, size: 110 }));
}

/** A sign seen from the side, in a photo that needs `rotationDeg` to be level. */
export function drawTiltedSign(rotationDeg: number): Picture {
  const size = { width: 1200, height: 1400 };
  const corners = transformQuad(createPhotoRotation(size, -rotationDeg), TILTED_SIGN_CORNERS);
  const [a, b, c, d, e, f, g, h, i] = invertMatrix(createRectification(corners, SIGN_SIZE));
  const matrix = `matrix3d(${[a, d, 0, g, b, e, 0, h, 0, 0, 1, 0, c, f, 0, i]})`;
  const layer = 'position: fixed; width: 1200px';
  return {
    ...size,
    html: `
      <div style="${layer}; top: 250px; transform: scale(2) rotate(${-rotationDeg}deg)">
        ${drawWoodenWall().html}
      </div>
      <div style="${layer}; transform: ${matrix}; transform-origin: 0 0; box-shadow: 0 24px 48px #0006">
        ${drawBakerySign().html}
      </div>`,
  };
}

/** Inserts an EXIF segment with `orientation` after the start marker of `jpeg`. */
export function addExifOrientation(jpeg: Buffer, orientation: number): Buffer {
  const segment = [
    'ffe1 0022', // APP1 marker and length
    '4578 6966 0000', // "Exif"
    '4d4d 002a 0000 0008', // big-endian TIFF header
    `0001 0112 0003 0000 0001 000${orientation} 0000`, // one entry: Orientation, one SHORT
    '0000 0000', // no further directory
  ];
  const segmentBytes = Buffer.from(segment.join('').replaceAll(' ', ''), 'hex');
  return Buffer.concat([jpeg.subarray(0, 2), segmentBytes, jpeg.subarray(2)]);
}
