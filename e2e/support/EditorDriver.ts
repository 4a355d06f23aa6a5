import { expect, type Locator, type Page } from '@playwright/test';
import {
  computeCorrection,
  createPhotoRotation,
  getRotatedOutline,
  type Adjustment,
} from '../../src/services/images/geometry/correction';
import {
  composeMatrices,
  createRectification,
  invertMatrix,
  transformQuad,
} from '../../src/services/images/geometry/matrix';
import {
  createRectangle,
  getBoundingBox,
  getCorners,
} from '../../src/services/images/geometry/rectangle';
import type { Point, Rectangle, Size } from '../../src/services/images/geometry/types';
import { fitViewport, mapToView } from '../../src/services/images/geometry/viewport';
import { HEADLINE_REGION, SIGN_SIZE } from './photos';

const RULER_POINTS_PER_DEGREE = 8;
const DRAG_STEP_COUNT = 4;

async function getBox(locator: Locator) {
  await expect(locator).toBeVisible();
  return (await locator.boundingBox())!;
}

export async function getCenter(locator: Locator): Promise<Point> {
  const { x, y, width, height } = await getBox(locator);
  return { x: x + width / 2, y: y + height / 2 };
}

export async function startDrag(page: Page, start: Point, end: Point): Promise<void> {
  await page.mouse.move(start.x, start.y);
  await page.mouse.down();
  await page.mouse.move(end.x, end.y, { steps: DRAG_STEP_COUNT });
}

export async function dragPointer(page: Page, start: Point, end: Point): Promise<void> {
  await startDrag(page, start, end);
  await page.mouse.up();
}

/** Performs the gestures of Adjust Image and Select Text. */
export class EditorDriver {
  readonly canvas: Locator;
  readonly ruler: Locator;
  readonly cornerHandles: Locator;

  constructor(private readonly page: Page) {
    this.canvas = page.getByRole('img', { name: 'Photo', exact: true }).locator('canvas');
    this.ruler = page.getByRole('slider', { name: 'Fine rotation' });
    this.cornerHandles = page.getByRole('button', { name: / corner$/ });
  }

  async dragRuler(angleDeg: number): Promise<void> {
    const { x, y } = await getCenter(this.ruler);
    await dragPointer(this.page, { x, y }, { x: x - angleDeg * RULER_POINTS_PER_DEGREE, y });
  }

  async applyAdjustment(photoSize: Size, { rotationDeg, corners }: Adjustment): Promise<void> {
    await this.dragRuler(rotationDeg);
    await this.page.getByRole('switch', { name: 'Perspective' }).click();
    const content = getBoundingBox(getRotatedOutline(photoSize, rotationDeg));
    for (const [index, corner] of corners.entries()) {
      const handleCenter = await getCenter(this.cornerHandles.nth(index));
      await dragPointer(this.page, handleCenter, await this.mapToPage(corner, content));
    }
  }

  /** `region` is in pixels of the corrected image, whose size is `imageSize`. */
  async selectRegion(region: Rectangle, imageSize: Size, visibleRegion?: Rectangle): Promise<void> {
    const [topLeft, , bottomRight] = getCorners(region);
    const content = createRectangle(imageSize);
    const start = await this.mapToPage(topLeft, content, visibleRegion);
    await dragPointer(this.page, start, await this.mapToPage(bottomRight, content, visibleRegion));
  }

  /** Selects where the headline lies if the corners of `adjustment` are those of the sign. */
  async selectCorrectedHeadline(photoSize: Size, adjustment: Adjustment): Promise<void> {
    const { sourceToCorrected, correctedSize, subjectRegion } = computeCorrection(
      photoSize,
      adjustment,
    );
    const signToCorrected = composeMatrices([
      invertMatrix(createRectification(adjustment.corners, SIGN_SIZE)),
      createPhotoRotation(photoSize, -adjustment.rotationDeg),
      sourceToCorrected,
    ]);
    const region = getBoundingBox(transformQuad(signToCorrected, getCorners(HEADLINE_REGION)));
    await this.selectRegion(region, correctedSize, subjectRegion);
  }

  private async mapToPage(
    point: Point,
    content: Rectangle,
    visibleRegion = content,
  ): Promise<Point> {
    const box = await getBox(this.canvas);
    const { x, y } = mapToView(fitViewport(visibleRegion, content, box), point);
    return { x: box.x + x, y: box.y + y };
  }
}
