import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { newCompany } from '../../support/company';
import { saveTask } from '../../support/projects';
import { hardware, install, reopen, see, setNetwork, tap, type } from '../support/app';

async function openChat(hardwareOverrides = {}) {
  const company = await newCompany();
  await install(company.worker, hardwareOverrides);
  await tap('Assistant', 'tab');
  return company;
}

test('a suggestion is answered with a table', async () => {
  const company = await openChat();
  await saveTask(company, { p_assignee: company.worker.id });

  await tap('My tasks');

  expect(await screen.findByText('Pasang bekisting')).toBeOnTheScreen();
});

test('a message that failed offline can be retried after the app restarts', async () => {
  await openChat();
  setNetwork('offline');
  await type('Message', 'sisa kasbon saya');
  await tap('Send');
  await see('Assistant unavailable, try again');

  setNetwork('online');
  await reopen('assistant');
  await tap('Try again');

  expect(await screen.findByText(/Still owed/)).toBeOnTheScreen();
});

test('releasing the record button sends the recording and closes the microphone', async () => {
  await openChat();
  const recordButton = await screen.findByRole('button', { name: 'Record a voice message' });
  await fireEvent(recordButton, 'longPress');
  await waitFor(() => expect(hardware.microphone).toBe('recording'));

  await fireEvent(recordButton, 'pressOut');

  expect(await screen.findByText(/voice needs a speech server/)).toBeOnTheScreen();
  expect(hardware.microphone).toBeNull();
});

test('a denied microphone permission is explained', async () => {
  await openChat({ answer: 'denied' });

  await tap('Record a voice message');

  expect(await screen.findByText(/^Allow Regu to use the microphone/)).toBeOnTheScreen();
});
