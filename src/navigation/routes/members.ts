import { AccessScreen } from '@/screens/members/AccessScreen';
import { AttachLoginScreen } from '@/screens/members/AttachLoginScreen';
import { EditMemberScreen } from '@/screens/members/EditMemberScreen';
import { InviteScreen } from '@/screens/members/InviteScreen';
import { MemberScreen } from '@/screens/members/MemberScreen';
import { MembersScreen } from '@/screens/members/MembersScreen';
import { WageScreen } from '@/screens/members/WageScreen';
import { WagesScreen } from '@/screens/members/WagesScreen';
import type { RouteTable } from './route';

export const membersRoutes = {
  members: {
    path: 'members',
    title: 'members.title',
    screen: MembersScreen,
    needs: ['admin'],
    module: { icon: 'id-card', group: 'team' },
  },
  invite: {
    path: 'members/invite',
    title: 'members.invite',
    screen: InviteScreen,
    needs: ['admin'],
  },
  member: {
    path: 'members/:memberId',
    title: 'members.member',
    screen: MemberScreen,
    needs: ['admin'],
  },
  editMember: {
    path: 'members/:memberId/edit',
    title: 'members.edit',
    screen: EditMemberScreen,
    needs: ['admin'],
  },
  memberAccess: {
    path: 'members/:memberId/access',
    title: 'members.access',
    screen: AccessScreen,
    needs: ['admin'],
  },
  attachLogin: {
    path: 'members/:memberId/login',
    title: 'members.login',
    screen: AttachLoginScreen,
    needs: ['admin'],
  },
  wages: { path: 'wages', title: 'members.wages.title', screen: WagesScreen, needs: ['payroll'] },
  wage: {
    path: 'wages/:memberId',
    title: 'members.wages.one',
    screen: WageScreen,
    needs: ['payroll'],
  },
} satisfies RouteTable;
