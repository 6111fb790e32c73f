import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { createServer } from 'node:net';
import path from 'node:path';

import { test as base, expect, type Page } from '@playwright/test';

import { TestServer } from './testServer';

const PREVIEW_URL = 'http://localhost:8081';
const PREVIEW_DIRECTORY = 'dev/dist';
const PHONE = {
  baseURL: PREVIEW_URL,
  viewport: { width: 390, height: 844 },
  hasTouch: true,
  isMobile: true,
  locale: 'en-GB',
  timezoneId: 'Europe/Amsterdam',
  permissions: ['local-network-access'],
};

function findChromium() {
  const candidates = process.env.PATH.split(path.delimiter).flatMap(directory =>
    ['chromium', 'chromium-browser'].map(name => path.join(directory, name)),
  );
  const executablePath = process.env.CHROMIUM_PATH ?? candidates.find(existsSync);
  if (!executablePath) {
    throw new Error('Chromium is not on PATH. Install it, or set CHROMIUM_PATH.');
  }
  return executablePath;
}

async function findFreePort() {
  const listener = createServer().listen(0, '127.0.0.1');
  await once(listener, 'listening');
  const { port } = listener.address();
  listener.close();
  return port;
}

/** Serves the app from disk, so that it also starts offline, as it does on a phone. */
function servePreviewFile(route) {
  const filePath = path.join(PREVIEW_DIRECTORY, new URL(route.request().url()).pathname);
  return route.fulfill({
    path: path.extname(filePath) ? filePath : `${PREVIEW_DIRECTORY}/index.html`,
  });
}

function storeTokensOnce(tokens) {
  if (localStorage.length === 0) {
    localStorage.setItem('dev.secureStore', JSON.stringify(tokens));
  }
}

function setFontScaleOption(fontScale) {
  const url = new URL(location.href);
  url.searchParams.set('fontScale', fontScale);
  history.replaceState(null, '', url);
}

function collectConsoleProblems(page, problems) {
  page.on('pageerror', error => problems.push(error.message));
  page.on('console', message => {
    // Chromium's own reports of failed requests have no arguments.
    if (['error', 'warning'].includes(message.type()) && message.args().length > 0) {
      problems.push(message.text());
    }
  });
}

type Fixtures = { server: TestServer; openApp(options?): Promise<Page> };

export const test = base.extend<Fixtures, { apiPort: number }>({
  apiPort: [
    async ({ playwright: _playwright }, provide) => provide(await findFreePort()),
    { scope: 'worker' },
  ],

  // The preview calls port 8000. Each browser maps that port to the server of its own tests.
  launchOptions: [
    async ({ apiPort }, provide) =>
      provide({
        executablePath: findChromium(),
        args: [
          `--host-resolver-rules=MAP localhost:8000 127.0.0.1:${apiPort}, MAP * ~NOTFOUND, EXCLUDE 127.0.0.1`,
        ],
      }),
    { scope: 'worker' },
  ],

  async server({ apiPort }, provide, testInfo) {
    const server = new TestServer(apiPort, testInfo.outputPath('feed.json'));
    await provide(server);
    await server.stop();
    expect(server.log).not.toContain('Traceback');
  },

  /** Each call is another phone. A console error or warning fails the test. */
  async openApp({ browser, server: _server }, provide) {
    const contexts = [];
    const consoleProblems = [];
    await provide(
      async ({ tokens, link = '/', fontScale, expectsCrash, ...contextOptions } = {}) => {
        const context = await browser.newContext({ ...PHONE, ...contextOptions });
        contexts.push(context);
        await context.route(`${PREVIEW_URL}/**`, servePreviewFile);
        const page = await context.newPage();
        if (tokens) {
          await page.addInitScript(storeTokensOnce, tokens);
        }
        if (fontScale) {
          await page.addInitScript(setFontScaleOption, fontScale);
        }
        if (!expectsCrash) {
          collectConsoleProblems(page, consoleProblems);
        }
        await page.goto(link);
        return page;
      },
    );
    await Promise.all(contexts.map(context => context.close()));
    expect([...new Set(consoleProblems)]).toEqual([]);
  },
});
