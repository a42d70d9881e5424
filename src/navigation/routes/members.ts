import { InviteScreen } from '@/screens/members/InviteScreen';
import { MembersScreen } from '@/screens/members/MembersScreen';
import type { RouteTable } from './route';

export const membersRoutes = {
  members: {
    path: 'members',
    title: 'members.title',
    screen: MembersScreen,
    needs: ['admin'],
    module: { icon: 'id-card' },
  },
  invite: {
    path: 'members/invite',
    title: 'members.invite',
    screen: InviteScreen,
    needs: ['admin'],
  },
} satisfies RouteTable;
