import { screen, waitFor } from '@testing-library/react-native';
import { Linking, Platform } from 'react-native';
import { newCompany, sql } from '../../support/company';
import { near } from '../../support/places';
import { clockIn, shiftsOf } from '../../support/shifts';
import { build, hardware, install, layOutMap, reopen, see, tap } from '../support/app';

let company;
beforeEach(async () => (company = await newCompany()));

test('location off blocks the clock-in, and links to the settings', async () => {
  Linking.sendIntent.mockResolvedValue();
  await install(company.worker, { locationOn: false });
  await see('Location is off');
  expect(screen.queryByRole('button', { name: 'Clock in' })).toBeNull();
  await tap('Open settings');
  expect(Platform.OS === 'android' ? Linking.sendIntent : Linking.openSettings).toHaveBeenCalled();
});

test.each([
  ['approximate location', { precise: false }, 'Precise location is off'],
  ['a coarse fix', { position: { ...near(), acc: 101 } }, 'Accuracy 101 m, needs 100 m'],
  ['a cached fix', { position: { ...near(), at: Date.now() - 600_000 } }, 'Finding your position…'],
])('%s is not enough to clock in, and Home says why', async (_, phone, reason) => {
  await install(company.worker, phone);
  await see(reason);
  expect(screen.queryByRole('button', { name: 'Clock in', disabled: false })).toBeNull();
});

test('the check-up names what is wrong, and granting permission mid-shift turns tracking on', async () => {
  await install(company.worker, { answer: 'denied', batterySaver: true });
  await tap('Clock in');
  await tap('Agree and continue');
  await see('Clock out');
  await tap(/^Tracking off/);
  await see('Battery saver is on');
  expect(screen.queryAllByText('On Xiaomi, Redmi and POCO')).toHaveLength(
    Platform.OS === 'android' ? 1 : 0,
  );

  hardware.answer = 'granted';
  await tap(/^Not allowed in the background/);
  await waitFor(async () =>
    expect(await shiftsOf(company.worker)).toMatchObject([{ tracking: 'background' }]),
  );
  expect(hardware.taskOptions).not.toBeNull();
});

test('a clock-out works with no fix and no permission', async () => {
  await clockIn(company.worker);
  await install(company.worker, {
    position: null,
    locationOn: false,
    permissions: { foreground: 'denied', background: 'denied' },
  });
  await tap('Clock out');
  await tap('Yes, clock out');
  await tap(/^See this shift/);
  await see('Clocked out');
  await reopen('history');
  expect(await see('Days present')).toHaveLength(1);
});

test('discarding a refused clock-in ends its shift and its tracking', async () => {
  await install(company.worker);
  await see(/^On site/);
  await tap('Clock in');
  await sql('delete from project_members where member_id = $1', company.worker.id);
  await tap('Agree and continue');
  await tap(/^Refused: Clock-in/);
  await tap('Edit');
  await tap('Close');
  await tap('Discard');
  await tap('Yes, discard');
  await see('Everything is sent');
  await waitFor(() => expect(hardware.taskOptions).toBeNull());
});

test('a build with no Google Maps key still shows where the crew is', async () => {
  build.hasGoogleMapsKey = false;
  await clockIn(company.worker);
  await clockIn(company.admin);
  await install(company.manager);
  await reopen('map');
  await layOutMap();
  await tap('2 here');
  expect(await screen.findByRole('checkbox', { name: '2 here' })).toBeChecked();
});
