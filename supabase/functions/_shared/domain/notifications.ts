import { z } from 'zod';

/** A text in both languages. The reader's app picks one. */
export const words = z.object({ en: z.string(), id: z.string() });

export type Words = z.output<typeof words>;

export interface NotificationContext {
  /** The record's path in the app, such as `/leave/ID`. */
  link?: string;
  /** The other member whom the text names, so that it can be erased with them. */
  aboutMemberId?: string;
}

export interface NotificationSender {
  send(memberId: string, title: Words, body: Words, context?: NotificationContext): Promise<void>;
}

/** For news of work that is already committed, which a failed notification must not call an error. */
export const bestEffort = (sender: NotificationSender): NotificationSender => ({
  send: (...message) => sender.send(...message).catch((error) => console.error(error)),
});
