import { Constants, type Enums } from './database.types.ts';

export type Role = Enums<'member_role'>;
export type Permission = Enums<'permission'>;

/** From the most access to the least. */
export const ROLES = Constants.public.Enums.member_role;

const PERMISSION_GROUPS = ['clock', 'team', 'projects', 'stock', 'money', 'help'] as const;

interface PermissionRule {
  group: (typeof PERMISSION_GROUPS)[number];
  /** This role and those above it start with the permission. */
  from: Role;
  /** It shows other people's positions, attendance or pay, so `workers_watch_nobody` keeps it from workers. */
  watches?: true;
}

/** Each is worded under `members.permissions`. Leaving one out, here or there, does not compile. */
const RULES: Record<Permission, PermissionRule> = {
  clock: { group: 'clock', from: 'worker' },
  crewClock: { group: 'clock', from: 'manager' },
  map: { group: 'team', from: 'manager', watches: true },
  attendance: { group: 'team', from: 'manager', watches: true },
  schedule: { group: 'team', from: 'manager', watches: true },
  leaveApprove: { group: 'team', from: 'manager', watches: true },
  projects: { group: 'projects', from: 'worker' },
  projectsManage: { group: 'projects', from: 'manager' },
  stockUse: { group: 'stock', from: 'worker' },
  stockManage: { group: 'stock', from: 'manager' },
  stockAdjust: { group: 'stock', from: 'admin' },
  purchases: { group: 'stock', from: 'manager' },
  expenses: { group: 'money', from: 'worker' },
  expenseApprove: { group: 'money', from: 'manager' },
  advances: { group: 'money', from: 'worker' },
  advanceApprove: { group: 'money', from: 'manager', watches: true },
  finance: { group: 'money', from: 'admin', watches: true },
  payroll: { group: 'money', from: 'admin', watches: true },
  assistant: { group: 'help', from: 'worker' },
};

const where = (matches: (rule: PermissionRule) => boolean) =>
  Constants.public.Enums.permission.filter((permission) => matches(RULES[permission]));

const defaultsOf = (role: Role) => where(({ from }) => ROLES.indexOf(role) <= ROLES.indexOf(from));

export const DEFAULT_PERMISSIONS: Record<Role, Permission[]> = {
  admin: defaultsOf('admin'),
  manager: defaultsOf('manager'),
  worker: defaultsOf('worker'),
};

/** What a role may be given, by group. */
export const grantableTo = (role: Role) =>
  PERMISSION_GROUPS.map((group) => ({
    group,
    permissions: where((rule) => rule.group === group && !(rule.watches && role === 'worker')),
  })).filter(({ permissions }) => permissions.length > 0);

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
