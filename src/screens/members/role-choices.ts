import type { Translate } from '@/locales';
import { ROLES } from '@domain/permissions';

export const roleChoices = (t: Translate) =>
  [...ROLES].reverse().map((role) => ({
    value: role,
    label: t(`members.roles.${role}`),
    detail: t(`members.roleHelp.${role}`),
  }));
