import { DEMO_LOGINS } from '../../dev/demo/load';
import * as en from '../../src/locales/en';
import * as id from '../../src/locales/id';
import { button, DESK, expect, expectAccessible, field, test, text } from '../support/browser';
import { newCompany, uniqueEmail } from '../support/company';

const LONG_NAME = 'Raden Mas Muhammad Abdurrahman Wiryokusumo Hadiningrat Putra';
const starting = (words) => new RegExp(`^${words}`);

for (const [view, { members, account, common }, options] of [
  ['id-360', id, { locale: 'id-ID' }],
  ['en-360', en, {}],
  ['id-1280', id, { ...DESK, locale: 'id-ID' }],
  ['en-1280', en, DESK],
]) {
  async function shoot(page, name, words) {
    await expect(text(page, words)).toBeVisible();
    await page.screenshot({ path: `screenshots/${view}/members-${name}.png` });
    await expectAccessible(page);
  }

  test(`users, wages and settings, ${view}`, async ({ open }) => {
    const page = await open({ email: DEMO_LOGINS.admin }, options);
    await page.goto('/members');
    await shoot(page, 'list', 'Budi Santoso');
    await button(page, /^Budi/).click();
    await shoot(page, 'page', members.addedOn);
    await button(page, starting(members.deletion.action)).click();
    await shoot(page, 'delete', members.deletion.confirm);
    await button(page, common.cancel).click();
    await shoot(page, 'page-end', members.changeAccess);
    await button(page, members.changeAccess).click();
    await page.getByRole('radio', { name: starting(members.roles.manager) }).click();
    await shoot(page, 'access', members.accessHelp);

    await page.goto('/wages');
    await shoot(page, 'wages', 'Budi Santoso');
    await button(page, /^Budi/).click();
    await shoot(page, 'wage', members.wages.history);
    await page.goto('/settings');
    await shoot(page, 'settings', account.companySettings);
    await page.goto('/settings/company');
    await text(page, account.retentionHint).scrollIntoViewIfNeeded();
    await shoot(page, 'company', account.retentionHint);
    await page.goto('/settings/delete');
    await shoot(page, 'own-deletion', account.deletion.kept);
  });

  test(`a new company, ${view}`, async ({ open }) => {
    const page = await open((await newCompany()).admin, options);
    await shoot(page, 'next-steps', account.steps.break.title);
    await button(page, starting(account.steps.break.title)).click();
    await shoot(page, 'break', account.break.why);

    await page.goto('/members/invite');
    await field(page, members.name).fill(LONG_NAME);
    await field(page, account.email).fill(uniqueEmail('abdurrahman.wiryokusumo'));
    await shoot(page, 'invite', members.giveAccess);
    await button(page, members.giveAccess).click();
    await shoot(page, 'invited', members.invitedHelp);
    await button(page, members.wages.set).click();
    await field(page, members.wages.daily).fill('999999999999');
    await button(page, common.save).click();
    await expect(text(page, members.invitedHelp)).toBeVisible();
    await page.goto('/wages');
    await shoot(page, 'wages-long', LONG_NAME);
    await page.goto('/members');
    await shoot(page, 'list-long', LONG_NAME);
    await button(page, /^Raden/).click();
    await shoot(page, 'page-long', members.addedOn);
  });
}
