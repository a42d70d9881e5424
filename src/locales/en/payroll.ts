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
  refusals: {
    period_finalized:
      'Payroll for this period is finalized, so it cannot be changed. Use an adjustment in the next period.',
    shift_after_payroll:
      'Payroll for that day was finalized before this shift arrived. The admin has its times, and can pay it as an adjustment in the next period.',
    wage_finalized:
      'That would change days that payroll has paid. Start a new wage after the last finalized period.',
    periods_overlap: 'These dates overlap another payroll period.',
    no_such_period: 'This payroll period does not exist, or was deleted.',
    no_such_payslip: 'This payslip does not exist, or is not yours to see.',
    period_not_over: 'A period can be finalized from its last day.',
    figures_changed: 'The figures changed since you looked. Check them, then finalize again.',
    payroll_shift_active: 'Somebody is still on shift in this period.',
    payroll_needs_review: 'A shift in this period waits for review.',
    payroll_wage_missing: 'Somebody worked in this period with no wage set.',
    payroll_net_negative: 'Somebody’s net pay is below zero.',
    payroll_empty: 'There is nobody to pay in this period.',
  },
  invalid: {
    periodEndsFirst: 'It cannot be before the first day.',
    payPeriodTooLong: 'A period is 92 days at most.',
    aboveDeduction: 'It cannot be more than is owed, or than the base pay.',
  },
};
