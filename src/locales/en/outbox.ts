export const outbox = {
  title: 'Unsent items',
  badge: '{{number}} unsent',
  none: 'None',
  empty: 'Everything is sent',
  emptyHelp: 'What you record without a signal waits here, and goes up by itself.',
  savedOnPhone: 'Saved on this phone',
  waitingHelp: 'It goes up by itself, with its original time',
  waiting: 'Waiting',
  refused: 'Refused',
  refusedTitle: 'Refused: {{what}}',
  sendNow: 'Send now',
  saveAndSend: 'Save and send',
  timeStands: 'The time and place stay as recorded.',
  discard: 'Discard',
  discardTitle: 'Discard this?',
  discardHelp: 'It is removed from this phone and never sent.',
  discardShiftHelp:
    'Its clock-out, selfie and positions go with it, and these hours will not count.',
  confirmDiscard: 'Yes, discard',
  kinds: { clockIn: 'Clock-in', clockOut: 'Clock-out', pings: 'Positions' },
  refusals: {
    storage_full:
      'This phone’s storage is full, so Regu cannot save. Free some space and try again.',
    file_lost: 'The file is no longer on this phone.',
  },
};
