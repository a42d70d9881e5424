import type { IconName } from '@/components/kit';
import type { Words } from '@/locales';
import type { Permission } from '@domain/permissions';

export type Suggestion = keyof Words['assistant']['suggestions'];

/** Any one of `needs` shows it. Those that fewer members may ask come first, so each role leads with its own. */
export const SUGGESTED: Record<Suggestion, { icon: IconName; needs: Permission[] }> = {
  late: { icon: 'people-outline', needs: ['attendance'] },
  cashFlow: { icon: 'stats-chart-outline', needs: ['finance'] },
  overdue: { icon: 'document-text-outline', needs: ['finance'] },
  approvals: {
    icon: 'checkmark-done-circle-outline',
    needs: ['leaveApprove', 'expenseApprove', 'advanceApprove'],
  },
  lowStock: { icon: 'cube-outline', needs: ['stockManage'] },
  projects: { icon: 'briefcase-outline', needs: ['projectsManage'] },
  myTasks: { icon: 'checkbox-outline', needs: ['projects', 'projectsManage'] },
  myAdvance: { icon: 'wallet-outline', needs: ['advances'] },
  newExpense: { icon: 'receipt-outline', needs: ['expenses'] },
  myHours: { icon: 'time-outline', needs: ['clock'] },
  newUsage: { icon: 'construct-outline', needs: ['stockUse', 'stockManage'] },
  newAdvance: { icon: 'cash-outline', needs: ['advances'] },
  newTask: { icon: 'add-circle-outline', needs: ['projectsManage'] },
};
