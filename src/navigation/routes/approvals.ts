import { ApprovalsScreen } from '@/screens/approvals/ApprovalsScreen';
import { InboxScreen } from '@/screens/inbox/InboxScreen';
import { RecordLeaveScreen, RequestLeaveScreen } from '@/screens/leave/LeaveFormScreen';
import { LeaveListScreen } from '@/screens/leave/LeaveListScreen';
import { LeaveScreen } from '@/screens/leave/LeaveScreen';
import { APPROVAL_PERMISSIONS } from '@domain/approvals/decision';
import type { RouteTable } from './route';

export const approvalsRoutes = {
  approvals: {
    path: 'approvals',
    title: 'approvals.title',
    screen: ApprovalsScreen,
    needs: APPROVAL_PERMISSIONS,
    module: { icon: 'checkmark-done-circle', group: 'main' },
  },
  leaveList: {
    path: 'leave',
    title: 'leave.title',
    screen: LeaveListScreen,
    module: { icon: 'sunny', group: 'team' },
  },
  requestLeave: { path: 'leave/new', title: 'leave.request', screen: RequestLeaveScreen },
  recordLeave: {
    path: 'leave/record',
    title: 'leave.record',
    screen: RecordLeaveScreen,
    needs: ['leaveApprove'],
  },
  leave: { path: 'leave/:leaveId', title: 'leave.title', screen: LeaveScreen },
  inbox: { path: 'inbox', title: 'inbox.title', screen: InboxScreen },
} satisfies RouteTable;
