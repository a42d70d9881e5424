import { button } from '../support/browser';
import { starting, tour } from './tour';

const DEMO_SITE = { geolocation: { latitude: -6.3698, longitude: 106.9023, accuracy: 12 } };

tour('clock', async ({ open, company, shot, words: { clock, tracking, outbox, common } }) => {
  const regular = await open('worker', DEMO_SITE);
  await shot(regular, 'home', '/');
  await shot(regular, 'history', '/history');

  const page = await open(company.worker);
  await shot(page, 'history-empty', '/history');
  await shot(page, 'unsent-empty', '/unsent');
  await shot(page, 'check-up', '/tracking');
  await shot(page, 'home-new', '/');
  await shot(page, 'selfie', starting(clock.selfie.add));
  await button(page, clock.selfie.take).click();
  await button(page, clock.selfie.use).click();
  await page.context().setOffline(true);
  await shot(page, 'explanation', clock.clockIn);
  await shot(page, 'on-shift', tracking.consent.agree);
  await shot(page, 'unsent', outbox.badge.replace('{{number}}', 1));
  await page.context().setOffline(false);
  await shot(page, 'clock-out', common.back, clock.clockOut);
  await shot(page, 'summary', clock.confirmClockOut);

  await shot(await open(company.manager, { permissions: [] }), 'no-location', '/');
});
