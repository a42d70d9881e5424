import type { NotificationContext, NotificationSender, Words } from '@domain/notifications';

/** Keeps what it is asked to send, for tests to read. */
export class MemorySender implements NotificationSender {
  readonly sent: ({ memberId: string; title: Words; body: Words } & NotificationContext)[] = [];

  async send(memberId: string, title: Words, body: Words, context?: NotificationContext) {
    this.sent.push({ memberId, title, body, ...context });
  }
}
