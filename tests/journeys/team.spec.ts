import { readFileSync } from 'node:fs';
import { read, utils } from '@e965/xlsx';
import { momentOf } from '@domain/attendance';
import { dayAfter, dayOf, MINUTE, weekOf } from '@domain/time';
import {
  addLabourer,
  addMissedShift,
  assignAt,
  establish,
  grantLeave,
  hoursOf,
  makeForeman,
} from '../support/attendance';
import { button, expect, expectAccessible, field, tab, test, text } from '../support/browser';
import { addMember, newCompany } from '../support/company';
import { clockIn, shiftsOf } from '../support/shifts';

const checkbox = (page, name) => page.getByRole('checkbox', { name });

test('a manager plans next week, settles a clash and copies it, and the worker sees their days', async ({
  company,
  open,
}) => {
  await addLabourer(company, 'Wagiman');
  const week = weekOf(dayOf(Date.now(), 'WIB'), 1);
  const manager = await open(company.manager);
  await tab(manager, 'More').click();
  await button(manager, 'Schedule').click();
  await button(manager, 'Next').click();
  await button(manager, 'Assign people').click();
  await button(manager, 'Save').click();
  await expect(text(manager, 'Choose at least one person.')).toBeVisible();
  await expectAccessible(manager);
  await button(manager, /^People/).click();
  await checkbox(manager, /^Budi/).click();
  await checkbox(manager, /^Wagiman/).click();
  await button(manager, 'Done (2)').click();
  await button(manager, 'Save').click();
  await expect(button(manager, /6 days · 54h 00m/)).toHaveCount(2);

  await button(manager, /^Wagiman/).click();
  await button(manager, 'Add an assignment').click();
  await field(manager, 'Last day').fill(week.from);
  await field(manager, 'Start').fill('23:00');
  await field(manager, 'End').fill('09:00');
  await expect(text(manager, /A night shift/)).toBeVisible();
  await button(manager, 'Save').click();
  await button(manager, 'Save with the clashes').click();
  await expect(checkbox(manager, 'Clashes 1')).toBeVisible();
  await manager.mouse.move(0, 0);
  await expectAccessible(manager);
  await button(manager, /^Wagiman Clash/).click();
  await button(manager, /^Remove Ruko Cibubur on Tue/).click();
  await button(manager, 'Yes, remove').click();
  await expect(button(manager, 'Yes, remove')).toBeHidden();
  await button(manager, 'Close').click();
  await expect(checkbox(manager, 'Clashes 0')).toBeVisible();

  await button(manager, 'Next').click();
  await button(manager, 'Copy last week').click();
  await button(manager, 'Yes, copy').click();
  await expect(button(manager, /^Wagiman 5 days · 55h 00m/)).toBeVisible();

  const worker = await open(company.worker);
  await expect(text(worker, 'Coming days')).toBeVisible();
  await expect(text(worker, '08:00–17:00')).toBeVisible();
});

test('a quarter past the start, a manager sees who is missing, late and on leave', async ({
  open,
}) => {
  const start = Date.now() - 15 * MINUTE;
  const timezone = ['WIB', 'WIT'].find(
    (zone) => dayOf(start, zone) === dayOf(start + 30 * MINUTE, zone),
  );
  const company = await newCompany({ timezone });
  const missing = await addLabourer(company, 'Wagiman');
  const ill = await addLabourer(company, 'Joko Susilo');
  await establish(company, []);
  for (const member of [company.worker, missing, ill]) await assignAt(company, member, start);
  await grantLeave(company, ill, dayOf(start, timezone));
  await clockIn(company.worker, start + 12 * MINUTE);

  const manager = await open(company.manager);
  await button(manager, 'Not clocked in Wagiman').click();
  const rows = button(manager, /^(Wagiman|Budi|Joko)/);
  await expect(rows).toHaveText([
    /Wagiman.*Absent/,
    /Budi.*On shift.*12 min late/,
    /Joko.*On leave.*Sick/,
  ]);
  await expectAccessible(manager);

  await checkbox(manager, 'Missing 1').click();
  await rows.click();
  await button(manager, 'Add a missed shift').click();
  await field(manager, 'Reason').fill('On site, with no phone');
  await button(manager, 'Save').click();
  await expect(text(manager, 'Added by Ratna Sari')).toBeVisible();
  await expectAccessible(manager);
  await button(manager, 'Back').click();
  await expect(checkbox(manager, 'Present 2')).toBeVisible();
});

for (const timezone of ['WIB', 'WITA', 'WIT']) {
  test(`in ${timezone}, from a device far away, a manager mends a forgotten clock-out and exports the month`, async ({
    open,
  }) => {
    const company = await newCompany({ timezone });
    const today = dayOf(Date.now(), timezone);
    const day = dayAfter(today, -2);
    const at = (time) => momentOf(day, time, timezone);
    const punctual = await addLabourer(company, 'Wagiman');
    await establish(company, []);
    for (const member of [company.worker, punctual]) await assignAt(company, member, at('08:00'));
    await addMissedShift(company, punctual, at('08:10:00'), at('09:00'));
    const shiftId = await clockIn(company.worker, at('08:10:01'));

    const manager = await open(company.manager);
    await tab(manager, 'Team').click();
    await button(manager, '1 shift to review').click();
    await expect(text(manager, /08:10–00:10/)).toBeVisible();
    await button(manager, 'Correct the time').click();
    await field(manager, 'Clock-out time').fill('07:10');
    await button(manager, 'Save').click();
    await expect(text(manager, 'It must be after the clock-in.')).toBeVisible();
    await expect(text(manager, 'Fill this in.')).toBeVisible();
    await field(manager, 'Clock-out time').fill('17:10');
    await field(manager, 'Reason').fill('Left with the crew');
    await button(manager, 'Save').click();
    await expect(text(manager, 'Nothing to review')).toBeVisible();
    expect(await hoursOf(company.worker)).toMatchObject([
      { work_date: day, overtime_seconds: 3599 },
    ]);

    await button(manager, 'Back').click();
    await button(manager, 'Previous').click();
    await button(manager, 'Previous').click();
    await expect(button(manager, /^Budi Santoso Late 08:10/)).toBeVisible();
    await button(manager, /^Wagiman Present 08:10/).click();
    await button(manager, 'Add a missed shift').click();
    await field(manager, 'Clock-in time').fill('08:30');
    await field(manager, 'Clock-out time').fill('09:40');
    await field(manager, 'Reason').fill('Came back');
    await button(manager, 'Save').click();
    await expect(text(manager, 'This person has another shift in that time.')).toBeVisible();
    await field(manager, 'Clock-in time').fill('09:00');
    await button(manager, 'Save').click();
    await expect(text(manager, '1h 30m')).toBeVisible();

    await button(manager, 'Back').click();
    await button(manager, 'Month recap').click();
    if (day.slice(0, 7) !== today.slice(0, 7)) await button(manager, 'Previous').click();
    const download = manager.waitForEvent('download');
    await button(manager, 'Export to Excel').click();
    const book = read(readFileSync(await (await download).path()));
    expect(utils.sheet_to_json(book.Sheets['By day'], { raw: false })).toMatchObject([
      {
        Name: 'Budi Santoso',
        Date: day.split('-').reverse().join('/'),
        Status: 'Late',
        'Hours worked': '9',
        'Overtime hours': '1',
      },
      { Name: 'Wagiman', Status: 'Present', 'Hours worked': '1.5' },
    ]);
    await expectAccessible(manager);

    const worker = await open(company.worker);
    await worker.goto('/inbox');
    await button(worker, /Your shift was corrected/).click();
    await expect(worker).toHaveURL(`/shifts/${shiftId}`);
    await expect(text(worker, 'Edited by Ratna Sari')).toBeVisible();
    await expect(text(worker, /00:10 → 17:10/)).toBeVisible();
    await expect(text(worker, '“Left with the crew”')).toBeVisible();
  });
}

test('a foreman clocks the crew in offline, one refusal loses nobody, and a worker takes their shift over', async ({
  company,
  open,
}) => {
  const eko = await addMember(company.id, 'Eko Prasetyo', 'worker');
  const early = await addMember(company.id, 'Agus Hidayat', 'worker');
  const labourer = await addLabourer(company, 'Wagiman');
  await makeForeman(eko);

  const foreman = await open(eko);
  await expect(text(foreman, '0 of 3 are in')).toBeVisible();
  await foreman.context().setOffline(true);
  await clockIn(early);
  await button(foreman, /^Crew clock/).click();
  await button(foreman, 'Choose all').click();
  await expectAccessible(foreman);
  await button(foreman, 'Clock in (3)').click();
  await button(foreman, 'Yes, clock them in').click();
  await expect(checkbox(foreman, 'On shift 3')).toBeVisible();

  await foreman.context().setOffline(false);
  await expect(text(foreman, /Agus Hidayat.*already on shift/)).toBeVisible();
  await expect
    .poll(() => shiftsOf(labourer))
    .toMatchObject([{ opened_by: eko.id, project_id: company.project.id }]);

  const manager = await open(company.manager);
  await tab(manager, 'Map').click();
  await expect(checkbox(manager, 'To check 0')).toBeVisible();
  await button(manager, /^Wagiman No phone/).click();
  await expect(text(manager, /Eko Prasetyo recorded this shift/)).toBeVisible();

  const worker = await open(company.worker);
  await button(worker, /^Somebody clocked you in/).click();
  await button(worker, 'Track on this phone').click();
  await button(worker, 'Agree and continue').click();
  await expect.poll(() => shiftsOf(company.worker)).toMatchObject([{ tracking: 'foreground' }]);
  await button(worker, 'Back').click();
  await button(worker, 'Clock out').click();
  await button(worker, 'Yes, clock out').click();
  await expect
    .poll(() => shiftsOf(company.worker))
    .toMatchObject([{ status: 'closed', closed_by: null }]);

  await checkbox(foreman, /^On shift/).click();
  await checkbox(foreman, /^Wagiman/).click();
  await button(foreman, 'Clock out (1)').click();
  await button(foreman, 'Yes, clock them out').click();
  await expect
    .poll(() => shiftsOf(labourer))
    .toMatchObject([{ status: 'closed', closed_by: eko.id }]);
});
