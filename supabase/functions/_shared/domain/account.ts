import { z } from 'zod';
import { rupiahOrZeroField } from './amounts.ts';
import { email, name, oneTimeCode, optionalNpwp, optionalPhone } from './fields.ts';
import { ROLES } from './permissions.ts';
import { TIMEZONES } from './time.ts';

export const emailForm = z.object({ email });
export const passwordSignInForm = z.object({ email, password: z.string().min(1, 'required') });
export const codeForm = z.object({ code: oneTimeCode });
export const profileForm = z.object({ name, phone: optionalPhone });

export const newPasswordForm = z.object({
  password: z.string().min(8, 'passwordTooShort').max(72, 'passwordTooLong'),
});

export const companyForm = z.object({
  name,
  adminName: name,
  npwp: optionalNpwp,
  timezone: z.enum(TIMEZONES),
});

const wholeNumber = (least: number, most: number, message: string) =>
  z
    .string()
    .trim()
    .regex(/^\d+$/, message)
    .transform(Number)
    .pipe(z.number(message).min(least, message).max(most, message));

export const companySettingsForm = companyForm.omit({ adminName: true }).extend({
  workingDays: z.array(z.int().min(1).max(7)),
  unpaidBreakMinutes: z
    .string()
    .transform((text) => text.trim() || undefined)
    .pipe(wholeNumber(0, 240, 'breakMinutes').optional()),
  approvalThreshold: rupiahOrZeroField,
  pingRetentionDays: wholeNumber(7, 365, 'retentionDays'),
});

export const breakForm = z.object({ minutes: wholeNumber(0, 240, 'chooseBreak') });

export const membership = z.object({
  id: z.string(),
  name: z.string(),
  phone: z.string().nullable(),
  role: z.enum(ROLES),
  // Plain text, so that a permission added on the server cannot stop an older app's sync.
  permissions: z.array(z.string()),
  consent: z.object({ granted: z.boolean(), at: z.number() }).nullable(),
  company: z.object({
    id: z.string(),
    name: z.string(),
    timezone: z.enum(TIMEZONES),
    pingRetentionDays: z.number(),
  }),
});

export type Profile = z.output<typeof profileForm>;
export type NewCompany = z.output<typeof companyForm>;
export type CompanySettingsForm = z.output<typeof companySettingsForm>;
export type Membership = z.output<typeof membership>;
