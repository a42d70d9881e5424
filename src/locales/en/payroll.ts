export const payroll = {
  units: { hours: '{{number}}h', minutes: '{{number}}m', seconds: '{{number}}s' },
  days_one: '{{count}} day',
  days_other: '{{count}} days',
  dailyWage: 'Daily wage',
  noWage: 'No wage set',
  overtime: 'Overtime',
  timeAtRate: '{{time}} × {{rate}} an hour',
  dayByDay: 'Day by day',
  day: {
    worked: 'Time on shift',
    break: 'Unpaid break',
    total: 'Earned',
    overtime: 'overtime\u00a0{{time}}',
    pending: 'overtime waits for review',
    pendingHelp: '{{time}} of overtime counts once a manager confirms or corrects the clock-out.',
    carried: 'after the last payroll',
    carriedHelp:
      'Work went on after this day’s payroll was finalized. This is the part that it did not pay.',
    rounding:
      'Overtime is the time beyond 8 hours. It is rounded once for the whole period, so a day may differ by Rp 1.',
  },
};
