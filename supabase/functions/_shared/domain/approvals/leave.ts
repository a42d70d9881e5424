import { LEAVE_NAMES, leaveFacts } from '../leave.ts';
import { periodText } from '../period-text.ts';
import { approvalKind } from './kind.ts';

export const leave = approvalKind({
  name: { en: 'Leave', id: 'Izin & cuti' },
  needs: 'leaveApprove',
  link: (id) => `/leave/${id}`,
  facts: leaveFacts,
  describe: ({ kind, ...period }) => ({
    subject: LEAVE_NAMES[kind],
    summary: { en: periodText(period, 'en'), id: periodText(period, 'id') },
  }),
});
