import { screen } from '@testing-library/react-native';
import { newCompany, sql } from '../../support/company';
import { askLeave, decideLeave } from '../../support/leave';
import { install, reopen, see, tap, type } from '../support/app';

const leaveOf = (member) =>
  sql(
    'select id, kind, status, note from leave_requests where member_id = $1 order by requested_at',
    member.id,
  );

test('a worker asks for leave, and opens the decision from the bell', async () => {
  const { worker, manager } = await newCompany();
  await install(worker);
  await reopen('leave');
  await see('No leave yet');
  await tap('Request leave');
  await tap(/^Sick leave/, 'radio');
  await type('Note (optional)', 'Demam');
  await tap('Send request');
  await see('Waiting');

  const [request] = await leaveOf(worker);
  expect(request).toMatchObject({ kind: 'sick', status: 'requested', note: 'Demam' });
  await decideLeave(manager, request.id);

  await tap('Home', 'tab');
  await tap('Notifications, 1 unread');
  await tap(/^Sick leave approved/);
  await see('Demam');
  expect(screen.queryByRole('button', { name: 'Cancel leave' })).toBeNull();
});

test('a manager rejects one request, and records leave for the worker', async () => {
  const { worker, manager } = await newCompany();
  await askLeave(worker, 3);
  await install(manager);
  await see('Approvals (1)');

  await reopen('approvals');
  await tap('Reject');
  await type('Reason', 'Ada pengecoran');
  await tap('Reject request');
  await see('Nothing to decide');

  await reopen('leave');
  await tap('Record leave');
  await tap(/^Member/);
  await tap(worker.name, 'radio');
  await tap('Record and approve');
  await see('Approved');
  expect(await leaveOf(worker)).toMatchObject([
    { status: 'rejected' },
    { kind: 'permit', status: 'approved' },
  ]);
});
