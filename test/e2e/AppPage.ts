import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Locator, type Page } from '@playwright/test';

type Name = string | RegExp;

const SCREENSHOT_VARIANTS = [
  { colorScheme: 'light', viewport: { width: 320, height: 640 } },
  { colorScheme: 'dark', viewport: { width: 320, height: 640 } },
  { colorScheme: 'dark', viewport: { width: 390, height: 844 } },
  { colorScheme: 'light', viewport: { width: 390, height: 844 } },
] as const;
const BACKGROUND_COLORS = { light: 'rgb(242, 244, 248)', dark: 'rgb(11, 15, 20)' };
const LAYOUT_DELAY_MS = 200;

/** Drives the dev entry in Chromium. Inside `page.evaluate`, `trunklineDev` controls the simulator and the fakes. */
export class AppPage {
  readonly consoleProblems: string[] = [];

  constructor(readonly page: Page) {
    page.on('pageerror', (error) => this.consoleProblems.push(error.message));
    page.on('console', (message) => {
      if (['error', 'warning'].includes(message.type()))
        this.consoleProblems.push(`${message.text()} (${message.location().url})`);
    });
  }

  async openApp(url: string): Promise<void> {
    await this.page.goto(url);
    await this.page.waitForFunction(() => 'trunklineDev' in globalThis);
    await this.page.evaluate(() => trunklineDev.hideMenu());
  }

  async loadSwitches({ isSubscriber = true } = {}): Promise<void> {
    await this.page.evaluate(() => trunklineDev.loadSimulatedSwitches());
    if (isSubscriber) await this.page.evaluate(() => trunklineDev.services.entitlementStore.setExpiry(365));
  }

  /** Loads the simulated switches and opens one's Dashboard. */
  async openSwitch(switchName: string, options?: { isSubscriber: boolean }): Promise<void> {
    await this.loadSwitches(options);
    await this.pressButton(new RegExp(switchName));
    await expect(this.page.getByRole('tab', { name: 'Dashboard' })).toBeVisible();
  }

  async simulatePolls(pollCount: number): Promise<void> {
    await this.page.evaluate((count) => trunklineDev.simulatePolls(count), pollCount);
  }

  /** A string matches the whole name. The last match is the one in front, because sheets render last. */
  getControl(role: Parameters<Page['getByRole']>[0], name: Name): Locator {
    return this.page.getByRole(role, { name, exact: true }).last();
  }

  async pressButton(name: Name): Promise<void> {
    await this.getControl('button', name).click();
  }

  async openTab(name: string): Promise<void> {
    await this.getControl('tab', name).click();
  }

  async chooseOption(name: Name): Promise<void> {
    await this.getControl('radio', name).click();
  }

  async fillField(label: Name, text: string): Promise<void> {
    await this.getControl('textbox', label).or(this.getControl('searchbox', label)).fill(text);
  }

  async expectText(text: Name): Promise<void> {
    await expect(this.page.getByText(text).filter({ visible: true }).last()).toBeVisible();
  }

  /** Writes the screen in both themes at both widths, and fails on a serious or critical axe-core finding. */
  async captureScreen(name: string): Promise<void> {
    for (const { colorScheme, viewport } of SCREENSHOT_VARIANTS) {
      await this.page.setViewportSize(viewport);
      await this.applyTheme(colorScheme);
      await this.page.waitForTimeout(LAYOUT_DELAY_MS);
      await this.page.screenshot({ path: `screenshots/${colorScheme}-${viewport.width}/${name}.png` });
      if (viewport.width === 390) await this.expectNoAccessibilityViolation(`${name} (${colorScheme})`);
    }
  }

  /** Chromium can drop the change event while the app is rendering, so the change is repeated until it shows. */
  private async applyTheme(colorScheme: 'light' | 'dark'): Promise<void> {
    await expect(async () => {
      await this.page.emulateMedia({ colorScheme: colorScheme === 'dark' ? 'light' : 'dark' });
      await this.page.evaluate(() => new Promise(requestAnimationFrame));
      await this.page.emulateMedia({ colorScheme });
      await this.page.waitForFunction(
        (color) =>
          [...document.querySelectorAll('div')].some(
            (element) => getComputedStyle(element).backgroundColor === color,
          ),
        BACKGROUND_COLORS[colorScheme],
        { timeout: 3000 },
      );
    }).toPass({ timeout: 20_000 });
  }

  private async expectNoAccessibilityViolation(sceneName: string): Promise<void> {
    const { violations } = await new AxeBuilder({ page: this.page }).setLegacyMode().analyze();
    const findings = violations
      .filter(({ impact }) => impact === 'serious' || impact === 'critical')
      .map(({ id, nodes }) => `${id}: ${nodes[0]?.failureSummary} ${nodes[0]?.html}`);
    expect.soft(findings, sceneName).toEqual([]);
  }
}
