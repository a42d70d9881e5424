import { Constants, type Enums } from './database.types.ts';

export type Role = Enums<'member_role'>;
export type Permission = Enums<'permission'>;

export const ROLES = Constants.public.Enums.member_role;

const WORKER: Permission[] = ['clock', 'projects', 'stockUse'];

export const DEFAULT_PERMISSIONS: Record<Role, readonly Permission[]> = {
  admin: Constants.public.Enums.permission,
  manager: [
    ...WORKER,
    'crewClock',
    'map',
    'attendance',
    'schedule',
    'leaveApprove',
    'projectsManage',
    'stockManage',
  ],
  worker: WORKER,
};

/** What a screen or an action asks of a member: a permission, or the admin role. */
export type Requirement = Permission | 'admin';

export function meetsAny(
  member: { role: Role; permissions: readonly string[] },
  requirements: readonly Requirement[],
) {
  return requirements.some(
    (needed) => member.role === needed || member.permissions.includes(needed),
  );
}
