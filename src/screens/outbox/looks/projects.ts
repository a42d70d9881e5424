import type { Looks } from './look';

export const projectsLooks: Looks = {
  attachment: {
    icon: 'attach-outline',
    title: 'attachments.title',
    detail: ({ payload }) => (payload.kind === 'document' ? payload.name : undefined),
  },
};
