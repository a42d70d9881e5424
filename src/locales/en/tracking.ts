export const tracking = {
  title: 'Tracking',
  consent: {
    title: 'Location on shift',
    lead: 'Regu collects your location to show your manager where you are during a shift, even when the app is closed or not in use.',
    leadWhileOpen:
      'Regu collects your location to show your manager where you are during a shift. Here that works only while Regu is open.',
    next: 'If you agree, your phone asks next. Choose to allow it all the time.',
    what: { title: 'What', text: 'Your position and battery level, every 5 minutes or 100 m.' },
    when: { title: 'When', text: 'Only from clock-in until clock-out.' },
    who: { title: 'Who sees it', text: 'You, and the admins and managers of {{company}}.' },
    howLong: {
      title: 'For how long',
      text: 'Deleted after {{days}} days. You can withdraw at any time.',
    },
    agree: 'Agree and continue',
    decline: 'I do not agree',
  },
  status: {
    ready: { title: 'Tracking is ready', text: 'Starts when you clock in' },
    background: { title: 'Tracking on', text: 'Stops when you clock out' },
    foreground: { title: 'Tracking on', text: 'Only while the app is open' },
    elsewhere: { title: 'Not tracking on this phone', text: 'This shift runs on another phone' },
    refused: { title: 'Tracking off', text: 'You have not allowed it' },
    revoked: { title: 'Tracking off', text: 'The location permission was taken back' },
    locationOff: { title: 'Tracking off', text: 'Location is switched off' },
    loggedOut: { title: 'Tracking off', text: 'You logged out' },
    unasked: { title: 'Location on shift', text: 'You decide at your first clock-in' },
    noPhone: { title: 'Somebody clocked you in', text: 'You can track this shift on this phone' },
  },
  checkUp: {
    title: 'Tracking check-up',
    trackHere: 'Track on this phone',
    onlyWhileOpen:
      'Here, tracking runs only while Regu is open. The installed phone app tracks in the background too.',
    makerHelp: 'These phones may stop Regu to save battery. Menu names differ by model.',
    privacy: 'Your privacy',
    privacyHelp:
      'You agreed on {{time}}. Positions are recorded only on shift, and deleted after {{days}} days.',
    withdraw: 'Withdraw consent',
    withdrawHelp:
      'Tracking stops at once. You can still clock in and out, and your manager sees “tracking off”.',
    confirmWithdraw: 'Yes, withdraw',
  },
  checks: {
    consent: {
      good: 'You agreed to tracking',
      bad: 'You have not agreed to tracking',
      help: 'Read what is collected, then decide.',
    },
    switchedOn: {
      good: 'Location is on',
      bad: 'Location is off',
      help: 'Switch it on in the phone’s settings.',
    },
    permission: {
      good: 'Regu may use location',
      bad: 'Regu may not use location',
      help: 'Allow location for Regu.',
    },
    background: {
      good: 'Allowed all the time',
      bad: 'Not allowed in the background',
      help: 'Allow location all the time, so that it works from your pocket.',
    },
    precise: {
      good: 'Precise location is on',
      bad: 'Precise location is off',
      help: 'Switch it on under Regu’s location permission.',
    },
    saver: {
      good: 'Battery saver is off',
      bad: 'Battery saver is on',
      help: 'It can stop location while the screen is off.',
    },
    unrestricted: {
      good: 'Regu may run in the background',
      bad: 'Battery optimisation may stop Regu',
      help: 'Find Regu in the list and choose not to optimise it.',
    },
    notifications: {
      good: 'Notifications are on',
      bad: 'Notifications are off',
      help: 'Regu cannot remind you to clock out, or say when tracking stops.',
    },
  },
  makers: {
    xiaomi: {
      title: 'On Xiaomi, Redmi and POCO',
      steps:
        '1. In Regu’s app info, switch on Autostart.\n2. Under Battery saver, choose No restrictions.\n3. Lock Regu in the recent apps.',
    },
    oppo: {
      title: 'On OPPO, realme and OnePlus',
      steps:
        '1. In Regu’s app info, open Battery usage.\n2. Allow background activity and auto launch.\n3. Lock Regu in the recent apps.',
    },
    vivo: {
      title: 'On vivo and iQOO',
      steps:
        '1. In Regu’s permissions, switch on Autostart.\n2. Under Battery, allow high background power use.\n3. Lock Regu in the recent apps.',
    },
    infinix: {
      title: 'On Infinix, TECNO and itel',
      steps:
        '1. In Phone Master, allow Regu to auto-start.\n2. Under Battery, switch off power saving for Regu.\n3. Lock Regu in the recent apps.',
    },
    samsung: {
      title: 'On Samsung',
      steps:
        '1. In Regu’s app info, open Battery and choose Unrestricted.\n2. Under Background usage limits, take Regu out of the sleeping apps.',
    },
    other: {
      title: 'On Android phones',
      steps: '1. In Regu’s app info, open Battery.\n2. Choose Unrestricted.',
    },
  },
  notices: {
    running: { title: 'You are on shift', body: 'Regu shares your position until you clock out.' },
    clockOutDue: {
      title: 'Done for today?',
      body: 'You are still on shift. Remember to clock out.',
    },
    autoCloseNear: {
      title: 'Your shift closes in an hour',
      body: 'Clock out yourself, so that your hours are right.',
    },
    autoClosed: {
      title: 'Your shift was closed after 16 hours',
      body: 'Tell your manager when you really finished.',
    },
    closedByManager: {
      title: 'Your manager closed your shift',
      body: 'If you are still working, clock in again.',
    },
    silent: { title: 'Regu has lost your position', body: 'Open Regu to start tracking again.' },
    revoked: {
      title: 'Tracking has stopped',
      body: 'Regu may no longer use your location. Your manager sees “tracking off”.',
    },
    locationOff: {
      title: 'Tracking has stopped',
      body: 'Location is switched off. Your manager sees “tracking off”.',
    },
    storageFull: {
      title: 'This phone’s storage is full',
      body: 'Regu cannot save your position. Free some space.',
    },
  },
};
