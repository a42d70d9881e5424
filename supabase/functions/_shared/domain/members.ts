import { z } from 'zod';
import { rupiahField, rupiahOrZeroField } from './amounts.ts';
import { day, email, name, optionalPhone } from './fields.ts';
import { ROLES } from './permissions.ts';

const role = z.enum(ROLES);
const person = z.object({ name, phone: optionalPhone });

export const invitationForm = z.discriminatedUnion('login', [
  person.extend({ login: z.literal('email'), email, role }),
  person.extend({
    login: z.literal('none'),
    email: z.string().transform(() => undefined),
    role: role.transform(() => 'worker' as const),
  }),
]);

export const invitation = person.extend({
  id: z.guid(),
  companyId: z.guid(),
  email: email.optional(),
  role,
});

export const memberTarget = z.object({ companyId: z.guid(), memberId: z.guid() });
export const loginAttachment = memberTarget.extend({ email });

// Plain text, so that an older app keeps the permissions that it does not know.
export const accessForm = z.object({ role, permissions: z.array(z.string()) });

export const wageForm = z.object({
  from: day,
  daily: rupiahField,
  overtimeHourly: rupiahOrZeroField,
});

export type InvitationForm = z.output<typeof invitationForm>;
export type Invitation = z.output<typeof invitation>;
export type MemberTarget = z.output<typeof memberTarget>;
export type Access = z.output<typeof accessForm>;
export type Wage = z.output<typeof wageForm>;
