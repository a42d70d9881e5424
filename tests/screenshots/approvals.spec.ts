import { DEMO_LOGINS } from '../../dev/demo/load';
import { button, DESK, test } from '../support/browser';
import { addMember } from '../support/company';
import { askLeave, decideLeave } from '../support/leave';

const LONG_NAME = 'Raden Mas Muhammad Bambang Sutrisno Hadiwijaya Kusumaningrat';

for (const language of ['id', 'en']) {
  for (const [width, size] of [
    [360, {}],
    [1280, DESK],
  ]) {
    const options = { ...size, locale: language };
    const shoot = async (page, name, path?) => {
      if (path) await page.goto(path, { waitUntil: 'networkidle' });
      await page.waitForTimeout(600);
      await page.screenshot({ path: `screenshots/${language}-${width}/${name}.png` });
    };

    test(`approvals, ${language} at ${width}`, async ({ open, company }) => {
      const admin = await open({ email: DEMO_LOGINS.admin }, options);
      await button(admin, /^I Made Wirawan (Cuti|Annual)/).scrollIntoViewIfNeeded();
      await shoot(admin, 'approvals-home');
      await button(admin, /^I Made Wirawan (Cuti|Annual)/).click();
      await shoot(admin, 'leave-waiting');
      await button(admin, /^(Tolak|Reject)$/).click();
      await shoot(admin, 'approvals-reject');
      await shoot(admin, 'approvals', '/approvals');
      await shoot(admin, 'leave-team', '/leave');
      await shoot(admin, 'leave-record', '/leave/record');

      const worker = await open({ email: DEMO_LOGINS.worker }, options);
      await shoot(worker, 'inbox-bell');
      await shoot(worker, 'inbox', '/inbox');
      await button(worker, /ditolak|rejected/).click();
      await shoot(worker, 'leave-rejected');
      await shoot(worker, 'leave-mine', '/leave');
      await shoot(worker, 'leave-request', '/leave/new');

      const newcomer = await open(company.manager, options);
      await shoot(newcomer, 'approvals-empty', '/approvals');
      await shoot(newcomer, 'leave-empty', '/leave');
      await shoot(newcomer, 'inbox-empty', '/inbox');
      const id = await askLeave(await addMember(company.id, LONG_NAME, 'worker'), 3, 60, {
        p_note: 'Operasi lutut dan pemulihan. '.repeat(8),
      });
      await shoot(newcomer, 'approvals-long', '/approvals');
      await shoot(newcomer, 'leave-long', `/leave/${id}`);

      await decideLeave(company.admin, await askLeave(company.manager, 3));
      await newcomer.goto('/', { waitUntil: 'networkidle' });
      await newcomer.context().setOffline(true);
      await button(newcomer, /^(Absen masuk|Clock in)$/).click();
      await button(newcomer, /^(Setuju|Agree) /).click();
      await button(newcomer, /^(Absen pulang|Clock out)$/).waitFor();
      await shoot(newcomer, 'inbox-bell-offline');
    });
  }
}
