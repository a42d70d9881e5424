import { button, expect, field, text } from '../support/browser';
import { uniqueEmail } from '../support/company';
import { LONG_NAME, starting, tour } from './tour';

tour('members', async ({ open, company, shot, words: { members, account, common } }) => {
  let page = await open('admin');
  await shot(page, 'list', '/members');
  await button(page, /^Budi/).click();
  await shot(page, 'page');
  await button(page, starting(members.deletion.action)).click();
  await shot(page, 'delete');
  await button(page, common.cancel).click();
  await shot(page, 'page-end');
  await button(page, members.changeAccess).click();
  await page.getByRole('radio', { name: starting(members.roles.manager) }).click();
  await shot(page, 'access');

  await shot(page, 'wages', '/wages');
  await button(page, /^Budi/).click();
  await shot(page, 'wage');
  await shot(page, 'settings', '/settings');
  await page.goto('/settings/company');
  await text(page, account.retentionHint).scrollIntoViewIfNeeded();
  await shot(page, 'company');
  await shot(page, 'own-deletion', '/settings/delete');

  page = await open(company.admin);
  await shot(page, 'next-steps');
  await button(page, starting(account.steps.break.title)).click();
  await shot(page, 'break');

  await page.goto('/members/invite');
  await field(page, members.name).fill(LONG_NAME);
  await field(page, account.email).fill(uniqueEmail('abdurrahman.wiryokusumo'));
  await shot(page, 'invite');
  await button(page, members.giveAccess).click();
  await shot(page, 'invited');
  await button(page, members.wages.set).click();
  await field(page, members.wages.daily).fill('999999999999');
  await button(page, common.save).click();
  await expect(text(page, members.invitedHelp)).toBeVisible();
  await shot(page, 'wages-long', '/wages');
  await shot(page, 'list-long', '/members');
  await button(page, /^Raden/).click();
  await shot(page, 'page-long');
});
