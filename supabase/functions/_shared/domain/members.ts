import { z } from 'zod';
import { email, name, optionalPhone } from './fields.ts';
import { ROLES } from './permissions.ts';

export const invitationForm = z.object({ name, email, phone: optionalPhone, role: z.enum(ROLES) });

export const invitation = invitationForm.extend({ id: z.guid(), companyId: z.guid() });

export type InvitationForm = z.output<typeof invitationForm>;
export type Invitation = z.output<typeof invitation>;
