export const app = {
  home: 'Home',
  more: 'More',
  groups: { team: 'People', materials: 'Materials', money: 'Money', personal: 'Personal' },
  greeting: 'Hello, {{name}}',
  nextSteps: 'Next steps',
  crashed: 'This screen stopped working',
  crashedHelp: 'Your shift and everything waiting to be sent are safe.',
  noSettings: 'Regu has no server yet',
  noSettingsHelp: 'Set these in the environment or in .env, then build the app again:',
};
