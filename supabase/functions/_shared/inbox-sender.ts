import { resultOf, service } from './clients.ts';
import type { NotificationSender } from './domain/notifications.ts';

export const inboxSender: NotificationSender = {
  async send(memberId, title, body, context) {
    await resultOf(
      service.rpc('send_notification', {
        p_member: memberId,
        p_title: title,
        p_body: body,
        p_link: context?.link,
        p_about: context?.aboutMemberId,
      }),
    );
  },
};
