import { MyPayScreen } from '@/screens/pay/MyPayScreen';
import { MyPayslipsScreen } from '@/screens/pay/MyPayslipsScreen';
import { PayDaysScreen } from '@/screens/pay/PayDaysScreen';
import { HistoryScreen } from '@/screens/shifts/HistoryScreen';
import type { RouteTable } from './route';

export const payRoutes = {
  pay: {
    path: 'pay',
    title: 'pay.title',
    screen: MyPayScreen,
    module: { icon: 'wallet', group: 'personal', tabFor: ['worker'] },
  },
  payDays: { path: 'pay/days', title: 'pay.earned', screen: PayDaysScreen },
  // Stacked here, so that Back returns to My pay and not to More.
  payShifts: { path: 'pay/shifts', title: 'shifts.history.title', screen: HistoryScreen },
  myPayslips: { path: 'pay/payslips', title: 'pay.payslips', screen: MyPayslipsScreen },
} satisfies RouteTable;
