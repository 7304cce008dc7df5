import type { Locator, Page } from '@playwright/test';

type Label = string | RegExp;

/** Matches a label that begins with `text`, such as a row's title followed by its details. */
export function matchPrefix(text: string): RegExp {
  return new RegExp(`^${text.replace(/[^\w ]/g, '\\$&')}`);
}

/** Operates the preview as a screen reader would: by label, and only on the topmost screen or sheet. */
export class AppDriver {
  constructor(readonly page: Page) {}

  private excludeHidden(locator: Locator): Locator {
    return locator
      .and(this.page.locator('*:not([aria-hidden="true"], [aria-hidden="true"] *, [inert] *):visible'))
      .first();
  }

  getControl(label: Label): Locator {
    return this.excludeHidden(
      this.page.getByLabel(label, { exact: true }).and(this.page.locator(':not([role="dialog"])')),
    );
  }

  getText(text: Label): Locator {
    return this.excludeHidden(this.page.getByText(text, { exact: true }));
  }

  async press(label: Label): Promise<void> {
    await this.getControl(label).click();
  }

  async enterText(label: Label, text: string): Promise<void> {
    await this.getControl(label).fill(text);
  }

  /** Types a code into the preview's scanner. */
  async scanCode(code: string): Promise<void> {
    await this.enterText('Barcode', code);
    await this.getControl('Barcode').press('Enter');
  }
}
