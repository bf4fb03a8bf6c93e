import { expect, type Locator, type Page } from '@playwright/test';
import type { TestStack } from '../../../support/stack';
import { checkScreen } from '../checkScreen';
import { getVisibleText } from '../locators';
import type { Texts } from './texts';

type Role = Parameters<Page['getByRole']>[0];

/** The share of the viewport's height that the fixed header and footer must leave for the content. */
const MIN_CONTENT_FRACTION = 0.3;

/** Converts a locale text to a regular expression source in which a placeholder matches any value. */
function buildTextPattern(text: string): string {
  return text
    .split(/\{\{.*?\}\}/)
    .map((literal) => literal.replace(/[$()*+./?[\\\]^|]/g, '\\$&'))
    .join('.+');
}

/** Drives the app by the texts of a locale, so that one journey runs in either language. */
export class Tour {
  constructor(
    readonly page: Page,
    readonly stack: TestStack,
    readonly texts: Texts,
  ) {}

  /** Dialogs are last in the document, so their controls take priority over those of the screen. */
  getControl(role: Role, name: string): Locator {
    return this.page.getByRole(role, { name: new RegExp(`^${buildTextPattern(name)}$`) }).last();
  }

  /** The accessible name of a row or card is all of its text. */
  getRow(text: string): Locator {
    return this.page.getByRole('button', { name: new RegExp(buildTextPattern(text)) }).first();
  }

  getText(text: string): Locator {
    return getVisibleText(this.page, new RegExp(buildTextPattern(text)));
  }

  pressButton(name: string): Promise<void> {
    return this.getControl('button', name).click();
  }

  openRow(text: string): Promise<void> {
    return this.getRow(text).click();
  }

  openTab(name: 'home' | 'bookings' | 'support' | 'profile'): Promise<void> {
    return this.page.getByRole('tab', { name: this.texts.common.tabs[name] }).click();
  }

  fillField(label: string, value: string): Promise<void> {
    return this.getControl('textbox', label).fill(value);
  }

  goBack(): Promise<void> {
    return this.pressButton(this.texts.common.actions.back);
  }

  /** Waits for `expectedText`, then checks accessibility and layout. */
  async checkScreen(name: string, expectedText: string): Promise<void> {
    await this.getText(expectedText).waitFor();
    await checkScreen(this.page, `tour-${name}`);
    const contentFraction = await this.page
      .locator('main:visible')
      .last()
      .evaluate((main) => main.clientHeight / innerHeight);
    expect.soft(contentFraction, `content height on ${name}`).toBeGreaterThan(MIN_CONTENT_FRACTION);
  }

  /** Checks the open sheet or dialog, and closes it with the button named `dismissLabel`. */
  async checkDialog(
    name: string,
    expectedText: string,
    dismissLabel = this.texts.common.actions.close,
  ): Promise<void> {
    await this.page.getByRole('dialog').last().waitFor();
    await this.checkScreen(name, expectedText);
    await this.pressButton(dismissLabel);
  }
}
