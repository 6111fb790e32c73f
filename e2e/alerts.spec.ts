import { expect } from '@playwright/test';

import { getButton, pressButtons } from './support/actions';
import { buildFeed, buildGoal, buildLiveMatch } from './support/feeds';
import { test } from './support/fixtures';

const buildJapanLead = () => buildLiveMatch('JPN-ESP', 1, 0, [buildGoal('JPN', 51, 'Ao Tanaka')]);
const buildGermanyLead = () =>
  buildLiveMatch('CRC-GER', 0, 1, [buildGoal('GER', 10, 'Serge Gnabry')]);

let page;
let receivedAlerts;

test.beforeEach(async ({ server, openApp }) => {
  await server.start(buildFeed(buildLiveMatch('JPN-ESP', 0, 0), buildLiveMatch('CRC-GER', 0, 0)));
  page = await openApp();
  await pressButtons(page, 'Choose team');
  await page.getByRole('radio', { name: 'Japan' }).click();

  // The socket opens once the server has stored the device's settings.
  const [socket] = await Promise.all([
    page.waitForEvent('websocket', item => item.url().includes('/alerts/')),
    page.goto('/'),
  ]);
  receivedAlerts = [];
  socket.on('framereceived', frame => receivedAlerts.push(JSON.parse(frame.payload)));
});

test('acceptance 9: only a goal in the favourite’s match sends an alert', async ({ server }) => {
  await server.updateFeed(buildFeed(buildGermanyLead()));
  await getButton(page, /^Costa Rica 0–1 Germany/).waitFor();

  await server.updateFeed(buildFeed(buildJapanLead()));

  await expect(getButton(page, 'Goal! Japan 1–0 Spain, Ao Tanaka 51′')).toBeVisible();
  // The banner stays for longer than the server waits before it would repeat the alert.
  await expect(getButton(page, /^Goal!/)).toBeHidden();
  expect(receivedAlerts).toMatchObject([{ type: 'goal', homeTeamId: 'JPN' }]);
});

test('tapping an alert opens the match with its new score', async ({ server }) => {
  await server.updateFeed(buildFeed(buildJapanLead()));

  await pressButtons(page, /^Goal! Japan/);

  await expect(page.getByLabel('51′, Ao Tanaka, Japan')).toBeVisible();
});
