import * as en from '@/locales/en';
import * as id from '@/locales/id';
import { DEMO_LOGINS } from '../../dev/demo/load';
import { button, DESK, expect, expectAccessible, field, test } from '../support/browser';

export const LONG_NAME = 'Raden Mas Muhammad Bambang Sutrisno Hadiwijaya Kusumaningrat';

export const starting = (words) => new RegExp(`^${words.replace(/[()?.+]/g, '\\$&')}`);

/**
 * Walks through an area once for each language and width. `open` takes a member, or the name of a
 * demo role. `shot` takes steps first: a path to go to, or a button to press.
 */
export function tour(area, walk) {
  for (const [language, words] of Object.entries({ id, en })) {
    for (const [width, size] of Object.entries({ 360: {}, 1280: DESK })) {
      const view = `${language}-${width}`;

      async function shot(page, name, ...steps) {
        for (const step of steps) {
          if (step.startsWith?.('/')) await page.goto(step, { waitUntil: 'networkidle' });
          else await button(page, step).last().click();
        }
        await expect(field(page, words.common.loading)).toHaveCount(0);
        await page.waitForTimeout(700);
        await page.screenshot({ path: `screenshots/${view}/${area}-${name}.png` });
        if (language === 'id') await expectAccessible(page);
      }

      test(`${area} ${view}`, ({ open, company }) =>
        walk({
          open: (who, options) =>
            open(DEMO_LOGINS[who] ? { email: DEMO_LOGINS[who] } : who, {
              ...size,
              locale: language,
              ...options,
            }),
          company,
          shot,
          words,
          isDesk: size === DESK,
        }));
    }
  }
}
