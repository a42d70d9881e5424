import { CompanyScreen } from '@/screens/account/CompanyScreen';
import { DeleteAccountScreen } from '@/screens/account/DeleteAccountScreen';
import { PasswordScreen } from '@/screens/account/PasswordScreen';
import { ProfileScreen } from '@/screens/account/ProfileScreen';
import { SettingsScreen } from '@/screens/account/SettingsScreen';
import type { RouteTable } from './route';

export const accountRoutes = {
  settings: {
    path: 'settings',
    title: 'account.settings',
    screen: SettingsScreen,
    module: { icon: 'settings', group: 'personal' },
  },
  profile: { path: 'settings/profile', title: 'account.profile', screen: ProfileScreen },
  password: { path: 'settings/password', title: 'account.password', screen: PasswordScreen },
  company: {
    path: 'settings/company',
    title: 'account.companySettings',
    screen: CompanyScreen,
    needs: ['admin'],
  },
  deleteAccount: {
    path: 'settings/delete',
    title: 'account.deletion.title',
    screen: DeleteAccountScreen,
  },
} satisfies RouteTable;
