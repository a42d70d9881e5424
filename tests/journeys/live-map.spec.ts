import { HOUR, MINUTE } from '@domain/time';
import { button, DESK, expect, expectAccessible, field, tab, test, text } from '../support/browser';
import { addMember } from '../support/company';
import { clockIn, consent, sendPings } from '../support/shifts';

test('a manager finds who needs checking, and reads the story that the worker sees too', async ({
  company,
  open,
}) => {
  const now = Date.now();
  const start = now - 2 * HOUR;
  async function onShift(member, pings, how = {}) {
    await consent(member);
    await sendPings(member, await clockIn(member, start, how), pings);
  }
  const hire = (name) => addMember(company.id, name, 'worker');
  const minute = (n, north) => ({ at: start + n * MINUTE, north, battery: 3 });

  await onShift(
    company.worker,
    [
      minute(5, 0),
      minute(10, 0),
      minute(15, 0),
      minute(20, 0),
      minute(21, 400),
      minute(22, 800),
      minute(79, 3000),
    ],
    { p_project: company.project.id, p_mocked: true },
  );
  await onShift(await hire('Agus Hidayat'), [{ at: now }]);
  await onShift(await hire('Dewi Wulandari'), [{ at: now }]);
  await onShift(await hire('Eko Prasetyo'), [{ at: now, east: 2000, acc: 1200 }]);

  const manager = await open(company.manager, DESK);
  await tab(manager, 'Map').click();
  const rows = button(manager, /^\w+ \w+ (Silent|Stationary|Approximate)/);
  await expect(rows).toHaveText([
    /Budi Santoso.*Silent.*Since \d\d:\d\d · battery 3%/,
    /Eko.*Approximate.*±1.2 km/,
    /Agus/,
    /Dewi/,
  ]);

  await button(manager, '2 here').click();
  await expect(rows).toHaveText([/Agus/, /Dewi/]);
  await manager.getByRole('checkbox', { name: 'All 4' }).click();
  await field(manager, 'Search by name or project').fill('wulan');
  await expect(rows).toHaveText([/Dewi/]);
  await button(manager, 'Clear').click();
  await manager.getByRole('checkbox', { name: 'Project' }).click();
  await manager.getByRole('radio', { name: /^Ruko Cibubur/ }).click();
  await expect(rows).toHaveText([/Budi/]);
  await button(manager, /^Budi Santoso, Silent, 4\d min/).click();
  await manager.reload();

  const worker = await open(company.worker);
  await worker.goto(manager.url());
  for (const page of [manager, worker]) {
    for (const fact of [
      '3.0 km',
      'Mock location',
      'Stopped for 20 min',
      'No position for 57 min',
    ]) {
      await expect(text(page, fact)).toBeVisible();
    }
  }
  await expect(button(worker, 'Close shift')).toHaveCount(0);
  await expectAccessible(manager);

  const markerTop = async () =>
    (await manager.getByRole('img', { name: 'Budi Santoso' }).boundingBox()).y;
  const atTheEnd = await markerTop();
  await manager.getByRole('slider').fill('0.1');
  await expect.poll(markerTop).toBeGreaterThan(atTheEnd + 100);
  await button(manager, 'Replay the shift').click();
  await expect(manager.getByRole('slider')).not.toHaveValue('0.1');

  await manager.goBack();
  await expect(text(manager, 'Live map')).toBeVisible();
});
