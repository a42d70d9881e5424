import { languageKey } from '@/db/account';
import type { PhoneShift } from '@/db/shift';
import { read } from '@/db/store';
import { cancelNotification, notify } from '@/device/notifications';
import { i18n, type Words } from '@/locales';
import { REGULAR_DAY, SHIFT_LIMIT } from '@domain/shifts';
import { HOUR, MINUTE } from '@domain/time';
import { SILENCE } from '@domain/tracking/fix';
import { PING_INTERVAL } from '@domain/tracking/ping-rule';

type Notice = keyof Words['tracking']['notices'];

/** In the user's chosen language, which a background wake has not loaded. */
export async function noticeText(notice: Notice) {
  const t = i18n.getFixedT((await read(languageKey)) ?? i18n.language);
  return {
    title: t(`tracking.notices.${notice}.title`),
    body: t(`tracking.notices.${notice}.body`),
  };
}

// A notification that fails must never stop a clock event or a ping.
const ignore = () => {};

export const tell = async (notice: Notice, delay?: number) =>
  notify(notice, await noticeText(notice), delay).catch(ignore);

const cancel = (...notices: Notice[]) => Promise.all(notices.map(cancelNotification)).catch(ignore);

export async function remindToClockOut({ clockInAt, plannedEnd }: PhoneShift, now: number) {
  const dayEnd = plannedEnd ?? clockInAt + REGULAR_DAY + HOUR;
  const reminders = [
    ['clockOutDue', dayEnd + 15 * MINUTE],
    ['autoCloseNear', clockInAt + SHIFT_LIMIT - HOUR],
  ] as const;
  for (const [notice, at] of reminders) if (at > now) await tell(notice, at - now);
}

/** Each ping puts this off. It goes off only if the system stops the app, which then cannot speak. */
export const postponeSilenceAlarm = () => tell('silent', SILENCE + PING_INTERVAL);

export const cancelSilenceAlarm = () => cancel('silent');

export const cancelClockOutReminders = () => cancel('clockOutDue', 'autoCloseNear');
