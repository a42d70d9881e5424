import { addMember } from '../support/company';
import { askLeave } from '../support/leave';
import { LONG_NAME, tour } from './tour';

tour('approvals', async ({ open, company, shot }) => {
  const admin = await open('admin');
  await shot(admin, 'list', '/approvals');
  await shot(admin, 'leave-waiting', /^I Made Wirawan (Cuti|Annual)/);
  await shot(admin, 'reject', /^(Tolak|Reject)$/);
  await shot(admin, 'leave-team', '/leave');
  await shot(admin, 'leave-record', '/leave/record');

  const worker = await open('worker');
  await shot(worker, 'inbox', '/inbox');
  await shot(worker, 'leave-rejected', /^(Izin|Cuti|Permit|Annual).* (ditolak|rejected)/);
  await shot(worker, 'leave-mine', '/leave');
  await shot(worker, 'leave-request', '/leave/new');

  const newcomer = await open(company.manager);
  await shot(newcomer, 'empty', '/approvals');
  await shot(newcomer, 'leave-empty', '/leave');
  await shot(newcomer, 'inbox-empty', '/inbox');
  const id = await askLeave(await addMember(company.id, LONG_NAME, 'worker'), 3, 60, {
    p_note: 'Operasi lutut dan pemulihan. '.repeat(8),
  });
  await shot(newcomer, 'long', '/approvals');
  await shot(newcomer, 'leave-long', `/leave/${id}`);
});
