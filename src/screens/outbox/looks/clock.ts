import { ClockInEditor } from '../ClockInEditor';
import type { Looks } from './look';

export const clockLooks: Looks = {
  clockIn: {
    icon: 'log-in-outline',
    title: 'outbox.kinds.clockIn',
    detail: ({ payload }) => payload.project?.name,
    Editor: ClockInEditor,
  },
  clockOut: { icon: 'log-out-outline', title: 'outbox.kinds.clockOut' },
  selfie: { icon: 'camera-outline', title: 'clock.selfie.title' },
};
