import { waitFor } from '@testing-library/react-native';
import { dayAfter, dayOf, HOUR } from '@domain/time';
import {
  addLabourer,
  addMissedShift,
  assignAt,
  establish,
  grantLeave,
  hoursOf,
  makeForeman,
} from '../../support/attendance';
import { newCompany } from '../../support/company';
import { clockIn, clockOut, shiftsOf } from '../../support/shifts';
import { install, reopen, see, setNetwork, tap, type } from '../support/app';

let company;
beforeEach(async () => {
  company = await newCompany({ timezone: 'WITA' });
  await establish(company, [1, 2, 3, 4, 5, 6, 7]);
});

test('a manager adds a missed shift from its assignment, edits it and voids it', async () => {
  const start = Date.now() - 48 * HOUR;
  await assignAt(company, company.worker, start);
  await install(company.manager);
  await tap('Team', 'tab');
  await tap('Previous');
  await tap('Previous');
  await tap(/Budi Santoso.*Absent/);
  await tap('Add a missed shift');
  await type('Reason', 'HP rusak');
  await tap('Save');
  await see('Added by Ratna Sari');
  expect(await hoursOf(company.worker)).toMatchObject([
    { work_date: dayOf(start, 'WITA'), closed_seconds: 9 * 3600 },
  ]);

  await tap('Edit shift');
  await tap('Project: Ruko Cibubur');
  await tap('No project', 'radio');
  await type('Reason', 'Di gudang');
  await tap('Save');
  await see('Project: Ruko Cibubur → No project');

  await tap('Void shift');
  await type('Reason', 'Salah orang');
  await tap('Yes, void it');
  await see('Voided by Ratna Sari');
  expect(await hoursOf(company.worker)).toEqual([]);
});

test('a manager dismisses a claim, and then confirms the auto-close', async () => {
  await clockOut(company.worker, await clockIn(company.worker, Date.now() - 20 * HOUR));
  await install(company.manager);
  await tap('1 shift to review');
  await tap('Dismiss');
  await type('Reason', 'Sudah pulang');
  await tap('Yes, dismiss it');
  await tap('Confirm');
  await tap('Yes, count it');
  await see('Nothing to review');
  expect(await hoursOf(company.worker)).toMatchObject([{ overtime_seconds: 8 * 3600 }]);
});

test("the recap opens a person's calendar, and from there a day", async () => {
  await addMissedShift(company, company.worker, Date.now() - 2000, Date.now() - 1000);
  await install(company.manager);
  await reopen('team/recap');
  await tap(/^Budi Santoso.*1 present/);
  await tap(/: Present$/);
  await see('Added by Ratna Sari');
});

test('a manager plans around leave, copies the week and clears it', async () => {
  await grantLeave(company, company.worker, dayOf(Date.now() + 7 * 24 * HOUR, 'WITA'));
  await install(company.manager);
  await reopen('schedule');
  await tap('Next');
  await tap(/^Budi Santoso/);
  await tap('Add an assignment');
  await tap('Save');
  await tap('Skip the days that clash');
  await see(/^6 days/);

  await tap('Next');
  await tap('Copy last week');
  await tap('Yes, copy');
  await see(/^6 days/);
  await tap('Clear days');
  await tap(/^People/);
  await tap('Choose all');
  await tap('Done (3)');
  await tap('Continue');
  await tap('Yes, remove');
  await see('Free 3');
});

test('a foreman clocks all who are not on leave in and out, with no signal', async () => {
  const labourer = await addLabourer(company, 'Wagiman');
  const today = dayOf(Date.now(), 'WITA');
  await grantLeave(company, await addLabourer(company, 'Joko'), today, dayAfter(today, 1));
  await makeForeman(company.worker);
  await install(company.worker);
  await see('0 of 2 are in');
  setNetwork('offline');

  await tap(/^Crew clock/);
  await tap('Choose all');
  await tap('Clock in (1)');
  await tap('Yes, clock them in');
  await tap('On shift 1', 'checkbox');
  await tap('Choose all');
  await tap('Clock out (1)');
  await tap('Yes, clock them out');
  await see('Not in 2');

  setNetwork('online');
  await waitFor(async () =>
    expect(await shiftsOf(labourer)).toMatchObject([
      { status: 'closed', opened_by: company.worker.id, closed_by: company.worker.id },
    ]),
  );
});
