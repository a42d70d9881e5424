import { z } from 'zod';
import { pickedFiles } from './attachments.ts';
import { Constants, type Enums } from './database.types.ts';
import { chosenId, day, optionalText } from './fields.ts';
import type { Words } from './notifications.ts';
import { dayAfter } from './time.ts';

export type LeaveKind = Enums<'leave_kind'>;
export type LeaveStatus = Enums<'leave_status'>;

export const LEAVE_KINDS = Constants.public.Enums.leave_kind;

/** Not in the locales, because notifications are worded on the server. */
export const LEAVE_NAMES: Record<LeaveKind, Words> = {
  permit: { en: 'Permit', id: 'Izin' },
  sick: { en: 'Sick leave', id: 'Izin sakit' },
  annual: { en: 'Annual leave', id: 'Cuti' },
};

export const leaveStatus = z.enum(Constants.public.Enums.leave_status);

export const leaveFacts = z.object({ kind: z.enum(LEAVE_KINDS), from: day, to: day });

const hasDates = ({ value }: { value: unknown }) => leaveFacts.safeParse(value).success;
const besideLastDay = (error: string) => ({ path: ['to'], error, when: hasDates });

export const leaveForm = leaveFacts
  .extend({ memberId: chosenId, note: optionalText, files: pickedFiles })
  .refine(({ from, to }) => from <= to, besideLastDay('leaveEndsFirst'))
  .refine(({ from, to }) => to <= dayAfter(from, 365), besideLastDay('leaveTooLong'));

export type LeaveForm = z.output<typeof leaveForm>;
