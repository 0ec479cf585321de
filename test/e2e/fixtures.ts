import { test as baseTest, expect } from '@playwright/test';
import { once } from 'node:events';
import { readFile } from 'node:fs/promises';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import path from 'node:path';
import { AppPage } from './AppPage';

/** The output of `npm run export:preview`. */
const PREVIEW_DIRECTORY = path.resolve('dev/dist');

export const test = baseTest.extend<{ app: AppPage }, { previewUrl: string }>({
  previewUrl: [
    // eslint-disable-next-line no-empty-pattern -- Playwright requires a destructuring pattern here.
    async ({}, provideFixture) => {
      const server = createServer((request, response) => {
        const { pathname } = new URL(request.url ?? '/', 'http://localhost');
        readFile(path.join(PREVIEW_DIRECTORY, pathname === '/' ? 'index.html' : pathname)).then(
          (content) => response.end(content),
          () => response.writeHead(404).end(),
        );
      });
      await once(server.listen(0, '127.0.0.1'), 'listening');
      await provideFixture(`http://127.0.0.1:${(server.address() as AddressInfo).port}`);
      server.close();
    },
    { scope: 'worker' },
  ],

  /** A fresh install. The test fails if the app logs an error or a warning. */
  app: async ({ page, previewUrl }, provideFixture) => {
    const app = new AppPage(page);
    await app.openApp(previewUrl);
    await provideFixture(app);
    expect(app.consoleProblems).toEqual([]);
  },
});
