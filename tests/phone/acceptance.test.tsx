import { screen, waitFor } from '@testing-library/react-native';
import { newCompany, sql } from '../support/company';
import { near } from '../support/places';
import { pingTimesOf, shiftsOf } from '../support/shifts';
import { hardware, install, layOutMap, reopen, see, setNetwork, tap, wake } from './support/app';
import { runClock } from './support/time';

let company, worker;

beforeEach(async () => {
  company = await newCompany();
  worker = company.worker;
  await install(worker);
  await see(/^On site/);
});

async function clockIn(answer = 'Agree and continue') {
  await tap('Clock in');
  await tap(answer);
  await see('Clock out');
}

const serverHas = (shift) =>
  waitFor(async () => expect(await shiftsOf(worker)).toMatchObject([shift]));

/** The system delivers a fix a minute on, when the next upload is due. */
function wakeLater(place) {
  runClock({ aheadBy: 61_000 });
  return wake(place);
}

async function openManagersMap() {
  runClock();
  await install(company.manager);
  await tap('Map', 'tab');
  await see('Live map');
  await layOutMap();
}

test("1. a clock-in starts the task, whose pings appear on the manager's map", async () => {
  await clockIn();
  await serverHas({ status: 'active', tracking: 'background' });
  expect(hardware.taskOptions).not.toBeNull();
  await wakeLater(near(400));
  expect(await pingTimesOf(worker)).toHaveLength(2);

  await openManagersMap();
  await tap(/^Budi Santoso, Moving/);
  await see('400 m');
  await layOutMap();
  expect((await screen.findByTestId('path')).props.coordinates).toHaveLength(2);
});

test('2. a clock-out stops the task, and a late fix is no ping', async () => {
  await clockIn();
  await tap('Clock out');
  await tap('Yes, clock out');
  await serverHas({ status: 'closed' });
  expect(hardware.taskOptions).toBeNull();

  await wakeLater(near(400));
  await reopen('unsent');
  await see('Everything is sent');
  expect(await pingTimesOf(worker)).toHaveLength(1);
});

test("3. a manager's close stops the task at its next sync", async () => {
  await clockIn();
  await serverHas({ status: 'active' });
  const workersPhone = { ...hardware };

  await openManagersMap();
  await tap(/^Budi Santoso, On site/);
  await tap('Close shift');
  await tap('Yes, close it');
  await serverHas({ status: 'closedByManager' });

  await screen.unmount();
  Object.assign(hardware, workersPhone);
  jest.requireActual('@/tracking/feed').doubtFeed();
  await wakeLater(near(400));
  expect(hardware.taskOptions).toBeNull();
  expect(hardware.shown).toEqual(['Your manager closed your shift']);
  expect(await pingTimesOf(worker)).toHaveLength(1);
});

test('4. the app opens offline, and a clock-in with a selfie and pings waits as 1', async () => {
  setNetwork('offline');
  await reopen();
  await tap('Add a selfie');
  await tap('Take photo');
  await tap('Use this photo');
  const before = Date.now();
  await clockIn();
  const after = Date.now();
  await wakeLater(near(400));
  await see('1 unsent');

  setNetwork('online');
  await waitFor(() => expect(screen.queryByText(/unsent/)).toBeNull());
  const [shift] = await shiftsOf(worker);
  expect(shift.clock_in_at.getTime()).toBeGreaterThanOrEqual(before);
  expect(shift.clock_in_at.getTime()).toBeLessThanOrEqual(after);
  expect(await pingTimesOf(worker)).toHaveLength(2);
  expect(await sql('select from storage.objects where name = $1', shift.selfie_path)).toHaveLength(
    1,
  );
});

test.each([
  ['on the explanation screen', 'Clock in without tracking'],
  ["in the system's prompt", 'Agree and continue'],
])('5. refusing %s still clocks in, and the manager sees "tracking off"', async (_, answer) => {
  hardware.answer = 'denied';
  await clockIn(answer);
  await serverHas({ status: 'active', tracking: 'refused' });
  expect(hardware.taskOptions).toBeNull();

  await openManagersMap();
  expect(
    await screen.findByRole('button', { name: /^Budi Santoso, Tracking off/ }),
  ).toBeOnTheScreen();
});
