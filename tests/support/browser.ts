import AxeBuilder from '@axe-core/playwright';
import { test as base, expect } from '@playwright/test';
import { PASSWORD } from '../../dev/supabase/access';
import { mailedCode } from '../../dev/supabase/cli';
import { local, newCompany } from './company';
import { near } from './places';

export { expect };

// Chromium logs every request that fails or is refused, which the tests cause on purpose.
const FAILED_REQUEST = /^Failed to load resource/;

export const button = (page, name) =>
  page.getByRole('button', { name, exact: typeof name === 'string' });
export const tab = (page, name) => page.getByRole('tab', { name, exact: true });
export const field = (page, name) =>
  page.getByLabel(name, { exact: true }).filter({ visible: true });
export const text = (page, words) => page.getByText(words).filter({ visible: true }).first();

export const getChip = (page, name) => page.getByRole('checkbox', { name });

/** Finds a label directly followed by its rupiah amount, written as on screen: "1.250.000". */
export const getAmount = (page, label, amount) =>
  text(page, new RegExp(`^${label}Rp\\s${amount}(?![\\d.])`));

export async function enterMailedCode(page, email) {
  await expect(text(page, 'Check your e-mail')).toBeVisible();
  await field(page, 'Code').fill(await mailedCode(local, email));
  await button(page, 'Continue').click();
}

export async function approveRequest(page) {
  await button(page, 'Approve').click();
  await button(page, 'Yes, approve').click();
  await expect(button(page, 'Yes, approve')).toBeHidden();
}

export const moveTo = (page, north, east = 0, accuracy = 12) => {
  const { lat, lng } = near(north, east);
  return page.context().setGeolocation({ latitude: lat, longitude: lng, accuracy });
};

export async function signIn(page, email) {
  await page.locator('input[autocomplete=email]').fill(email);
  await page.locator('input[type=password]').fill(PASSWORD);
  await page.keyboard.press('Enter');
}

export async function clockInOn(page, answer = 'Agree and continue') {
  await button(page, 'Clock in').click();
  await button(page, answer).click();
  await expect(button(page, 'Clock out')).toBeVisible();
}

export async function expectAccessible(page) {
  const { violations } = await new AxeBuilder({ page }).analyze();
  const serious = violations.filter(({ impact }) => impact === 'serious' || impact === 'critical');
  expect.soft(serious.map(({ id, nodes }) => `${page.url()} ${id}: ${nodes[0].html}`)).toEqual([]);
}

export const test = base.extend({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
  company: async ({}, provide) => provide(await newCompany()),

  /** Opens the app in a browser of its own, standing on the site, and signs in if given a member. */
  open: async ({ browser }, provide) => {
    const contexts = [];
    const problems = [];

    await provide(async (member, options = {}) => {
      const { lat, lng } = near(20, 30);
      const context = await browser.newContext({
        viewport: { width: 360, height: 780 },
        locale: 'en-US',
        // Far from any company's, so that a time shown in the device's timezone stands out.
        timezoneId: 'America/Los_Angeles',
        permissions: ['geolocation', 'camera'],
        geolocation: { latitude: lat, longitude: lng, accuracy: 12 },
        ...options,
      });
      contexts.push(context);
      context.on('request', (request) => {
        if (/^https?:\/\/(?!127\.0\.0\.1[:/])/.test(request.url())) problems.push(request.url());
      });
      context.on('weberror', (error) => problems.push(error.error().stack));
      context.on('console', (message) => {
        if (message.type() === 'error' && !FAILED_REQUEST.test(message.text()))
          problems.push(message.text());
      });

      const page = await context.newPage();
      await page.goto('/');
      if (member) {
        await signIn(page, member.email);
        await expect(page.getByRole('tablist')).toBeVisible();
      }
      return page;
    });

    await Promise.all(contexts.map((context) => context.close()));
    expect(problems).toEqual([]);
  },
});

export const DESK = { viewport: { width: 1280, height: 800 } };
