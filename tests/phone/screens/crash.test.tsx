import { screen, waitFor } from '@testing-library/react-native';
import { newCompany } from '../../support/company';
import { shiftsOf } from '../../support/shifts';
import { install, see, setNetwork, tap } from '../support/app';

const { ROUTES } = jest.requireActual('@/navigation/routes');

beforeEach(() => {
  const inboxRoute = ROUTES.find(({ name }) => name === 'inbox');
  jest.spyOn(inboxRoute, 'screen').mockImplementation(() => {
    throw new Error('Simulated render error');
  });
  // React logs the error that the boundary catches.
  jest.spyOn(console, 'error').mockImplementation(() => {});
});

afterEach(() => jest.restoreAllMocks());

async function openCrashingScreen() {
  await tap(/^Notifications/);
  await see('This screen stopped working');
}

test('a crashed screen has a Back button that returns to Home', async () => {
  await install((await newCompany()).worker);
  await openCrashingScreen();

  await tap('Back');

  expect(await screen.findByRole('button', { name: 'Clock in' })).toBeOnTheScreen();
});

test('a clock-in queued before a crash is still sent', async () => {
  const { worker } = await newCompany();
  await install(worker);
  setNetwork('offline');
  await tap('Clock in');
  await tap('Agree and continue');
  await see('Clock out');
  await openCrashingScreen();

  setNetwork('online');

  await waitFor(async () => expect(await shiftsOf(worker)).toHaveLength(1));
});
