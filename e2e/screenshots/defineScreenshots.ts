import { expect } from '@playwright/test';

import { en } from '../../src/ui/shared/i18n/en';
import { es } from '../../src/ui/shared/i18n/es';
import { nl } from '../../src/ui/shared/i18n/nl';
import { test } from '../support/fixtures';

const LARGE_PHONE = { viewport: { width: 390, height: 844 }, insets: { top: 47, bottom: 34 } };
const SMALL_PHONE = { viewport: { width: 320, height: 568 }, insets: { top: 20, bottom: 0 } };
const VARIANTS = {
  dark: { ...LARGE_PHONE, text: en, locale: 'en-GB', colorScheme: 'dark' },
  light: { ...LARGE_PHONE, text: en, locale: 'en-US', colorScheme: 'light' },
  dutch: { ...SMALL_PHONE, text: nl, locale: 'nl-NL', colorScheme: 'light' },
  spanish: { ...SMALL_PHONE, text: es, locale: 'es-ES', colorScheme: 'dark' },
  'large-text': { ...LARGE_PHONE, text: nl, locale: 'nl-NL', colorScheme: 'light', fontScale: 2 },
};
const TRANSITION_MS = 500;

/**
 * Defines one test per variant. `visitScreens` gets the variant's translations as `text`, and
 * `takeScreenshot`, which writes `screenshots/<variant>/<name>.png` for the phone opened last and
 * checks the size and label of every control.
 */
export function defineScreenshots(title, visitScreens) {
  for (const [variantName, { text, insets, ...deviceOptions }] of Object.entries(VARIANTS)) {
    test(`${title} (${variantName})`, async ({ server, openApp }) => {
      let page;

      async function openPhone(options = {}) {
        await page?.close();
        page = await openApp({ ...deviceOptions, deviceScaleFactor: 2, ...options });
        const session = await page.context().newCDPSession(page);
        await session.send('Emulation.setSafeAreaInsetsOverride', { insets });
        return page;
      }

      async function takeScreenshot(name, { isLoading = false } = {}) {
        await page.getByRole('button').first().waitFor();
        // The pager hides a page from queries by role until it has stopped moving.
        await page.waitForTimeout(TRANSITION_MS);
        await page
          .getByRole('progressbar')
          .first()
          .waitFor({ state: isLoading ? 'visible' : 'hidden' });
        await page.waitForTimeout(TRANSITION_MS);
        await page.screenshot({
          path: `screenshots/${variantName}/${name}.png`,
          animations: 'disabled',
        });
        expect.soft(await page.evaluate(listInaccessibleControls), name).toEqual([]);
      }

      await visitScreens({ server, openPhone, takeScreenshot, text });
    });
  }
}

/** Runs in the browser. Returns the controls that have no label or are smaller than 44 dp. */
function listInaccessibleControls() {
  const controls = document.querySelectorAll(
    'button, input, textarea, [role=radio], [role=switch], [role=tab]',
  );
  return [...controls]
    .filter(control => control.checkVisibility())
    .filter(
      control => !control.ariaLabel || Math.min(control.offsetWidth, control.offsetHeight) < 44,
    )
    .map(control => control.outerHTML);
}

export function matchPrefix(label) {
  return new RegExp(`^${label}`);
}

export function scrollToTop(locator) {
  return locator.evaluate(element => {
    let scroller = element.parentElement;
    while (getComputedStyle(scroller).overflowY !== 'auto') {
      scroller = scroller.parentElement;
    }
    scroller.scrollTop +=
      element.getBoundingClientRect().top - scroller.getBoundingClientRect().top - 8;
  });
}
