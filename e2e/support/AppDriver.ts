import { expect, type Browser, type Locator, type Page } from '@playwright/test';
import { renderPicture, type Picture } from '../../dev/artwork/picture';
import { dragPointer, EditorDriver, getCenter } from './EditorDriver';
import { drawLine } from './photos';

type SampleName = 'Script' | 'Stencil' | 'Sans serif';

/** Operates the app as a user does, through roles and labels. */
export class AppDriver {
  readonly editor: EditorDriver;
  /** The top match, then the similar fonts that the list has mounted. */
  readonly results: Locator;
  readonly topMatch: Locator;
  readonly overlay: Locator;
  readonly historyRows: Locator;
  readonly typedTextField: Locator;
  readonly previewTextField: Locator;

  constructor(
    private readonly page: Page,
    private readonly browser: Browser,
  ) {
    this.editor = new EditorDriver(page);
    this.results = page.getByTestId('result').filter({ visible: true });
    this.topMatch = this.results.first();
    this.overlay = page.getByRole('img', { name: /laid over your photo$/ });
    this.historyRows = page.getByTestId('history-row');
    this.typedTextField = page.getByRole('textbox', { name: 'Letters in the selection' });
    this.previewTextField = page.getByRole('textbox', { name: 'Preview text', exact: true });
  }

  getButton(name: string | RegExp): Locator {
    return this.page.getByRole('button', { name, exact: true });
  }

  /** Ignores the screens that stay mounted beneath the current one. */
  getText(text: string | RegExp): Locator {
    return this.page.getByText(text, { exact: true }).filter({ visible: true });
  }

  async pressButton(name: string | RegExp): Promise<void> {
    await this.getButton(name).click();
  }

  async chooseFile(buffer: Buffer, mimeType: string): Promise<void> {
    const fileChooser = this.page.waitForEvent('filechooser');
    await this.pressButton('Choose from gallery');
    await (await fileChooser).setFiles({ name: 'picture', mimeType, buffer });
  }

  async choosePicture(picture: Picture): Promise<void> {
    await this.chooseFile(await renderPicture(this.browser, picture), 'image/png');
  }

  /** Goes from Adjust Image to Results with the selection that the app proposes. */
  async submitUnadjusted(): Promise<void> {
    await this.pressButton('Next');
    await this.pressButton('Identify');
    await expect(this.page.getByRole('heading', { name: 'Results', exact: true })).toBeVisible();
  }

  async submitSample(sampleName: SampleName): Promise<void> {
    await this.pressButton(`${sampleName} sample`);
    await this.submitUnadjusted();
  }

  async identifySample(sampleName: SampleName): Promise<void> {
    await this.submitSample(sampleName);
    await expect(this.topMatch).toBeVisible();
  }

  /** Starts and ends on Home. */
  async addLineToHistory(...line: Parameters<typeof drawLine>): Promise<void> {
    await this.choosePicture(drawLine(...line));
    await this.submitUnadjusted();
    await this.pressButton('Back');
  }

  async swipeLeft(row: Locator): Promise<void> {
    const { x, y } = await getCenter(row);
    await dragPointer(this.page, { x: x + 60, y }, { x: x - 100, y });
  }

  /** Each label reads "[Exact match, ]name style, licence, score%". */
  listResultLabels(): Promise<string[]> {
    return this.results.evaluateAll((items) => items.map((item) => item.ariaLabel ?? ''));
  }
}
