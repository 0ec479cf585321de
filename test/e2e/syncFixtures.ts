import { expect } from '@playwright/test';
import { AppPage } from './AppPage';
import { test as baseTest } from './fixtures';
import { startSyncServer, type SyncServer } from './startSyncServer';

interface SyncFixtures {
  syncServer: SyncServer;
  /** Opens a fresh install that uses `syncServer`. The test fails if it logs an error or a warning. */
  openDevice(deviceName: string): Promise<AppPage>;
}

export const test = baseTest.extend<SyncFixtures>({
  syncServer: async ({ previewUrl }, provideFixture) => {
    const syncServer = await startSyncServer({ environment: { CORS_ORIGINS: previewUrl } });
    await provideFixture(syncServer);
    await syncServer.stopServer();
  },

  openDevice: async ({ browser, previewUrl, syncServer }, provideFixture) => {
    const apps: AppPage[] = [];
    await provideFixture(async (deviceName) => {
      const app = new AppPage(await (await browser.newContext()).newPage());
      apps.push(app);
      await app.openApp(`${previewUrl}/?syncServerUrl=${encodeURIComponent(syncServer.url)}`);
      await app.page.evaluate((name) => (trunklineDev.services.deviceName = name), deviceName);
      return app;
    });
    for (const { page } of apps) await page.context().close();
    // Chromium itself logs each failed request, with its URL.
    const problems = apps.flatMap(({ consoleProblems }) => consoleProblems);
    expect(problems.filter((problem) => !problem.includes(`(${syncServer.url}/`))).toEqual([]);
  },
});

export async function openSyncScreen(app: AppPage): Promise<void> {
  await app.openTab('Settings');
  await app.pressButton('Devices and data');
}

/** Starts on the Sync screen, with sync on. */
export async function showLinkCode(app: AppPage): Promise<string> {
  await app.pressButton(/Link another device/);
  return app.page.getByText(/^\w{4}-\w{4}-\w{4}$/).innerText();
}

export async function submitLinkCode(app: AppPage, code: string): Promise<void> {
  await app.fillField('Link code', code);
  await app.pressButton('Link and sync');
}

export async function simulateForeground({ page }: AppPage): Promise<void> {
  await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
}

export async function chooseSwitchAction(
  app: AppPage,
  switchName: string,
  action: 'Edit' | 'Delete',
): Promise<void> {
  await app.openTab('Switches');
  await app.getControl('button', new RegExp(switchName)).click({ delay: 800 });
  await app.pressButton(action);
}
