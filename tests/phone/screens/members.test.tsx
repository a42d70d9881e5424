import { screen, waitFor } from '@testing-library/react-native';
import { Share } from 'react-native';
import { newCompany, sql, uniqueEmail } from '../../support/company';
import { install, reopen, see, tap, type } from '../support/app';

test('an admin looks after a day labourer, from adding to deleting', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  const email = uniqueEmail('ujang');
  await install((await newCompany()).admin);
  await reopen('members');
  await tap('Invite someone');
  await type('Name', 'Ujang');
  await tap(/^No login/, 'radio');
  await tap('Add worker');
  await tap('Done');

  await tap(/Ujang/);
  await tap('Edit details');
  await type('Name', 'Ujang Solihin');
  await tap('Save');
  await tap(/^Give a login/);
  await type('E-mail', email);
  await tap('Give access');
  await tap('Share another way');
  expect(share).toHaveBeenCalledWith({
    message: expect.stringMatching(`^Hello Ujang Solihin.*${email}`),
  });

  await tap('Change access');
  await tap(/^Clock in a crew/, 'checkbox');
  await tap('Save');
  await see('Clock in and out, Clock in a crew');

  await tap(/^Deactivate/);
  await tap('Yes, deactivate');
  await tap(/^Reactivate/);
  await tap('Yes, reactivate');
  await see('Deactivate');
  await tap(/^Delete member/);
  await tap('Delete for good');
  await see('Member deleted');
  expect(await sql('select from auth.users where email = $1', email)).toEqual([]);
});

test('an owner sets the company up, and as its last admin cannot ask for deletion', async () => {
  const company = await newCompany();
  await install(company.admin);
  await tap(/^Choose the break/);
  await tap(/^30 minutes/, 'radio');
  await tap('Save');
  await waitFor(() => expect(screen.queryAllByText('Choose the break').length).toBe(0));

  await tap(/^Set wages/);
  await tap(/Budi Santoso/);
  await type('Daily wage', '150000');
  await tap('Save');
  await tap(/Budi Santoso.*150\.000 a day/);
  await tap(/^Delete the wage from/);
  await tap('Delete');
  await waitFor(() => expect(screen.queryAllByText('Wage history').length).toBe(0));

  await reopen('settings');
  await tap(/^Company settings/);
  await tap(/^WITA/, 'radio');
  await tap('Save');
  await see('PT Uji Coba · WITA');
  expect(await sql('select unpaid_break_minutes from companies where id = $1', company.id)).toEqual(
    [{ unpaid_break_minutes: 30 }],
  );

  await tap('Delete my account');
  await tap('Ask for deletion');
  await tap('Send request');
  await see(/^A company needs an admin/);
});
