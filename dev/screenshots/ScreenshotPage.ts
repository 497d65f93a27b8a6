import type {Page} from '@playwright/test';
import type {ParseKeys, TFunction} from 'i18next';
import type {PreviewControls} from '../preview/previewControls';

/** Lets pending queries and scroll animations finish. */
const SETTLE_DELAY_MS = 350;

type Role = Parameters<Page['getByRole']>[0];

/** Operates the preview by catalogue keys, so that one scenario serves every language. */
export class ScreenshotPage {
  constructor(
    readonly page: Page,
    readonly t: TFunction,
    private readonly pathPrefix: string,
  ) {}

  tap(key: ParseKeys, role: Role = 'button') {
    return this.tapText(this.t(key), role);
  }

  /** Taps the last match, which is in the open dialog if there is one. */
  async tapText(name: string | RegExp, role: Role = 'button') {
    await this.page.getByRole(role, {name}).last().click();
  }

  async goBack() {
    await this.page
      .getByRole('button', {name: this.t('common.back'), exact: true})
      .click();
  }

  async fill(key: ParseKeys, text: string) {
    await this.page.getByLabel(this.t(key), {exact: true}).last().fill(text);
  }

  async pickFile(key: ParseKeys, filePath: string) {
    const [fileChooser] = await Promise.all([
      this.page.waitForEvent('filechooser'),
      this.tap(key),
    ]);
    await fileChooser.setFiles(filePath);
  }

  async runControl<Argument>(
    action: (controls: PreviewControls, argument: Argument) => unknown,
    argument?: Argument,
  ) {
    const handle = await this.page.waitForFunction(
      () => window.previewControls!,
    );
    await handle.evaluate(
      action as (controls: PreviewControls, argument: unknown) => unknown,
      argument,
    );
  }

  async capture(name: string) {
    await this.page.waitForTimeout(SETTLE_DELAY_MS);
    await this.page.screenshot({path: `${this.pathPrefix}${name}.png`});
  }

  /** Captures the top of the screen, then its scrolled content. */
  async captureScrolled(name: string, offset = 10_000) {
    await this.scrollTo(0);
    await this.capture(name);
    await this.scrollTo(offset);
    await this.capture(`${name}-scrolled`);
    await this.scrollTo(0);
  }

  private async scrollTo(offset: number) {
    await this.page.locator('div').evaluateAll((elements, scrollTop) => {
      for (const element of elements) {
        if (getComputedStyle(element).overflowY === 'auto') {
          element.scrollTop = scrollTop;
        }
      }
    }, offset);
  }
}
